import { useState } from 'react';

import type { Lead } from '@/domain/lead';
import { filterLeads, normalizeFilter, type LeadFilter } from '@/domain/lead-filter';
import { sortLeads, type LeadSort } from '@/domain/lead-sort';
import { useDatabase, useNow } from '@/hooks/use-app-state';

import { useLeadSearch } from './use-lead-search';

export interface LeadListState {
  /** Filtered, searched and sorted. */
  leads: readonly Lead[];
  filter: LeadFilter;
  searchText: string;
  /** The search that `leads` reflects. It follows `searchText` after a delay. */
  appliedQuery?: string;
  setSearchText: (text: string) => void;
  updateFilter: (changes: Partial<LeadFilter>) => void;
  /** Also clears the search. */
  clearFilter: () => void;
}

function useSortedLeads(filter: Partial<LeadFilter>, sort: LeadSort): readonly Lead[] {
  const database = useDatabase();
  const now = useNow();
  return sortLeads(filterLeads(database, normalizeFilter(filter, database), now), sort, database);
}

/** Each new `routeFilter` object replaces the current filter and search. */
export function useLeadList(
  sort: LeadSort,
  routeFilter: Partial<LeadFilter> | undefined,
): LeadListState {
  const [filter, setFilter] = useState(routeFilter ?? {});
  const [searchText, setSearchText] = useState('');
  const [appliedRouteFilter, setAppliedRouteFilter] = useState(routeFilter);

  function replaceFilter(newFilter: Partial<LeadFilter>): void {
    setFilter(newFilter);
    setSearchText('');
  }

  if (routeFilter && routeFilter !== appliedRouteFilter) {
    setAppliedRouteFilter(routeFilter);
    replaceFilter(routeFilter);
  }

  const database = useDatabase();
  const sortedLeads = useSortedLeads(filter, sort);
  const search = useLeadSearch(searchText);
  const leads = search ? sortedLeads.filter((lead) => search.leadIds.has(lead.id)) : sortedLeads;

  return {
    leads,
    filter: normalizeFilter(filter, database),
    searchText,
    appliedQuery: search?.query,
    setSearchText,
    updateFilter: (changes) => setFilter((current) => ({ ...current, ...changes })),
    clearFilter: () => replaceFilter({}),
  };
}

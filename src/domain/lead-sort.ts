import partition from 'lodash/partition';

import { getAgenda, getNextItemsByLeadId } from './agenda';
import type { Database } from './database';
import { getDisplayName, isOpenStatus, type Lead } from './lead';
import { compareText, foldText } from './text';

export const LEAD_SORTS = ['follow-up', 'updated', 'value', 'name'] as const;
export type LeadSort = (typeof LEAD_SORTS)[number];

type SortSource = Pick<Database, 'leads' | 'reminders'>;

function compareUpdateTimes(first: Lead, second: Lead): number {
  return compareText(second.updatedAt, first.updatedAt);
}

/**
 * Sorts the distinct keys alone, and puts the latest update first within a key. Without
 * `compareKeys`, the engine compares strings natively, which is much faster with no JIT.
 */
function sortByKey<Key>(
  leads: readonly Lead[],
  getKey: (lead: Lead) => Key,
  compareKeys?: (first: Key, second: Key) => number,
): Lead[] {
  const leadsByKey = new Map<Key, Lead[]>();
  for (const lead of leads) {
    const key = getKey(lead);
    const equalLeads = leadsByKey.get(key);
    if (equalLeads) equalLeads.push(lead);
    else leadsByKey.set(key, [lead]);
  }
  return [...leadsByKey.keys()]
    .sort(compareKeys)
    .flatMap((key) => leadsByKey.get(key)?.sort(compareUpdateTimes) ?? []);
}

/** Leads with a follow-up take the agenda's order. Open leads without one precede closed ones. */
function sortByFollowUp(leads: readonly Lead[], source: SortSource): Lead[] {
  const nextItems = getNextItemsByLeadId(getAgenda(source));
  const includedLeads = new Set(leads);
  const plannedLeads = Array.from(nextItems.values(), (item) => item.lead).filter((lead) =>
    includedLeads.has(lead),
  );
  const otherLeads = leads.filter((lead) => !nextItems.has(lead.id)).sort(compareUpdateTimes);
  return plannedLeads.concat(...partition(otherLeads, (lead) => isOpenStatus(lead.status)));
}

/** `leads` must be records of `source`. Leads with no follow-up or no value come last. */
export function sortLeads(leads: readonly Lead[], sort: LeadSort, source: SortSource): Lead[] {
  switch (sort) {
    case 'follow-up':
      return sortByFollowUp(leads, source);
    case 'updated':
      return [...leads].sort(compareUpdateTimes);
    case 'value':
      return sortByKey(
        leads,
        (lead) => lead.estimatedValue ?? -1,
        (first, second) => second - first,
      );
    case 'name':
      return sortByKey(leads, (lead) => foldText(getDisplayName(lead)));
  }
}

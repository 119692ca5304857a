import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

import { searchLeads } from '@/domain/lead-search';
import { useAppState } from '@/hooks/use-app-state';

const SEARCH_DELAY_MS = 200;

interface SearchResult {
  query: string;
  leadIds: ReadonlySet<string>;
}

/** Returns the latest finished search. Undefined while `text` is empty or has no result yet. */
export function useLeadSearch(text: string): SearchResult | undefined {
  const leads = useAppState((state) => state.database.leads);
  const notes = useAppState((state) => state.database.notes);
  const regionCode = useAppState((state) => state.locale.regionCode);
  const [result, setResult] = useState<SearchResult>();
  if (!text && result) setResult(undefined);

  useEffect(() => {
    if (!text) return undefined;
    let isCurrent = true;
    const search = debounce(async () => {
      const leadIds = await searchLeads({ leads, notes }, text, regionCode);
      if (isCurrent) setResult({ query: text, leadIds });
    }, SEARCH_DELAY_MS);
    void search();
    return () => {
      isCurrent = false;
      search.cancel();
    };
  }, [leads, notes, text, regionCode]);

  return result;
}

import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

import { searchLeads } from '@/domain/lead-search';
import { yieldToEventLoop } from '@/domain/time-slicing';
import { useAppState } from '@/hooks/use-app-state';

const SEARCH_DELAY_MS = 200;

interface SearchResult {
  query: string;
  leadIds: ReadonlySet<string>;
}

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  const [scheduleUpdate] = useState(() => debounce(setDebouncedText, SEARCH_DELAY_MS));
  useEffect(() => {
    scheduleUpdate(text);
    return () => scheduleUpdate.cancel();
  }, [scheduleUpdate, text]);
  return debouncedText;
}

/** Returns the latest finished search. Undefined while `text` is empty or has no result yet. */
export function useLeadSearch(text: string): SearchResult | undefined {
  const leads = useAppState((state) => state.database.leads);
  const notes = useAppState((state) => state.database.notes);
  const regionCode = useAppState((state) => state.locale.regionCode);
  const query = useDebouncedText(text);
  const [result, setResult] = useState<SearchResult>();
  if (!text && result) setResult(undefined);

  useEffect(() => {
    if (!query) return undefined;
    let isCurrent = true;
    // The first time slice must not add to the render that started it.
    void yieldToEventLoop()
      .then(() => searchLeads({ leads, notes }, query, regionCode))
      .then((leadIds) => {
        if (isCurrent) setResult({ query, leadIds });
      });
    return () => {
      isCurrent = false;
    };
  }, [leads, notes, query, regionCode]);

  return result;
}

import partition from 'lodash/partition';

import { getAgenda, getNextItemsByLeadId } from './agenda';
import type { Database } from './database';
import { getDisplayName, isOpenStatus, type Lead } from './lead';
import { foldText } from './text';

export const LEAD_SORTS = ['follow-up', 'updated', 'value', 'name'] as const;
export type LeadSort = (typeof LEAD_SORTS)[number];

type SortSource = Pick<Database, 'leads' | 'reminders'>;

/** With no JIT, parsing each time once is twice as fast as comparing the timestamps as text. */
function sortByUpdateTime(leads: readonly Lead[]): Lead[] {
  return leads
    .map((lead) => ({ lead, time: Date.parse(lead.updatedAt) }))
    .sort((first, second) => second.time - first.time)
    .map(({ lead }) => lead);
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
  return [...leadsByKey.keys()].sort(compareKeys).flatMap((key) => {
    const equalLeads = leadsByKey.get(key) ?? [];
    return equalLeads.length > 1 ? sortByUpdateTime(equalLeads) : equalLeads;
  });
}

/** Leads with a follow-up take the agenda's order. Open leads without one precede closed ones. */
function sortByFollowUp(leads: readonly Lead[], source: SortSource): Lead[] {
  const nextItems = getNextItemsByLeadId(getAgenda(source));
  const includedLeads = new Set(leads);
  const plannedLeads = Array.from(nextItems.values(), (item) => item.lead).filter((lead) =>
    includedLeads.has(lead),
  );
  const otherLeads = sortByUpdateTime(leads.filter((lead) => !nextItems.has(lead.id)));
  return plannedLeads.concat(...partition(otherLeads, (lead) => isOpenStatus(lead.status)));
}

/** `leads` must be records of `source`. Leads with no follow-up or no value come last. */
export function sortLeads(leads: readonly Lead[], sort: LeadSort, source: SortSource): Lead[] {
  switch (sort) {
    case 'follow-up':
      return sortByFollowUp(leads, source);
    case 'updated':
      return sortByUpdateTime(leads);
    case 'value':
      return sortByKey(
        leads,
        (lead) => lead.estimatedValue ?? -1,
        (first, second) => second - first,
      );
    case 'name':
      // `Intl.Collator` is too slow on Hermes to sort thousands of names.
      return sortByKey(leads, (lead) => foldText(getDisplayName(lead)));
  }
}

import { getAgenda, getNextItemsByLeadId } from './agenda';
import type { Database } from './database';
import { getDisplayName, isOpenStatus, type Lead } from './lead';
import { memoizeByReference } from './memoize';
import { compareText, foldText } from './text';

export const LEAD_SORTS = ['follow-up', 'updated', 'value', 'name'] as const;
export type LeadSort = (typeof LEAD_SORTS)[number];

type SortSource = Pick<Database, 'leads' | 'reminders'>;

const getNameKey = memoizeByReference((lead: Lead): string => foldText(getDisplayName(lead)));

function compareUpdateTimes(first: Lead, second: Lead): number {
  return compareText(second.updatedAt, first.updatedAt);
}

/** Sorts by ascending key, which is computed once for each lead. */
function sortByKey<Key extends string | number>(
  leads: readonly Lead[],
  getKey: (lead: Lead) => Key,
): Lead[] {
  return leads
    .map((lead) => ({ lead, key: getKey(lead) }))
    .sort((first, second) => {
      if (first.key === second.key) return compareUpdateTimes(first.lead, second.lead);
      return first.key < second.key ? -1 : 1;
    })
    .map(({ lead }) => lead);
}

/** Leads with no follow-up or no value come last. Ties put the latest update first. */
export function sortLeads(leads: readonly Lead[], sort: LeadSort, source: SortSource): Lead[] {
  switch (sort) {
    case 'follow-up': {
      const nextItems = getNextItemsByLeadId(getAgenda(source));
      // Among leads with no follow-up, open ones come before closed ones.
      const getFallbackTime = (lead: Lead): number =>
        isOpenStatus(lead.status) ? Number.MAX_VALUE : Infinity;
      return sortByKey(leads, (lead) => nextItems.get(lead.id)?.dueTime ?? getFallbackTime(lead));
    }
    case 'updated':
      return [...leads].sort(compareUpdateTimes);
    case 'value':
      return sortByKey(leads, (lead) => -(lead.estimatedValue ?? -Infinity));
    case 'name':
      return sortByKey(leads, getNameKey);
  }
}

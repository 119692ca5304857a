import { subDays } from 'date-fns/subDays';

import type { Activity } from './activity';
import { buildPartitionAgenda } from './agenda';
import { getPartition, type Partition } from './collection';
import type { Database } from './database';
import { indexLastContacts } from './last-contact';
import { isOpenStatus, type Lead } from './lead';
import { memoizeByReference } from './memoize';
import type { Reminder } from './reminder';
import { toTimestamp } from './timestamp';

export const RECENT_CONTACT_DAY_COUNT = 14;

/** Both values select open leads only. */
export type Attention = 'no-follow-up' | 'no-recent-contact';

const listLeadsWithoutFollowUp = memoizeByReference(
  (leads: Partition<Lead>, reminders: Partition<Reminder>): Lead[] => {
    const plannedIds = new Set(buildPartitionAgenda(leads, reminders).map((item) => item.leadId));
    return leads.filter((lead) => isOpenStatus(lead.status) && !plannedIds.has(lead.id));
  },
);

/** A lead that was never contacted counts from its creation. */
const listOpenLeadContacts = memoizeByReference(
  (leads: Partition<Lead>, activities: Partition<Activity>): { lead: Lead; at: string }[] => {
    const lastContacts = indexLastContacts(activities);
    return leads
      .filter((lead) => isOpenStatus(lead.status))
      .map((lead) => ({ lead, at: lastContacts.get(lead.id)?.at ?? lead.createdAt }));
  },
);

/** Each partition is cached, so after an edit only one is computed again. */
export function listLeadsNeedingAttention(
  { leads, reminders, activities }: Database,
  attention: Attention,
  now: number,
): Lead[] {
  const cutoffAt = toTimestamp(subDays(now, RECENT_CONTACT_DAY_COUNT).getTime());
  return leads.flatMap((partition, index) =>
    attention === 'no-follow-up'
      ? listLeadsWithoutFollowUp(partition, getPartition(reminders, index))
      : listOpenLeadContacts(partition, getPartition(activities, index))
          .filter(({ at }) => at <= cutoffAt)
          .map(({ lead }) => lead),
  );
}

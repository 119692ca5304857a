import type { Activity } from '@/domain/activity';
import { findLead, withRecords } from '@/domain/database';
import { toTimestamp } from '@/domain/timestamp';

import type { Operation, OperationContext } from './operation';

type ActivityFields = Omit<Activity, 'id' | 'at'>;

export function createActivity(fields: ActivityFields, context: OperationContext): Activity {
  return { id: context.createId(), at: toTimestamp(context.now), ...fields };
}

/** Appends to the lead's timeline and sets its `updatedAt`. */
export function logActivity(fields: ActivityFields): Operation {
  return (database, context) => {
    const lead = findLead(database, fields.leadId);
    if (!lead) return database;
    const activity = createActivity(fields, context);
    return withRecords(database, {
      leads: [{ ...lead, updatedAt: activity.at }],
      activities: [activity],
    });
  };
}

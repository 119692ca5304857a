import { getRecordsOfLead } from '@/domain/collection';
import { findLead, withoutRecords, withRecords } from '@/domain/database';
import { STATUS_NAMES, type LeadStatus } from '@/domain/lead';
import { toTimestamp } from '@/domain/timestamp';

import { logActivity } from './activity-operations';
import { combineOperations, type Operation } from './operation';
import { withFollowUp } from './reminder-operations';

export interface StatusChange {
  leadId: string;
  status: LeadStatus;
  /** Deletes the lead's open reminders and its follow-up date. */
  shouldCancelReminders?: boolean;
}

function cancelReminders(leadId: string): Operation {
  return (database) => {
    const lead = findLead(database, leadId);
    if (!lead) return database;
    const reminders = getRecordsOfLead(database.reminders, leadId).filter(({ done }) => !done);
    return withFollowUp(withoutRecords(database, { reminders }), lead);
  };
}

function setStatus(leadId: string, status: LeadStatus): Operation {
  return (database, context) => {
    const lead = findLead(database, leadId);
    if (!lead || lead.status === status) return database;
    const statusChangedAt = toTimestamp(context.now);
    const logChange = logActivity({
      leadId,
      kind: 'status_changed',
      detail: `${STATUS_NAMES[lead.status]} → ${STATUS_NAMES[status]}`,
      fromStatus: lead.status,
      toStatus: status,
    });
    return logChange(
      withRecords(database, { leads: [{ ...lead, status, statusChangedAt }] }),
      context,
    );
  };
}

export function changeStatus({ leadId, status, shouldCancelReminders }: StatusChange): Operation {
  const operation = setStatus(leadId, status);
  return shouldCancelReminders
    ? combineOperations([operation, cancelReminders(leadId)])
    : operation;
}

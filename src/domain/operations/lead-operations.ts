import { getRecordsOfLead } from '@/domain/collection';
import { findLead, withoutRecords, withRecords, type Database } from '@/domain/database';
import { getLabelName } from '@/domain/label';
import type { Lead } from '@/domain/lead';
import { toTimestamp } from '@/domain/timestamp';

import { logActivity } from './activity-operations';
import { combineOperations, type Operation, type OperationContext } from './operation';
import {
  editReminder,
  isSnoozedSeries,
  sharesFollowUp,
  withFollowUp,
  withoutReminder,
  withReminder,
} from './reminder-operations';
import { resolveLabels } from './resolve-labels';
import { changeStatus } from './status-operations';

type SystemField = 'id' | 'sourceId' | 'categoryId' | 'createdAt' | 'updatedAt' | 'statusChangedAt';

/** The fields that the user edits. A source or category name that is new creates the label. */
export type LeadFields = Omit<Lead, SystemField> & { sourceName?: string; categoryName?: string };

interface LeadInput {
  leadId: string;
  /** An absent key keeps the stored value; a key set to undefined clears it. */
  fields: Partial<LeadFields>;
  shouldCancelReminders?: boolean;
}

/** The timeline's name for each field. Status changes have an activity of their own. */
const FIELD_NAMES: [keyof Lead, string][] = [
  ['firstName', 'first name'],
  ['lastName', 'last name'],
  ['company', 'company'],
  ['phone', 'phone'],
  ['email', 'email'],
  ['sourceId', 'source'],
  ['categoryId', 'category'],
  ['priority', 'priority'],
  ['estimatedValue', 'value'],
  ['nextFollowUpAt', 'follow-up'],
];

function withLeadFields(
  database: Database,
  lead: Lead,
  fields: Partial<LeadFields>,
  context: OperationContext,
): Database {
  const { sourceName, categoryName, ...leadFields } = {
    sourceName: getLabelName(database.sources, lead.sourceId),
    categoryName: getLabelName(database.categories, lead.categoryId),
    ...fields,
  };
  const source = resolveLabels(database.sources, [sourceName], context);
  const category = resolveLabels(database.categories, [categoryName], context);
  return withRecords(
    { ...database, sources: source.labels, categories: category.labels },
    {
      leads: [
        { ...lead, ...leadFields, sourceId: source.labelIds[0], categoryId: category.labelIds[0] },
      ],
    },
  );
}

function createLead(leadId: string, fields: Partial<LeadFields>): Operation {
  return (database, context) => {
    const createdAt = toTimestamp(context.now);
    const status = fields.status ?? 'new';
    const timestamps = { createdAt, updatedAt: createdAt, statusChangedAt: createdAt };
    const lead: Lead = { id: leadId, firstName: '', priority: 'medium', status, ...timestamps };
    const logCreation = logActivity({
      leadId,
      kind: 'created',
      detail: 'Lead created',
      toStatus: status,
    });
    return logCreation(withLeadFields(database, lead, fields, context), context);
  };
}

/** Moves or clears the follow-up, together with the reminder that shares it. */
function moveFollowUp(leadId: string, dueAt: string | undefined): Operation {
  return (database, { now }) => {
    const lead = findLead(database, leadId);
    if (!lead || lead.nextFollowUpAt === dueAt) return database;
    const reminders = getRecordsOfLead(database.reminders, leadId);
    const reminder = reminders.find((candidate) => sharesFollowUp(candidate, lead));
    if (!reminder) return withFollowUp(database, lead, dueAt);
    if (isSnoozedSeries(reminder)) {
      return dueAt
        ? withReminder(database, { ...reminder, snoozedUntil: dueAt })
        : withFollowUp(database, lead);
    }
    if (!dueAt) return withoutReminder(database, reminder);
    return withReminder(database, editReminder(reminder, { dueAt }, now));
  };
}

function editLead(lead: Lead, fields: Partial<LeadFields>): Operation {
  return (database, context) => {
    const { nextFollowUpAt } = { ...lead, ...fields };
    const moved = moveFollowUp(lead.id, nextFollowUpAt)(database, context);
    const updated = withLeadFields(moved, lead, { ...fields, status: lead.status }, context);
    const editedLead = findLead(updated, lead.id);
    const changedFields = FIELD_NAMES.filter(([field]) => lead[field] !== editedLead?.[field]);
    if (changedFields.length === 0) return database;
    const detail = `Edited ${changedFields.map(([, name]) => name).join(', ')}`;
    return logActivity({ leadId: lead.id, kind: 'edited', detail })(updated, context);
  };
}

/** Creates the lead `leadId`, or edits it if it exists, so a repeated save adds no second lead. */
export function saveLead({ leadId, fields, shouldCancelReminders }: LeadInput): Operation {
  return (database, context) => {
    const lead = findLead(database, leadId);
    const status = fields.status ?? lead?.status ?? 'new';
    return combineOperations([
      lead ? editLead(lead, fields) : createLead(leadId, fields),
      changeStatus({ leadId, status, shouldCancelReminders }),
    ])(database, context);
  };
}

/** Deletes the leads with their notes, reminders and activities. */
export function deleteLeads(leadIds: readonly string[]): Operation {
  return (database) =>
    withoutRecords(database, {
      leads: leadIds.flatMap((id) => getRecordsOfLead(database.leads, id)),
      notes: leadIds.flatMap((id) => getRecordsOfLead(database.notes, id)),
      reminders: leadIds.flatMap((id) => getRecordsOfLead(database.reminders, id)),
      activities: leadIds.flatMap((id) => getRecordsOfLead(database.activities, id)),
    });
}

import type { ContactChannel, ContactOutcome } from '@/domain/activity';
import type { Occurrence } from '@/domain/agenda';
import { CHANNEL_NAMES, OUTCOME_NAMES } from '@/domain/contact';
import { findLead } from '@/domain/database';

import { logActivity } from './activity-operations';
import { completeItem } from './agenda-operations';
import { addNote } from './note-operations';
import { combineOperations, type Operation } from './operation';
import { withFollowUp } from './reminder-operations';
import { changeStatus, type StatusChange } from './status-operations';

export interface ContactLogEntry extends StatusChange {
  channel: ContactChannel;
  outcome: ContactOutcome;
  note?: string;
  /** The agenda item that this contact completes. */
  dueItem?: Occurrence;
  nextFollowUpAt?: string;
}

/** Leaves existing reminders where they are: a new follow-up must not move a booked meeting. */
function setFollowUp(leadId: string, nextFollowUpAt: string): Operation {
  return (database) => {
    const lead = findLead(database, leadId);
    return lead ? withFollowUp(database, lead, nextFollowUpAt) : database;
  };
}

export function logContact(entry: ContactLogEntry): Operation {
  const { leadId, channel, outcome, note, dueItem, nextFollowUpAt } = entry;
  const detail = `${CHANNEL_NAMES[channel]} · ${OUTCOME_NAMES[outcome]}`;
  const operations = [logActivity({ leadId, kind: 'contact_logged', detail, channel, outcome })];
  if (dueItem) operations.push(completeItem(dueItem));
  if (note) operations.push(addNote(leadId, note));
  operations.push(changeStatus(entry));
  if (nextFollowUpAt) operations.push(setFollowUp(leadId, nextFollowUpAt));
  return combineOperations(operations);
}

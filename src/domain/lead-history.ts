import sortBy from 'lodash/sortBy';

import type { Activity } from './activity';
import { getRecordsOfLead } from './collection';
import type { Database } from './database';
import type { Note } from './note';

export function listNotesNewestFirst(database: Database, leadId: string): Note[] {
  return sortBy(getRecordsOfLead(database.notes, leadId), 'createdAt').reverse();
}

/** Of the activities of one commit, which share a time, the last one logged comes first. */
export function listActivitiesNewestFirst(database: Database, leadId: string): Activity[] {
  return sortBy(getRecordsOfLead(database.activities, leadId), 'at').reverse();
}

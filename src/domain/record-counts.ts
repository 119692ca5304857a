import { countRecords } from './collection';
import type { Database } from './database';

export type RecordCounts = Record<Exclude<keyof Database, 'settings'>, number>;

export function getRecordCounts(database: Omit<Database, 'settings'>): RecordCounts {
  return {
    leads: countRecords(database.leads),
    notes: countRecords(database.notes),
    reminders: countRecords(database.reminders),
    activities: countRecords(database.activities),
    sources: database.sources.length,
    categories: database.categories.length,
  };
}

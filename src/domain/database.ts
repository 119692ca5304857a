import type { Activity } from './activity';
import {
  createCollection,
  findRecord,
  listRecords,
  putRecords,
  removeRecords,
  type Collection,
} from './collection';
import type { Label } from './label';
import type { Lead } from './lead';
import type { Note } from './note';
import type { Reminder } from './reminder';
import type { Settings } from './settings';

/** All of the user's data, immutable and indexed by lead. */
export interface Database {
  leads: Collection<Lead>;
  notes: Collection<Note>;
  reminders: Collection<Reminder>;
  activities: Collection<Activity>;
  sources: readonly Label[];
  categories: readonly Label[];
  settings: Settings;
}

export interface RecordLists {
  leads: readonly Lead[];
  notes: readonly Note[];
  reminders: readonly Reminder[];
  activities: readonly Activity[];
}

/** The content of a `Database` as flat lists, the form that files use. */
export type DataSet = RecordLists & Pick<Database, 'sources' | 'categories' | 'settings'>;

export function createDatabase(dataSet: Partial<DataSet> & Pick<DataSet, 'settings'>): Database {
  return {
    leads: createCollection(dataSet.leads ?? []),
    notes: createCollection(dataSet.notes ?? []),
    reminders: createCollection(dataSet.reminders ?? []),
    activities: createCollection(dataSet.activities ?? []),
    sources: dataSet.sources ?? [],
    categories: dataSet.categories ?? [],
    settings: dataSet.settings,
  };
}

export function getDataSet(database: Database): DataSet {
  return {
    ...database,
    leads: listRecords(database.leads),
    notes: listRecords(database.notes),
    reminders: listRecords(database.reminders),
    activities: listRecords(database.activities),
  };
}

export function findLead(database: Pick<Database, 'leads'>, leadId: string): Lead | undefined {
  return findRecord(database.leads, { id: leadId });
}

/** Reports whether anything other than the settings differs, by identity. */
export function haveRecordsChanged(before: Database, after: Database): boolean {
  const names = Object.keys(after) as (keyof Database)[];
  return names.some((name) => name !== 'settings' && before[name] !== after[name]);
}

function updateCollections(
  database: Database,
  records: Partial<RecordLists>,
  update: typeof putRecords,
): Database {
  return {
    ...database,
    leads: update(database.leads, records.leads ?? []),
    notes: update(database.notes, records.notes ?? []),
    reminders: update(database.reminders, records.reminders ?? []),
    activities: update(database.activities, records.activities ?? []),
  };
}

/** Returns `database` with `records` inserted or replaced. */
export function withRecords(database: Database, records: Partial<RecordLists>): Database {
  return updateCollections(database, records, putRecords);
}

export function withoutRecords(database: Database, records: Partial<RecordLists>): Database {
  return updateCollections(database, records, removeRecords);
}

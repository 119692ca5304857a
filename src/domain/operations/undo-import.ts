import isEqual from 'lodash/isEqual';
import map from 'lodash/map';
import omit from 'lodash/omit';
import range from 'lodash/range';

import {
  getLeadId,
  getPartition,
  listRecordChanges,
  listRecords,
  PARTITION_COUNT,
  type Collection,
  type LeadRecord,
  type Partition,
  type RecordChange,
} from '@/domain/collection';
import type { Database, RecordLists } from '@/domain/database';
import { LABEL_FIELDS, type Label, type LabelCollectionName } from '@/domain/label';
import { mapInTimeSlices, type ProgressListener } from '@/domain/time-slicing';

import type { AsyncOperation, Commit } from './operation';

const RECORD_COLLECTION_NAMES = ['leads', 'notes', 'reminders', 'activities'] as const;

/** Merging or deleting a label is no edit. Editing a lead's label also logs an activity. */
function isEdit({ before, after }: RecordChange<LeadRecord>): boolean {
  const labelFields = Object.values(LABEL_FIELDS);
  return !isEqual(omit(before, labelFields), omit(after, labelFields));
}

/** Returns the ids of the leads whose fields, notes, reminders or activities differ. */
function listEditedLeadIds(before: Database, after: Database, partitionIndex: number): string[] {
  return RECORD_COLLECTION_NAMES.flatMap((name) =>
    listRecordChanges<LeadRecord>(
      [getPartition<LeadRecord>(before[name], partitionIndex)],
      [getPartition<LeadRecord>(after[name], partitionIndex)],
    )
      .filter(isEdit)
      .flatMap((change) => change.before ?? change.after ?? [])
      .map(getLeadId),
  );
}

/** Returns one partition of each collection, without the imported leads that are unedited. */
function revertPartition(database: Database, commit: Commit, partitionIndex: number): RecordLists {
  const listLeadIds = ({ leads }: Database): string[] =>
    map(getPartition(leads, partitionIndex), 'id');
  const keptIds = new Set([
    ...listLeadIds(commit.before),
    ...listEditedLeadIds(commit.after, database, partitionIndex),
  ]);
  const removedIds = new Set(listLeadIds(commit.after).filter((id) => !keptIds.has(id)));
  const listKeptRecords = <T extends LeadRecord>(collection: Collection<T>): Partition<T> => {
    const partition = getPartition(collection, partitionIndex);
    const keptRecords = partition.filter((record) => !removedIds.has(getLeadId(record)));
    // An unchanged partition keeps its identity, and so its cached data.
    return keptRecords.length < partition.length ? keptRecords : partition;
  };
  return {
    leads: listKeptRecords(database.leads),
    notes: listKeptRecords(database.notes),
    reminders: listKeptRecords(database.reminders),
    activities: listKeptRecords(database.activities),
  };
}

function removeUnusedNewLabels(
  database: Database,
  commit: Commit,
  name: LabelCollectionName,
): readonly Label[] {
  // A rename replaces the label object, so a renamed label is not in `newLabels`.
  const newLabels = new Set(commit.after[name].slice(commit.before[name].length));
  const usedIds = new Set(listRecords(database.leads).map((lead) => lead[LABEL_FIELDS[name]]));
  return database[name].filter((label) => !newLabels.has(label) || usedIds.has(label.id));
}

/** Reverts the commit of `importLeads`, except for the leads that have been edited since. */
export function undoImport(commit: Commit, onProgress?: ProgressListener): AsyncOperation {
  return async (database) => {
    const partitions = await mapInTimeSlices(
      range(PARTITION_COUNT),
      (partitionIndex) => revertPartition(database, commit, partitionIndex),
      onProgress,
    );
    const reverted = {
      ...database,
      leads: map(partitions, 'leads'),
      notes: map(partitions, 'notes'),
      reminders: map(partitions, 'reminders'),
      activities: map(partitions, 'activities'),
    };
    return {
      ...reverted,
      sources: removeUnusedNewLabels(reverted, commit, 'sources'),
      categories: removeUnusedNewLabels(reverted, commit, 'categories'),
    };
  };
}

/** Returns how many of the leads that `commit` imported are in `database`. */
export function countImportedLeads(commit: Commit, database: Database): number {
  const getIds = ({ leads }: Database): string[] => listRecords(leads).map((lead) => lead.id);
  const [earlierIds, currentIds] = [new Set(getIds(commit.before)), new Set(getIds(database))];
  return getIds(commit.after).filter((id) => !earlierIds.has(id) && currentIds.has(id)).length;
}

import {
  findRecord,
  listRecordChanges,
  putRecords,
  removeRecords,
  type Collection,
  type LeadRecord,
} from '@/domain/collection';
import { findLead, type Database } from '@/domain/database';

import type { Commit, Operation } from './operation';

/** Restores each field that changed from `before` to `after` and has not changed again since. */
function revertFields<T extends object>(current: T, before: T, after: T): T {
  const reverted = { ...current };
  for (const field of Object.keys({ ...before, ...after }) as (keyof T)[]) {
    if (current[field] === after[field]) reverted[field] = before[field];
  }
  return reverted;
}

function revertCollection<T extends LeadRecord>(
  select: (database: Database) => Collection<T>,
  database: Database,
  commit: Commit,
): Collection<T> {
  const restoredRecords: T[] = [];
  const insertedRecords: T[] = [];
  for (const { before, after } of listRecordChanges(select(commit.before), select(commit.after))) {
    const current = after && findRecord(select(database), after);
    if (!before && current) insertedRecords.push(current);
    if (before && after && current) restoredRecords.push(revertFields(current, before, after));
    if (before?.leadId && !after && findLead(database, before.leadId)) restoredRecords.push(before);
  }
  return putRecords(removeRecords(select(database), insertedRecords), restoredRecords);
}

/** Reverts `commit` and keeps every change made since. It does not restore a deleted lead. */
export function undoCommit(commit: Commit): Operation {
  return (database) => ({
    ...database,
    leads: revertCollection(({ leads }) => leads, database, commit),
    notes: revertCollection(({ notes }) => notes, database, commit),
    reminders: revertCollection(({ reminders }) => reminders, database, commit),
    activities: revertCollection(({ activities }) => activities, database, commit),
  });
}

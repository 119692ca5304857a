import isEqual from 'lodash/isEqual';

import {
  listRecordChanges,
  listRecords,
  type Collection,
  type LeadRecord,
} from '@/domain/collection';
import { withoutRecords, type Database } from '@/domain/database';
import { LABEL_FIELDS, type Label, type LabelCollectionName } from '@/domain/label';

import type { Commit, Operation } from './operation';

const RECORD_COLLECTION_NAMES = ['leads', 'notes', 'reminders', 'activities'] as const;

/** Returns the ids of the leads whose fields, notes, reminders or activities differ. */
function getEditedLeadIds(before: Database, after: Database): Set<string | undefined> {
  return new Set(
    RECORD_COLLECTION_NAMES.flatMap((name) =>
      listRecordChanges<LeadRecord>(before[name], after[name])
        .filter((change) => !isEqual(change.before, change.after))
        .map((change) => change.before ?? change.after)
        .map((record) => record?.leadId ?? record?.id),
    ),
  );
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
export function undoImport(commit: Commit): Operation {
  return (database) => {
    const editedLeadIds = getEditedLeadIds(commit.after, database);
    const listUnedited = <T extends LeadRecord>(select: (from: Database) => Collection<T>): T[] =>
      listRecordChanges(select(commit.before), select(commit.after)).flatMap(({ after }) =>
        after && !editedLeadIds.has(after.leadId ?? after.id) ? [after] : [],
      );
    const reverted = withoutRecords(database, {
      leads: listUnedited(({ leads }) => leads),
      notes: listUnedited(({ notes }) => notes),
      activities: listUnedited(({ activities }) => activities),
    });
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

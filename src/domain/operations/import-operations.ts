import isEqual from 'lodash/isEqual';

import {
  listRecordChanges,
  listRecords,
  type Collection,
  type LeadRecord,
} from '@/domain/collection';
import { withoutRecords, withRecords, type Database } from '@/domain/database';
import type { ImportedLead } from '@/domain/imported-lead';
import { getLabelKey, LABEL_FIELDS, type Label, type LabelCollectionName } from '@/domain/label';
import type { Lead } from '@/domain/lead';

import { createActivity } from './activity-operations';
import type { Commit, Operation, OperationContext } from './operation';

const RECORD_COLLECTION_NAMES = ['leads', 'notes', 'reminders', 'activities'] as const;

/** Like `resolveLabel` for many names, in linear time. `labelIds` is in the order of `names`. */
function resolveLabels(
  labels: readonly Label[],
  names: readonly (string | undefined)[],
  context: OperationContext,
): { labels: readonly Label[]; labelIds: (string | undefined)[] } {
  const labelsByKey = new Map(labels.map((label) => [getLabelKey(label.name), label]));
  const newLabels: Label[] = [];
  const labelIds = names.map((name) => {
    if (!name) return undefined;
    const key = getLabelKey(name);
    const existingLabel = labelsByKey.get(key);
    if (existingLabel) return existingLabel.id;
    const label = { id: context.createId(), name };
    labelsByKey.set(key, label);
    newLabels.push(label);
    return label.id;
  });
  return { labels: newLabels.length > 0 ? [...labels, ...newLabels] : labels, labelIds };
}

/** Adds the leads with their notes, and the sources and categories that are new. */
export function importLeads(importedLeads: readonly ImportedLead[]): Operation {
  return (database, context) => {
    const updatedAt = new Date(context.now).toISOString();
    const sourceNames = importedLeads.map(({ source }) => source);
    const categoryNames = importedLeads.map(({ category }) => category);
    const sources = resolveLabels(database.sources, sourceNames, context);
    const categories = resolveLabels(database.categories, categoryNames, context);

    const records = importedLeads.map((importedLead, index) => {
      const { source, category, notes, createdAt = updatedAt, ...fields } = importedLead;
      const leadId = context.createId();
      const lead: Lead = {
        id: leadId,
        ...fields,
        sourceId: sources.labelIds[index],
        categoryId: categories.labelIds[index],
        createdAt,
        updatedAt,
        // Analytics reads equal timestamps as a lead that was entered with its status.
        statusChangedAt: createdAt,
      };
      const timestamps = { createdAt: updatedAt, updatedAt };
      return {
        lead,
        notes: notes.map((body) => ({ id: context.createId(), leadId, body, ...timestamps })),
        activity: createActivity(
          { leadId, kind: 'created', detail: 'Lead imported', toStatus: lead.status },
          context,
        ),
      };
    });
    return withRecords(
      { ...database, sources: sources.labels, categories: categories.labels },
      {
        leads: records.map(({ lead }) => lead),
        notes: records.flatMap(({ notes }) => notes),
        activities: records.map(({ activity }) => activity),
      },
    );
  };
}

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

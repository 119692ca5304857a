import chunk from 'lodash/chunk';
import map from 'lodash/map';

import type { Activity } from '@/domain/activity';
import { appendCollections, createCollection } from '@/domain/collection';
import type { ImportedLead } from '@/domain/imported-lead';
import type { Lead } from '@/domain/lead';
import type { Note } from '@/domain/note';
import { mapInTimeSlices, type ProgressListener } from '@/domain/time-slicing';
import { toTimestamp } from '@/domain/timestamp';

import { createActivity } from './activity-operations';
import type { AsyncOperation, OperationContext } from './operation';
import { resolveLabels } from './resolve-labels';

const BATCH_LEAD_COUNT = 100;

interface LeadRecords {
  lead: Lead;
  notes: Note[];
  activity: Activity;
}

function createRecords(
  importedLead: ImportedLead,
  labelIds: Pick<Lead, 'sourceId' | 'categoryId'>,
  context: OperationContext,
): LeadRecords {
  const updatedAt = toTimestamp(context.now);
  const { source, category, notes, createdAt = updatedAt, ...fields } = importedLead;
  const leadId = context.createId();
  return {
    // Analytics reads equal timestamps as a lead that was entered with its status.
    lead: { id: leadId, ...fields, ...labelIds, createdAt, updatedAt, statusChangedAt: createdAt },
    notes: notes.map((body) => ({
      id: context.createId(),
      leadId,
      body,
      createdAt: updatedAt,
      updatedAt,
    })),
    activity: createActivity(
      { leadId, kind: 'created', detail: 'Lead imported', toStatus: fields.status },
      context,
    ),
  };
}

/** Adds the leads with their notes, and the sources and categories that are new. */
export function importLeads(
  importedLeads: readonly ImportedLead[],
  onProgress?: ProgressListener,
): AsyncOperation {
  return async (database, context) => {
    const sources = resolveLabels(database.sources, map(importedLeads, 'source'), context);
    const categories = resolveLabels(database.categories, map(importedLeads, 'category'), context);
    const batches = await mapInTimeSlices(
      chunk([...importedLeads.entries()], BATCH_LEAD_COUNT),
      (entries) => {
        const records = entries.map(([index, lead]) => {
          const labelIds = {
            sourceId: sources.labelIds[index],
            categoryId: categories.labelIds[index],
          };
          return createRecords(lead, labelIds, context);
        });
        return {
          leads: createCollection(map(records, 'lead')),
          notes: createCollection(records.flatMap(({ notes }) => notes)),
          activities: createCollection(map(records, 'activity')),
        };
      },
      onProgress,
    );
    return {
      ...database,
      sources: sources.labels,
      categories: categories.labels,
      leads: appendCollections(database.leads, map(batches, 'leads')),
      notes: appendCollections(database.notes, map(batches, 'notes')),
      activities: appendCollections(database.activities, map(batches, 'activities')),
    };
  };
}

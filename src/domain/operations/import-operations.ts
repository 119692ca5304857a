import { withRecords } from '@/domain/database';
import type { ImportedLead } from '@/domain/imported-lead';
import type { Lead } from '@/domain/lead';

import { createActivity } from './activity-operations';
import type { Operation } from './operation';
import { resolveLabels } from './resolve-labels';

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

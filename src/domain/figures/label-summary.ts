import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';

import type { Database } from '@/domain/database';
import { LABEL_FIELDS, type Label, type LabelCollectionName } from '@/domain/label';
import type { Lead } from '@/domain/lead';

import { summarizeLeads, type LeadSummary } from './lead-summary';

export interface LabelSummary extends LeadSummary {
  /** Null for the leads that have no label in this collection. */
  label: Label | null;
}

/**
 * Summarizes `leads` for each label that they use, by descending converted count and then lead
 * count. The leads without a label come last.
 */
export function summarizeByLabel(
  leads: readonly Lead[],
  database: Pick<Database, LabelCollectionName>,
  collectionName: LabelCollectionName,
): LabelSummary[] {
  const field = LABEL_FIELDS[collectionName];
  const labelsById = new Map(database[collectionName].map((label) => [label.id, label]));
  const summaries = Object.entries(groupBy(leads, (lead) => lead[field] ?? '')).map(
    ([labelId, labelLeads]) => ({
      ...summarizeLeads(labelLeads),
      label: labelsById.get(labelId) ?? null,
    }),
  );
  return orderBy(summaries, [
    (summary) => summary.label === null,
    (summary) => -summary.statusCounts.converted,
    (summary) => -summary.leadCount,
    (summary) => summary.label?.name.toLowerCase(),
  ]);
}

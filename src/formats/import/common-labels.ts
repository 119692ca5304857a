import type { ImportedLead } from '@/domain/imported-lead';
import { getLabelKey } from '@/domain/label';

import { IMPORT_FIELD_NAMES } from './import-field';

/** The source and the category that the user chose for every lead of an import. */
export type CommonLabels = Pick<ImportedLead, 'source' | 'category'>;

const LABEL_FIELDS = ['source', 'category'] as const;

/** A source or category that `labels` replaces is kept in a note. */
export function applyCommonLabels(lead: ImportedLead, labels: CommonLabels): ImportedLead {
  const source = labels.source ?? lead.source;
  const category = labels.category ?? lead.category;
  const replacedLines = LABEL_FIELDS.flatMap((field) => {
    const [ownName, commonName] = [lead[field], labels[field]];
    const isReplaced = ownName && commonName && getLabelKey(ownName) !== getLabelKey(commonName);
    return isReplaced ? [`${IMPORT_FIELD_NAMES[field]}: ${ownName}`] : [];
  });
  const notes = replacedLines.length > 0 ? [...lead.notes, replacedLines.join('\n')] : lead.notes;
  return { ...lead, source, category, notes };
}

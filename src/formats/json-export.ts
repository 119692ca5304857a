import type { Database } from '@/domain/database';
import { indexLabelNames } from '@/domain/label-names';
import { mapInTimeSlices, type ProgressListener } from '@/domain/time-slicing';

import { stringifyLists } from './backup/json-layout';
import { createBackupHeader } from './backup/serialize-backup';

const INDENT_WIDTH = 2;

/** Returns the lines of `records`, indented as the items of a top-level field. */
function stringifyIndented(records: readonly object[]): string {
  return JSON.stringify([records], null, INDENT_WIDTH).slice('[\n  [\n'.length, -'\n  ]\n]'.length);
}

/**
 * Returns an indented backup whose leads also name their source and category, so that other
 * tools need no lookup and the file can still be restored.
 */
export async function serializeJsonExport(
  database: Database,
  now: number,
  onProgress?: ProgressListener,
): Promise<string> {
  const { sources, categories, leads, notes, reminders, activities } = database;
  const sourceNames = indexLabelNames(sources);
  const categoryNames = indexLabelNames(categories);
  const namedLeads = await mapInTimeSlices(leads, (partition) =>
    partition.map((lead) => ({
      ...lead,
      source: sourceNames.get(lead.sourceId),
      category: categoryNames.get(lead.categoryId),
    })),
  );

  const lists = {
    sources: [sources],
    categories: [categories],
    leads: namedLeads,
    notes,
    reminders,
    activities,
  };
  const listFields = (await stringifyLists(lists, stringifyIndented, onProgress)).map(
    ({ name, texts }) =>
      texts.length === 0 ? `  "${name}": []` : `  "${name}": [\n${texts.join(',\n')}\n  ]`,
  );
  const header = JSON.stringify(createBackupHeader(database, now), null, INDENT_WIDTH);
  return `${[header.slice(0, -'\n}'.length), ...listFields].join(',\n')}\n}\n`;
}

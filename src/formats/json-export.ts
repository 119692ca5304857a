import type { Database } from '@/domain/database';
import { indexLabelNames } from '@/domain/label-names';
import { mapInTimeSlices, type ProgressListener } from '@/domain/time-slicing';

import { serializeBackup } from './backup/serialize-backup';
import type { FileBytes } from './utf8';

const INDENT_WIDTH = 2;

/**
 * Returns an indented backup whose leads also name their source and category, so that other
 * tools need no lookup and the file can still be restored.
 */
export async function serializeJsonExport(
  database: Database,
  now: number,
  onProgress?: ProgressListener,
): Promise<FileBytes> {
  const sourceNames = indexLabelNames(database.sources);
  const categoryNames = indexLabelNames(database.categories);
  const leads = await mapInTimeSlices(database.leads, (partition) =>
    partition.map((lead) => ({
      ...lead,
      source: sourceNames.get(lead.sourceId),
      category: categoryNames.get(lead.categoryId),
    })),
  );
  return serializeBackup({ ...database, leads }, now, onProgress, INDENT_WIDTH);
}

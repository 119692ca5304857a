import { lightFormat } from 'date-fns/lightFormat';

import type { Database } from '@/domain/database';
import type { ProgressListener } from '@/domain/time-slicing';
import { serializeBackup } from '@/formats/backup/serialize-backup';
import { serializeCsv } from '@/formats/csv-export';
import { serializeJsonExport } from '@/formats/json-export';
import type { FileBytes } from '@/formats/utf8';
import type { ExportedFile } from '@/services/files';

export interface ExportFormat {
  title: string;
  description: string;
  progressTitle: string;
  baseName: string;
  extension: string;
  mimeType: ExportedFile['mimeType'];
  serialize: (database: Database, now: number, onProgress?: ProgressListener) => Promise<FileBytes>;
}

const BACKUP_FORMAT: ExportFormat = {
  title: 'Create backup',
  description: 'One file with all your data. Keep it somewhere other than this phone.',
  progressTitle: 'Creating your backup',
  baseName: 'leadline-backup',
  extension: 'json',
  mimeType: 'application/json',
  serialize: serializeBackup,
};

export const EXPORT_FORMATS = {
  backup: BACKUP_FORMAT,
  salvage: {
    ...BACKUP_FORMAT,
    title: 'Export what is readable',
    description: 'The file is a backup: you can restore it here or on another phone.',
    baseName: 'leadline-recovered',
  },
  csv: {
    title: 'Export CSV',
    description: 'One row for each lead, with its notes, for a spreadsheet.',
    progressTitle: 'Exporting your leads',
    baseName: 'leadline-leads',
    extension: 'csv',
    mimeType: 'text/csv',
    serialize: (database, _, onProgress) => serializeCsv(database, onProgress),
  },
  json: {
    title: 'Export JSON',
    description: 'Every lead, note, reminder and activity, for other tools.',
    progressTitle: 'Exporting your data',
    baseName: 'leadline-export',
    extension: 'json',
    mimeType: 'application/json',
    serialize: serializeJsonExport,
  },
} satisfies Record<string, ExportFormat>;

/** Names the file by the local time, as in "leadline-backup-2027-01-14-1000.json". */
export async function createExportedFile(
  { baseName, extension, mimeType, serialize }: ExportFormat,
  database: Database,
  onProgress?: ProgressListener,
): Promise<ExportedFile> {
  const now = Date.now();
  const name = `${baseName}-${lightFormat(now, 'yyyy-MM-dd-HHmm')}.${extension}`;
  return { name, mimeType, bytes: await serialize(database, now, onProgress) };
}

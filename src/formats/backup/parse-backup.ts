import type { Snapshot } from '@/domain/operations/restore-operations';
import { getStageListener } from '@/domain/progress';
import { SCHEMA_VERSION } from '@/domain/settings';
import type { ProgressListener } from '@/domain/time-slicing';

import { BackupError } from './backup-error';
import {
  BACKUP_APP_ID,
  documentSchema,
  headerSchema,
  settingsSchema,
  versionSchema,
} from './backup-schema';
import { parseJson } from './json-layout';
import { parseFields, readRecords } from './read-records';

export const MAX_BACKUP_MEGABYTE_COUNT = 200;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTE_COUNT * 1024 * 1024;

const JSON_PROGRESS_SHARE = 0.2;
const HOW_TO_CHOOSE = 'Choose a .json file made with Create backup.';

export interface Backup extends Snapshot {
  exportedAt: string;
}

export interface BackupFile {
  byteCount: number;
  readText(): Promise<string>;
}

function describeUnparsableText(text: string): string {
  if (text.trim() === '') return 'The file is empty.';
  if (/^\s*\{/.test(text) && text.includes(BACKUP_APP_ID)) {
    return 'The file is damaged or incomplete. Try another copy of it.';
  }
  if (text.includes('\0')) return `The file isn’t UTF-8 text. ${HOW_TO_CHOOSE}`;
  return `This is a different kind of file. ${HOW_TO_CHOOSE} For a spreadsheet or contacts, use Import leads.`;
}

/** Validates the whole of `text`. Rejects with a `BackupError` that names the first problem. */
export async function parseBackup(text: string, onProgress?: ProgressListener): Promise<Backup> {
  const json = await parseJson(
    text.replace(/^\ufeff/, ''),
    getStageListener(onProgress, 0, JSON_PROGRESS_SHARE),
  ).catch(() => {
    throw new BackupError(describeUnparsableText(text));
  });

  if (!headerSchema.safeParse(json).success) {
    throw new BackupError(`This file wasn’t made by Leadline. ${HOW_TO_CHOOSE}`);
  }
  if (parseFields(versionSchema, json, () => 'The file').schemaVersion > SCHEMA_VERSION) {
    throw new BackupError(
      'This backup was made by a newer version of Leadline. Update the app, then restore it.',
      'Update Leadline first',
    );
  }

  const document = parseFields(documentSchema, json, () => 'The file');
  const settings = parseFields(settingsSchema, document.settings, () => 'The settings section');
  const records = await readRecords(document, getStageListener(onProgress, JSON_PROGRESS_SHARE, 1));
  const { exportedAt } = document;
  return { ...records, exportedAt, settings: { ...settings, lastBackupAt: exportedAt } };
}

/** Like `parseBackup`, and refuses a `file` above `MAX_BACKUP_BYTE_COUNT` without reading it. */
export async function readBackupFile(
  file: BackupFile,
  onProgress?: ProgressListener,
): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError(
      `The file is larger than ${MAX_BACKUP_MEGABYTE_COUNT} MB, the most that Leadline can restore.`,
    );
  }
  // iOS rejects a file that is not text, such as a photo.
  const text = await file.readText().catch(() => {
    throw new BackupError(`The file can’t be read as text. ${HOW_TO_CHOOSE}`);
  });
  return parseBackup(text, onProgress);
}

import type { Snapshot } from '@/domain/operations/restore-operations';
import { getStageListener } from '@/domain/progress';
import { SCHEMA_VERSION } from '@/domain/settings';
import type { ProgressListener } from '@/domain/time-slicing';
import type { InputFile } from '@/formats/input-file';
import { decodeUtf8 } from '@/formats/utf8';

import { BackupError } from './backup-error';
import {
  BACKUP_APP_ID,
  documentSchema,
  headerSchema,
  settingsSchema,
  versionSchema,
} from './backup-schema';
import { parseJson } from './parse-json';
import { parseFields, readRecords } from './read-records';

export const MAX_BACKUP_MEGABYTE_COUNT = 200;
export const MAX_BACKUP_BYTE_COUNT = MAX_BACKUP_MEGABYTE_COUNT * 1024 * 1024;

const DECODED_FRACTION = 0.05;
const PARSED_FRACTION = 0.25;
const HOW_TO_CHOOSE = 'Choose a .json file made with Create backup.';
const NOT_UTF8_MESSAGE = `The file isn’t UTF-8 text. ${HOW_TO_CHOOSE}`;

export interface Backup extends Snapshot {
  exportedAt: string;
}

function describeUnparsableText(text: string): string {
  if (text.trim() === '') return 'The file is empty.';
  if (/^\s*\{/.test(text) && text.includes(BACKUP_APP_ID)) {
    return 'The file is damaged or incomplete. Try another copy of it.';
  }
  if (text.includes('\0')) return NOT_UTF8_MESSAGE;
  return `This is a different kind of file. ${HOW_TO_CHOOSE} For a spreadsheet or contacts, use Import leads.`;
}

async function readJson(bytes: Uint8Array, onProgress?: ProgressListener): Promise<unknown> {
  const chunks = await decodeUtf8(bytes, {
    fatal: true,
    onProgress: getStageListener(onProgress, 0, DECODED_FRACTION),
  }).catch(() => {
    throw new BackupError(NOT_UTF8_MESSAGE);
  });
  return parseJson(chunks, getStageListener(onProgress, DECODED_FRACTION, PARSED_FRACTION)).catch(
    () => {
      throw new BackupError(describeUnparsableText(chunks.join('')));
    },
  );
}

/**
 * Validates the whole of `file`, and rejects with a `BackupError` that names the first problem.
 * A file above `MAX_BACKUP_BYTE_COUNT` is refused without being read.
 */
export async function readBackupFile(
  file: InputFile,
  onProgress?: ProgressListener,
): Promise<Backup> {
  if (file.byteCount > MAX_BACKUP_BYTE_COUNT) {
    throw new BackupError(
      `The file is larger than ${MAX_BACKUP_MEGABYTE_COUNT} MB, the most that Leadline can restore.`,
    );
  }
  const json = await readJson(await file.readBytes(), onProgress);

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
  const records = await readRecords(document, getStageListener(onProgress, PARSED_FRACTION, 1));
  const { exportedAt } = document;
  return { ...records, exportedAt, settings: { ...settings, lastBackupAt: exportedAt } };
}

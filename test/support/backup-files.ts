import type { DataSet } from '@/domain/database';
import { readBackupFile } from '@/formats/backup/parse-backup';
import type { ExportedFile } from '@/services/files';

import { buildLead } from './builders';
import { createFile } from './import-files';
import type { TestApp } from './render-app';

/** Returns the text of a backup with only the required fields, and `fields` in their place. */
export function buildBackupText(fields: Partial<DataSet> | Record<string, unknown> = {}): string {
  return JSON.stringify({
    app: 'lead-tracker',
    schemaVersion: 1,
    exportedAt: '2027-01-11T17:30:00.000Z',
    leads: [buildLead()],
    notes: [],
    reminders: [],
    activities: [],
    sources: [],
    categories: [],
    settings: {},
    ...fields,
  });
}

export function parseBackup(content: string | Uint8Array) {
  return readBackupFile(createFile(content));
}

/** Keeps a byte-order mark. */
export function getFileText({ bytes }: ExportedFile): string {
  return Buffer.from(bytes).toString();
}

/** Saves a backup from the Settings tab, and returns its text. */
export async function createBackup(app: TestApp): Promise<string> {
  await app.openTab('Settings');
  await app.press('Create backup');
  await app.press(/^Save to a folder/);
  return getFileText(app.services.files.savedFiles.at(-1));
}

/** Picks a file through the Restore backup control of the current screen. */
export async function pickBackup(app: TestApp, text: string): Promise<void> {
  app.services.files.nextPick = { name: 'backup.json', text };
  await app.press('Restore backup');
}

export async function restoreBackup(app: TestApp, text: string): Promise<void> {
  await pickBackup(app, text);
  await app.press('Replace');
}

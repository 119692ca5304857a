import type { Database } from '@/domain/database';
import { SCHEMA_VERSION } from '@/domain/settings';
import type { ProgressListener } from '@/domain/time-slicing';
import { toTimestamp } from '@/domain/timestamp';
import type { FileBytes } from '@/formats/utf8';

import { BACKUP_APP_ID } from './backup-schema';
import { encodeJson } from './encode-json';

/** Returns the fields that precede the record lists. `now` is in epoch milliseconds. */
function createHeader({ settings }: Database, now: number): object {
  const { currency, defaultOffsetMin, appearance } = settings;
  return {
    app: BACKUP_APP_ID,
    schemaVersion: SCHEMA_VERSION,
    exportedAt: toTimestamp(now),
    settings: { currency, defaultOffsetMin, appearance, schemaVersion: SCHEMA_VERSION },
  };
}

export function serializeBackup(
  database: Database,
  now: number,
  onProgress?: ProgressListener,
  indentWidth = 0,
): Promise<FileBytes> {
  const { sources, categories, leads, notes, reminders, activities } = database;
  const lists = {
    sources: [sources],
    categories: [categories],
    leads,
    notes,
    reminders,
    activities,
  };
  return encodeJson({ header: createHeader(database, now), lists }, indentWidth, onProgress);
}

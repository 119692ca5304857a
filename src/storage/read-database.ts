import flatten from 'lodash/flatten';
import times from 'lodash/times';

import type { Activity } from '@/domain/activity';
import { PARTITION_COUNT } from '@/domain/collection';
import type { Database } from '@/domain/database';
import type { Label } from '@/domain/label';
import type { Lead } from '@/domain/lead';
import type { Note } from '@/domain/note';
import type { Reminder } from '@/domain/reminder';
import type { Settings } from '@/domain/settings';
import type { ProgressListener } from '@/domain/time-slicing';
import type { KeyValueStorage } from '@/services/key-value-storage';

import type { ChunkKeys } from './manifest';

/** Records are validated where they enter the app, so a chunk is trusted to hold type `T`. */
export async function readChunk<T>(storage: KeyValueStorage, key: string): Promise<T[]> {
  const json = await storage.getItem(key);
  if (json === null) throw new Error(`Chunk ${key} is missing`);
  const records: unknown = JSON.parse(json);
  if (!Array.isArray(records)) throw new Error(`Chunk ${key} is not an array`);
  return records as T[];
}

/** Rejects if any chunk is missing or unreadable. */
export async function readDatabase(
  storage: KeyValueStorage,
  chunkKeys: ChunkKeys,
  defaultSettings: Settings,
  onProgress?: ProgressListener,
): Promise<Database> {
  const chunkCount = Object.values(chunkKeys).flat(2).length;
  let readCount = 0;

  async function readPartition<T>(keys: string[] = []): Promise<T[]> {
    const chunks = await Promise.all(keys.map((key) => readChunk<T>(storage, key)));
    readCount += keys.length;
    onProgress?.(readCount / Math.max(chunkCount, 1));
    return flatten(chunks);
  }

  function readCollection<T>(keys: string[][]): Promise<T[][]> {
    return Promise.all(times(PARTITION_COUNT, (index) => readPartition<T>(keys[index])));
  }

  const [leads, notes, reminders, activities, sources, categories, [settings = defaultSettings]] =
    await Promise.all([
      readCollection<Lead>(chunkKeys.leads),
      readCollection<Note>(chunkKeys.notes),
      readCollection<Reminder>(chunkKeys.reminders),
      readCollection<Activity>(chunkKeys.activities),
      readPartition<Label>(chunkKeys.sources[0]),
      readPartition<Label>(chunkKeys.categories[0]),
      readPartition<Settings>(chunkKeys.settings[0]),
    ]);
  return { leads, notes, reminders, activities, sources, categories, settings };
}

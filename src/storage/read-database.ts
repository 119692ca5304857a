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

async function readPartition<T>(storage: KeyValueStorage, keys: string[] = []): Promise<T[]> {
  return flatten(await Promise.all(keys.map((key) => readChunk<T>(storage, key))));
}

function readCollection<T>(storage: KeyValueStorage, keys: string[][]): Promise<T[][]> {
  return Promise.all(times(PARTITION_COUNT, (index) => readPartition<T>(storage, keys[index])));
}

/** Rejects if any chunk is missing or unreadable. */
export async function readDatabase(
  storage: KeyValueStorage,
  chunkKeys: ChunkKeys,
  defaultSettings: Settings,
): Promise<Database> {
  const [leads, notes, reminders, activities, sources, categories, [settings = defaultSettings]] =
    await Promise.all([
      readCollection<Lead>(storage, chunkKeys.leads),
      readCollection<Note>(storage, chunkKeys.notes),
      readCollection<Reminder>(storage, chunkKeys.reminders),
      readCollection<Activity>(storage, chunkKeys.activities),
      readPartition<Label>(storage, chunkKeys.sources[0]),
      readPartition<Label>(storage, chunkKeys.categories[0]),
      readPartition<Settings>(storage, chunkKeys.settings[0]),
    ]);
  return { leads, notes, reminders, activities, sources, categories, settings };
}

import type { Partition } from '@/domain/collection';
import type { Database } from '@/domain/database';
import { yieldToEventLoop, type ProgressListener } from '@/domain/time-slicing';
import type { KeyValueStorage } from '@/services/key-value-storage';

import { serializeChunks } from './chunks';
import { COLLECTION_NAMES, createChunkKey, type ChunkKeys, type CollectionName } from './manifest';

const PARTITIONS_PER_PROGRESS_REPORT = 8;

export interface ChangedPartition {
  collectionName: CollectionName;
  index: number;
  records: Partition<object>;
}

interface WriteOptions {
  /** The keys of the partitions that do not change. */
  baseKeys: ChunkKeys;
  createId: () => string;
  onProgress?: ProgressListener;
}

function getPartitions(database: Database, name: CollectionName): readonly Partition<object>[] {
  if (name === 'settings') return [[database.settings]];
  if (name === 'sources' || name === 'categories') return [database[name]];
  return database[name];
}

function hasSameRecords(first: Partition<object>, second: Partition<object>): boolean {
  if (first === second) return true;
  return first.length === second.length && first.every((record, index) => record === second[index]);
}

/** With no `stored` database, every partition that has records counts as changed. */
export function listChangedPartitions(database: Database, stored?: Database): ChangedPartition[] {
  return COLLECTION_NAMES.flatMap((collectionName) => {
    const storedPartitions = stored ? getPartitions(stored, collectionName) : [];
    return getPartitions(database, collectionName)
      .map((records, index) => ({ collectionName, index, records }))
      .filter(({ records, index }) => !hasSameRecords(records, storedPartitions[index] ?? []));
  });
}

/** Never rejects: a key that remains is removed after the next load. */
export async function removeKeys(storage: KeyValueStorage, keys: readonly string[]): Promise<void> {
  await Promise.allSettled(keys.map((key) => storage.removeItem(key)));
}

function replacePartitionKeys(keys: string[][], index: number, newKeys: string[]): string[][] {
  const length = Math.max(keys.length, index + 1);
  return Array.from({ length }, (_, current) =>
    current === index ? newKeys : (keys[current] ?? []),
  );
}

/** Writes `partitions` under new keys, and returns `baseKeys` with those keys in place. */
export async function writeChunks(
  storage: KeyValueStorage,
  partitions: readonly ChangedPartition[],
  { baseKeys, createId, onProgress }: WriteOptions,
): Promise<ChunkKeys> {
  const chunkKeys = { ...baseKeys };
  const writtenKeys: string[] = [];
  let writtenCount = 0;
  try {
    for (const { collectionName, index, records } of partitions) {
      const partitionKeys: string[] = [];
      for (const chunk of serializeChunks(records)) {
        const key = createChunkKey(collectionName, createId());
        partitionKeys.push(key);
        writtenKeys.push(key);
        await storage.setItem(key, chunk);
      }
      chunkKeys[collectionName] = replacePartitionKeys(
        chunkKeys[collectionName],
        index,
        partitionKeys,
      );
      writtenCount++;
      if (onProgress && writtenCount % PARTITIONS_PER_PROGRESS_REPORT === 0) {
        onProgress(writtenCount / partitions.length);
        await yieldToEventLoop();
      }
    }
  } catch (error) {
    void removeKeys(storage, writtenKeys);
    throw error;
  }
  return chunkKeys;
}

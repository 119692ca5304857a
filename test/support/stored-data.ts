import { getDataSet } from '@/domain/database';
import { createDefaultSettings } from '@/domain/settings';
import type { KeyValueStorage } from '@/services/key-value-storage';
import { createEmptyChunkKeys, readManifest } from '@/storage/manifest';
import { readDatabase } from '@/storage/read-database';

/** Returns what a restart would load, without writing anything. */
export async function readStoredData(storage: KeyValueStorage) {
  const chunkKeys = (await readManifest(storage))?.chunkKeys ?? createEmptyChunkKeys();
  return getDataSet(await readDatabase(storage, chunkKeys, createDefaultSettings('GBP')));
}

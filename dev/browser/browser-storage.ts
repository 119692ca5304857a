import { clear, createStore, del, entries, set, setMany, type UseStore } from 'idb-keyval';

import { isChunkKeyOf } from '@/storage/manifest';
import { FakeStorage, type ValueMap } from '@dev/fakes/fake-storage';
import { seedStorage } from '@dev/fakes/seed-storage';
import { withLongValues } from '@dev/sample-data/long-values';
import { createSampleData, DEFAULT_SEED } from '@dev/sample-data/sample-data';

import type { PreviewOptions } from './preview-options';

/** Mirrors each write to IndexedDB, which applies the writes in order. */
function createPersistentMap(values: Map<string, string>, store: UseStore): ValueMap {
  return {
    get: (key) => values.get(key),
    keys: () => values.keys(),
    set: (key, value) => {
      void set(key, value, store);
      return values.set(key, value);
    },
    delete: (key) => {
      void del(key, store);
      return values.delete(key);
    },
  };
}

async function loadValues(options: PreviewOptions, store: UseStore): Promise<Map<string, string>> {
  if (options.reset !== undefined) await clear(store);
  const values = new Map(await entries<string, string>(store));
  if (values.size > 0 || options.leadCount === 0) return values;

  const { leadCount } = options;
  const dataSet = createSampleData({ leadCount, seed: DEFAULT_SEED, now: Date.now() });
  await seedStorage(
    new FakeStorage(values),
    options.values === 'long' ? withLongValues(dataSet) : dataSet,
  );
  await setMany([...values], store);
  return values;
}

/** Returns storage that lacks one chunk. It is not persisted, so the sample stays intact. */
function createDamagedStorage(values: Map<string, string>): FakeStorage {
  const missingKey = [...values.keys()].find((key) => isChunkKeyOf('notes', key));
  return new FakeStorage(new Map([...values].filter(([key]) => key !== missingKey)));
}

/** Each sample has its own IndexedDB database, which is filled on the first visit. */
export async function openBrowserStorage(options: PreviewOptions): Promise<FakeStorage> {
  const store = createStore(`leadline-${options.leadCount}-${options.values}`, 'values');
  const values = await loadValues(options, store);
  if (options.storage === 'damaged') return createDamagedStorage(values);

  const storage = new FakeStorage(createPersistentMap(values, store));
  if (options.storage === 'failing') storage.failWrites();
  storage.areReadsFailing = options.storage === 'unreadable';
  return storage;
}

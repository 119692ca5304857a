import { createDatabase, type Database, type DataSet } from '@/domain/database';
import type { KeyValueStorage } from '@/services/key-value-storage';
import { DatabaseStorage } from '@/storage/database-storage';

import { FakeSystem } from './fake-system';

/** Writes `database` to the empty `storage` with the app's own storage code. */
export function storeDatabase(storage: KeyValueStorage, database: Database): Promise<void> {
  const system = new FakeSystem();
  return new DatabaseStorage(storage, () => system.createId()).commitChanges(database);
}

export function seedStorage(storage: KeyValueStorage, dataSet: DataSet): Promise<void> {
  return storeDatabase(storage, createDatabase(dataSet));
}

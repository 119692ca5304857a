import { createDatabase, type Database, type DataSet } from '@/domain/database';
import type { KeyValueStorage } from '@/services/key-value-storage';
import { DatabaseStorage } from '@/storage/database-storage';

/** Writes `database` to the empty `storage` with the app's own storage code. */
export function storeDatabase(storage: KeyValueStorage, database: Database): Promise<void> {
  return new DatabaseStorage(storage, () => crypto.randomUUID()).commitChanges(database);
}

export function seedStorage(storage: KeyValueStorage, dataSet: DataSet): Promise<void> {
  return storeDatabase(storage, createDatabase(dataSet));
}

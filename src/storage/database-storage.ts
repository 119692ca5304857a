import difference from 'lodash/difference';

import type { Database } from '@/domain/database';
import { SCHEMA_VERSION, type Settings } from '@/domain/settings';
import type { ProgressListener } from '@/domain/time-slicing';
import { toTimestamp } from '@/domain/timestamp';
import type { KeyValueStorage } from '@/services/key-value-storage';

import {
  createEmptyChunkKeys,
  isChunkKey,
  listReferencedKeys,
  readManifest,
  writeManifest,
  type Manifest,
} from './manifest';
import { readDatabase } from './read-database';
import { listChangedPartitions, removeKeys, writeChunks } from './write-chunks';

export const REPLACED_DATA_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * Persists a `Database` atomically: a write adds chunks under new keys and then replaces the
 * manifest with one `setItem`. The caller must not start a call before the previous one settles.
 */
export class DatabaseStorage {
  private manifest: Manifest | null = null;
  /** The database that `manifest` describes. Undefined while no chunk is known to be stored. */
  private storedDatabase?: Database;

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createId: () => string,
  ) {}

  /** When `replaceDatabase` last ran, while the data that it replaced is kept. */
  get replacedAt(): string | undefined {
    return this.manifest?.replaced?.replacedAt;
  }

  /** Rejects, and writes nothing, if any stored data is unreadable. */
  async load(defaultSettings: Settings, now: number): Promise<Database> {
    this.manifest = await readManifest(this.storage);
    const existingKeys = (await this.storage.getAllKeys()).filter(isChunkKey);
    if (!this.manifest && existingKeys.length > 0) {
      throw new Error(`${existingKeys.length} chunks exist without a manifest`);
    }
    const chunkKeys = this.manifest?.chunkKeys ?? createEmptyChunkKeys();
    const database = await readDatabase(this.storage, chunkKeys, defaultSettings);
    this.storedDatabase = chunkKeys.settings.length > 0 ? database : undefined;
    // A full disk must not prevent reading. The next commit or load repeats this step.
    await this.removeObsoleteData(existingKeys, now).catch(() => undefined);
    return database;
  }

  /** Stores `database` by rewriting the partitions that differ from the stored ones. */
  async commitChanges(database: Database, onProgress?: ProgressListener): Promise<void> {
    const manifest = await this.ensureManifest();
    const partitions = listChangedPartitions(database, this.storedDatabase);
    const options = { baseKeys: manifest.chunkKeys, createId: this.createId, onProgress };
    const chunkKeys = await writeChunks(this.storage, partitions, options);
    await this.replaceManifest({ ...manifest, chunkKeys });
    this.storedDatabase = database;
  }

  /** Stores `database` whole, and keeps the previous chunks. It also works after a failed load. */
  async replaceDatabase(
    database: Database,
    now: number,
    onProgress?: ProgressListener,
  ): Promise<void> {
    // A read error at the start may have been temporary, and the data intact.
    this.manifest ??= await readManifest(this.storage).catch(() => null);
    const options = { baseKeys: createEmptyChunkKeys(), createId: this.createId, onProgress };
    const chunkKeys = await writeChunks(this.storage, listChangedPartitions(database), options);
    const replacedAt = toTimestamp(now);
    const replaced = this.manifest ? { replacedAt, chunkKeys: this.manifest.chunkKeys } : undefined;
    await this.replaceManifest({ schemaVersion: SCHEMA_VERSION, chunkKeys, replaced });
    this.storedDatabase = database;
  }

  async readReplacedDatabase(
    defaultSettings: Settings,
    onProgress?: ProgressListener,
  ): Promise<Database> {
    const replaced = this.manifest?.replaced;
    if (!replaced) throw new Error('The manifest references no replaced data');
    return readDatabase(this.storage, replaced.chunkKeys, defaultSettings, onProgress);
  }

  /** Chunks without a manifest mean data loss, so a manifest is written before the first chunk. */
  private async ensureManifest(): Promise<Manifest> {
    if (this.manifest) return this.manifest;
    const manifest = { schemaVersion: SCHEMA_VERSION, chunkKeys: createEmptyChunkKeys() };
    await this.replaceManifest(manifest);
    return manifest;
  }

  /** The commit point. After a rejection the new chunks stay, since the write may have happened. */
  private async replaceManifest(manifest: Manifest): Promise<void> {
    await writeManifest(this.storage, manifest);
    const previousKeys = this.manifest ? listReferencedKeys(this.manifest) : [];
    this.manifest = manifest;
    void removeKeys(this.storage, difference(previousKeys, listReferencedKeys(manifest)));
  }

  private async removeObsoleteData(existingKeys: string[], now: number): Promise<void> {
    const manifest = await this.ensureManifest();
    void removeKeys(this.storage, difference(existingKeys, listReferencedKeys(manifest)));
    if (this.replacedAt && now - Date.parse(this.replacedAt) > REPLACED_DATA_RETENTION_MS) {
      await this.replaceManifest({ ...manifest, replaced: undefined });
    }
  }
}

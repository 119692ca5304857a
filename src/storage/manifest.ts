import { SCHEMA_VERSION } from '@/domain/settings';
import type { KeyValueStorage } from '@/services/key-value-storage';

const MANIFEST_KEY = 'manifest';

export const COLLECTION_NAMES = [
  'leads',
  'notes',
  'reminders',
  'activities',
  'sources',
  'categories',
  'settings',
] as const;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

/** For each collection, the ordered chunk keys of each partition. */
export type ChunkKeys = Record<CollectionName, string[][]>;

export interface Manifest {
  schemaVersion: number;
  chunkKeys: ChunkKeys;
  /** The data that the latest restore replaced. */
  replaced?: { replacedAt: string; chunkKeys: ChunkKeys };
}

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`Stored schemaVersion ${schemaVersion} is above SCHEMA_VERSION ${SCHEMA_VERSION}`);
  }
}

export function createEmptyChunkKeys(): ChunkKeys {
  return {
    leads: [],
    notes: [],
    reminders: [],
    activities: [],
    sources: [],
    categories: [],
    settings: [],
  };
}

export function createChunkKey(collectionName: CollectionName, chunkId: string): string {
  return `${collectionName}/${chunkId}`;
}

export function isChunkKeyOf(collectionName: CollectionName, key: string): boolean {
  return key.startsWith(`${collectionName}/`);
}

export function isChunkKey(key: string): boolean {
  return COLLECTION_NAMES.some((name) => isChunkKeyOf(name, key));
}

export function listReferencedKeys({ chunkKeys, replaced }: Manifest): string[] {
  return COLLECTION_NAMES.flatMap((name) =>
    [...chunkKeys[name], ...(replaced?.chunkKeys[name] ?? [])].flat(),
  );
}

/** Returns null if there is no manifest. Rejects if it is unreadable or of another version. */
export async function readManifest(storage: KeyValueStorage): Promise<Manifest | null> {
  const json = await storage.getItem(MANIFEST_KEY);
  if (json === null) return null;
  const manifest = JSON.parse(json) as Manifest;
  if (manifest.schemaVersion > SCHEMA_VERSION) throw new NewerSchemaError(manifest.schemaVersion);
  const hasChunkKeys = COLLECTION_NAMES.every((name) => Array.isArray(manifest.chunkKeys[name]));
  if (manifest.schemaVersion !== SCHEMA_VERSION || !hasChunkKeys) {
    throw new Error('The manifest has an invalid schemaVersion or chunkKeys');
  }
  return manifest;
}

export function writeManifest(storage: KeyValueStorage, manifest: Manifest): Promise<void> {
  return storage.setItem(MANIFEST_KEY, JSON.stringify(manifest));
}

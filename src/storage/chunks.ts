import type { Partition } from '@/domain/collection';

/** Android cannot read a value above about 2 MB, and above 1 MB on some phones. */
const MAX_CHUNK_BYTE_COUNT = 256 * 1024;

function fitsInChunk(text: string): boolean {
  // One UTF-16 code unit takes at most three UTF-8 bytes, so short text needs no encoding.
  if (text.length * 3 <= MAX_CHUNK_BYTE_COUNT) return true;
  return new TextEncoder().encode(text).length <= MAX_CHUNK_BYTE_COUNT;
}

/** Serializes `records`, in order, as JSON arrays of at most `MAX_CHUNK_BYTE_COUNT` bytes. */
export function serializeChunks(records: Partition<object>): string[] {
  if (records.length === 0) return [];
  const json = JSON.stringify(records);
  if (fitsInChunk(json)) return [json];
  if (records.length === 1) {
    throw new RangeError(`A record exceeds MAX_CHUNK_BYTE_COUNT (${MAX_CHUNK_BYTE_COUNT})`);
  }
  const middleIndex = Math.ceil(records.length / 2);
  return [
    ...serializeChunks(records.slice(0, middleIndex)),
    ...serializeChunks(records.slice(middleIndex)),
  ];
}

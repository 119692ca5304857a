import { fitsByteCount } from '@/domain/byte-count';
import type { Partition } from '@/domain/collection';

/** Android cannot read a value above about 2 MB, and above 1 MB on some phones. */
const MAX_CHUNK_BYTE_COUNT = 256 * 1024;

/** Serializes `records`, in order, as JSON arrays of at most `MAX_CHUNK_BYTE_COUNT` bytes. */
export function serializeChunks(records: Partition<object>): string[] {
  if (records.length === 0) return [];
  const json = JSON.stringify(records);
  if (fitsByteCount(json, MAX_CHUNK_BYTE_COUNT)) return [json];
  if (records.length === 1) {
    throw new RangeError(`A record exceeds MAX_CHUNK_BYTE_COUNT (${MAX_CHUNK_BYTE_COUNT})`);
  }
  const middleIndex = Math.ceil(records.length / 2);
  return [
    ...serializeChunks(records.slice(0, middleIndex)),
    ...serializeChunks(records.slice(middleIndex)),
  ];
}

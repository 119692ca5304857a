import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { mapInTimeSlices, type ProgressListener } from '@/domain/time-slicing';

const CHUNK_BYTE_COUNT = 64 * 1024;

export type FileBytes = Uint8Array<ArrayBuffer>;

/**
 * Returns the UTF-8 bytes of the joined results of `textFactories`. Runs in time slices, and
 * holds one of the texts in memory at a time.
 */
export async function encodeUtf8(
  textFactories: readonly (() => string)[],
  onProgress?: ProgressListener,
): Promise<FileBytes> {
  const encoder = new TextEncoder();
  const chunks = await mapInTimeSlices(
    textFactories,
    (createText) => encoder.encode(createText()),
    onProgress,
  );
  const bytes = new Uint8Array(sumBy(chunks, (chunk) => chunk.length));
  let offset = 0;
  await mapInTimeSlices(chunks, (chunk) => {
    bytes.set(chunk, offset);
    offset += chunk.length;
  });
  return bytes;
}

interface DecodeOptions {
  /** Rejects at an invalid byte, which otherwise becomes U+FFFD. */
  fatal?: boolean;
  onProgress?: ProgressListener;
}

/** Returns the text in consecutive chunks, without a byte-order mark. Runs in time slices. */
export function decodeUtf8(
  bytes: Uint8Array,
  { fatal = false, onProgress }: DecodeOptions = {},
): Promise<string[]> {
  const decoder = new TextDecoder('utf-8', { fatal });
  return mapInTimeSlices(
    range(0, bytes.length, CHUNK_BYTE_COUNT),
    (offset) => decoder.decode(bytes.subarray(offset, offset + CHUNK_BYTE_COUNT), { stream: true }),
    onProgress,
  );
}

import range from 'lodash/range';
import sumBy from 'lodash/sumBy';

import { mapInTimeSlices, type ProgressListener } from '@/domain/time-slicing';

const CHUNK_BYTE_COUNT = 64 * 1024;

/** Returns the UTF-8 bytes of `texts.join('')`. Runs in time slices. */
export async function encodeUtf8(
  texts: readonly string[],
  onProgress?: ProgressListener,
): Promise<Uint8Array<ArrayBuffer>> {
  const encoder = new TextEncoder();
  const chunks = await mapInTimeSlices(texts, (text) => encoder.encode(text), onProgress);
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

import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { detect } from 'chardet';

import { ImportError } from '@/formats/import/import-error';

const BLOCK_BYTE_COUNT = 2048;

/**
 * chardet makes dozens of passes over its input, so it gets only the three blocks around the first
 * non-ASCII byte. The ASCII before it is the same in UTF-8 and in every single-byte encoding.
 */
function getSample(bytes: Uint8Array): Uint8Array {
  const blockIndex = Math.floor(bytes.findIndex((byte) => byte > 0x7f) / BLOCK_BYTE_COUNT);
  const startIndex = Math.max(0, blockIndex - 1) * BLOCK_BYTE_COUNT;
  return bytes.subarray(startIndex, startIndex + 3 * BLOCK_BYTE_COUNT);
}

/** An invalid byte becomes U+FFFD. The runtime's own `TextDecoder` may read UTF-8 alone. */
export function decodeText(bytes: Uint8Array, encoding = detect(getSample(bytes))): string {
  try {
    return new TextDecoder(encoding ?? '').decode(bytes);
  } catch (cause) {
    throw new ImportError(
      'This isn’t text in an encoding that Leadline reads. Save the list as “CSV UTF-8” or as an Excel workbook (.xlsx), then try again.',
      { cause },
    );
  }
}

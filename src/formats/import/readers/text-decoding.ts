import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { detect } from 'chardet';
import times from 'lodash/times';

import { ImportError } from '@/formats/import/import-error';

const BLOCK_BYTE_COUNT = 1024;
/** Given fewer than four non-ASCII characters, chardet ranks English UTF-8 text as ISO-8859-1. */
const REPETITION_COUNT = 4;

/**
 * chardet makes dozens of passes over its input, so it gets only the blocks around the first
 * non-ASCII byte. The excerpt ends before an ASCII byte, so that no character is cut.
 */
function getSample(bytes: Uint8Array): Uint8Array {
  const blockIndex = Math.floor(bytes.findIndex((byte) => byte > 0x7f) / BLOCK_BYTE_COUNT);
  const startIndex = Math.max(0, blockIndex - 1) * BLOCK_BYTE_COUNT;
  const blocks = bytes.subarray(startIndex, startIndex + 4 * BLOCK_BYTE_COUNT);
  const endIndex = blocks.findIndex((byte, index) => index >= 3 * BLOCK_BYTE_COUNT && byte <= 0x7f);
  const excerpt = [...(endIndex < 0 ? blocks : blocks.subarray(0, endIndex))];
  return Uint8Array.from(times(REPETITION_COUNT, () => excerpt).flat());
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

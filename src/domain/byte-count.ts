/** Reports whether the UTF-8 encoding of `text` takes at most `maxByteCount` bytes. */
export function fitsByteCount(text: string, maxByteCount: number): boolean {
  // One UTF-16 code unit takes at most three UTF-8 bytes, so short text needs no encoding.
  if (text.length * 3 <= maxByteCount) return true;
  return new TextEncoder().encode(text).length <= maxByteCount;
}

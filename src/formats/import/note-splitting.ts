import { MAX_NOTE_LENGTH } from '@/domain/note';

/** A part is at least this long, so that a boundary near the start is not used. */
const MIN_PART_LENGTH = MAX_NOTE_LENGTH / 2;
const HIGH_SURROGATE_AT_END = /[\ud800-\udbff]$/;

/** Returns the length of the next part: up to a line break, else a space, else the limit. */
function getPartLength(candidate: string): number {
  const boundary = ['\n', ' ']
    .map((separator) => candidate.lastIndexOf(separator))
    .find((index) => index >= MIN_PART_LENGTH);
  return boundary ?? candidate.length - (HIGH_SURROGATE_AT_END.test(candidate.slice(-1)) ? 1 : 0);
}

/** Splits `text` into non-empty note bodies of at most `MAX_NOTE_LENGTH` characters. */
export function splitNote(text: string): string[] {
  const parts: string[] = [];
  let startIndex = 0;
  while (text.length - startIndex > MAX_NOTE_LENGTH) {
    const partLength = getPartLength(text.slice(startIndex, startIndex + MAX_NOTE_LENGTH));
    parts.push(text.slice(startIndex, startIndex + partLength));
    startIndex += partLength;
  }
  return [...parts, text.slice(startIndex)].map((part) => part.trim()).filter(Boolean);
}

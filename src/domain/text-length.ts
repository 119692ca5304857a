import { formatCount, formatInteger } from './count-format';

/** Fields show this message instead of setting `maxLength`, which would cut pasted text. */
export function getLengthError(text: string, maxLength: number): string | undefined {
  if (text.length <= maxLength) return undefined;
  const excess = formatCount(text.length - maxLength, 'character');
  return `${excess} too long. The limit is ${formatInteger(maxLength)}.`;
}

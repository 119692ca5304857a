import truncate from 'lodash/truncate';

const MAX_QUOTED_LENGTH = 40;

/** Returns a value from a file as one short, quoted line, for a message to the user. */
export function quoteValue(value: unknown): string {
  if (typeof value === 'object') return 'a list or group of values';
  const line = String(value).replace(/\s+/g, ' ');
  return `“${truncate(line, { length: MAX_QUOTED_LENGTH, omission: '…' })}”`;
}

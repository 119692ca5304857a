import truncate from 'lodash/truncate';

import { cleanText } from '@/domain/text';

const MAX_QUOTED_LENGTH = 40;

/** Returns a value from a file as one short, quoted line, for a message to the user. */
export function quoteValue(value: unknown): string {
  if (typeof value === 'object') return 'a list or group of values';
  return `“${truncate(cleanText(String(value)), { length: MAX_QUOTED_LENGTH, omission: '…' })}”`;
}

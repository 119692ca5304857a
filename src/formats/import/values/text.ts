import { MAX_LABEL_NAME_LENGTH } from '@/domain/label';
import { MAX_NAME_LENGTH } from '@/domain/lead-rules';
import { VALUE_SEPARATOR } from '@/formats/import/table';

import type { Reading } from './reading';

/** Google Contacts puts these labels on contacts by itself. */
const SYSTEM_LABEL = /^\* (?:my ?contacts|starred)$/i;

function checkLength(text: string, maxLength: number): Reading<string> {
  return text.length > maxLength
    ? { problem: `is longer than ${maxLength} characters` }
    : { value: text };
}

export function parseName(text: string): Reading<string> {
  return checkLength(text, MAX_NAME_LENGTH);
}

/** Returns the first source or category in `text`. Further ones are the remainder. */
export function parseLabel(text: string): Reading<string> {
  const [first, ...others] = text.split(VALUE_SEPARATOR).filter((name) => !SYSTEM_LABEL.test(name));
  if (!first) return {};
  return { remainder: others.join(', '), ...checkLength(first, MAX_LABEL_NAME_LENGTH) };
}

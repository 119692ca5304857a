import { isValidEmail } from '@/domain/lead-rules';

import type { Reading } from './reading';

const SEPARATORS = /(?:mailto:|:::|[\s,;<>])+/i;

/** Returns the first address in `text`. Any other content makes the remainder. */
export function parseEmail(text: string): Reading<string> {
  const words = text.split(SEPARATORS).filter(Boolean);
  // "mara example@mail.com" is a mistyped address, but "Mara <mara@mail.com>" names one.
  const address = /<([^<>]+)>$/.exec(text)?.[1] ?? words[0] ?? '';
  if (!isValidEmail(address)) {
    return isValidEmail(text) ? { value: text } : { problem: 'isn’t an email address' };
  }
  const hasOnlyAddresses = words.every(isValidEmail);
  const otherWords = words.filter((word) => word !== address);
  return { value: address, remainder: hasOnlyAddresses ? otherWords.join('; ') : text };
}

import { isValidEstimatedValue } from '@/domain/lead-rules';
import { normalizeDigits } from '@/domain/text';

import type { FormatEvidence, Reading } from './reading';

export type AmountFormat = 'decimalPoint' | 'decimalComma';

const MAX_AMOUNT_TEXT_LENGTH = 40;
const CURRENCY = String.raw`(?:[A-Z]{0,3}[$¢-¥\u20a0-\u20c0]|[A-Z]{3}|[Ee]uros?|kr\.?|Kč|zł|Rs\.?|Fr\.?|Ft|R)`;
/** Captures the digits with their separators, and the "k" of "5k". */
const AMOUNT = new RegExp(
  String.raw`^\+?(?:${CURRENCY} ?)?([\d.,][\d.,'’ ]*?)(?:[.,]-)?( ?[kK])? ?${CURRENCY}?$`,
);
// Each pattern captures the integer part and the fraction. Groups of two digits are Indian.
const FORMAT_PATTERNS: Record<AmountFormat, RegExp> = {
  decimalPoint: /^(\d*|[1-9]\d{0,2}(?:[,'’ ]\d{2,3})*[,'’ ]\d{3})(?:\.(\d*))?$/,
  decimalComma: /^(\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)(?:,(\d*))?$/,
};

function readAmount(text: string, format: AmountFormat): number | undefined {
  if (text.length > MAX_AMOUNT_TEXT_LENGTH) return undefined;
  const [, digits = '', thousandsSuffix] = AMOUNT.exec(normalizeDigits(text)) ?? [];
  const [, integerPart = '', fraction = ''] = FORMAT_PATTERNS[format].exec(digits) ?? [];
  if (!integerPart && !fraction) return undefined;
  return Number(`${integerPart.replace(/\D/g, '')}.${fraction}e${thousandsSuffix ? 3 : 0}`);
}

export function getAmountEvidence(text: string): FormatEvidence<AmountFormat> {
  const withPoint = readAmount(text, 'decimalPoint');
  const withComma = readAmount(text, 'decimalComma');
  if (withPoint === withComma) return undefined;
  if (withPoint === undefined) return 'decimalComma';
  return withComma === undefined ? 'decimalPoint' : 'ambiguous';
}

/** Rounds `amount` to hundredths. If that changes it, `text` is the remainder. */
export function validateAmount(amount: number, text: string): Reading<number> {
  const value = Math.round(amount * 100) / 100;
  if (!isValidEstimatedValue(value)) return { problem: 'isn’t between 0 and 999,999,999.99' };
  return { value, remainder: Math.abs(value - amount) > 1e-6 ? text : undefined };
}

/** `format` applies where `text` has two readings, as "1.250" has. */
export function parseAmount(text: string, format: AmountFormat): Reading<number> {
  const otherFormat = format === 'decimalPoint' ? 'decimalComma' : 'decimalPoint';
  const amount = readAmount(text, format) ?? readAmount(text, otherFormat);
  if (amount === undefined) return { problem: 'isn’t an amount of 0 or more, such as 1250.50' };
  return validateAmount(amount, text);
}

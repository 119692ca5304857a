import type { DeviceLocale } from './locale';
import { cleanText, normalizeDigits } from './text';

export type DecimalSeparator = DeviceLocale['decimalSeparator'];

// Each pattern captures the integer part and up to two decimals. An integer part is plain digits,
// or groups that end in three digits: 1,250,000 or the Indian 12,50,000.
const POINT_DECIMAL = /^(\d*|[1-9]\d{0,2}(?:[, '’]\d{2,3})*[, '’]\d{3})(?:[.٫](\d{0,2}))?$/;
const COMMA_DECIMAL = /^(\d*|[1-9]\d{0,2}(?:[. '’]\d{3})+)(?:[,٫](\d{0,2}))?$/;
// Some Android keypads offer only a point, whatever the region.
const UNGROUPED_POINT_DECIMAL = /^(\d*)\.(\d{0,2})$/;

/** Returns undefined unless `text` is a non-negative amount with exactly one reading. */
export function parseTypedAmount(
  text: string,
  decimalSeparator: DecimalSeparator,
): number | undefined {
  const amountText = normalizeDigits(cleanText(text));
  const match =
    decimalSeparator === '.'
      ? POINT_DECIMAL.exec(amountText)
      : (COMMA_DECIMAL.exec(amountText) ?? UNGROUPED_POINT_DECIMAL.exec(amountText));
  const [, integerPart = '', fractionPart = ''] = match ?? [];
  if (!integerPart && !fractionPart) return undefined;
  return Number(`${integerPart.replace(/\D/g, '')}.${fractionPart}`);
}

/** Returns the text that a user would type for `amount`: "5000" or "12,50". */
export function formatTypedAmount(amount: number, decimalSeparator: DecimalSeparator): string {
  return amount.toFixed(Number.isInteger(amount) ? 0 : 2).replace('.', decimalSeparator);
}

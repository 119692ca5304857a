import sumBy from 'lodash/sumBy';

import type { Lead } from './lead';

/** Sums in integer hundredths, so that the total has no floating-point error. */
export function sumEstimatedValues(leads: readonly Lead[]): number {
  return sumBy(leads, (lead) => Math.round((lead.estimatedValue ?? 0) * 100)) / 100;
}

/** Returns a formatter that shows two decimals only for an amount that has a fraction. */
export function createMoneyFormatter(
  languageTag: string,
  currency: string,
): (amount: number) => string {
  const createFormat = (digitCount: number): Intl.NumberFormat =>
    new Intl.NumberFormat(languageTag, {
      style: 'currency',
      currency,
      minimumFractionDigits: digitCount,
      maximumFractionDigits: digitCount,
    });
  const wholeFormat = createFormat(0);
  const fractionFormat = createFormat(2);
  return (amount) => (Number.isInteger(amount) ? wholeFormat : fractionFormat).format(amount);
}

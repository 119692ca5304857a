import { data as ISO_4217_RECORDS } from 'currency-codes';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

import { cleanText, foldText } from './text';

/** Precious metals, accounting units and test codes. */
const NON_CURRENCY_CODE = /^X(AG|AU|B[A-D]|DR|PD|PT|SU|TS|UA|XX)$/;

export interface Currency {
  code: string;
  name: string;
  searchText: string;
}

const CURRENCIES = ISO_4217_RECORDS.filter(({ code }) => !NON_CURRENCY_CODE.test(code)).map(
  ({ code, currency, countries }): Currency => ({
    code,
    name: currency,
    searchText: foldText([code, currency, ...countries].join(' ')),
  }),
);

/** A phone or a backup can name a `code` that the list lacks. */
function getCurrency(code: string): Currency {
  const unlistedCurrency = { code, name: code, searchText: foldText(code) };
  return CURRENCIES.find((currency) => currency.code === code) ?? unlistedCurrency;
}

/**
 * Returns the currencies whose code, name or countries contain every word of `query`. A match of
 * the code comes first, then `preferredCodes`.
 */
export function searchCurrencies(query: string, preferredCodes: readonly string[]): Currency[] {
  const foldedQuery = foldText(cleanText(query));
  const words = foldedQuery.split(' ');
  const matches = uniqBy([...preferredCodes.map(getCurrency), ...CURRENCIES], 'code').filter(
    ({ searchText }) => words.every((word) => searchText.includes(word)),
  );
  return sortBy(matches, ({ code }) => !code.toLowerCase().startsWith(foldedQuery));
}

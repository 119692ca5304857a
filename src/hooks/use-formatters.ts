import memoize from 'lodash/memoize';

import { getDateFormatter, type DateFormatter } from '@/domain/date-formatter';
import { createMoneyFormatter } from '@/domain/money';

import { useAppState } from './use-app-state';

const getMoneyFormatter = memoize(createMoneyFormatter, (...values) => values.join());

export function useDateFormatter(): DateFormatter {
  return getDateFormatter(useAppState((state) => state.locale));
}

export function useMoneyFormatter(): (amount: number) => string {
  const languageTag = useAppState((state) => state.locale.languageTag);
  const currency = useAppState((state) => state.database.settings.currency);
  return getMoneyFormatter(languageTag, currency);
}

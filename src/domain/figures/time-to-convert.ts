import { millisecondsInDay } from 'date-fns/constants';
import mean from 'lodash/mean';

import type { Lead } from '@/domain/lead';

function calculateMedian(values: readonly number[]): number | null {
  if (values.length === 0) return null;
  const middleIndex = (values.length - 1) / 2;
  const sortedValues = Float64Array.from(values).sort();
  return mean(sortedValues.slice(Math.floor(middleIndex), Math.ceil(middleIndex) + 1));
}

/**
 * Returns the median time from `createdAt` to `statusChangedAt` in fractional days, or null.
 * A lead that was entered or imported as Converted has no such time and is excluded.
 */
export function calculateMedianDaysToConvert(convertedLeads: readonly Lead[]): number | null {
  const dayCounts = convertedLeads
    .filter((lead) => lead.statusChangedAt > lead.createdAt)
    .map(
      (lead) => (Date.parse(lead.statusChangedAt) - Date.parse(lead.createdAt)) / millisecondsInDay,
    );
  return calculateMedian(dayCounts);
}

import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

export const PERIODS = ['30-days', '90-days', '12-months', 'all-time'] as const;
export type Period = (typeof PERIODS)[number];

export const PERIOD_NAMES: Record<Period, string> = {
  '30-days': '30 days',
  '90-days': '90 days',
  '12-months': '12 months',
  'all-time': 'All time',
};

/**
 * Returns the local midnight at which `period` starts, or undefined for all time. The current day
 * or month counts as one of the period's days or months.
 */
export function getPeriodStartTime(period: Period, now: number): number | undefined {
  switch (period) {
    case '30-days':
      return startOfDay(subDays(now, 29)).getTime();
    case '90-days':
      return startOfDay(subDays(now, 89)).getTime();
    case '12-months':
      return startOfMonth(subMonths(now, 11)).getTime();
    case 'all-time':
      return undefined;
  }
}

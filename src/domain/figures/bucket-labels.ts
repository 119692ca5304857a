import { getYear } from 'date-fns/getYear';
import { isFirstDayOfMonth } from 'date-fns/isFirstDayOfMonth';
import { isSameYear } from 'date-fns/isSameYear';

import type { DateFormatter } from '@/domain/date-formatter';

import type { SeriesPoint, TimeBucket } from './time-buckets';

/** The most weeks that a period of 12 months can overlap. */
const MAX_WEEKS_IN_YEAR = 54;
const MONTHS_IN_YEAR = 12;

interface DescribedPoint extends SeriesPoint {
  name: string;
  /** Includes the year only in a series that is longer than a year. */
  axisLabel: string;
}

function formatMonthAndYear(time: number, formatter: DateFormatter): string {
  return `${formatter.formatMonth(time)} ${getYear(time)}`;
}

function formatRange(bucket: TimeBucket, formatter: DateFormatter, now: number): string {
  const formatDay = (time: number): string =>
    isSameYear(bucket.startTime, now)
      ? formatter.formatDate(time, now)
      : formatter.formatDateWithYear(time);
  const [firstDay, lastDay] = [formatDay(bucket.startTime), formatDay(bucket.endTime - 1)];
  return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
}

export function describeWeeks(
  weeks: readonly SeriesPoint[],
  formatter: DateFormatter,
  now: number,
): DescribedPoint[] {
  return weeks.map((week) => ({
    ...week,
    name: week.endTime > now ? 'This week' : formatRange(week, formatter, now),
    axisLabel:
      weeks.length > MAX_WEEKS_IN_YEAR
        ? formatMonthAndYear(week.startTime, formatter)
        : formatter.formatNumericDay(week.startTime),
  }));
}

/** A partial month is named by its range of days. */
export function describeMonths(
  months: readonly SeriesPoint[],
  formatter: DateFormatter,
  now: number,
): DescribedPoint[] {
  return months.map((month) => ({
    ...month,
    name: isFirstDayOfMonth(month.startTime)
      ? formatMonthAndYear(month.startTime, formatter)
      : formatRange(month, formatter, now),
    axisLabel:
      months.length > MONTHS_IN_YEAR
        ? formatMonthAndYear(month.startTime, formatter)
        : formatter.formatMonth(month.startTime),
  }));
}

import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isSameYear } from 'date-fns/isSameYear';

import type { DeviceLocale } from './locale';
import { memoizeByReference } from './memoize';

/** `time` and `now` are epoch milliseconds. Examples are for the region GB. */
export interface DateFormatter {
  /** "09:00" */
  formatTime(time: number): string;
  /** "Fri 15 Jan", with the year if it differs from that of `now`. */
  formatDate(time: number, now: number): string;
  /** "15 Jan 2027" */
  formatDateWithYear(time: number): string;
  /** "Today", "Tomorrow", "Yesterday", or as `formatDate`. */
  formatDay(time: number, now: number): string;
  /** "Today 11:00" or "Fri 15 Jan, 09:00" */
  formatDayAndTime(time: number, now: number): string;
  /** "Thursday 14 January" */
  formatLongDate(time: number): string;
  /** "14/01" */
  formatNumericDay(time: number): string;
  /** "Jan" */
  formatMonth(time: number): string;
}

const RELATIVE_DAY_NAMES: Partial<Record<number, string>> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** Names are English, like the rest of the app; field order and clock follow `locale`. */
export const getDateFormatter = memoizeByReference((locale: DeviceLocale): DateFormatter => {
  const languageTag = locale.regionCode ? `en-${locale.regionCode}` : 'en';
  const createFormat = (options: Intl.DateTimeFormatOptions): ((time: number) => string) => {
    const format = new Intl.DateTimeFormat(languageTag, options);
    return (time) => format.format(time);
  };

  const formatTime = createFormat(
    locale.uses24HourClock
      ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
      : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' },
  );
  const formatWithWeekday = createFormat({ weekday: 'short', day: 'numeric', month: 'short' });
  const formatDateWithYear = createFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatDate = (time: number, now: number): string =>
    isSameYear(time, now) ? formatWithWeekday(time) : formatDateWithYear(time);
  const getRelativeDayName = (time: number, now: number): string | undefined =>
    RELATIVE_DAY_NAMES[differenceInCalendarDays(time, now)];

  return {
    formatTime,
    formatDate,
    formatDateWithYear,
    formatDay: (time, now) => getRelativeDayName(time, now) ?? formatDate(time, now),
    formatDayAndTime: (time, now) =>
      `${getRelativeDayName(time, now) ?? `${formatDate(time, now)},`} ${formatTime(time)}`,
    formatLongDate: createFormat({ weekday: 'long', day: 'numeric', month: 'long' }),
    formatNumericDay: createFormat({ day: 'numeric', month: 'numeric' }),
    formatMonth: createFormat({ month: 'short' }),
  };
});

import { isExists } from 'date-fns/isExists';

import { toTimestamp } from '@/domain/timestamp';

import { splitDate, type DateParts } from './date-parts';
import type { FormatEvidence, Reading } from './reading';

export type DateFormat = 'dayFirst' | 'monthFirst';

const MIN_YEAR = 1900;
const MAX_YEAR = 2999;
const MONTH_COUNT = 12;
/** Not converted: the count starts in 1900 or in 1904, depending on the workbook. */
const SPREADSHEET_DAY_NUMBER = /^\d{5}(?:[.,]\d+)?$/;

function getOrderEvidence({ numbers, isOrderOpen }: DateParts): FormatEvidence<DateFormat> {
  const [first, second] = numbers;
  if (!isOrderOpen || first === second || Math.min(first, second) > MONTH_COUNT) return undefined;
  if (first > MONTH_COUNT) return 'dayFirst';
  return second > MONTH_COUNT ? 'monthFirst' : 'ambiguous';
}

function getTime(parts: DateParts, format: DateFormat, defaultHour: number): number {
  const evidence = getOrderEvidence(parts);
  const isDayFirst = (evidence === 'ambiguous' ? format : evidence) === 'dayFirst';
  const [first, second] = parts.numbers;
  const [monthIndex, day] = isDayFirst ? [second - 1, first] : [first - 1, second];
  const { year } = parts;
  if (year < MIN_YEAR || year > MAX_YEAR || !isExists(year, monthIndex, day)) return NaN;

  const { hours = 0, minutes = 0, milliseconds = 0, utcOffsetMin } = parts.time ?? {};
  if (hours > 23) return NaN;
  if (utcOffsetMin !== undefined) {
    return Date.UTC(year, monthIndex, day, hours, minutes - utcOffsetMin, 0, milliseconds);
  }
  // Spreadsheets and databases write a date without a time as 00:00.
  const hasTime = hours + minutes + milliseconds > 0;
  const localHours = hasTime ? hours : defaultHour;
  return new Date(year, monthIndex, day, localHours, minutes, 0, milliseconds).getTime();
}

export function getDateEvidence(text: string): FormatEvidence<DateFormat> {
  const parts = /^\d{4}-/.test(text) ? undefined : splitDate(text);
  return parts && !Number.isNaN(getTime(parts, 'dayFirst', 0))
    ? getOrderEvidence(parts)
    : undefined;
}

/**
 * Returns a UTC timestamp. `format` applies where `text` has two readings, as "03/04/2027" has.
 * A time without a zone is local, and a date without a time gets the local `defaultHour`.
 */
export function parseDate(text: string, format: DateFormat, defaultHour: number): Reading<string> {
  if (SPREADSHEET_DAY_NUMBER.test(text)) {
    return { problem: 'is a number, not a date. Format that column as dates in the spreadsheet' };
  }
  const parts = splitDate(text);
  const time = parts ? getTime(parts, format, defaultHour) : NaN;
  if (Number.isNaN(time)) return { problem: 'isn’t a whole date, such as 2027-04-23' };
  return { value: toTimestamp(time) };
}

import { foldText, normalizeDigits } from '@/domain/text';

/** The parts of a written date, before the day/month order is known. */
export interface DateParts {
  year: number;
  /** The month and the day. If `isOrderOpen`, the two numbers in the order written. */
  numbers: [number, number];
  isOrderOpen: boolean;
  /** Absent for a date without a time. */
  time?: { hours: number; minutes: number; milliseconds: number; utcOffsetMin?: number };
}

const MAX_DATE_TEXT_LENGTH = 60;
/** English, German, French and Spanish. Three letters or more of a name match it. */
const MONTH_NAMES = [
  'january januar janvier enero',
  'february februar fevrier febrero',
  'march marz mrz mars marzo',
  'april avril abril',
  'may mai mayo',
  'june juni juin junio',
  'july juli juillet julio',
  'august aout agosto',
  'september septembre septiembre',
  'october oktober octobre octubre',
  'november novembre noviembre',
  'december dezember decembre diciembre',
].map((names) => ` ${names}`);
const FILLER_WORD =
  /^(?:st|nd|rd|th|er|of|de|at|um|(?:mon|tues?|wed(?:nes)?|thu(?:rs?)?|fri|sat(?:ur)?|sun)(?:day)?)$/;
const TIME =
  /[t ](\d\d?)(?=:| ?[ap]\.?m)(?::([0-5]\d))?(?::([0-5]\d(?:\.\d+)?))? ?(?:([ap])\.?m\.?)? ?(z|utc|gmt)? ?(?:([+-])(\d\d?):?(\d\d)?)?$/;

function readTime(match: RegExpExecArray): NonNullable<DateParts['time']> {
  const [, hours, minutes = 0, seconds = 0, meridiem, zoneName, sign, ...offset] = match;
  const [offsetHours = 0, offsetMinutes = 0] = offset;
  const offsetMin = (Number(offsetHours) * 60 + Number(offsetMinutes)) * (sign === '-' ? -1 : 1);
  return {
    hours: meridiem ? (Number(hours) % 12) + (meridiem === 'p' ? 12 : 0) : Number(hours),
    minutes: Number(minutes),
    milliseconds: Math.round(Number(seconds) * 1000),
    utcOffsetMin: zoneName || sign ? offsetMin : undefined,
  };
}

/** Returns 1 to 12, or NaN unless `word` starts the names of exactly one month. */
function findMonth(word: string): number {
  const months = MONTH_NAMES.flatMap((names, index) => (names.includes(` ${word}`) ? [index] : []));
  return word.length >= 3 && months.length === 1 ? Number(months[0]) + 1 : NaN;
}

function readYear(digits: string): number {
  if (digits.length !== 2) return digits.length === 4 ? Number(digits) : NaN;
  return Number(digits) + (Number(digits) < 70 ? 2000 : 1900);
}

function readDay(dayText: string): Omit<DateParts, 'time'> | undefined {
  const spacedText = dayText.replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3');
  const tokens = (spacedText.match(/\d+|[a-z]+/g) ?? []).filter((word) => !FILLER_WORD.test(word));
  const [first = '', second = '', third = ''] = tokens;
  if (tokens.length !== 3) return undefined;
  const isWord = (token: string): boolean => Number.isNaN(Number(token));

  if (/^\d{4}$/.test(first)) {
    const month = isWord(second) ? findMonth(second) : Number(second);
    return { year: Number(first), numbers: [month, Number(third)], isOrderOpen: false };
  }
  const year = readYear(third);
  if (isWord(first))
    return { year, numbers: [findMonth(first), Number(second)], isOrderOpen: false };
  if (isWord(second))
    return { year, numbers: [findMonth(second), Number(first)], isOrderOpen: false };
  return { year, numbers: [Number(first), Number(second)], isOrderOpen: true };
}

/** Does not check that the date exists: a part may be out of range or NaN. */
export function splitDate(text: string): DateParts | undefined {
  if (text.length > MAX_DATE_TEXT_LENGTH) return undefined;
  const foldedText = normalizeDigits(foldText(text));
  const timeMatch = TIME.exec(foldedText);
  const day = readDay(foldedText.slice(0, timeMatch?.index));
  return day && { ...day, time: timeMatch ? readTime(timeMatch) : undefined };
}

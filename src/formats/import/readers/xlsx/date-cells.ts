import { isValid } from 'date-fns/isValid';
import range from 'lodash/range';

import { decodeEntities, findChild, mapElements } from './xml-elements';

const SECONDS_PER_DAY = 24 * 60 * 60;
/** The day number of 1 January 1970 in each date system. */
const UNIX_EPOCH_DAY_NUMBERS = { system1900: 25_569, system1904: 24_107 };

/** The ids of the built-in date and time formats, with the East Asian and Thai ones. */
const DATE_FORMAT_IDS = [range(14, 23), range(27, 37), range(45, 48), range(50, 59), range(71, 82)]
  .flat()
  .map(String);
/** Quoted, escaped and padding characters, and bracketed colors, conditions and locales. */
const FORMAT_LITERAL = /"[^"]*"|[\\_*].|\[[^\]]*\]/g;
/** Includes fractions of seconds, and the East Asian weekday (`aaa`) and year (`e`, `ggge`). */
const DATE_TOKEN = /am\/pm|a\/p|s[.,]0+|a{3,}|g*e|[dmyhs]/gi;
const OTHER_TOKEN = /[a-z0#?%]/i;

/** A code has up to four sections. One that holds only date tokens makes it a date format. */
function isDateFormatCode(formatCode: string): boolean {
  return formatCode
    .replace(FORMAT_LITERAL, '')
    .split(';')
    .some((section) => {
      const remainder = section.replace(DATE_TOKEN, '');
      return remainder !== section && !OTHER_TOKEN.test(remainder);
    });
}

/** Returns, for each style index, whether that style shows a number as a date. */
export async function readDateStyles(stylesXml: Uint8Array): Promise<boolean[]> {
  const [styleSheet] = await mapElements(stylesXml, 'styleSheet', (root) => root);
  const formatCodes = new Map(
    findChild(styleSheet, 'numFmts')?.children.map(({ attributes }) => [
      attributes.numFmtId,
      attributes.formatCode,
    ]),
  );
  return (findChild(styleSheet, 'cellXfs')?.children ?? []).map(({ attributes: { numFmtId } }) => {
    const formatCode = formatCodes.get(numFmtId);
    return formatCode === undefined
      ? DATE_FORMAT_IDS.includes(numFmtId ?? '')
      : isDateFormatCode(decodeEntities(formatCode));
  });
}

/** A date cell has no time zone, so "2027-04-03T14:30:00.000Z" becomes "2027-04-03 14:30:00". */
export function formatIsoDate(timestamp: string): string {
  return timestamp.replace(/(T00:00:00)?(\.\d+)?Z?$/, '').replace('T', ' ');
}

/** Returns `dayNumber` itself, as text, if it is outside the range of dates. */
export function formatDayNumber(dayNumber: number, uses1904Dates: boolean): string {
  const epochDayNumber = UNIX_EPOCH_DAY_NUMBERS[uses1904Dates ? 'system1904' : 'system1900'];
  const date = new Date(Math.round((dayNumber - epochDayNumber) * SECONDS_PER_DAY) * 1000);
  return isValid(date) ? formatIsoDate(date.toISOString()) : String(dayNumber);
}

import {
  getCountries,
  getCountryCallingCode,
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js/min';
import once from 'lodash/once';

const SUFFIX_DIGIT_COUNT = 7;
const CALLING_CODE_LENGTHS = [1, 2, 3];

export interface PhoneParts {
  digits: string;
  /** Set for a number that starts with + or 00. */
  callingCode?: string;
  /** The digits after the calling code, without leading zeros. */
  nationalDigits: string;
}

const getCallingCodes = once(
  (): ReadonlySet<string> => new Set(getCountries().map((code) => getCountryCallingCode(code))),
);

export function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/**
 * Returns the trailing digits that the national and international forms of `phone` share.
 * Parsing is slow, so callers group by this suffix and pass only candidates to `isSamePhone`.
 */
export function getPhoneSuffix(phone: string): string {
  return getDigits(phone).slice(-SUFFIX_DIGIT_COUNT);
}

/** Splits a whole number or the start of one. It does not parse, so it is fast. */
export function splitPhone(phone: string): PhoneParts {
  const digits = getDigits(phone);
  const significantDigits = digits.replace(/^0+/, '');
  if (!phone.includes('+') && !digits.startsWith('00')) {
    return { digits, nationalDigits: significantDigits };
  }
  // No calling code is a prefix of another.
  const callingCode = CALLING_CODE_LENGTHS.map((length) => significantDigits.slice(0, length)).find(
    (prefix) => getCallingCodes().has(prefix),
  );
  const nationalDigits = callingCode ? significantDigits.slice(callingCode.length) : '';
  return { digits, callingCode, nationalDigits: nationalDigits.replace(/^0+/, '') };
}

/** 00 is the international dialling prefix of most countries. */
function replaceDiallingPrefix(phone: string): string {
  return phone.replace(/^00/, '+');
}

/** Reports whether `international` has a country code and `other` is the same number there. */
function matchesInCountry(international: string, other: string): boolean {
  const parsed = parsePhoneNumberFromString(replaceDiallingPrefix(international));
  if (!parsed) return false;
  const defaultCallingCode = parsed.countryCallingCode;
  const otherParsed = parsePhoneNumberFromString(replaceDiallingPrefix(other), {
    defaultCallingCode,
  });
  return otherParsed?.number === parsed.number;
}

/** `regionCode` resolves other international dialling prefixes, such as 011. */
export function isSamePhone(first: string, second: string, regionCode?: string): boolean {
  const suffix = getPhoneSuffix(first);
  if (!suffix || suffix !== getPhoneSuffix(second)) return false;
  if (getDigits(first) === getDigits(second)) return true;
  if (matchesInCountry(first, second) || matchesInCountry(second, first)) return true;
  if (!regionCode || !isSupportedCountry(regionCode)) return false;
  const firstNumber = parsePhoneNumberFromString(first, regionCode)?.number;
  const secondNumber = parsePhoneNumberFromString(second, regionCode)?.number;
  return firstNumber !== undefined && firstNumber === secondNumber;
}

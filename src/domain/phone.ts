import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js/min';

const SUFFIX_DIGIT_COUNT = 7;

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

/** Reports whether `international` has a country code and `other` is the same number there. */
function matchesInCountry(international: string, other: string): boolean {
  const parsed = parsePhoneNumberFromString(international);
  if (!parsed) return false;
  const defaultCallingCode = parsed.countryCallingCode;
  return parsePhoneNumberFromString(other, { defaultCallingCode })?.number === parsed.number;
}

/** `regionCode` resolves international dialling prefixes such as 00 and 011. */
export function isSamePhone(first: string, second: string, regionCode?: string): boolean {
  if (getPhoneSuffix(first) !== getPhoneSuffix(second)) return false;
  if (getDigits(first) === getDigits(second)) return true;
  if (matchesInCountry(first, second) || matchesInCountry(second, first)) return true;
  if (!regionCode || !isSupportedCountry(regionCode)) return false;
  const firstNumber = parsePhoneNumberFromString(first, regionCode)?.number;
  const secondNumber = parsePhoneNumberFromString(second, regionCode)?.number;
  return firstNumber !== undefined && firstNumber === secondNumber;
}

import { getDigits } from './phone';

/** Applies to `firstName`, `lastName` and `company`. */
export const MAX_NAME_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;
const MAX_PHONE_LENGTH = 60;
export const MAX_ESTIMATED_VALUE = 999_999_999.99;

const MIN_PHONE_DIGIT_COUNT = 5;
const MAX_PHONE_DIGIT_COUNT = 20;

export function hasRequiredName(lead: { firstName?: string; company?: string }): boolean {
  return Boolean(lead.firstName || lead.company);
}

export function isValidEmail(email: string): boolean {
  return email.length <= MAX_EMAIL_LENGTH && /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email);
}

export function isValidPhone(phone: string): boolean {
  const digitCount = getDigits(phone).length;
  return (
    phone.length <= MAX_PHONE_LENGTH &&
    /^[\d +()-]+$/.test(phone) &&
    digitCount >= MIN_PHONE_DIGIT_COUNT &&
    digitCount <= MAX_PHONE_DIGIT_COUNT
  );
}

export function isValidEstimatedValue(value: number): boolean {
  return value >= 0 && value <= MAX_ESTIMATED_VALUE;
}

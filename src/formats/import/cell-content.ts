import { isValidEmail } from '@/domain/lead-rules';
import { getDigits } from '@/domain/phone';

/** A date has at most 8 digits. */
const MIN_PHONE_DIGIT_COUNT = 9;
const MAX_PHONE_DIGIT_COUNT = 15;

/** Reports whether `text` is one email address and nothing else. */
export function isEmailText(text: string): boolean {
  return isValidEmail(text.trim()) && !/[":;,<|]/.test(text);
}

/** Reports whether `text` is one phone number and nothing else. */
export function isPhoneText(text: string): boolean {
  const digitCount = /^[\d ()/+-]+$/.test(text) ? getDigits(text).length : 0;
  return digitCount >= MIN_PHONE_DIGIT_COUNT && digitCount <= MAX_PHONE_DIGIT_COUNT;
}

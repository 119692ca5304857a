import compact from 'lodash/compact';

import { isValidPhone } from '@/domain/lead-rules';
import { getDigits } from '@/domain/phone';
import { cleanPhone } from '@/domain/text';

import type { Reading } from './reading';

const MAX_PHONE_TEXT_LENGTH = 100;
const MIN_WHOLE_NUMBER_DIGIT_COUNT = 7;
const SCIENTIFIC_NOTATION = /^\+?\d+(?:[.,]\d+)?e[+-]?\d+$/i;
/** A number that a program wrote as a decimal, such as 7700900123.0. */
const ZERO_FRACTION = /^(\d{7,})[.,]00?$/;
const LIST_SEPARATOR = /:::|[\n|]|[;,](?! ?(?:ext|x))| or /i;
/** Captures the parts of "Mobile: 202.555.0188 x12": label, number, extension, trailing words. */
const ANNOTATED_PHONE =
  /^(?:p:|tel:|'|([a-z][a-z .]*:? ?))?([\d+(][\d ()./+-]*\d)(?:[ ,;]*(?:ext(?:ension)?|x|#)[ .:=]*(\d+))?( \(?[a-z][a-z ]*\)?)?$/i;

/** A slash separates two numbers, or the parts of one as in the German 030/23125001. */
function splitAtSlashes(text: string): string[] {
  const parts = text.split('/');
  const isList = parts.every((part) => getDigits(part).length >= MIN_WHOLE_NUMBER_DIGIT_COUNT);
  return isList ? parts : [text];
}

function readSinglePhone(text: string): { value: string; remainder?: string } | undefined {
  const match = text.length <= MAX_PHONE_TEXT_LENGTH ? ANNOTATED_PHONE.exec(text) : null;
  const [, label, number = '', extension, trailingWords] = match ?? [];
  const value = number.replace(/ ?\/ ?/g, ' ').replace(/\./g, '-');
  if (!isValidPhone(value)) return undefined;
  return { value, remainder: label || extension || trailingWords ? text : undefined };
}

/** Returns the first number in `text`. Further numbers and an extension are the remainder. */
export function parsePhone(text: string): Reading<string> {
  const singleLine = cleanPhone(text).replace(ZERO_FRACTION, '$1');
  if (isValidPhone(singleLine) && !text.includes('\n')) return { value: singleLine };
  if (SCIENTIFIC_NOTATION.test(singleLine)) {
    return { problem: 'was shortened by the spreadsheet, so its last digits are missing' };
  }
  const [first = '', ...others] = compact(
    text.split(LIST_SEPARATOR).flatMap(splitAtSlashes).map(cleanPhone),
  );
  const phone = readSinglePhone(first);
  if (!phone) return { problem: 'isn’t a phone number with 5 to 20 digits' };
  return { value: phone.value, remainder: compact([phone.remainder, ...others]).join('; ') };
}

import deburr from 'lodash/deburr';

// Control, zero-width, filler and bidirectional characters. The joiners U+200C and U+200D are
// absent: Persian and Indic spelling and emoji sequences need them.
const INVISIBLE_CHARACTERS =
  /[\0-\x08\x0e-\x1f\x7f-\x9f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\u3164\ufeff\uffa0]/g;
const DETACHED_JOINERS = /(^|[\s\0-\x7f])[\u200c\u200d]+/g;
// Latin, Greek and Cyrillic accents, Hebrew points, Arabic vowel marks, and the joiners.
const IGNORED_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670\u200c\u200d]/g;
// Arabic-Indic, Persian and full-width digits. Each range starts at a multiple of 16.
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const NON_ASCII = /[^\0-\x7f]/;

/** Drops invisible characters and outer whitespace, and keeps line breaks. */
export function cleanMultilineText(text: string): string {
  return text
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DETACHED_JOINERS, '$1')
    .replace(/\r\n?/g, '\n')
    .trim();
}

/** Like `cleanMultilineText`, with each whitespace run reduced to one space. */
export function cleanText(text: string): string {
  return cleanMultilineText(text).replace(/\s+/g, ' ');
}

/** Replaces the digits that Arabic, Persian and East Asian keyboards type with 0 to 9. */
export function normalizeDigits(text: string): string {
  return text.replace(NON_ASCII_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Like `cleanText`, with digits and dashes replaced by the ASCII ones that validation accepts. */
export function cleanPhone(text: string): string {
  return normalizeDigits(cleanText(text)).replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Removes case and accents, for comparison. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  // Decomposition covers Vietnamese and Greek; `deburr` covers ł, ø, ß and ı.
  return deburr(text.normalize('NFKD').toLowerCase().replace(IGNORED_MARKS, ''))
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'");
}

import deburr from 'lodash/deburr';

// Control, zero-width and bidirectional characters. The joiners U+200C and U+200D are absent:
// Persian and Indic spelling and emoji sequences need them.
const INVISIBLE_CHARACTERS =
  /[\0-\x08\x0e-\x1f\x7f-\x9f\u00ad\u061c\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DETACHED_JOINERS = /(^|[\0-\x7f])[\u200c\u200d]+/g;
// Latin, Greek and Cyrillic accents, Hebrew points and Arabic vowel marks.
const ACCENT_MARKS = /[\u0300-\u036f\u0591-\u05c7\u064b-\u065f\u0670]/g;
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

/** Like `cleanText`, with typographic dashes replaced by the hyphen that validation accepts. */
export function cleanPhone(text: string): string {
  return cleanText(text).replace(/[\u2010-\u2015\u2212]/g, '-');
}

/** Removes case and accents, for comparison. */
export function foldText(text: string): string {
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  // Decomposition covers Vietnamese and Greek; `deburr` covers ł, ø, ß and ı.
  return deburr(text.normalize('NFKD').toLowerCase().replace(ACCENT_MARKS, ''))
    .replace(/ς/g, 'σ')
    .replace(/[‘’]/g, "'");
}

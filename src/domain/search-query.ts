import { getPhoneSuffix, isSamePhone, splitPhone, type PhoneParts } from './phone';
import { cleanPhone, cleanText, foldText } from './text';

const MAX_QUERY_LENGTH = 200;

/** The searchable content of one lead. */
export interface SearchEntry {
  leadId: string;
  /** Folded with `foldText`. */
  text: string;
  phone?: PhoneParts & { text: string };
}

export type SearchPredicate = (entry: SearchEntry) => boolean;

function isPhoneFragment(word: string): boolean {
  return /^[\d+().-]+$/.test(cleanPhone(word));
}

/** Splits `query` into terms: single words, and runs of words that may form one phone number. */
function splitTerms(query: string): string[][] {
  const terms: string[][] = [];
  const words = foldText(cleanText(query.slice(0, MAX_QUERY_LENGTH))).match(/\S+/g) ?? [];
  for (const word of words) {
    const lastTerm = terms.at(-1);
    if (lastTerm?.every(isPhoneFragment) && isPhoneFragment(word)) lastTerm.push(word);
    else terms.push([word]);
  }
  return terms;
}

/** Reports whether `typed` is the start of `stored` in national or international form. */
function isPhonePrefix(typed: PhoneParts, stored: PhoneParts): boolean {
  return (
    typed.nationalDigits !== '' &&
    stored.nationalDigits.startsWith(typed.nationalDigits) &&
    (!typed.callingCode || !stored.callingCode || typed.callingCode === stored.callingCode)
  );
}

function createPhonePredicate(text: string, regionCode: string | undefined): SearchPredicate {
  const typed = splitPhone(text);
  if (!typed.digits) return () => false;
  const suffix = getPhoneSuffix(text);
  return ({ phone }) =>
    phone !== undefined &&
    (phone.digits.includes(typed.digits) ||
      isPhonePrefix(typed, phone) ||
      (phone.digits.endsWith(suffix) && isSamePhone(text, phone.text, regionCode)));
}

function createWordPredicate(word: string): SearchPredicate {
  return (entry) => entry.text.includes(word);
}

function combinePredicates([first, ...rest]: SearchPredicate[]): SearchPredicate {
  if (!first) return () => true;
  if (rest.length === 0) return first;
  const matchesRest = combinePredicates(rest);
  return (entry) => first(entry) && matchesRest(entry);
}

function createTermPredicate(words: string[], regionCode: string | undefined): SearchPredicate {
  const matchesText = combinePredicates(words.map(createWordPredicate));
  if (!words.every(isPhoneFragment)) return matchesText;
  const matchesPhone = createPhonePredicate(cleanPhone(words.join(' ')), regionCode);
  return (entry) => matchesText(entry) || matchesPhone(entry);
}

/** Returns a predicate that requires every term of `query`, in any order, as literal text. */
export function createSearchPredicate(query: string, regionCode?: string): SearchPredicate {
  return combinePredicates(splitTerms(query).map((term) => createTermPredicate(term, regionCode)));
}

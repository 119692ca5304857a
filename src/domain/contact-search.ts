import { memoizeByReference } from './memoize';
import { getDigits } from './phone';
import { cleanText, foldText } from './text';

interface SearchableContact {
  firstName?: string;
  lastName?: string;
  company?: string;
  phones: readonly string[];
  emails: readonly string[];
}

const listSearchTexts = memoizeByReference((contacts: readonly SearchableContact[]): string[] =>
  contacts.map(({ firstName, lastName, company, phones, emails }) =>
    foldText(
      [firstName, lastName, company, ...emails, ...phones, ...phones.map(getDigits)].join(' '),
    ),
  ),
);

/** Returns the address book entries that contain every word of `query`. */
export function searchContacts<Contact extends SearchableContact>(
  contacts: readonly Contact[],
  query: string,
): readonly Contact[] {
  const words = foldText(cleanText(query)).match(/\S+/g);
  if (!words) return contacts;
  const texts = listSearchTexts(contacts);
  return contacts.filter((_, index) => words.every((word) => texts[index]?.includes(word)));
}

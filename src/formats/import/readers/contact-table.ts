import { assertRowCount } from '@/formats/import/limits';
import { VALUE_SEPARATOR, type ImportTable } from '@/formats/import/table';

/** A vCard or an entry of the phone's address book. */
export interface Contact {
  firstName?: string;
  lastName?: string;
  fullName?: string;
  company?: string;
  jobTitle?: string;
  /** The preferred one comes first. */
  phones: readonly string[];
  emails: readonly string[];
  categories?: readonly string[];
  notes?: readonly string[];
  /** Lines such as "Address: 1 High Street". */
  details?: readonly string[];
}

/** The headers are aliases of their fields, so the automatic mapping applies. */
const COLUMNS: Record<string, (contact: Contact) => string | undefined> = {
  'First name': (contact) => contact.firstName,
  'Last name': (contact) => contact.lastName,
  'Full name': (contact) => contact.fullName,
  Company: (contact) => contact.company,
  'Job title': (contact) => contact.jobTitle,
  Phone: (contact) => contact.phones[0],
  'Other phones': (contact) => contact.phones.slice(1).join('; '),
  Email: (contact) => contact.emails[0],
  'Other emails': (contact) => contact.emails.slice(1).join('; '),
  Categories: (contact) => contact.categories?.join(VALUE_SEPARATOR),
  Notes: (contact) => contact.notes?.join('\n'),
  'Notes (other details)': (contact) => contact.details?.join('\n'),
};

export function createContactTable(contacts: readonly Contact[]): ImportTable {
  assertRowCount(contacts.length);
  const cellGetters = Object.values(COLUMNS);
  return {
    rowNoun: 'Contact',
    headers: Object.keys(COLUMNS),
    rows: contacts.map((contact, index) => ({
      rowNumber: index + 1,
      cells: cellGetters.map((getCell) => getCell(contact) ?? ''),
    })),
  };
}

export const IMPORT_FIELD_NAMES = {
  fullName: 'Full name',
  firstName: 'First name',
  lastName: 'Last name',
  company: 'Company',
  phone: 'Phone',
  email: 'Email',
  source: 'Source',
  category: 'Category',
  priority: 'Priority',
  status: 'Status',
  estimatedValue: 'Estimated value',
  nextFollowUpAt: 'Next follow-up',
  createdAt: 'Date added',
  notes: 'Notes',
  /** Goes into the lead's details note, after the column's header. */
  unmapped: 'Keep in a note',
  ignored: 'Don’t import',
} as const;

/** The destination of a column. */
export type ImportField = keyof typeof IMPORT_FIELD_NAMES;

/** The destination of each column, by column index. */
export type ColumnMapping = readonly ImportField[];

const IDENTIFYING_FIELDS: readonly ImportField[] = [
  'fullName',
  'firstName',
  'lastName',
  'company',
  'phone',
  'email',
];

/** Reports whether a lead can be named from `fields`. */
export function hasIdentifyingField(fields: ColumnMapping): boolean {
  return fields.some((field) => IDENTIFYING_FIELDS.includes(field));
}

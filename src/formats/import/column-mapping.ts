import { foldText } from '@/domain/text';

import { getAliasKey } from './aliases';
import { isEmailText, isPhoneText } from './cell-content';
import { findFieldByHeader } from './header-aliases';
import { hasIdentifyingField, type ColumnMapping, type ImportField } from './import-field';
import { isFilled, listSamples, type ImportTable, type TableRow } from './table';
import { parseDate } from './values/date';

const SAMPLE_ROW_COUNT = 200;
const SAMPLE_COUNT = 20;

function matchesMost(samples: readonly string[], predicate: (text: string) => boolean): boolean {
  return samples.filter(predicate).length > samples.length / 2;
}

function isPastDate(text: string): boolean {
  const reading = parseDate(text, 'dayFirst', 0);
  return 'value' in reading && Date.parse(reading.value ?? '') < Date.now();
}

/** A bare "Date" column of past dates says when the leads came in, not when to call them. */
function mapByHeader(header: string, samples: readonly string[]): ImportField {
  if (getAliasKey(header) === 'date' && matchesMost(samples, isPastDate)) return 'createdAt';
  return findFieldByHeader(header) ?? 'unmapped';
}

/** Maps by content alone, for a table with no known header. */
function mapByContent(samplesByColumn: readonly string[][]): ImportField[] {
  const mapping = samplesByColumn.map((samples): ImportField => {
    if (matchesMost(samples, isEmailText)) return 'email';
    return matchesMost(samples, isPhoneText) ? 'phone' : 'unmapped';
  });
  if (!hasIdentifyingField(mapping)) return mapping;
  const nameIndex = samplesByColumn.findIndex((samples) =>
    matchesMost(samples, (text) => !/[\d@]/.test(text)),
  );
  return mapping.map((field, index) => (index === nameIndex ? 'fullName' : field));
}

/** "Name" is the last name beside "Vorname", and the first name beside "Surname". */
function resolveNameColumn(mapping: ColumnMapping, rows: readonly TableRow[]): ColumnMapping {
  const hasFirstName = mapping.includes('firstName');
  const nameIndex = mapping.indexOf('fullName');
  if (nameIndex < 0 || hasFirstName === mapping.includes('lastName')) return mapping;

  const partIndex = mapping.indexOf(hasFirstName ? 'firstName' : 'lastName');
  const namedRows = rows.filter(({ cells }) => isFilled(cells[partIndex]));
  const containingRows = namedRows.filter(({ cells }) =>
    foldText(String(cells[nameIndex] ?? '')).includes(foldText(String(cells[partIndex]).trim())),
  );
  if (containingRows.length >= namedRows.length / 2) return mapping;
  const missingField = hasFirstName ? 'lastName' : 'firstName';
  return mapping.map((field, index) => (index === nameIndex ? missingField : field));
}

/** Returns the automatic mapping. Columns that share a field supply it in order. */
export function mapColumns(table: ImportTable): ColumnMapping {
  const rows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const samplesByColumn = table.headers.map((_, index) => listSamples(rows, index, SAMPLE_COUNT));
  const mapping = table.headers.map((header, index) =>
    mapByHeader(header, samplesByColumn[index] ?? []),
  );
  if (hasIdentifyingField(mapping)) return resolveNameColumn(mapping, rows);
  const contentMapping = mapByContent(samplesByColumn);
  return mapping.map((field, index) =>
    field === 'unmapped' ? (contentMapping[index] ?? field) : field,
  );
}

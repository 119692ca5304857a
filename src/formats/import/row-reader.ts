import type { ImportedLead } from '@/domain/imported-lead';
import { cleanMultilineText } from '@/domain/text';
import { quoteValue } from '@/formats/quote';

import { parseCell, type FieldValues } from './cell-parsers';
import type { ColumnFormat } from './column-format';
import { isRemarkRow, isTotalRow } from './footer-rows';
import type { ImportField } from './import-field';
import { getLeadName } from './lead-name';
import { splitNote } from './note-splitting';
import { isFilled, type Cell, type TableRow } from './table';

export interface Column {
  header: string;
  field: ImportField;
  format: ColumnFormat;
  /** Set if a cell of this column holds several notes. */
  noteSeparator?: RegExp;
}

export interface RowResult {
  /** Absent if the row cannot become a lead. */
  lead?: ImportedLead;
  problems: string[];
}

interface RowContent {
  values: Partial<FieldValues>;
  notes: string[];
  /** Lines for the details note, such as "Position: Buyer". */
  details: string[];
  problems: string[];
}

const REPLACEMENT_CHARACTER = '\ufffd';

function addDetail(content: RowContent, header: string, cell: Cell): void {
  const text = cleanMultilineText(String(cell));
  if (text) content.details.push(`${header}: ${text}`);
}

function addValue<Field extends keyof FieldValues>(
  content: RowContent,
  field: Field,
  { header, format }: Column,
  cell: Cell,
): void {
  const reading = parseCell(field, cell, format);
  if ('problem' in reading) {
    content.problems.push(`${header} ${quoteValue(cell)} ${reading.problem}.`);
    addDetail(content, header, cell);
    return;
  }
  content.values[field] = reading.value;
  if (reading.remainder) addDetail(content, header, reading.remainder);
}

function addCell(content: RowContent, column: Column, cell: Cell): void {
  const { field, header, noteSeparator } = column;
  if (field === 'ignored') return;
  if (String(cell).includes(REPLACEMENT_CHARACTER)) {
    content.problems.push(`${header} ${quoteValue(cell)} has an unreadable character.`);
  }
  if (field === 'notes') {
    const text = cleanMultilineText(String(cell));
    content.notes = content.notes.concat(noteSeparator ? text.split(noteSeparator) : text);
  } else if (field === 'unmapped' || content.values[field] !== undefined) {
    addDetail(content, header, cell);
  } else {
    addValue(content, field, column, cell);
  }
}

/** Every cell that is not ignored ends up in a field or in a note of the lead. */
export function readRow(row: TableRow, columns: readonly Column[]): RowResult {
  const problems = row.problem ? [row.problem] : [];
  const content: RowContent = { values: {}, notes: [], details: [], problems };
  row.cells.forEach((cell, index) => {
    const column = columns[index];
    if (column && isFilled(cell)) addCell(content, column, cell);
  });

  if (isTotalRow(content.values) || isRemarkRow(row, columns.length)) {
    return {
      problems: [`Skipped: ${quoteValue(row.cells.find(isFilled) ?? '')} isn’t a contact.`],
    };
  }
  const name = getLeadName(content.values);
  if (!name) {
    return { problems: [...problems, 'Skipped: it has no usable name, company, phone or email.'] };
  }
  if (name.remainder) addDetail(content, 'Full name', name.remainder);

  const { fullName, priority = 'medium', status = 'new', ...fields } = content.values;
  const notes = [...content.notes, content.details.join('\n')].flatMap(splitNote);
  const { firstName, lastName } = name;
  return { lead: { ...fields, firstName, lastName, priority, status, notes }, problems };
}

import type { LeadStatus, Priority } from '@/domain/lead';
import { cleanMultilineText, cleanText } from '@/domain/text';

import type { ColumnFormat } from './column-format';
import type { Cell } from './table';
import { parseAmount, validateAmount } from './values/amount';
import { parseDate } from './values/date';
import { parseEmail } from './values/email';
import { parsePhone } from './values/phone';
import { isPlaceholder, type Reading } from './values/reading';
import { parseLabel, parseName } from './values/text';
import { parsePriority, parseStatus } from './values/words';

/** The value type of each field that holds one value. */
export interface FieldValues {
  fullName: string;
  firstName: string;
  lastName: string;
  company: string;
  phone: string;
  email: string;
  source: string;
  category: string;
  priority: Priority;
  status: LeadStatus;
  estimatedValue: number;
  nextFollowUpAt: string;
  createdAt: string;
}

/** `text` is `cell` as one clean line. */
type CellParser<Value> = (text: string, format: ColumnFormat, cell: Cell) => Reading<Value>;

const FOLLOW_UP_HOUR = 9;
/** A spreadsheet keeps 15 significant digits of a number. */
const MAX_EXACT_NUMBER = 1e15;

function skipPlaceholder<Value>(parse: CellParser<Value>): CellParser<Value> {
  return (text, format, cell) => (isPlaceholder(text) ? {} : parse(text, format, cell));
}

function parsePhoneCell(cell: Cell): Reading<string> {
  const isRounded = typeof cell === 'number' && cell >= MAX_EXACT_NUMBER;
  return parsePhone(isRounded ? cell.toExponential() : cleanMultilineText(String(cell)));
}

const CELL_PARSERS: { [Field in keyof FieldValues]: CellParser<FieldValues[Field]> } = {
  fullName: parseName,
  firstName: parseName,
  lastName: parseName,
  company: parseName,
  source: parseLabel,
  category: parseLabel,
  phone: skipPlaceholder((_text, _format, cell) => parsePhoneCell(cell)),
  email: skipPlaceholder(parseEmail),
  priority: skipPlaceholder(parsePriority),
  status: skipPlaceholder(parseStatus),
  estimatedValue: skipPlaceholder((text, format, cell) =>
    typeof cell === 'number' ? validateAmount(cell, text) : parseAmount(text, format.amount),
  ),
  nextFollowUpAt: skipPlaceholder((text, format) => parseDate(text, format.date, FOLLOW_UP_HOUR)),
  createdAt: skipPlaceholder((text, format) => parseDate(text, format.date, 0)),
};

export function parseCell<Field extends keyof FieldValues>(
  field: Field,
  cell: Cell,
  format: ColumnFormat,
): Reading<FieldValues[Field]> {
  const text = cleanText(String(cell));
  return text ? CELL_PARSERS[field](text, format, cell) : {};
}

import type { ProgressListener } from '@/domain/time-slicing';
import { unescapeCell } from '@/formats/csv-cell';
import { parseColumnLetters } from '@/formats/import/column-letters';
import { assertColumnCount } from '@/formats/import/limits';
import type { Cell, TableRow } from '@/formats/import/table';

import { formatDayNumber, formatIsoDate } from './date-cells';
import { decodeEscapedCharacters, findChild, mapElements, type XmlElement } from './xml-elements';

/** What the cells of every sheet refer to. */
export interface CellContext {
  sharedStrings: readonly string[];
  dateStyles: readonly boolean[];
  uses1904Dates: boolean;
}

function decodeCellText(text: string): string {
  return unescapeCell(decodeEscapedCharacters(text).trim());
}

/** Joins the plain (`t`) and formatted (`r`) runs of a string, without its phonetic hints. */
export function readString(element: XmlElement | undefined): string {
  let text = '';
  for (const child of element?.children ?? []) {
    if (child.name === 't') text += child.text;
    if (child.name === 'r') text += findChild(child, 't')?.text ?? '';
  }
  return decodeCellText(text);
}

function readSharedString(index: string, { sharedStrings }: CellContext): string {
  const text = sharedStrings[Number(index)];
  if (text === undefined) throw new RangeError(`Shared string ${index} does not exist`);
  return text;
}

function readNumber(value: string, styleIndex: number, context: CellContext): Cell {
  const number = Number(value);
  if (!Number.isFinite(number)) return value;
  return context.dateStyles[styleIndex] ? formatDayNumber(number, context.uses1904Dates) : number;
}

/** A formula reads as its stored result, and a formula error such as #N/A as an empty cell. */
function readCell(element: XmlElement, context: CellContext): Cell {
  const { t: type = 'n', s: styleIndex } = element.attributes;
  if (type === 'inlineStr') return readString(findChild(element, 'is'));
  const value = findChild(element, 'v')?.text.trim();
  if (!value || type === 'e') return '';
  if (type === 's') return readSharedString(value, context);
  if (type === 'n') return readNumber(value, Number(styleIndex), context);
  if (type === 'b') return String(value === '1' || value === 'true');
  return type === 'd' ? formatIsoDate(value) : decodeCellText(value);
}

function readCells(row: XmlElement, context: CellContext): Cell[] {
  const cells: Cell[] = [];
  let columnIndex = -1;
  for (const element of row.children) {
    const address = element.attributes.r;
    columnIndex = address ? parseColumnLetters(address.replace(/\d+$/, '')) : columnIndex + 1;
    const cell = readCell(element, context);
    if (cell === '') continue;
    assertColumnCount(columnIndex + 1);
    while (cells.length < columnIndex) cells.push('');
    cells[columnIndex] = cell;
  }
  return cells;
}

/** Returns the non-empty rows. A row or cell without an address follows the previous one. */
export async function readSheetRows(
  sheetXml: Uint8Array,
  context: CellContext,
  onProgress: ProgressListener,
): Promise<TableRow[]> {
  let rowNumber = 0;
  const readRow = (row: XmlElement): TableRow => {
    rowNumber = Number(row.attributes.r ?? rowNumber + 1);
    return { rowNumber, cells: readCells(row, context) };
  };
  const rows = await mapElements(sheetXml, 'row', readRow, onProgress);
  return rows.filter(({ cells }) => cells.length > 0);
}

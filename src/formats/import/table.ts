import { memoizeByReference } from '@/domain/memoize';
import { cleanText } from '@/domain/text';

/** A number comes only from a numeric workbook cell, and has no separator to interpret. */
export type Cell = string | number;

export interface TableRow {
  /** 1-based, as a spreadsheet shows it. For contacts, the position in the list. */
  rowNumber: number;
  /** May be shorter than `ImportTable.headers`. */
  cells: Cell[];
  /** Set by a reader that found the row malformed. */
  problem?: string;
}

/** What every reader produces. */
export interface ImportTable {
  /** Set for a workbook. */
  sheetName?: string;
  /** What the UI calls a row. */
  rowNoun: 'Row' | 'Contact';
  /** One for each column. */
  headers: string[];
  /** Absent if the file has no header row. */
  headerRowNumber?: number;
  /** The non-empty rows below the header. */
  rows: TableRow[];
}

/** The contact lists of one file. Only a workbook has more than one. */
export type ImportTables = readonly [ImportTable, ...ImportTable[]];

/** Separates several values in one cell, as in a Google Contacts export. */
export const VALUE_SEPARATOR = ' ::: ';

export function isFilled(cell: Cell | undefined): cell is Cell {
  return cell !== undefined && (typeof cell === 'number' || cell.trim() !== '');
}

/** Returns the first `maxCount` filled cells of a column, as text. */
export function listSamples(
  rows: readonly TableRow[],
  columnIndex: number,
  maxCount: number,
): string[] {
  const samples: string[] = [];
  for (const row of rows) {
    const cell = row.cells[columnIndex];
    if (isFilled(cell)) samples.push(String(cell).trim());
    if (samples.length === maxCount) break;
  }
  return samples;
}

const MAX_SAMPLE_LENGTH = 100;

/** Returns the columns that have a value, each with its first one as one short line. */
export const listFilledColumns = memoizeByReference(
  ({ headers, rows }: ImportTable): { index: number; header: string; sample: string }[] =>
    headers.flatMap((header, index) =>
      listSamples(rows, index, 1).map((sample) => ({
        index,
        header,
        sample: cleanText(sample.slice(0, MAX_SAMPLE_LENGTH)),
      })),
    ),
);

import compact from 'lodash/compact';
import findLastIndex from 'lodash/findLastIndex';
import maxBy from 'lodash/maxBy';
import uniq from 'lodash/uniq';

import { cleanText } from '@/domain/text';

import { isEmailText, isPhoneText } from './cell-content';
import { formatColumnLetters } from './column-letters';
import { findFieldByHeader } from './header-aliases';
import { hasIdentifyingField } from './import-field';
import { assertColumnCount, assertRowCount, HEADER_SEARCH_ROW_COUNT } from './limits';
import { isFilled, type ImportTable, type TableRow } from './table';

function hasContactDetails(row: TableRow): boolean {
  return row.cells.map(String).some((text) => isEmailText(text) || isPhoneText(text));
}

function countFilledCells(row: TableRow): number {
  return row.cells.filter(isFilled).length;
}

/** Returns the number of distinct fields that `row` names, or 0 if it cannot be the header. */
export function getHeaderScore(row: TableRow): number {
  const fields = uniq(compact(row.cells.map((cell) => findFieldByHeader(String(cell)))));
  return hasIdentifyingField(fields) && !hasContactDetails(row) ? fields.length : 0;
}

/** A header with no known alias is the text-only row that fills every column of the data below. */
function findUnknownHeaderRow(rows: readonly TableRow[]): TableRow | undefined {
  const dataIndex = rows.findIndex(hasContactDetails);
  const [candidate, firstDataRow] = [rows[dataIndex - 1], rows[dataIndex]];
  if (!candidate || !firstDataRow) return undefined;
  return countFilledCells(candidate) >= countFilledCells(firstDataRow) ? candidate : undefined;
}

function findHeaderRow(rows: readonly TableRow[]): TableRow | undefined {
  const leadingRows = rows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const bestRow = maxBy(leadingRows, getHeaderScore);
  return bestRow && getHeaderScore(bestRow) > 0 ? bestRow : findUnknownHeaderRow(leadingRows);
}

function countColumns(rows: readonly TableRow[]): number {
  return rows.reduce(
    (count, { cells }) =>
      cells.length > count ? Math.max(count, findLastIndex(cells, isFilled) + 1) : count,
    0,
  );
}

function isRepeatedHeader(row: TableRow, headerRow: TableRow): boolean {
  return headerRow.cells.every((cell, index) => cell === (row.cells[index] ?? ''));
}

/** Splits the non-empty rows of a sheet at the header, and drops the titles above it. */
export function createSheetTable(sheetRows: readonly TableRow[]): ImportTable {
  const columnCount = countColumns(sheetRows);
  assertColumnCount(columnCount);
  const headerRow = findHeaderRow(sheetRows);
  const rows = sheetRows.filter(
    (row) =>
      !headerRow || (row.rowNumber > headerRow.rowNumber && !isRepeatedHeader(row, headerRow)),
  );
  assertRowCount(rows.length);
  const headers = Array.from(
    { length: columnCount },
    (_, index) =>
      cleanText(String(headerRow?.cells[index] ?? '')) || `Column ${formatColumnLetters(index)}`,
  );
  return { rowNoun: 'Row', headers, headerRowNumber: headerRow?.rowNumber, rows };
}

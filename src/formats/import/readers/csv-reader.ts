import countBy from 'lodash/countBy';
import max from 'lodash/max';
import orderBy from 'lodash/orderBy';
import Papa from 'papaparse';

import { yieldToEventLoop, type ProgressListener } from '@/domain/time-slicing';
import { unescapeCell } from '@/formats/csv-cell';
import { createSheetTable, getHeaderScore } from '@/formats/import/header-row';
import { ImportError } from '@/formats/import/import-error';
import { assertRowCount, HEADER_SEARCH_ROW_COUNT } from '@/formats/import/limits';
import { isFilled, type ImportTable, type TableRow } from '@/formats/import/table';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_LENGTH = 65_536;
/** Quotes that the parser keeps: after a space, and in `="0123"`, which protects a leading zero. */
const QUOTED_TEXT = /^(?:=| +)"([^"]*)"$/;

function createRow(cells: string[], rowNumber: number): TableRow {
  const unwrapCell = (cell: string): string =>
    unescapeCell(cell.endsWith('"') ? cell.replace(QUOTED_TEXT, '$1') : cell);
  return { rowNumber, cells: cells.map(unwrapCell) };
}

/** Papa's own guess fails when title rows come first, so the best header decides. */
function chooseDelimiter(text: string): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const options = { delimiter, newline: '\n', skipEmptyLines: 'greedy' } as const;
    const { data } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), options);
    const rows = data.slice(0, HEADER_SEARCH_ROW_COUNT).map(createRow);
    const splitRows = rows.filter((row) => row.cells.length > 1);
    return {
      delimiter,
      headerScore: max(rows.map(getHeaderScore)) ?? 0,
      equalRowCount: max(Object.values(countBy(splitRows, (row) => row.cells.length))) ?? 0,
    };
  });
  return orderBy(candidates, ['headerScore', 'equalRowCount'], ['desc', 'desc'])[0]?.delimiter;
}

/** After a misplaced quote the parser joins the rows that follow, so nothing can be trusted. */
function assertValidQuotes(chunk: Papa.ParseResult<string[]>, firstRowNumber: number): void {
  // An error past the chunk's data belongs to a partial row, which the next chunk parses again.
  const rowIndex = chunk.errors.find((error) => error.type === 'Quotes')?.row;
  if (rowIndex === undefined || rowIndex >= chunk.data.length) return;
  throw new ImportError(
    `Row ${firstRowNumber + rowIndex} has a quotation mark (") that isn’t closed at the end of its cell. Correct that row, then try again.`,
  );
}

function parseRows(text: string, onProgress?: ProgressListener): Promise<TableRow[]> {
  const rows: TableRow[] = [];
  let nextRowNumber = 1;

  async function addChunk(chunk: Papa.ParseResult<string[]>): Promise<void> {
    assertValidQuotes(chunk, nextRowNumber);
    for (const cells of chunk.data) {
      if (cells.some(isFilled)) rows.push(createRow(cells, nextRowNumber));
      nextRowNumber++;
    }
    assertRowCount(rows.length - HEADER_SEARCH_ROW_COUNT);
    onProgress?.(chunk.meta.cursor / text.length);
    await yieldToEventLoop();
  }

  return new Promise((resolve, reject) => {
    Papa.parse<string[]>(text, {
      delimiter: chooseDelimiter(text),
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (chunk: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        parser.pause();
        addChunk(chunk)
          .then(() => parser.resume())
          .catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}

/** Flags a row with cells past the header's last one: an unquoted delimiter has shifted them. */
function flagExtraCells(row: TableRow, headerCellCount: number): TableRow {
  if (!row.cells.slice(headerCellCount).some(isFilled)) return row;
  return { ...row, problem: 'It has more cells than there are headings. Check its fields.' };
}

/** `text` must use \n line ends. */
export async function readCsv(text: string, onProgress?: ProgressListener): Promise<ImportTable> {
  const rows = await parseRows(text, onProgress);
  const table = createSheetTable(rows);
  const headerRow = rows.find((row) => row.rowNumber === table.headerRowNumber);
  if (!headerRow) return table;
  return { ...table, rows: table.rows.map((row) => flagExtraCells(row, headerRow.cells.length)) };
}

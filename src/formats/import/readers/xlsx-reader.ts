import { isValid } from 'date-fns/isValid';
import readXlsxFile, { type Sheet } from 'read-excel-file/universal';

import { mapInTimeSlices, type ProgressListener } from '@/domain/time-slicing';
import { unescapeCell } from '@/formats/csv-cell';
import { createSheetTable } from '@/formats/import/header-row';
import { ImportError } from '@/formats/import/import-error';
import { isFilled, type Cell, type ImportTable } from '@/formats/import/table';

import { decompressWorkbook } from './xlsx-archive';

/** A date cell has no time zone. The parser returns its clock time as UTC, up to 1 ms early. */
function formatDateCell(date: Date): string {
  if (!isValid(date)) return String(date);
  const timestamp = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString();
  return timestamp.replace(/(T00:00:00)?\.000Z$/, '').replace('T', ' ');
}

function convertCell(value: unknown): Cell {
  if (value instanceof Date) return formatDateCell(value);
  return typeof value === 'number' ? value : unescapeCell(String(value ?? ''));
}

async function readSheets(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    return await readXlsxFile(await decompressWorkbook(bytes));
  } catch (cause) {
    if (cause instanceof ImportError) throw cause;
    throw new ImportError(
      'This file is damaged or isn’t an Excel workbook. Open it in your spreadsheet app and save it as .xlsx or CSV.',
      { cause },
    );
  }
}

/** Returns one table for each sheet. */
export async function readXlsx(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<ImportTable[]> {
  const tables: ImportTable[] = [];
  for (const { sheet, data } of await readSheets(bytes)) {
    const rows = await mapInTimeSlices(
      data,
      (values, index) => ({ rowNumber: index + 1, cells: values.map(convertCell) }),
      onProgress,
    );
    const filledRows = rows.filter((row) => row.cells.some(isFilled));
    tables.push({ ...createSheetTable(filledRows), sheetName: sheet });
  }
  return tables;
}

import { getStageListener } from '@/domain/progress';
import { mapInTimeSlices, type ProgressListener } from '@/domain/time-slicing';
import { createSheetTable } from '@/formats/import/header-row';
import { ImportError } from '@/formats/import/import-error';
import { assertRowCount, HEADER_SEARCH_ROW_COUNT } from '@/formats/import/limits';
import type { ImportTable } from '@/formats/import/table';
import { decodeUtf8 } from '@/formats/utf8';

import { readDateStyles } from './date-cells';
import { readSheetRows, readString } from './sheet-rows';
import { findWorkbookParts } from './workbook-parts';
import { mapElements } from './xml-elements';
import { unzipXmlEntries } from './zip-archive';

const UNZIPPED_FRACTION = 0.2;
const SHARED_STRINGS_FRACTION = 0.4;
/** The last cell element that has content, such as `<c r="B12" t="s">`, and its row number. */
const LAST_FILLED_CELL = /^.* r="[A-Z]+(\d+)"[^>/]*>/s;

/** Refuses a sheet with too many rows before any of it is parsed. */
async function assertSheetLength(sheetXml: Uint8Array): Promise<void> {
  await mapInTimeSlices(await decodeUtf8(sheetXml), (chunk) =>
    assertRowCount(Number(LAST_FILLED_CELL.exec(chunk)?.[1] ?? 0) - HEADER_SEARCH_ROW_COUNT),
  );
}

async function readTables(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<ImportTable[]> {
  const entries = await unzipXmlEntries(bytes, getStageListener(onProgress, 0, UNZIPPED_FRACTION));
  const { sheets, sharedStringsXml, stylesXml, uses1904Dates } = await findWorkbookParts(entries);
  for (const sheet of sheets) await assertSheetLength(sheet.xml);

  const onStringsProgress = getStageListener(
    onProgress,
    UNZIPPED_FRACTION,
    SHARED_STRINGS_FRACTION,
  );
  const sharedStrings = await mapElements(sharedStringsXml, 'si', readString, onStringsProgress);
  const context = { sharedStrings, dateStyles: await readDateStyles(stylesXml), uses1904Dates };

  const onSheetsProgress = getStageListener(onProgress, SHARED_STRINGS_FRACTION, 1);
  const tables: ImportTable[] = [];
  for (const [index, { name, xml }] of sheets.entries()) {
    const rows = await readSheetRows(xml, context, (fraction) =>
      onSheetsProgress((index + fraction) / sheets.length),
    );
    tables.push({ ...createSheetTable(rows), sheetName: name });
  }
  return tables;
}

/** Returns one table for each sheet. Runs in time slices, since a large workbook takes seconds. */
export async function readXlsx(
  bytes: Uint8Array,
  onProgress?: ProgressListener,
): Promise<ImportTable[]> {
  try {
    return await readTables(bytes, onProgress);
  } catch (cause) {
    if (cause instanceof ImportError) throw cause;
    throw new ImportError(
      'This file is damaged or isn’t an Excel workbook. Open it in your spreadsheet app and save it as .xlsx or CSV.',
      { cause },
    );
  }
}

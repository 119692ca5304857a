import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import { yieldToEventLoop } from '@/domain/time-slicing';
import {
  assertByteCount,
  assertColumnCount,
  assertRowCount,
  HEADER_SEARCH_ROW_COUNT,
} from '@/formats/import/limits';

const XML_ENTRY = /\.xml(\.rels)?$/;
const SHEET_ENTRY = /worksheets\/[^/]+\.xml$/;
const STYLES_ENTRY = 'xl/styles.xml';
const FORMAT_ID_OFFSET = 10_000;
/** The address of a cell element that has content, such as `<c r="B12" t="s">`. */
const FILLED_CELL_ADDRESS = / r="([A-Z]+)(\d+)"[^>/]*>/g;

/** Reads the archive's directory alone. */
function countUnpackedBytes(bytes: Uint8Array): number {
  let byteCount = 0;
  unzipSync(bytes, {
    filter: (entry) => {
      byteCount += entry.originalSize;
      return false;
    },
  });
  return byteCount;
}

/** The parser allocates every cell up to the last filled one, so one far cell can exhaust memory. */
function assertSheetExtent(sheetXml: string): void {
  for (const [, columnLetters = '', rowNumber] of sheetXml.matchAll(FILLED_CELL_ADDRESS)) {
    assertRowCount(Number(rowNumber) - HEADER_SEARCH_ROW_COUNT);
    if (columnLetters.length > 2) assertColumnCount(Infinity);
  }
}

/** The parser ignores a custom number format with an id below 100, and so misses its dates. */
function raiseCustomFormatIds(stylesXml: string): string {
  const customIds = new Set(stylesXml.match(/numFmtId="\d\d?"(?= formatCode)/g));
  return stylesXml.replace(/numFmtId="(\d+)"/g, (attribute, id: string) =>
    customIds.has(attribute) ? `numFmtId="${Number(id) + FORMAT_ID_OFFSET}"` : attribute,
  );
}

/**
 * Checks the limits and returns the workbook without compression. read-excel-file inflates an
 * entry above 512 KB in a Worker, which React Native lacks.
 */
export async function decompressWorkbook(bytes: Uint8Array): Promise<Uint8Array> {
  assertByteCount(countUnpackedBytes(bytes), 'Unpacked, this workbook');
  const entries = unzipSync(bytes, { filter: (entry) => XML_ENTRY.test(entry.name) });
  for (const [name, content] of Object.entries(entries)) {
    if (!SHEET_ENTRY.test(name)) continue;
    await yieldToEventLoop();
    assertSheetExtent(strFromU8(content));
  }
  const styles = entries[STYLES_ENTRY];
  if (styles) entries[STYLES_ENTRY] = strToU8(raiseCustomFormatIds(strFromU8(styles)));
  await yieldToEventLoop();
  return zipSync(entries, { level: 0 });
}

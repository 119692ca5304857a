import { formatCount } from '@/domain/count-format';

import { ImportError } from './import-error';

export const MAX_MEGABYTE_COUNT = 20;
export const MAX_BYTE_COUNT = MAX_MEGABYTE_COUNT * 1024 * 1024;
export const MAX_ROW_COUNT = 20_000;
/** Spreadsheet columns A to ZZ. */
const MAX_COLUMN_COUNT = 702;
/** The header is searched for in this many leading non-empty rows. */
export const HEADER_SEARCH_ROW_COUNT = 30;

const SPLIT_ADVICE = 'Split it into smaller files and import them one at a time.';

export function assertByteCount(byteCount: number, subject = 'This file'): void {
  if (byteCount <= MAX_BYTE_COUNT) return;
  throw new ImportError(`${subject} is larger than ${MAX_MEGABYTE_COUNT} MB. ${SPLIT_ADVICE}`);
}

export function assertRowCount(rowCount: number): void {
  if (rowCount <= MAX_ROW_COUNT) return;
  throw new ImportError(
    `This list has more than ${formatCount(MAX_ROW_COUNT, 'row')}. ${SPLIT_ADVICE}`,
  );
}

export function assertColumnCount(columnCount: number): void {
  if (columnCount <= MAX_COLUMN_COUNT) return;
  throw new ImportError(
    `This list has more than ${MAX_COLUMN_COUNT} columns. Delete the ones you don’t need.`,
  );
}

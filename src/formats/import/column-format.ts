import type { DeviceLocale } from '@/domain/locale';
import { cleanText } from '@/domain/text';
import { mapInTimeSlices } from '@/domain/time-slicing';

import type { ImportField } from './import-field';
import type { TableRow } from './table';
import { getAmountEvidence, type AmountFormat } from './values/amount';
import { getDateEvidence, type DateFormat } from './values/date';
import type { FormatEvidence } from './values/reading';

/** How to read the cells of a column that have two readings. */
export interface ColumnFormat {
  amount: AmountFormat;
  date: DateFormat;
}

/** A cell with two readings, in a column whose other cells prove no format, or both. */
export interface UnsettledCell {
  kind: keyof ColumnFormat;
  rowNumber: number;
  text: string;
}

export type FormatDecision =
  { isSettled: true; format: Partial<ColumnFormat> } | { isSettled: false; example: UnsettledCell };

export type ImportLocale = Pick<DeviceLocale, 'regionCode' | 'decimalSeparator'>;

export const FORMAT_ALTERNATIVES = {
  amount: ['decimalPoint', 'decimalComma'],
  date: ['dayFirst', 'monthFirst'],
} as const;

/** Regions that write the month before the day. */
const MONTH_FIRST_REGIONS = 'US PR GU VI AS MP FM MH PW PH CA CN TW JP KR MN HU LT'.split(' ');

export function getDefaultFormat({ regionCode, decimalSeparator }: ImportLocale): ColumnFormat {
  return {
    amount: decimalSeparator === ',' ? 'decimalComma' : 'decimalPoint',
    date: MONTH_FIRST_REGIONS.includes(regionCode ?? '') ? 'monthFirst' : 'dayFirst',
  };
}

async function inferFormat<Kind extends keyof ColumnFormat>(
  rows: readonly TableRow[],
  columnIndex: number,
  kind: Kind,
  getEvidence: (text: string) => FormatEvidence<ColumnFormat[Kind]>,
): Promise<FormatDecision> {
  const provenFormats = new Set<ColumnFormat[Kind]>();
  let example: UnsettledCell | undefined;
  await mapInTimeSlices(rows, ({ rowNumber, cells }) => {
    const cell = cells[columnIndex];
    if (!cell || typeof cell !== 'string') return;
    const text = cleanText(cell);
    const evidence = getEvidence(text);
    if (evidence === 'ambiguous') example ??= { kind, rowNumber, text };
    else if (evidence) provenFormats.add(evidence);
  });
  if (provenFormats.size === 1)
    return { isSettled: true, format: { [kind]: [...provenFormats][0] } };
  return example ? { isSettled: false, example } : { isSettled: true, format: {} };
}

/** Decides the decimal separator or the day/month order from every cell of a column. */
export async function decideColumnFormat(
  rows: readonly TableRow[],
  columnIndex: number,
  field: ImportField,
): Promise<FormatDecision> {
  switch (field) {
    case 'estimatedValue':
      return inferFormat(rows, columnIndex, 'amount', getAmountEvidence);
    case 'nextFollowUpAt':
    case 'createdAt':
      return inferFormat(rows, columnIndex, 'date', getDateEvidence);
    default:
      return { isSettled: true, format: {} };
  }
}

import { quoteValue } from '@/formats/quote';

import type { ColumnFormat } from './column-format';
import type { DuplicateMatch } from './duplicate-index';
import type { UnsettledColumn } from './preview';
import type { ImportTable } from './table';

export const FORMAT_NAMES: Record<ColumnFormat[keyof ColumnFormat], string> = {
  dayFirst: 'Day first',
  monthFirst: 'Month first',
  decimalPoint: 'Decimal point',
  decimalComma: 'Decimal comma',
};

const MATCHED_FIELD_NAMES = { email: 'email', phone: 'phone', name: 'name and company' };

export function describeDuplicate(match: DuplicateMatch, rowNoun: ImportTable['rowNoun']): string {
  const original = match.rowNumber
    ? `${rowNoun.toLowerCase()} ${match.rowNumber}`
    : `your lead ${match.name}`;
  return `Same ${MATCHED_FIELD_NAMES[match.field]} as ${original}.`;
}

export function describeUnsettledColumn({ header, example }: UnsettledColumn): string {
  const question =
    example.kind === 'date'
      ? 'whether the day or the month comes first'
      : 'whether the separator marks thousands or decimals';
  return `The column ${quoteValue(header)} doesn’t show ${question}.`;
}

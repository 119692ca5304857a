import type { FieldValues } from './cell-parsers';
import { isFilled, type TableRow } from './table';

const TOTAL_LABEL = /^(?:(?:grand |sub-?)?totals?|sum|summe|gesamt):?$/i;
/** A comment, a caption such as "Exported by: Mara", a rule, or a sentence of six words. */
const REMARK = /^#|: |^[-=_*`]{3,}$|^(?:\S+ ){5}/;
const MIN_COLUMN_COUNT_FOR_REMARKS = 3;

/** Reports whether the row is named "Total" and has nothing else that a contact has. */
export function isTotalRow(values: Partial<FieldValues>): boolean {
  const { fullName, firstName, lastName, company, phone, email, createdAt } = values;
  const hasContactField = lastName ?? company ?? phone ?? email ?? createdAt;
  return !hasContactField && TOTAL_LABEL.test(fullName ?? firstName ?? '');
}

/** Reports whether `row` is a line of text in a wide table, as a report prints below its data. */
export function isRemarkRow({ cells }: TableRow, columnCount: number): boolean {
  return (
    columnCount >= MIN_COLUMN_COUNT_FOR_REMARKS &&
    REMARK.test(String(cells[0])) &&
    !cells.slice(1).some(isFilled)
  );
}

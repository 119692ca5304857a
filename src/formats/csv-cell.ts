const FORMULA = /^[=+\-@\t\r]/;
/** A spreadsheet drops the leading zero, and shows 12 digits or more in scientific notation. */
const LOSSY_NUMBER = /^(0\d*|\d{12,})$/;

function isEscaped(cell: string): boolean {
  if (!cell.startsWith("'")) return false;
  const text = cell.replace(/^'+/, '');
  return FORMULA.test(text) || LOSSY_NUMBER.test(text);
}

/**
 * Prefixes an apostrophe to `text` that a spreadsheet would evaluate. Text that already looks
 * escaped gets another one, so that `unescapeCell` is an exact inverse.
 */
export function escapeCell(text: string): string {
  return FORMULA.test(text) || isEscaped(text) ? `'${text}` : text;
}

/** Like `escapeCell`, and also protects a `phone` that a spreadsheet would read as a number. */
export function escapePhoneCell(phone: string): string {
  return LOSSY_NUMBER.test(phone) ? `'${phone}` : escapeCell(phone);
}

/** Reverses `escapeCell` and `escapePhoneCell`. Other apostrophes, as in "'t Hart", stay. */
export function unescapeCell(cell: string): string {
  return isEscaped(cell) ? cell.slice(1) : cell;
}

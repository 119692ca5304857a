const INTEGER_FORMAT = new Intl.NumberFormat('en');

/** Returns "1,280". */
export function formatInteger(count: number): string {
  return INTEGER_FORMAT.format(count);
}

/** Returns "1 lead" or "1,280 leads". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

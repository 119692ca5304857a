const COUNT_FORMAT = new Intl.NumberFormat('en');

/** Returns "1 lead" or "1,280 leads". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${COUNT_FORMAT.format(count)} ${count === 1 ? singular : plural}`;
}

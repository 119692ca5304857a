import clamp from 'lodash/clamp';

// A backup holds only timestamps with a four-digit year, and only those sort correctly as text.
const MIN_TIME = Date.parse('0000-01-01T00:00:00.000Z');
export const MAX_TIME = Date.parse('9999-12-31T23:59:59.999Z');

/** Returns the stored form of `time`, in epoch milliseconds, limited to the years 0 to 9999. */
export function toTimestamp(time: number): string {
  return new Date(clamp(time, MIN_TIME, MAX_TIME)).toISOString();
}

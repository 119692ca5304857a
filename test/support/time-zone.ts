import { runInThisContext } from 'node:vm';

export const DEFAULT_TIME_ZONE = 'Europe/London';

/** Jest gives tests a copy of `process.env`; only the real one changes the zone of `Date`. */
export function setTimeZone(timeZone: string) {
  runInThisContext('process').env.TZ = timeZone;
}

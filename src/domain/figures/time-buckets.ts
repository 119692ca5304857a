import { addMonths } from 'date-fns/addMonths';
import { addWeeks } from 'date-fns/addWeeks';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import sortedIndex from 'lodash/sortedIndex';

import type { DeviceLocale } from '@/domain/locale';
import { toTimestamp } from '@/domain/timestamp';

export type Weekday = DeviceLocale['firstWeekday'];

/** A local calendar week or month in epoch milliseconds. `endTime` is exclusive. */
export interface TimeBucket {
  startTime: number;
  endTime: number;
}

export interface SeriesPoint extends TimeBucket {
  value: number;
}

function listBuckets(
  firstTime: number,
  now: number,
  getEnd: (startTime: number) => Date,
): TimeBucket[] {
  const buckets: TimeBucket[] = [];
  let startTime = firstTime;
  while (startTime <= now) {
    const endTime = getEnd(startTime).getTime();
    buckets.push({ startTime, endTime });
    startTime = endTime;
  }
  return buckets;
}

/** Lists the weeks up to that of `now`. The first starts at `firstTime`, so it can be partial. */
export function listWeeks(firstTime: number, now: number, firstWeekday: Weekday): TimeBucket[] {
  return listBuckets(firstTime, now, (startTime) =>
    startOfWeek(addWeeks(startTime, 1), { weekStartsOn: firstWeekday }),
  );
}

/** Lists the months up to that of `now`. The first starts at `firstTime`, so it can be partial. */
export function listMonths(firstTime: number, now: number): TimeBucket[] {
  return listBuckets(firstTime, now, (startTime) => startOfMonth(addMonths(startTime, 1)));
}

/**
 * `aggregate` receives the bounds of each bucket as timestamps, which records compare with as
 * strings, without parsing. `endAt` is exclusive.
 */
export function buildSeries(
  buckets: readonly TimeBucket[],
  aggregate: (startAt: string, endAt: string) => number,
): SeriesPoint[] {
  return buckets.map((bucket) => ({
    ...bucket,
    value: aggregate(toTimestamp(bucket.startTime), toTimestamp(bucket.endTime)),
  }));
}

export function countByBucket(
  buckets: readonly TimeBucket[],
  sortedTimestamps: readonly string[],
): SeriesPoint[] {
  return buildSeries(
    buckets,
    (startAt, endAt) =>
      sortedIndex(sortedTimestamps, endAt) - sortedIndex(sortedTimestamps, startAt),
  );
}

import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfWeek } from 'date-fns/startOfWeek';
import { subMonths } from 'date-fns/subMonths';
import clamp from 'lodash/clamp';
import min from 'lodash/min';

import type { Activity } from '@/domain/activity';
import type { Collection, Partition } from '@/domain/collection';
import { isLoggedContact } from '@/domain/last-contact';
import type { Lead } from '@/domain/lead';
import { memoizeByReference } from '@/domain/memoize';
import { sumEstimatedValues } from '@/domain/money';

import {
  buildSeries,
  countByBucket,
  listMonths,
  listWeeks,
  type SeriesPoint,
  type Weekday,
} from './time-buckets';

const MIN_ALL_TIME_MONTH_COUNT = 3;
const MAX_ALL_TIME_MONTH_COUNT = 60;

const listPartitionContactTimestamps = memoizeByReference(
  (partition: Partition<Activity>): string[] =>
    partition.filter(isLoggedContact).map((contact) => contact.at),
);

const listSortedContactTimestamps = memoizeByReference(
  (activities: Collection<Activity>): readonly string[] =>
    activities.flatMap((partition) => listPartitionContactTimestamps(partition)).sort(),
);

/** An all-time series starts at its first record, within limits that keep its chart legible. */
function getAllTimeStart(firstTimestamp: string | undefined, now: number): number {
  return clamp(
    firstTimestamp ? Date.parse(firstTimestamp) : now,
    subMonths(now, MAX_ALL_TIME_MONTH_COUNT - 1).getTime(),
    subMonths(now, MIN_ALL_TIME_MONTH_COUNT - 1).getTime(),
  );
}

/** Sums by the month of `statusChangedAt`. An undefined `startTime` selects all time. */
export function sumValueByMonth(
  convertedLeads: readonly Lead[],
  startTime: number | undefined,
  now: number,
): SeriesPoint[] {
  const firstTimestamp = min(convertedLeads.map((lead) => lead.statusChangedAt));
  const firstTime = startTime ?? startOfMonth(getAllTimeStart(firstTimestamp, now)).getTime();
  return buildSeries(listMonths(firstTime, now), (startAt, endAt) =>
    sumEstimatedValues(
      convertedLeads.filter(
        (lead) => lead.statusChangedAt >= startAt && lead.statusChangedAt < endAt,
      ),
    ),
  );
}

/** An undefined `startTime` selects all time. */
export function countContactsByWeek(
  activities: Collection<Activity>,
  startTime: number | undefined,
  now: number,
  firstWeekday: Weekday,
): SeriesPoint[] {
  const timestamps = listSortedContactTimestamps(activities);
  const firstTime =
    startTime ??
    startOfWeek(getAllTimeStart(timestamps[0], now), { weekStartsOn: firstWeekday }).getTime();
  return countByBucket(listWeeks(firstTime, now, firstWeekday), timestamps);
}

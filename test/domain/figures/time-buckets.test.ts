import * as fc from 'fast-check';

import { getPeriodStartTime } from '@/domain/figures/period';
import {
  countByBucket,
  listMonths,
  listWeeks,
  type TimeBucket,
  type Weekday,
} from '@/domain/figures/time-buckets';
import { toTimestamp } from '@/domain/timestamp';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
const PARAMETERS = { seed: 20270328, numRuns: 200 };

/** Times within 10 days of a daylight-saving change in Europe/London. */
const timeArbitrary = fc
  .tuple(
    fc.constantFrom('2026-10-25T01:00:00Z', '2027-03-28T01:00:00Z', '2024-03-31T01:00:00Z'),
    fc.integer({ min: -240, max: 240 }),
    fc.constantFrom(-1, 0, 1),
  )
  .map(([changeAt, hourCount, offsetMs]) => Date.parse(changeAt) + hourCount * HOUR_MS + offsetMs);
const weekdayArbitrary = fc.constantFrom<Weekday>(0, 1, 2, 3, 4, 5, 6);
const durationArbitrary = fc.integer({ min: 0, max: 400 * DAY_MS });

function formatLocalTime(time: number): string {
  return `${new Date(time).toTimeString().slice(0, 8)}.${new Date(time).getMilliseconds()}`;
}

/** Returns the number of local calendar days since the epoch. */
function getDayNumber(time: number): number {
  const date = new Date(time);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / DAY_MS;
}

function expectContiguousRange(buckets: TimeBucket[], firstTime: number, now: number) {
  const endTimes = buckets.map((bucket) => bucket.endTime);
  expect(buckets.map((bucket) => bucket.startTime)).toEqual([firstTime, ...endTimes.slice(0, -1)]);
  expect(buckets.at(-1)?.startTime).toBeLessThanOrEqual(now);
  expect(buckets.at(-1)?.endTime).toBeGreaterThan(now);
}

describe('listWeeks', () => {
  test('covers firstTime to now with no gap or overlap', () => {
    fc.assert(
      fc.property(timeArbitrary, durationArbitrary, weekdayArbitrary, (now, duration, weekday) => {
        expectContiguousRange(listWeeks(now - duration, now, weekday), now - duration, now);
      }),
      PARAMETERS,
    );
  });

  test('ends each week at local midnight of the next first weekday', () => {
    fc.assert(
      fc.property(timeArbitrary, weekdayArbitrary, (firstTime, weekday) => {
        for (const week of listWeeks(firstTime, firstTime + 30 * DAY_MS, weekday)) {
          expect(formatLocalTime(week.endTime)).toBe('00:00:00.0');
          expect(new Date(week.endTime).getDay()).toBe(weekday);
          expect(getDayNumber(week.endTime) - getDayNumber(week.startTime)).toBeLessThanOrEqual(7);
        }
      }),
      PARAMETERS,
    );
  });
});

describe('listMonths', () => {
  test('covers firstTime to now with no gap or overlap', () => {
    fc.assert(
      fc.property(timeArbitrary, durationArbitrary, (now, duration) => {
        expectContiguousRange(listMonths(now - duration, now), now - duration, now);
      }),
      PARAMETERS,
    );
  });

  test('ends each month at local midnight of the first day of the next', () => {
    fc.assert(
      fc.property(timeArbitrary, durationArbitrary, (now, duration) => {
        for (const month of listMonths(now - duration, now)) {
          const start = new Date(month.startTime);
          expect(month.endTime).toBe(new Date(start.getFullYear(), start.getMonth() + 1).getTime());
        }
      }),
      PARAMETERS,
    );
  });
});

describe('countByBucket', () => {
  test('counts each timestamp in the week of its local date', () => {
    const timesArbitrary = fc.array(timeArbitrary, { minLength: 30, maxLength: 60 });
    fc.assert(
      fc.property(timeArbitrary, timesArbitrary, weekdayArbitrary, (now, times, weekday) => {
        const weeks = listWeeks(now - 30 * DAY_MS, now, weekday).slice(1);
        const expectedCounts = weeks.map(({ startTime }) => {
          const dayIndexes = times.map((time) => getDayNumber(time) - getDayNumber(startTime));
          return dayIndexes.filter((dayIndex) => dayIndex >= 0 && dayIndex < 7).length;
        });

        const series = countByBucket(weeks, times.map(toTimestamp).sort());

        expect(series.map((point) => point.value)).toEqual(expectedCounts);
      }),
      PARAMETERS,
    );
  });

  test('counts a timestamp on a boundary in the later bucket', () => {
    const months = listMonths(Date.parse('2027-03-01T00:00Z'), Date.parse('2027-04-10T00:00Z'));

    const series = countByBucket(months, ['2027-03-31T23:00:00.000Z']);

    expect(series.map((point) => point.value)).toEqual([0, 1]);
  });
});

describe('getPeriodStartTime', () => {
  test.each([
    ['30-days', 30],
    ['90-days', 90],
  ] as const)('starts %s at local midnight and includes today', (period, dayCount) => {
    fc.assert(
      fc.property(timeArbitrary, (now) => {
        const startTime = getPeriodStartTime(period, now) ?? NaN;
        expect(formatLocalTime(startTime)).toBe('00:00:00.0');
        expect(getDayNumber(now) - getDayNumber(startTime) + 1).toBe(dayCount);
      }),
      PARAMETERS,
    );
  });

  test('starts 12-months on the first day of the month, 11 months back', () => {
    fc.assert(
      fc.property(timeArbitrary, (now) => {
        const date = new Date(now);
        const expectedStart = new Date(date.getFullYear(), date.getMonth() - 11);
        expect(getPeriodStartTime('12-months', now)).toBe(expectedStart.getTime());
      }),
      PARAMETERS,
    );
  });
});

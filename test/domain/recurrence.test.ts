import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import * as fc from 'fast-check';

import { advanceReminder, getOccurrenceAfter } from '@/domain/recurrence';
import { buildLead, buildReminder } from '@test/support/builders';
import { DEFAULT_TIME_ZONE, setTimeZone } from '@test/support/time-zone';

const lead = buildLead();

afterEach(() => setTimeZone(DEFAULT_TIME_ZONE));

test('a series in the daylight-saving gap returns to its clock time the day after', () => {
  const reminder = buildReminder(lead, { dueAt: '2027-03-27T01:30:00.000Z', repeat: 'daily' });

  const inGap = advanceReminder(reminder, 0);
  const afterGap = advanceReminder(inGap, 0);

  expect([inGap, afterGap].map(({ dueAt }) => new Date(dueAt).toTimeString().slice(0, 5))).toEqual([
    '02:30',
    '01:30',
  ]);
});

test.each(['Europe/London', 'America/New_York', 'Australia/Lord_Howe', 'Asia/Kolkata'])(
  'in %s the result is the first later occurrence at the same clock time',
  (timeZone) => {
    setTimeZone(timeZone);
    const series = fc.record({
      startDay: fc.integer({ min: 1, max: 730 }),
      hour: fc.integer({ min: 4, max: 23 }),
      intervalDayCount: fc.constantFrom(1, 7),
      elapsedMinuteCount: fc.integer({ min: 0, max: 600_000 }),
    });
    const property = fc.property(
      series,
      ({ startDay, hour, intervalDayCount, elapsedMinuteCount }) => {
        const start = new Date(2027, 0, startDay, hour, 15);
        const repeat = intervalDayCount === 1 ? 'daily' : 'weekly';
        const time = start.getTime() + elapsedMinuteCount * 60_000;

        const occurrence = new Date(
          getOccurrenceAfter(buildReminder(lead, { dueAt: start.toISOString(), repeat }), time),
        );

        const previous = new Date(occurrence).setDate(occurrence.getDate() - intervalDayCount);
        expect([occurrence.getHours(), occurrence.getMinutes()]).toEqual([hour, 15]);
        expect(differenceInCalendarDays(occurrence, start) % intervalDayCount).toBe(0);
        expect([previous <= time, time < occurrence.getTime()]).toEqual([true, true]);
      },
    );

    fc.assert(property, { seed: 2, numRuns: 300 });
  },
);

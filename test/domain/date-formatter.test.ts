import { getDateFormatter } from '@/domain/date-formatter';
import { NOW } from '@test/support/builders';

function formatDayAndTime(locale, timestamp) {
  // ICU versions differ in the kind of space that precedes AM and PM.
  return getDateFormatter(locale).formatDayAndTime(Date.parse(timestamp), NOW).replace(/\s/g, ' ');
}

test.each([
  ['2027-01-13T23:59:00Z', 'Yesterday 23:59'],
  ['2027-01-14T00:00:00Z', 'Today 00:00'],
  ['2027-01-15T09:00:00Z', 'Tomorrow 09:00'],
  ['2027-01-18T16:30:00Z', 'Mon 18 Jan, 16:30'],
  ['2026-12-01T16:30:00Z', '1 Dec 2026, 16:30'],
])('%s reads "%s" in GB', (timestamp, expectedText) => {
  expect(formatDayAndTime({ regionCode: 'GB', uses24HourClock: true }, timestamp)).toBe(
    expectedText,
  );
});

test('the field order and the clock follow the phone', () => {
  expect(
    formatDayAndTime({ regionCode: 'US', uses24HourClock: false }, '2027-01-18T16:30:00Z'),
  ).toBe('Mon, Jan 18, 4:30 PM');
});

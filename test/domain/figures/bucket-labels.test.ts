import { getDateFormatter } from '@/domain/date-formatter';
import { describeMonths, describeWeeks } from '@/domain/figures/bucket-labels';
import { countByBucket, listMonths, listWeeks } from '@/domain/figures/time-buckets';
import { FakeSystem } from '@dev/fakes/fake-system';
import { NOW } from '@test/support/builders';

const formatter = getDateFormatter(new FakeSystem().locale);

function describeFirstWeek(firstDate: string) {
  const weeks = countByBucket(listWeeks(Date.parse(firstDate), NOW, 1), []);
  return describeWeeks(weeks, formatter, NOW)[0];
}

function describeFirstMonth(firstDate: string) {
  const months = countByBucket(listMonths(Date.parse(firstDate), NOW), []);
  return describeMonths(months, formatter, NOW)[0];
}

test('names a partial week of one day by that day', () => {
  expect(describeFirstWeek('2027-01-10').name).toBe('Sun 10 Jan');
});

test('gives both years of a week that spans them', () => {
  expect(describeFirstWeek('2026-12-28').name).toBe('28 Dec 2026 – 3 Jan 2027');
});

test.each([
  ['2026-02-02', '02/02'],
  ['2025-02-03', 'Feb 2025'],
])(
  'gives a weekly series that starts on %s the first axis label %s',
  (firstDate, expectedLabel) => {
    expect(describeFirstWeek(firstDate).axisLabel).toBe(expectedLabel);
  },
);

test.each([
  ['2026-02-01', 'Feb'],
  ['2026-01-01', 'Jan 2026'],
])(
  'gives a monthly series that starts on %s the first axis label %s',
  (firstDate, expectedLabel) => {
    expect(describeFirstMonth(firstDate).axisLabel).toBe(expectedLabel);
  },
);

import { formatDayCount, formatRate } from '@/domain/figures/figure-format';

test.each([
  [null, '–'],
  [0, '0%'],
  [1 / 10_000, '<1%'],
  [1 / 200, '1%'],
  [29 / 200, '15%'],
  [2 / 3, '67%'],
  [199 / 200, '>99%'],
  [1, '100%'],
])('formats the rate %s as %s', (rate, expectedText) => {
  expect(formatRate(rate)).toBe(expectedText);
});

test.each([
  [null, '–'],
  [0.9, '<1 day'],
  [1.2, '1 day'],
  [17.5, '18 days'],
])('formats the day count %s as %s', (dayCount, expectedText) => {
  expect(formatDayCount(dayCount)).toBe(expectedText);
});

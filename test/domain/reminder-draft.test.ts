import { getDraftWarning } from '@/domain/reminder-draft';
import { buildLead, buildReminder, NOW } from '@test/support/builders';

const DUE_AT = '2027-01-08T09:00:00.000Z';
const draft = { dueTime: Date.parse(DUE_AT), offsetMin: 1440, repeat: 'weekly' };

test.each([
  ['will move', 15, /move to its next repeat/],
  ['has already alerted', 1440, /in the past/],
])('the warning for an overdue series that %s', (_, previousOffsetMin, expectedWarning) => {
  const previous = buildReminder(buildLead(), {
    dueAt: DUE_AT,
    offsetMin: previousOffsetMin,
    repeat: 'weekly',
  });

  expect(getDraftWarning(draft, NOW, previous)).toMatch(expectedWarning);
});

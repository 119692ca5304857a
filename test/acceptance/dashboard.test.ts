import { screen } from '@testing-library/react-native';

import { buildActivity, buildLead, buildReminder } from '@test/support/builders';
import { listLeadNames } from '@test/support/lead-screens';
import { renderApp } from '@test/support/render-app';

test('acceptance 1: a fresh install shows the empty state, Add lead and a rate of "–"', async () => {
  await renderApp();

  expect(screen.getByText('No leads yet')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Add lead' })).toBeVisible();
  expect(screen.getByLabelText(/^Conversion rate/)).toHaveTextContent(/–/);
});

test('acceptance 8: 1 converted, 1 lost and 2 new leads give a conversion rate of 25%', async () => {
  const statuses = ['converted', 'lost', 'new', 'new'] as const;

  await renderApp({ data: { leads: statuses.map((status) => buildLead({ status })) } });

  expect(screen.getByLabelText(/^Conversion rate/)).toHaveTextContent(/25%/);
});

test('workflow: the count of open leads with no follow-up opens those leads', async () => {
  const leadWithReminder = buildLead({ firstName: 'Mara' });
  const leadWithDoneReminder = buildLead({ firstName: 'Jonas' });
  const leads = [
    leadWithReminder,
    leadWithDoneReminder,
    buildLead({ firstName: 'Priya', nextFollowUpAt: '2027-01-20T09:00:00.000Z' }),
    buildLead({ firstName: 'Sam', status: 'interested' }),
    buildLead({ firstName: 'Hana', status: 'converted' }),
  ];
  const reminders = [
    buildReminder(leadWithReminder),
    buildReminder(leadWithDoneReminder, { done: true }),
  ];
  const app = await renderApp({ data: { leads, reminders } });

  await app.press('No follow-up, 2 leads');

  expect(listLeadNames().sort()).toEqual(['Jonas', 'Sam']);
});

test('workflow: the count of open leads with no contact for 14 days opens those leads', async () => {
  const createdAt = '2026-12-01T09:00:00.000Z';
  const contacted13DaysAgo = buildLead({ firstName: 'Mara', createdAt });
  const contacted15DaysAgo = buildLead({ firstName: 'Jonas', createdAt });
  const leads = [
    contacted13DaysAgo,
    contacted15DaysAgo,
    buildLead({ firstName: 'Priya', createdAt: '2027-01-10T09:00:00.000Z' }),
    buildLead({ firstName: 'Sam', createdAt }),
    buildLead({ firstName: 'Hana', createdAt, status: 'lost' }),
  ];
  const activities = [
    buildActivity(contacted13DaysAgo, { kind: 'contact_logged', at: '2027-01-01T10:00:00.000Z' }),
    buildActivity(contacted15DaysAgo, { kind: 'contact_logged', at: '2026-12-30T10:00:00.000Z' }),
  ];
  const app = await renderApp({ data: { leads, activities } });

  await app.press('No contact for 14 days, 2 leads');

  expect(listLeadNames().sort()).toEqual(['Jonas', 'Sam']);
});

import { screen } from '@testing-library/react-native';

import { buildLead } from '@test/support/builders';
import { openLeadDetail, respondToNotification } from '@test/support/reminder-screens';
import { advanceTime, renderApp } from '@test/support/render-app';

const data = { leads: [buildLead({ company: 'Birch Ltd' })] };

test('acceptance 5: tapping Contacted updates the pill and the timeline', async () => {
  const app = await renderApp({ data });
  await openLeadDetail(app);

  await app.press('Contacted', 'radio');

  expect(screen.getByLabelText('Status: Contacted')).toBeOnTheScreen();
  expect(screen.getByText('New → Contacted')).toBeOnTheScreen();
});

test('acceptance 6: a call reminder 2 minutes ahead arrives on time, and a tap opens the lead', async () => {
  const app = await renderApp({ data });
  const { notifications } = app.services;
  await openLeadDetail(app);
  await app.press('Set reminder');
  await app.pick('Date', '2027-01-14');
  await app.pick('Time', '10:02');
  await app.press(/^Alert:/);
  await app.press('On time', 'radio');
  await app.press('Save reminder');
  await app.press('Back');

  await advanceTime(Date.parse('2027-01-14T10:01:59Z') - Date.now());
  notifications.deliverDue();
  expect(notifications.delivered).toEqual([]);
  await advanceTime(1000);
  notifications.deliverDue();
  expect(notifications.delivered).toMatchObject([{ title: 'Call Mara' }]);

  await respondToNotification(app, notifications.delivered[0]);
  expect(screen.getByRole('heading', { name: 'Mara' })).toBeOnTheScreen();
});

test('acceptance 7: with notifications denied the reminder is saved and the banner shows', async () => {
  const app = await renderApp({
    data,
    prepare: ({ notifications }) => (notifications.promptResult = 'blocked'),
  });
  await openLeadDetail(app);
  await app.press('Set reminder');
  await app.press('Save reminder');
  await app.press('Back');

  await app.openTab('Reminders');

  expect(screen.getByRole('button', { name: 'Mara, Tomorrow 09:00, Call' })).toBeOnTheScreen();
  expect(screen.getByText('Alerts are off')).toBeOnTheScreen();
});

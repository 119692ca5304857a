import { screen } from '@testing-library/react-native';

import { buildLead, buildReminder } from '@test/support/builders';
import { allowNotifications, listFireTimes } from '@test/support/reminder-screens';
import { renderApp } from '@test/support/render-app';

const lead = buildLead({ phone: '07700 900123' });
const overdueCall = buildReminder(lead, { dueAt: '2027-01-13T16:30:00.000Z' });

async function openTabWith(tabName, reminders = []) {
  const app = await renderApp({ data: { leads: [lead], reminders }, prepare: allowNotifications });
  await app.openTab(tabName);
  app.tapCount = 0;
  return app;
}

test('workflow: change a status in 2 taps', async () => {
  const app = await openTabWith('Leads');

  await app.press(/^Mara/);
  await app.press('Interested', 'radio');

  expect([app.tapCount, (await app.readStoredData()).leads[0].status]).toEqual([2, 'interested']);
});

test('workflow: set a reminder in 3 taps', async () => {
  const app = await openTabWith('Leads');

  await app.press(/^Mara/);
  await app.press('Set reminder');
  await app.press('Save reminder');

  expect([app.tapCount, listFireTimes(app)]).toEqual([3, ['2027-01-15T08:45:00.000Z']]);
});

test('workflow: after a call, log it with a next follow-up in 2 taps', async () => {
  const app = await openTabWith('Reminders', [overdueCall]);
  await app.press('Call Mara');
  await app.enterForeground();
  app.tapCount = 0;

  await app.press('Next week');
  await app.press('Save');

  expect(app.tapCount).toBe(2);
  expect(await app.readStoredData()).toMatchObject({
    leads: [{ status: 'contacted', nextFollowUpAt: '2027-01-21T09:00:00.000Z' }],
    reminders: [{ done: true }],
    activities: [
      { detail: 'Call · Spoke' },
      { detail: 'Call done' },
      { detail: 'New → Contacted' },
    ],
  });
});

test('workflow: start a due call from the Dashboard', async () => {
  const app = await openTabWith('Dashboard', [overdueCall]);

  await app.press('Call Mara');

  expect(app.services.links.openedUrls).toEqual(['tel:07700900123']);
});

test('workflow: snooze in 2 taps', async () => {
  const app = await openTabWith('Reminders', [overdueCall]);

  await app.press('Snooze Mara');
  await app.press(/^In 1 hour/);

  expect([app.tapCount, listFireTimes(app)]).toEqual([2, ['2027-01-14T11:00:00.000Z']]);
});

test('workflow: undo "done" brings back the item and its notification', async () => {
  const app = await openTabWith('Reminders', [buildReminder(lead)]);
  await app.press('Mark Mara done');

  await app.press('Undo');

  expect(screen.getByRole('button', { name: /^Mara, Tomorrow 09:00/ })).toBeOnTheScreen();
  expect(listFireTimes(app)).toEqual(['2027-01-15T09:00:00.000Z']);
});

import { screen } from '@testing-library/react-native';

import { buildLead, buildReminder } from '@test/support/builders';
import {
  allowNotifications,
  listFireTimes,
  openLeadDetail,
  respondToNotification,
} from '@test/support/reminder-screens';
import { renderApp } from '@test/support/render-app';

const mara = buildLead();
const jonas = buildLead({ firstName: 'Jonas' });

/** Starts the app and moves the clock to the reminder's first notification. */
async function receiveNotification(fields = {}) {
  const data = {
    leads: [mara, jonas],
    reminders: [buildReminder(mara, { dueAt: '2027-01-16T09:00:00.000Z', ...fields })],
  };
  const app = await renderApp({ data, prepare: allowNotifications });
  const [request] = app.services.notifications.pending;
  jest.setSystemTime(request.fireTime);
  app.services.notifications.deliverDue();
  return { app, request };
}

test('a tap that launches a killed app opens the lead', async () => {
  const { app, request } = await receiveNotification();
  await app.kill();
  app.services.notifications.respond(request);

  await app.launch();

  expect(screen.getByRole('heading', { name: 'Mara' })).toBeOnTheScreen();
});

test("a tap keeps another lead's unsaved note on that lead", async () => {
  const { app, request } = await receiveNotification();
  await openLeadDetail(app, 'Jonas');
  await app.type('Add a note', 'About Jonas');

  await respondToNotification(app, request);

  expect(screen.getByLabelText('Add a note')).toHaveDisplayValue('');
  await app.press('Back');
  expect(screen.getByLabelText('Add a note')).toHaveDisplayValue('About Jonas');
});

test('a tap for a deleted lead shows a message', async () => {
  const { app, request } = await receiveNotification();
  await openLeadDetail(app);
  await app.press('Delete lead');
  await app.press('Delete');

  await respondToNotification(app, request);

  expect(screen.getByText('This lead has been deleted')).toBeOnTheScreen();
});

test('a tap on the refill request opens the Reminders tab', async () => {
  const { app } = await receiveNotification({ repeat: 'daily' });

  await respondToNotification(app, app.services.notifications.pending.pop());

  expect(screen.getByRole('heading', { name: 'Reminders' })).toBeOnTheScreen();
});

test('Done completes the item', async () => {
  const { app, request } = await receiveNotification();

  await respondToNotification(app, request, 'done');

  expect((await app.readStoredData()).reminders).toMatchObject([{ done: true }]);
});

test('Done for an occurrence that is already completed does nothing', async () => {
  const { app, request } = await receiveNotification({ repeat: 'daily' });
  await respondToNotification(app, request, 'done');

  await respondToNotification(app, request, 'done');

  expect((await app.readStoredData()).reminders).toMatchObject([
    { dueAt: '2027-01-17T09:00:00.000Z' },
  ]);
});

test('Snooze alerts again in 1 hour', async () => {
  const { app, request } = await receiveNotification();

  await respondToNotification(app, request, 'snooze');

  expect(listFireTimes(app)).toEqual(['2027-01-16T10:00:00.000Z']);
});

test.each([15, 1440])(
  'Snooze on an alert %i minutes early keeps the due time',
  async (offsetMin) => {
    const { app, request } = await receiveNotification({ offsetMin });

    await respondToNotification(app, request, 'snooze');

    expect(listFireTimes(app)).toEqual(['2027-01-16T09:00:00.000Z']);
  },
);

import { screen } from '@testing-library/react-native';

import { buildLead, buildReminder } from '@test/support/builders';
import {
  allowNotifications,
  listFireTimes,
  performRowAction,
} from '@test/support/reminder-screens';
import { advanceTime, renderApp } from '@test/support/render-app';

const HOUR_MS = 3_600_000;
const mara = buildLead();
const jonas = buildLead({ firstName: 'Jonas', nextFollowUpAt: '2027-01-13T16:30:00.000Z' });

async function openReminders(reminders, { leads = [mara], prepare = allowNotifications } = {}) {
  const app = await renderApp({ data: { leads, reminders }, prepare });
  await app.openTab('Reminders');
  return app;
}

function listSectionTitles() {
  return screen.getAllByRole('heading', { name: /·/ }).map((heading) => heading.props.children);
}

describe('sections', () => {
  test('hold overdue, today and upcoming items', async () => {
    await openReminders(
      [buildReminder(mara), buildReminder(mara, { dueAt: '2027-01-14T23:59:00.000Z' })],
      { leads: [mara, jonas] },
    );

    expect(listSectionTitles()).toEqual(['Overdue · 1', 'Today · 1', 'Upcoming · 1']);
  });

  test('the subtitle omits today when only overdue items are due', async () => {
    await openReminders([], { leads: [jonas] });

    expect(screen.getByText('1 overdue')).toBeOnTheScreen();
  });

  test('the badge counts an item as soon as it falls due', async () => {
    await openReminders([buildReminder(mara, { dueAt: '2027-01-14T11:00:00.000Z' })]);

    await advanceTime(HOUR_MS);

    expect(screen.getByRole('tab', { name: 'Reminders, 1 overdue' })).toBeOnTheScreen();
  });

  test("tomorrow's item moves to Today at midnight", async () => {
    await openReminders([buildReminder(mara)]);

    await advanceTime(14 * HOUR_MS);

    expect(listSectionTitles()).toEqual(['Today · 1']);
  });

  test('with no item the tab says what to do', async () => {
    await openReminders([]);

    expect(screen.getByRole('button', { name: 'Choose a lead' })).toBeOnTheScreen();
  });
});

describe('row actions', () => {
  test('a press opens the lead', async () => {
    const app = await openReminders([buildReminder(mara)]);

    await app.press(/^Mara, Tomorrow/);

    expect(screen.getByRole('heading', { name: 'Mara' })).toBeOnTheScreen();
  });

  test('done moves a weekly reminder to the next week', async () => {
    await openReminders([buildReminder(mara, { repeat: 'weekly' })]);

    await performRowAction(/^Mara, Tomorrow/, 'done');

    expect(screen.getByText('Fri 22 Jan, 09:00')).toBeOnTheScreen();
  });

  test('done plays a haptic confirmation', async () => {
    const app = await openReminders([buildReminder(mara)]);

    await app.press('Mark Mara done');

    expect(app.services.haptics.confirmationCount).toBe(1);
  });

  test('a double tap on done completes one occurrence', async () => {
    const app = await openReminders([buildReminder(mara, { repeat: 'weekly' })]);

    await app.user.press(screen.getByRole('button', { name: 'Mark Mara done' }));
    await advanceTime(50);
    await app.press('Mark Mara done');

    expect(screen.getByText('Fri 22 Jan, 09:00')).toBeOnTheScreen();
  });

  test('delete removes the reminder', async () => {
    const app = await openReminders([buildReminder(mara)]);

    await performRowAction(/^Mara, Tomorrow/, 'delete');

    expect((await app.readStoredData()).reminders).toEqual([]);
  });

  test('undo restores a deleted reminder', async () => {
    const reminder = buildReminder(mara);
    const app = await openReminders([reminder]);
    await performRowAction(/^Mara, Tomorrow/, 'delete');

    await app.press('Undo');

    expect((await app.readStoredData()).reminders).toEqual([reminder]);
  });

  test('a failed write keeps the item and says so', async () => {
    const app = await openReminders([buildReminder(mara)]);
    app.services.storage.failWrites();

    await app.press('Mark Mara done');

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(listSectionTitles()).toEqual(['Upcoming · 1']);
  });
});

describe('snooze', () => {
  async function openTimePicker() {
    const app = await openReminders([], { leads: [jonas] });
    await app.press('Snooze Jonas');
    await app.press('Pick a time');
    return app;
  }

  test.each([
    ['2027-01-13T16:30', 'In 1 hour', '2027-01-14T11:00'],
    ['2027-01-14T15:30', '1 hour later', '2027-01-14T16:30'],
    ['2027-01-14T15:30', 'Tomorrow', '2027-01-15T09:00'],
    ['2027-01-25T15:30', '1 hour later', '2027-01-25T16:30'],
    ['2027-01-25T15:30', '1 day later', '2027-01-26T15:30'],
    ['2027-01-25T15:30', '1 week later', '2027-02-01T15:30'],
    // The clocks go forward on 28 March, and the local time stays 15:30.
    ['2027-03-27T15:30', '1 day later', '2027-03-28T14:30'],
  ])('moves an item due at %s with "%s" to %s', async (dueAt, choiceName, expectedTime) => {
    const app = await openReminders([buildReminder(mara, { dueAt: `${dueAt}:00.000Z` })]);
    await app.press('Snooze Mara');

    await app.press(new RegExp(`^${choiceName}`));

    expect(listFireTimes(app)).toEqual([`${expectedTime}:00.000Z`]);
  });

  test('starts the picker of an upcoming item on the day after it', async () => {
    const app = await openReminders([buildReminder(mara, { dueAt: '2027-01-25T15:30:00.000Z' })]);
    await app.press('Snooze Mara');
    await app.press('Pick a time');

    await app.press('Move to this time');

    expect(listFireTimes(app)).toEqual(['2027-01-26T15:30:00.000Z']);
  });

  test('moves an item to a picked time', async () => {
    const app = await openTimePicker();

    await app.pick('Time', '14:20');
    await app.press('Move to this time');

    expect(listFireTimes(app)).toEqual(['2027-01-15T14:20:00.000Z']);
  });

  test('refuses a time in the past', async () => {
    const app = await openTimePicker();

    await app.pick('Date', '2027-01-14');
    await app.press('Move to this time');

    expect(screen.getByText('Pick a time in the future')).toBeOnTheScreen();
  });
});

describe('Move all', () => {
  async function moveAllToTomorrow() {
    const app = await openReminders([buildReminder(mara, { dueAt: '2027-01-11T10:00:00.000Z' })], {
      leads: [mara, jonas],
    });
    await app.press('Move all');
    await app.press(/^Tomorrow/);
    return app;
  }

  test('reschedules everything overdue', async () => {
    const app = await moveAllToTomorrow();

    expect(listFireTimes(app)).toEqual(['2027-01-15T09:00:00.000Z', '2027-01-15T09:00:00.000Z']);
  });

  test('can be undone', async () => {
    const app = await moveAllToTomorrow();

    await app.press('Undo');

    expect([listSectionTitles(), listFireTimes(app)]).toEqual([['Overdue · 2'], []]);
  });
});

describe('the alerts banner', () => {
  const openWithPermission = (permission) =>
    openReminders([buildReminder(mara)], {
      prepare: ({ notifications }) => (notifications.permission = permission),
    });

  test('asks again when the system allows another prompt', async () => {
    const app = await openWithPermission('denied');

    await app.press('Turn on');

    expect([screen.queryByText('Alerts are off'), listFireTimes(app).length]).toEqual([null, 1]);
  });

  test('opens the system settings when notifications are blocked', async () => {
    const app = await openWithPermission('blocked');

    await app.press('Turn on');

    expect(app.services.links.settingsOpenCount).toBe(1);
  });

  test('goes away after the user allows notifications in the system settings', async () => {
    const app = await openWithPermission('blocked');
    app.services.notifications.permission = 'granted';

    await app.enterForeground();

    expect(screen.queryByText('Alerts are off')).toBeNull();
  });

  test('requests exact alarms when they are missing', async () => {
    const app = await openWithPermission('granted');
    app.services.notifications.revokeExactAlarms();
    await app.enterForeground();

    await app.press('Allow');

    expect(app.services.notifications.exactAlarmStatus).toBe('granted');
  });

  test('retries after a scheduler failure', async () => {
    const app = await openWithPermission('granted');
    app.services.notifications.isFailing = true;
    await app.enterForeground();
    app.services.notifications.isFailing = false;

    await app.press('Try again');

    expect(screen.queryByText('Some alerts aren’t set')).toBeNull();
  });
});

import { screen } from '@testing-library/react-native';

import type { DataSet } from '@/domain/database';
import type { FakeServices } from '@dev/fakes/fake-services';
import { buildBackupText, pickBackup, restoreBackup } from '@test/support/backup-files';
import { buildLead, buildReminder, NOW } from '@test/support/builders';
import { renderApp } from '@test/support/render-app';

const DAY_MS = 86_400_000;
const mara = buildLead();
const jonas = buildLead({ firstName: 'Jonas' });
const JONAS_BACKUP = buildBackupText({ leads: [jonas] });

async function openSettings(data: Partial<DataSet>, prepare?: (services: FakeServices) => unknown) {
  const app = await renderApp({ data, prepare });
  await app.openTab('Settings');
  return app;
}

describe('restoring a file', () => {
  test('the question shows the date, and the counts beside the current ones', async () => {
    const app = await openSettings({ leads: [mara, jonas] });

    await pickBackup(app, JONAS_BACKUP);

    expect(screen.getByText('Replace all data?')).toBeOnTheScreen();
    expect(screen.getByText(/Mon,? 11 Jan, 17:30/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Leads: 2 now, 1 after')).toBeOnTheScreen();
  });

  test('cancelling the question keeps the data', async () => {
    const app = await openSettings({ leads: [mara] });

    await pickBackup(app, JONAS_BACKUP);
    await app.press('Cancel');

    expect((await app.readStoredData()).leads).toEqual([mara]);
  });

  test('the picked copy leaves the cache even if it is invalid', async () => {
    const app = await openSettings({});

    await pickBackup(app, 'Milk');

    expect(app.services.files.cachedFileNames.size).toBe(0);
  });

  test('a file that is not text is not a valid backup', async () => {
    const app = await openSettings({});
    app.services.files.nextPick = { name: 'photo.jpg', bytes: Uint8Array.of(0xff, 0xd8, 0xff) };

    await app.press('Restore backup');

    expect(screen.getByText('Not a valid backup')).toBeOnTheScreen();
  });

  test('a failed read is reported', async () => {
    const app = await openSettings({}, ({ files }) => (files.areReadsFailing = true));

    await pickBackup(app, JONAS_BACKUP);

    expect(screen.getByText('Couldn’t open the file')).toBeOnTheScreen();
  });

  test('a failed picker is reported', async () => {
    const app = await openSettings({}, ({ files }) => (files.isFailing = true));

    await pickBackup(app, JONAS_BACKUP);

    expect(screen.getByText('Couldn’t open the file')).toBeOnTheScreen();
  });

  test('a failed write is reported and keeps the data', async () => {
    const app = await openSettings({ leads: [mara] });
    app.services.storage.failWrites();

    await restoreBackup(app, JONAS_BACKUP);

    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect((await app.readStoredData()).leads).toEqual([mara]);
  });

  test('old notifications are replaced, also by a repeating reminder whose date has passed', async () => {
    const app = await openSettings(
      { leads: [mara], reminders: [buildReminder(mara)] },
      ({ notifications }) => notifications.requestPermission(),
    );
    const weekly = buildReminder(jonas, { repeat: 'weekly', dueAt: '2027-01-04T09:00:00.000Z' });

    await restoreBackup(app, buildBackupText({ leads: [jonas], reminders: [weekly] }));

    const pending = await app.services.notifications.listPending();
    expect(Math.min(...pending.map(({ fireTime }) => fireTime))).toBe(
      Date.parse('2027-01-18T09:00:00.000Z'),
    );
  });

  test('the flow that starts on the empty Dashboard continues after the leads appear', async () => {
    const app = await renderApp();
    const reminders = [buildReminder(jonas, { calendarEventId: 'other-phone' })];

    await restoreBackup(app, buildBackupText({ leads: [jonas], reminders }));
    await app.press('Add to calendar');

    expect(screen.queryByText('No leads yet')).toBeNull();
    expect(app.services.calendar.events.size).toBe(1);
  });
});

describe('calendar events', () => {
  const reminder = buildReminder(mara, { calendarEventId: 'event-1' });

  function openSettingsWithEvent(
    data: Partial<DataSet> = { leads: [mara], reminders: [reminder] },
  ) {
    return openSettings(data, async ({ calendar }) => {
      await calendar.requestPermission();
      const startTime = Date.parse(reminder.dueAt);
      const event = { title: 'Existing', description: '', startTime, endTime: startTime };
      await calendar.createEvent('calendar-personal', { ...event, repeat: 'none' });
    });
  }

  test('a surviving reminder keeps its event, at the restored time', async () => {
    const app = await openSettingsWithEvent();
    const dueAt = '2027-02-01T09:00:00.000Z';
    const reminders = [{ ...reminder, dueAt, calendarEventId: 'other-phone' }];

    await restoreBackup(app, buildBackupText({ leads: [mara], reminders }));

    expect([...app.services.calendar.events]).toMatchObject([
      ['event-1', { startTime: Date.parse(dueAt) }],
    ]);
    expect(screen.queryByText('Add to your calendar?')).toBeNull();
  });

  test('a removed reminder loses its event', async () => {
    const app = await openSettingsWithEvent();

    await restoreBackup(app, JONAS_BACKUP);

    expect(app.services.calendar.events.size).toBe(0);
  });

  test('an unrelated event whose id is in the file is left alone', async () => {
    const app = await openSettingsWithEvent({});

    await restoreBackup(app, buildBackupText({ leads: [mara], reminders: [reminder] }));
    await app.press('Add to calendar');

    expect(app.services.calendar.events.get('event-1').title).toBe('Existing');
    expect((await app.readStoredData()).reminders).toMatchObject([{ calendarEventId: 'event-2' }]);
  });

  test('denied calendar access is explained and keeps the reminder', async () => {
    const app = await openSettings({}, ({ calendar }) => (calendar.promptResult = 'blocked'));

    await restoreBackup(app, buildBackupText({ leads: [mara], reminders: [reminder] }));
    await app.press('Add to calendar');

    expect(screen.getByText('Not added to your calendar')).toBeOnTheScreen();
    expect((await app.readStoredData()).reminders).toHaveLength(1);
  });
});

describe('undo restore', () => {
  async function restoreOverMara() {
    const app = await openSettings({ leads: [mara] });
    await restoreBackup(app, JONAS_BACKUP);
    return app;
  }

  test('it brings back the replaced data after a restart on the seventh day', async () => {
    const app = await restoreOverMara();
    jest.setSystemTime(NOW + 7 * DAY_MS);
    await app.restart();

    await app.openTab('Settings');
    await app.press(/^Undo restore/);
    await app.press('Replace');

    expect((await app.readStoredData()).leads).toEqual([mara]);
  });

  test('it keeps the work done since as the replaced data', async () => {
    const app = await restoreOverMara();
    await app.press(/^Default alert/);
    await app.press('1 day before', 'radio');

    await app.press(/^Undo restore/);
    await app.press('Replace');
    await app.press(/^Undo restore/);
    await app.press('Replace');

    expect(await app.readStoredData()).toMatchObject({
      leads: [jonas],
      settings: { defaultOffsetMin: 1440 },
    });
  });

  test('it is no longer offered after 7 days', async () => {
    const app = await restoreOverMara();
    jest.setSystemTime(NOW + 8 * DAY_MS);

    await app.enterForeground();

    expect(screen.queryByText('Undo restore')).toBeNull();
  });
});

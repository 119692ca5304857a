import times from 'lodash/times';

import { completeItem, snoozeItem } from '@/domain/operations/agenda-operations';
import { deleteLeads, saveLead } from '@/domain/operations/lead-operations';
import { addNote } from '@/domain/operations/note-operations';
import { saveReminder } from '@/domain/operations/reminder-operations';
import { restoreSnapshot } from '@/domain/operations/restore-operations';
import { buildDatabase, buildLead, buildReminder, NOW } from '@test/support/builders';
import { startStore } from '@test/support/start-store';

const HOUR_MS = 3_600_000;
const lead = buildLead({ lastName: 'Lindqvist' });

function startWithReminder(fields, options = {}) {
  return startStore({
    data: { leads: [lead], reminders: [buildReminder(lead, fields)] },
    ...options,
  });
}

function createSaveOperation(fields, id = 'reminder-1') {
  const allFields = { type: 'call', offsetMin: 0, repeat: 'none', ...fields };
  return saveReminder({ id, leadId: lead.id, fields: allFields, isInCalendar: false });
}

describe('one-time items', () => {
  test('a reminder fires at dueAt minus offsetMin, naming the lead and the time', async () => {
    const app = await startWithReminder({
      dueAt: '2027-01-15T09:00:00.000Z',
      offsetMin: 15,
      message: 'Quote',
    });

    expect(app.notifications.pending).toMatchObject([
      {
        fireTime: Date.parse('2027-01-15T08:45:00Z'),
        title: 'Call Mara Lindqvist',
        body: 'Today 09:00 · Quote',
      },
    ]);
  });

  test('a follow-up with no reminder fires at its own time', async () => {
    const app = await startStore({
      data: { leads: [{ ...lead, nextFollowUpAt: '2027-01-15T09:00:00.000Z' }] },
    });

    expect(app.getFireTimes()).toEqual(['2027-01-15T09:00:00.000Z']);
  });

  test('a reminder due in 10 minutes with a 15-minute offset fires once', async () => {
    const app = await startStore({ data: { leads: [lead] } });
    await app.commit(createSaveOperation({ dueAt: '2027-01-14T10:10:00.000Z', offsetMin: 15 }));

    for (const minute of ['05', '10', '11', '30']) {
      app.setTime(`2027-01-14T10:${minute}:00Z`);
      await app.restart();
    }

    expect(app.notifications.delivered).toMatchObject([
      { fireTime: Date.parse('2027-01-14T10:10:00Z') },
    ]);
  });

  test('an alert that fired early does not fire again at the due time', async () => {
    const app = await startWithReminder({ dueAt: '2027-01-14T11:00:00.000Z', offsetMin: 15 });
    app.setTime('2027-01-14T10:50:00Z');

    await app.restart();

    expect(app.notifications.pending).toEqual([]);
  });

  test('editing a reminder replaces its notification', async () => {
    const app = await startWithReminder({ id: 'reminder-1' });

    await app.commit(createSaveOperation({ dueAt: '2027-01-20T14:00:00.000Z' }));

    expect(app.getFireTimes()).toEqual(['2027-01-20T14:00:00.000Z']);
  });

  test('notificationId is the identifier of the pending request', async () => {
    const app = await startStore({ data: { leads: [lead] } });

    await app.commit(createSaveOperation({ dueAt: '2027-01-20T14:00:00.000Z' }));

    expect(app.getData().reminders[0].notificationId).toBe(app.notifications.pending[0].identifier);
  });

  test('renaming the lead updates the notification', async () => {
    const app = await startWithReminder({});

    await app.commit(saveLead({ leadId: lead.id, fields: { firstName: 'Maria' } }));

    expect(app.notifications.pending).toMatchObject([{ title: 'Call Maria Lindqvist' }]);
  });

  test('deleting the lead cancels the notification', async () => {
    const app = await startWithReminder({});

    await app.commit(deleteLeads([lead.id]));

    expect(app.notifications.pending).toEqual([]);
  });

  test('an unrelated commit schedules nothing again', async () => {
    const app = await startWithReminder({});

    await app.commit(addNote(lead.id, 'Unrelated'));

    expect(app.notifications.scheduleCount).toBe(1);
  });
});

describe('repeats', () => {
  test('a daily reminder that starts tomorrow does not fire today', async () => {
    const app = await startWithReminder({ dueAt: '2027-01-15T17:00:00.000Z', repeat: 'daily' });

    expect(app.getFireTimes().slice(0, 2)).toEqual([
      '2027-01-15T17:00:00.000Z',
      '2027-01-16T17:00:00.000Z',
    ]);
  });

  test('a daily 08:00 reminder in Europe/London stays at 08:00 across 28 March 2027', async () => {
    const now = Date.parse('2027-03-26T12:00:00Z');

    const app = await startWithReminder(
      { dueAt: '2027-03-27T08:00:00.000Z', repeat: 'daily' },
      { now },
    );

    expect(app.getFireTimes().slice(0, 3)).toEqual([
      '2027-03-27T08:00:00.000Z',
      '2027-03-28T07:00:00.000Z',
      '2027-03-29T07:00:00.000Z',
    ]);
  });

  test('an overdue weekly reminder still fires on its next weekday', async () => {
    const app = await startWithReminder({ dueAt: '2026-12-01T09:00:00.000Z', repeat: 'weekly' });

    expect(app.getFireTimes()[0]).toBe('2027-01-19T09:00:00.000Z');
  });

  test('a snooze fires with no offset and suppresses the occurrences before it', async () => {
    const app = await startWithReminder({
      dueAt: '2027-01-14T09:00:00.000Z',
      repeat: 'daily',
      offsetMin: 15,
    });

    await app.commit(snoozeItem(app.getAgenda()[0], Date.parse('2027-01-16T12:00:00Z')));

    expect(app.getFireTimes().slice(0, 2)).toEqual([
      '2027-01-16T12:00:00.000Z',
      '2027-01-17T08:45:00.000Z',
    ]);
  });

  test('completing a snooze alerts for a suppressed occurrence that is about to be due', async () => {
    const app = await startWithReminder({
      dueAt: '2027-01-13T10:10:00.000Z',
      snoozedUntil: '2027-01-21T09:00:00.000Z',
      repeat: 'daily',
      offsetMin: 15,
    });

    await app.commit(completeItem(app.getAgenda()[0]));

    expect(app.getFireTimes()[0]).toBe('2027-01-14T10:10:00.000Z');
  });
});

describe('an overdue series whose next early alert time has passed', () => {
  const series = { dueAt: '2027-01-08T09:00:00.000Z', repeat: 'weekly', offsetMin: 1440 };
  const EXPECTED_FIRE_TIMES = ['2027-01-15T09:00:00.000Z', '2027-01-21T09:00:00.000Z'];

  test('alerts at the next due time after its offset is raised', async () => {
    const app = await startWithReminder({ ...series, id: 'reminder-1', offsetMin: 15 });

    await app.commit(createSaveOperation(series));

    expect(app.getFireTimes().slice(0, 2)).toEqual(EXPECTED_FIRE_TIMES);
  });

  test('alerts at the next due time after it is created', async () => {
    const app = await startStore({ data: { leads: [lead] } });

    await app.commit(createSaveOperation(series));

    expect(app.getFireTimes().slice(0, 2)).toEqual(EXPECTED_FIRE_TIMES);
  });

  test('keeps that alert when it is saved again', async () => {
    const app = await startStore({ data: { leads: [lead] } });
    await app.commit(createSaveOperation(series));

    await app.commit(createSaveOperation({ ...series, message: 'Quote' }));

    expect(app.getFireTimes().slice(0, 2)).toEqual(EXPECTED_FIRE_TIMES);
  });

  test('does not alert twice when it is saved after the early alert', async () => {
    const app = await startWithReminder({ ...series, id: 'reminder-1' });

    await app.commit(createSaveOperation({ ...series, message: 'Quote' }));

    expect(app.getFireTimes()[0]).toBe('2027-01-21T09:00:00.000Z');
  });

  test('stays one item with the follow-up that it is created from', async () => {
    const app = await startStore({ data: { leads: [{ ...lead, nextFollowUpAt: series.dueAt }] } });
    const fields = { ...series, type: 'followup' };

    await app.commit(saveReminder({ id: 'new', leadId: lead.id, fields, isFollowUp: true }));

    expect(app.getAgenda()).toMatchObject([{ id: 'new' }]);
  });
});

describe('the pending limit', () => {
  function startWithHourlyReminders(count, platform) {
    const reminders = times(count, (index) =>
      buildReminder(lead, { dueAt: new Date(NOW + (index + 1) * HOUR_MS).toISOString() }),
    );
    return startStore({ data: { leads: [lead], reminders }, platform });
  }

  function listPendingHours(app) {
    return app.notifications.pending
      .filter(({ occurrence }) => occurrence)
      .map(({ fireTime }) => (fireTime - NOW) / HOUR_MS);
  }

  test('65 reminders on iOS schedule the nearest', async () => {
    const app = await startWithHourlyReminders(65, 'ios');

    expect(listPendingHours(app)).toEqual(times(59, (index) => index + 1));
  });

  test('the last request asks the user to open the app when the first omitted one is due', async () => {
    const app = await startWithHourlyReminders(65, 'ios');

    expect(app.notifications.pending[59]).toMatchObject({
      title: 'More reminders are due',
      fireTime: NOW + 60 * HOUR_MS,
    });
  });

  test('65 reminders on iOS refill on return to the foreground', async () => {
    const app = await startWithHourlyReminders(65, 'ios');
    app.setTime(NOW + 5 * HOUR_MS);

    await app.enterForeground();

    expect(listPendingHours(app)).toEqual(times(60, (index) => index + 6));
  });

  test('600 reminders on Android schedule 200 requests', async () => {
    const app = await startWithHourlyReminders(600, 'android');

    expect(app.notifications.pending).toHaveLength(200);
  });
});

describe('late delivery on Android', () => {
  async function startWithUndeliveredRequest() {
    const app = await startWithReminder(
      { dueAt: '2027-01-14T11:00:00.000Z' },
      { platform: 'android' },
    );
    jest.setSystemTime(new Date('2027-01-14T11:20:00Z'));
    await app.enterForeground();
    return app;
  }

  test('a request past its time stays while its item is open', async () => {
    const app = await startWithUndeliveredRequest();

    expect(app.getFireTimes()).toEqual(['2027-01-14T11:00:00.000Z']);
  });

  test('completing the item cancels it', async () => {
    const app = await startWithUndeliveredRequest();

    await app.commit(completeItem(app.getAgenda()[0]));

    expect(app.notifications.pending).toEqual([]);
  });
});

describe('permissions and failures', () => {
  const prepareUnasked = ({ notifications }) => (notifications.permission = 'undetermined');

  test('the launch does not prompt', async () => {
    const app = await startWithReminder({}, { prepare: prepareUnasked });

    expect(app.notifications.promptCount).toBe(0);
  });

  test('a lead with no follow-up does not prompt', async () => {
    const app = await startStore({ prepare: prepareUnasked });

    await app.commit(saveLead({ leadId: 'new', fields: { firstName: 'Noor' } }));

    expect(app.notifications.promptCount).toBe(0);
  });

  test('the first follow-up prompts and is then scheduled', async () => {
    const app = await startStore({ prepare: prepareUnasked });

    await app.commit(
      saveLead({
        leadId: 'new',
        fields: { firstName: 'Noor', nextFollowUpAt: '2027-01-15T09:00:00.000Z' },
      }),
    );

    expect(app.getFireTimes()).toEqual(['2027-01-15T09:00:00.000Z']);
  });

  test('allowing notifications after the early alert time alerts at the due time', async () => {
    const app = await startWithReminder(
      { dueAt: '2027-01-15T09:00:00.000Z', offsetMin: 1440 },
      { prepare: prepareUnasked },
    );
    app.notifications.permission = 'granted';

    await app.enterForeground();

    expect(app.getFireTimes()).toEqual(['2027-01-15T09:00:00.000Z']);
  });

  test('a restore after the early alert time alerts at the due time', async () => {
    const app = await startStore();
    const reminders = [buildReminder(lead, { dueAt: '2027-01-15T09:00:00.000Z', offsetMin: 1440 })];

    await app.commit(restoreSnapshot(buildDatabase({ leads: [lead], reminders })));

    expect(app.getFireTimes()).toEqual(['2027-01-15T09:00:00.000Z']);
  });

  test('alarms deleted by revoking exact alarms are scheduled again', async () => {
    const app = await startWithReminder(
      { dueAt: '2027-01-15T09:00:00.000Z' },
      { platform: 'android' },
    );
    app.notifications.revokeExactAlarms();

    await app.enterForeground();

    app.setTime('2027-01-15T09:00:00Z');
    expect(app.notifications.delivered).toHaveLength(1);
  });

  test('a scheduler failure does not fail the save', async () => {
    const app = await startStore({ data: { leads: [lead] } });
    app.notifications.isFailing = true;

    await app.commit(createSaveOperation({ dueAt: '2027-01-20T14:00:00.000Z' }));

    expect([app.getData().reminders.length, app.getState().alertStatus.hasSyncFailed]).toEqual([
      1,
      true,
    ]);
  });

  test('unreadable data cancels no notification', async () => {
    const app = await startWithReminder({});
    app.storage.areReadsFailing = true;

    await app.restart();

    expect(app.notifications.pending).toHaveLength(1);
  });
});

import {
  completeItem,
  deleteItem,
  snoozeItem,
  snoozeOverdueItems,
} from '@/domain/operations/agenda-operations';
import { deleteLeads, saveLead } from '@/domain/operations/lead-operations';
import { saveReminder } from '@/domain/operations/reminder-operations';
import { restoreSnapshot } from '@/domain/operations/restore-operations';
import { undoCommit } from '@/domain/operations/undo-operation';
import { createDefaultSettings } from '@/domain/settings';
import { buildDatabase, buildLead, buildNote, buildReminder } from '@test/support/builders';
import { startStore } from '@test/support/start-store';

const lead = buildLead({ phone: '07700 900123' });
const reminder = buildReminder(lead, { dueAt: '2027-01-15T09:00:00.000Z', message: 'Quote' });
const NEW_TIME = Date.parse('2027-01-20T14:00:00Z');

async function startWithEvent(fields = {}, settings = createDefaultSettings('GBP')) {
  const app = await startStore({
    data: {
      leads: [lead],
      notes: [buildNote(lead)],
      reminders: [{ ...reminder, ...fields }],
      settings,
    },
  });
  await app.store.calendar.addEvents([reminder]);
  return app;
}

function listEvents(app) {
  return [...app.calendar.events.values()];
}

function createEditOperation(fields, isInCalendar = true) {
  return saveReminder({ ...reminder, fields: { ...reminder, ...fields }, isInCalendar });
}

describe('creating an event', () => {
  test('writes the name and the message, and nothing else about the lead', async () => {
    const app = await startWithEvent();

    expect(listEvents(app)).toEqual([
      {
        calendarId: 'calendar-personal',
        title: 'Call Mara',
        description: 'Quote',
        startTime: Date.parse('2027-01-15T09:00:00Z'),
        endTime: Date.parse('2027-01-15T09:15:00Z'),
        repeat: 'none',
      },
    ]);
  });

  test('uses the chosen calendar', async () => {
    const app = await startWithEvent(
      {},
      { ...createDefaultSettings('GBP'), calendarId: 'calendar-work' },
    );

    expect(listEvents(app)).toMatchObject([{ calendarId: 'calendar-work' }]);
  });

  test('twice creates one event', async () => {
    const app = await startWithEvent();

    await app.store.calendar.addEvents([reminder]);

    expect(listEvents(app)).toHaveLength(1);
  });

  test.each([
    ['no-permission', (app) => (app.calendar.promptResult = 'blocked')],
    ['no-calendar', (app) => (app.calendar.calendars = [])],
    ['error', (app) => (app.calendar.isFailing = true)],
    ['error', (app) => app.storage.failWrites()],
  ])('reports %s and leaves no event', async (expectedProblem, causeProblem) => {
    const app = await startStore({ data: { leads: [lead], reminders: [reminder] } });
    causeProblem(app);

    const problem = await app.store.calendar.addEvents([reminder]);

    expect([problem, listEvents(app)]).toEqual([expectedProblem, []]);
  });
});

describe('an existing event', () => {
  test.each([
    [
      'a new time',
      () => createEditOperation({ dueAt: new Date(NEW_TIME).toISOString() }),
      { startTime: NEW_TIME },
    ],
    ['a new repeat', () => createEditOperation({ repeat: 'weekly' }), { repeat: 'weekly' }],
    ['a snooze', (item) => snoozeItem(item, NEW_TIME), { startTime: NEW_TIME }],
    [
      'a renamed lead',
      () => saveLead({ leadId: lead.id, fields: { firstName: 'Maria' } }),
      { title: 'Call Maria' },
    ],
  ])('follows %s', async (_, createOperation, expectedFields) => {
    const app = await startWithEvent();

    await app.commit(createOperation(app.getAgenda()[0]));

    expect(listEvents(app)).toMatchObject([expectedFields]);
  });

  test('of a series starts at the next occurrence after a completion', async () => {
    const app = await startWithEvent({ repeat: 'weekly' });

    await app.commit(completeItem(app.getAgenda()[0]));

    expect(listEvents(app)).toMatchObject([
      { startTime: Date.parse('2027-01-22T09:00:00Z'), repeat: 'weekly' },
    ]);
  });

  test.each([
    ['completion', completeItem],
    ['deleting the reminder', deleteItem],
    ['deleting the lead', () => deleteLeads([lead.id])],
    ['turning the switch off', () => createEditOperation({}, false)],
  ])('is deleted on %s', async (_, createOperation) => {
    const app = await startWithEvent();

    await app.commit(createOperation(app.getAgenda()[0]));

    expect(listEvents(app)).toEqual([]);
  });

  test.each([
    ['completion', completeItem],
    ['deletion', deleteItem],
  ])('returns when the %s is undone', async (_, createOperation) => {
    const app = await startWithEvent();
    const commit = await app.commit(createOperation(app.getAgenda()[0]));

    await app.commit(undoCommit(commit));

    expect([...app.calendar.events.keys()]).toEqual([app.getData().reminders[0].calendarEventId]);
  });

  test('that was deleted elsewhere is recreated once', async () => {
    const app = await startWithEvent();
    app.calendar.events.clear();

    await Promise.all([
      app.commit(createEditOperation({ message: 'First edit' })),
      app.commit(createEditOperation({ message: 'Second edit' })),
    ]);

    expect(listEvents(app)).toMatchObject([{ description: 'Second edit' }]);
  });

  test('that was deleted elsewhere is recreated by saving the reminder unchanged', async () => {
    const app = await startWithEvent();
    app.calendar.events.clear();

    await app.store.calendar.addEvents([reminder]);

    expect(listEvents(app)).toHaveLength(1);
  });

  test('moves back when Move all is undone', async () => {
    const app = await startWithEvent({ dueAt: '2027-01-12T09:00:00.000Z' });
    const commit = await app.commit(snoozeOverdueItems(NEW_TIME));

    await app.commit(undoCommit(commit));

    expect(listEvents(app)).toMatchObject([{ startTime: Date.parse('2027-01-12T09:00:00Z') }]);
  });

  test('that could not be deleted is deleted on the next return to the app', async () => {
    const app = await startWithEvent();
    app.calendar.isFailing = true;
    await app.commit(deleteLeads([lead.id]));
    app.calendar.isFailing = false;

    await app.enterForeground();

    expect(listEvents(app)).toEqual([]);
  });

  test('stays linked through a restore from the recovery screen', async () => {
    const app = await startWithEvent();
    app.storage.values.delete(
      (await app.storage.getAllKeys()).find((key) => key.startsWith('notes/')),
    );
    await app.restart();

    await app.store.replaceDatabase(
      restoreSnapshot(buildDatabase({ leads: [lead], reminders: [reminder] })),
    );

    expect([app.getData().reminders[0].calendarEventId]).toEqual([...app.calendar.events.keys()]);
  });

  test('that cannot be updated is reported with the cause', async () => {
    const app = await startWithEvent();
    const listener = jest.fn();
    app.store.calendar.subscribeToProblems(listener);
    app.calendar.permission = 'blocked';

    await app.commit(createEditOperation({ message: 'Edit' }));

    expect(listener.mock.calls).toEqual([['no-permission']]);
  });
});

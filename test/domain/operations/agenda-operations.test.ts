import { getAgenda } from '@/domain/agenda';
import { findLead, getDataSet } from '@/domain/database';
import {
  completeItem,
  deleteItem,
  snoozeItem,
  snoozeOverdueItems,
} from '@/domain/operations/agenda-operations';
import { logContact } from '@/domain/operations/contact-operations';
import { deleteLeads, saveLead } from '@/domain/operations/lead-operations';
import { saveReminder } from '@/domain/operations/reminder-operations';
import { changeStatus } from '@/domain/operations/status-operations';
import { undoCommit } from '@/domain/operations/undo-operation';
import { buildContext, buildDatabase, buildLead, buildReminder } from '@test/support/builders';

const DUE_AT = '2027-01-15T09:00:00.000Z';
const NEW_DUE_AT = '2027-01-20T14:00:00.000Z';
const lead = buildLead({ nextFollowUpAt: DUE_AT });
const reminder = buildReminder(lead, { dueAt: DUE_AT });

function applyOperation(database, operation) {
  return operation(database, buildContext());
}

function listDueTimes(database) {
  return getAgenda(database).map(({ dueTime }) => new Date(dueTime).toISOString());
}

describe('a follow-up and a reminder that share a time', () => {
  const database = buildDatabase({ leads: [lead], reminders: [reminder] });
  const [item] = getAgenda(database);

  test('are one item', () => {
    expect(getAgenda(database)).toMatchObject([{ id: reminder.id }]);
  });

  test.each([
    [
      'editing the reminder',
      saveReminder({
        ...reminder,
        fields: { ...reminder, dueAt: NEW_DUE_AT },
        isInCalendar: false,
      }),
    ],
    ['editing the lead', saveLead({ leadId: lead.id, fields: { nextFollowUpAt: NEW_DUE_AT } })],
    ['a snooze', snoozeItem(item, Date.parse(NEW_DUE_AT))],
  ])('move together on %s', (_, operation) => {
    expect(listDueTimes(applyOperation(database, operation))).toEqual([NEW_DUE_AT]);
  });

  test.each([
    ['completion', completeItem(item)],
    ['deleting the reminder', deleteItem(item)],
    [
      'clearing the follow-up',
      saveLead({ leadId: lead.id, fields: { nextFollowUpAt: undefined } }),
    ],
    [
      'cancelling on Lost',
      changeStatus({ leadId: lead.id, status: 'lost', shouldCancelReminders: true }),
    ],
  ])('end together on %s', (_, operation) => {
    expect(listDueTimes(applyOperation(database, operation))).toEqual([]);
  });

  test('stay when a logged contact sets another follow-up', () => {
    const entry = {
      leadId: lead.id,
      channel: 'call',
      outcome: 'spoke',
      status: 'new',
      nextFollowUpAt: NEW_DUE_AT,
    };

    expect(listDueTimes(applyOperation(database, logContact(entry)))).toEqual([DUE_AT, NEW_DUE_AT]);
  });
});

describe('completing a repeating reminder', () => {
  function buildSeries(fields) {
    const leads = [{ ...lead, nextFollowUpAt: undefined }];
    return buildDatabase({ leads, reminders: [{ ...reminder, repeat: 'daily', ...fields }] });
  }

  function completeFirstItem(database) {
    return applyOperation(database, completeItem(getAgenda(database)[0]));
  }

  test('early moves it one occurrence on', () => {
    expect(listDueTimes(completeFirstItem(buildSeries({})))).toEqual(['2027-01-16T09:00:00.000Z']);
  });

  test('late skips the missed occurrences', () => {
    const database = buildSeries({ dueAt: '2027-01-04T09:00:00.000Z' });

    expect(listDueTimes(completeFirstItem(database))).toEqual(['2027-01-15T09:00:00.000Z']);
  });

  test('dated in year 1 moves it to its next future occurrence', () => {
    const database = buildSeries({ dueAt: new Date('0001-01-01T09:00').toISOString() });

    expect(listDueTimes(completeFirstItem(database))).toEqual(['2027-01-15T09:00:00.000Z']);
  });

  test('on the last day of year 9999 ends the series', () => {
    const dueAt = '9999-12-31T09:00:00.000Z';

    const { reminders } = getDataSet(completeFirstItem(buildSeries({ dueAt })));

    expect(reminders).toMatchObject([{ dueAt, done: true }]);
  });

  test('after a snooze returns to the time of the series', () => {
    const database = buildSeries({
      dueAt: '2027-01-14T09:00:00.000Z',
      snoozedUntil: '2027-01-14T11:30:00.000Z',
    });

    expect(listDueTimes(completeFirstItem(database))).toEqual(['2027-01-15T09:00:00.000Z']);
  });

  test('after a snooze to the time of a later occurrence completes that occurrence', () => {
    const database = buildSeries({
      dueAt: '2027-01-13T09:00:00.000Z',
      snoozedUntil: '2027-01-15T09:00:00.000Z',
    });

    expect(listDueTimes(completeFirstItem(database))).toEqual(['2027-01-16T09:00:00.000Z']);
  });

  test('twice for the same occurrence moves it once', () => {
    const database = buildSeries({});
    const operation = completeItem(getAgenda(database)[0]);
    const completed = applyOperation(database, operation);

    expect(applyOperation(completed, operation)).toBe(completed);
  });

  test('from the early alert of a later occurrence completes that occurrence too', () => {
    const database = buildSeries({ dueAt: '2027-01-13T10:10:00.000Z' });
    const occurrence = {
      id: reminder.id,
      leadId: lead.id,
      dueTime: Date.parse('2027-01-14T10:10:00Z'),
    };

    expect(listDueTimes(applyOperation(database, completeItem(occurrence)))).toEqual([
      '2027-01-15T10:10:00.000Z',
    ]);
  });
});

test.each([
  ['moving', '2027-01-21T11:00:00.000Z'],
  ['clearing', undefined],
])('%s a follow-up that shares a snoozed occurrence keeps the series', (_, nextFollowUpAt) => {
  const series = {
    ...reminder,
    repeat: 'weekly',
    dueAt: '2027-01-11T15:00:00.000Z',
    snoozedUntil: DUE_AT,
  };
  const database = buildDatabase({ leads: [lead], reminders: [series] });

  const edited = applyOperation(
    database,
    saveLead({ leadId: lead.id, fields: { nextFollowUpAt } }),
  );

  expect(getDataSet(edited).reminders).toMatchObject([{ dueAt: series.dueAt }]);
});

test.each([
  ['+010000-01-01T04:30:00.000Z', '9999-12-31T23:59:59.999Z'],
  ['-000001-12-31T23:00:00.000Z', '0000-01-01T00:00:00.000Z'],
])('a snooze until %s is limited to a four-digit year', (snoozeAt, expectedDueAt) => {
  const database = buildDatabase({ leads: [lead], reminders: [reminder] });
  const operation = snoozeItem(getAgenda(database)[0], Date.parse(snoozeAt));

  expect(listDueTimes(applyOperation(database, operation))).toEqual([expectedDueAt]);
});

test('an item can be deleted after it has moved', () => {
  const database = buildDatabase({ leads: [lead], reminders: [reminder] });
  const [item] = getAgenda(database);
  const snoozed = applyOperation(database, snoozeItem(item, Date.parse(NEW_DUE_AT)));

  expect(listDueTimes(applyOperation(snoozed, deleteItem(item)))).toEqual([]);
});

test('moving all overdue items leaves future items where they are', () => {
  const overdueLead = buildLead({ nextFollowUpAt: '2027-01-10T09:00:00.000Z' });
  const overdueReminder = buildReminder(lead, { dueAt: '2027-01-11T09:00:00.000Z' });
  const database = buildDatabase({ leads: [lead, overdueLead], reminders: [overdueReminder] });

  const moved = applyOperation(database, snoozeOverdueItems(Date.parse(NEW_DUE_AT)));

  expect(listDueTimes(moved)).toEqual([DUE_AT, NEW_DUE_AT, NEW_DUE_AT]);
});

describe('undo', () => {
  const before = buildDatabase({ leads: [lead], reminders: [reminder] });
  const [item] = getAgenda(before);

  test.each([
    ['a completion', completeItem(item)],
    ['a deletion', deleteItem(item)],
    ['a snooze', snoozeItem(item, Date.parse(NEW_DUE_AT))],
  ])('of %s restores the previous data', (_, operation) => {
    const after = applyOperation(before, operation);

    expect(applyOperation(after, undoCommit({ before, after }))).toEqual(before);
  });

  test('keeps an edit made since', () => {
    const after = applyOperation(before, completeItem(item));
    const edited = applyOperation(
      after,
      saveLead({ leadId: lead.id, fields: { company: 'Birch Ltd' } }),
    );

    const undone = applyOperation(edited, undoCommit({ before, after }));

    expect(findLead(undone, lead.id)).toMatchObject({
      company: 'Birch Ltd',
      nextFollowUpAt: DUE_AT,
    });
  });

  test('restores no reminder of a lead deleted since', () => {
    const after = applyOperation(before, deleteItem(item));
    const withoutLead = applyOperation(after, deleteLeads([lead.id]));

    expect(
      getDataSet(applyOperation(withoutLead, undoCommit({ before, after }))).reminders,
    ).toEqual([]);
  });
});

import { listRecords } from '@/domain/collection';
import {
  listRemindersMissingEvents,
  restoreSnapshot,
} from '@/domain/operations/restore-operations';
import { serializeBackup } from '@/formats/backup/serialize-backup';
import { parseBackup } from '@test/support/backup-files';
import { buildContext, buildDatabase, buildLead, buildReminder, NOW } from '@test/support/builders';

const lead = buildLead({ id: '1' });
const reminder = buildReminder(lead, { id: '1' });

function applyRestore(snapshot, current = buildDatabase()) {
  return restoreSnapshot(snapshot)(current, buildContext());
}

describe('a reminder that has the id of a lead', () => {
  test('gets a new id', () => {
    const restored = applyRestore(buildDatabase({ leads: [lead], reminders: [reminder] }));

    expect(listRecords(restored.reminders)).toMatchObject([{ id: '1-reminder', leadId: '1' }]);
  });

  test('is offered its calendar event', () => {
    const reminders = [{ ...reminder, calendarEventId: 'foreign' }];
    const snapshot = buildDatabase({ leads: [lead], reminders });

    const offeredReminders = listRemindersMissingEvents(snapshot, applyRestore(snapshot));

    expect(offeredReminders).toMatchObject([{ id: '1-reminder' }]);
  });

  test('keeps its calendar event through a second restore of the same file', () => {
    const reminders = [{ ...reminder, id: '1-reminder', calendarEventId: 'event-1' }];
    const current = buildDatabase({ leads: [lead], reminders });

    const restored = applyRestore(buildDatabase({ leads: [lead], reminders: [reminder] }), current);

    expect(listRecords(restored.reminders)).toMatchObject([{ calendarEventId: 'event-1' }]);
  });

  test.each([
    ['its usual new id is in use', '1', '1-reminder'],
    ['its id has the maximum length', 'x'.repeat(200), '2'],
  ])('can be backed up and restored again if %s', async (_, id, otherId) => {
    const owner = buildLead({ id });
    const reminders = [buildReminder(owner, { id }), buildReminder(owner, { id: otherId })];
    const restored = applyRestore(buildDatabase({ leads: [owner], reminders }));

    const backup = await parseBackup(await serializeBackup(restored, NOW));

    expect(listRecords(backup.reminders)).toHaveLength(2);
  });
});

test('a reminder does not take the event of another lead’s reminder with the same id', () => {
  const otherLead = buildLead({ id: '2' });
  const current = buildDatabase({
    leads: [otherLead],
    reminders: [buildReminder(otherLead, { id: '3', calendarEventId: 'event-1' })],
  });
  const snapshot = buildDatabase({ leads: [lead], reminders: [{ ...reminder, id: '3' }] });

  const [restoredReminder] = listRecords(applyRestore(snapshot, current).reminders);

  expect(restoredReminder.calendarEventId).toBeUndefined();
});

import { listRecords, type Collection } from '@/domain/collection';
import type { Database } from '@/domain/database';
import { withReachableAlert } from '@/domain/missed-alert';
import { withNotificationId } from '@/domain/notification-schedule';
import type { Reminder } from '@/domain/reminder';
import type { Settings } from '@/domain/settings';

import type { Operation } from './operation';

/** Leaves room for a suffix within the id length that a backup allows. */
const MAX_ID_PREFIX_LENGTH = 150;

/** The content of a backup, or the data that an earlier restore replaced. */
export interface Snapshot extends Omit<Database, 'settings'> {
  settings: Partial<Settings>;
}

/** Adds the result to `usedIds`. It is deterministic, so a repeated restore keeps its events. */
function createReminderId(conflictingId: string, usedIds: Set<string>): string {
  const prefix = `${conflictingId.slice(0, MAX_ID_PREFIX_LENGTH)}-reminder`;
  let id = prefix;
  for (let suffix = usedIds.size; usedIds.has(id); suffix++) id = `${prefix}-${suffix}`;
  usedIds.add(id);
  return id;
}

/** Agenda items share one id space with leads, and another tool may number each list from 1. */
function resolveIdConflicts({ leads, reminders }: Snapshot): Collection<Reminder> {
  const leadIds = new Set(listRecords(leads).map(({ id }) => id));
  if (!listRecords(reminders).some(({ id }) => leadIds.has(id))) return reminders;
  const usedIds = new Set([...leadIds, ...listRecords(reminders).map(({ id }) => id)]);
  const resolveId = (reminder: Reminder): Reminder =>
    leadIds.has(reminder.id)
      ? { ...reminder, id: createReminderId(reminder.id, usedIds) }
      : reminder;
  return reminders.map((partition) => partition.map(resolveId));
}

function indexRemindersWithEvent(reminders: Collection<Reminder>): Map<string, Reminder> {
  const remindersWithEvent = listRecords(reminders).filter(
    (reminder) => !reminder.done && reminder.calendarEventId,
  );
  return new Map(remindersWithEvent.map((reminder) => [reminder.id, reminder]));
}

function mergeSettings(current: Settings, restored: Partial<Settings>): Settings {
  return {
    ...current,
    currency: restored.currency ?? current.currency,
    defaultOffsetMin: restored.defaultOffsetMin ?? current.defaultOffsetMin,
    appearance: restored.appearance ?? current.appearance,
    lastBackupAt: restored.lastBackupAt,
    changedSinceBackupAt: restored.changedSinceBackupAt,
  };
}

/**
 * Replaces all data with `snapshot`. Notification, event and calendar ids belong to one phone and
 * never come from `snapshot`: an open reminder keeps the event that it has on this phone.
 */
export function restoreSnapshot(snapshot: Snapshot): Operation {
  return (current, { now }) => {
    const remindersWithEvent = indexRemindersWithEvent(current.reminders);
    const restoreReminder = (reminder: Reminder): Reminder => {
      const previous = remindersWithEvent.get(reminder.id);
      const keepsEvent = !reminder.done && previous?.leadId === reminder.leadId;
      const calendarEventId = keepsEvent ? previous.calendarEventId : undefined;
      return withNotificationId(withReachableAlert({ ...reminder, calendarEventId }, now));
    };
    return {
      leads: snapshot.leads,
      notes: snapshot.notes,
      reminders: resolveIdConflicts(snapshot).map((partition) => partition.map(restoreReminder)),
      activities: snapshot.activities,
      sources: snapshot.sources,
      categories: snapshot.categories,
      settings: mergeSettings(current.settings, snapshot.settings),
    };
  };
}

/** Lists the open reminders that have a calendar event in `snapshot` and none in `restored`. */
export function listRemindersMissingEvents(snapshot: Snapshot, restored: Database): Reminder[] {
  const remindersWithEvent = indexRemindersWithEvent(resolveIdConflicts(snapshot));
  return listRecords(restored.reminders).filter(
    (reminder) => !reminder.calendarEventId && remindersWithEvent.has(reminder.id),
  );
}

import { listRecords } from '@/domain/collection';
import type { Database } from '@/domain/database';
import { withNotificationId } from '@/domain/notification-schedule';
import type { Reminder } from '@/domain/reminder';
import type { Settings } from '@/domain/settings';

import type { Operation } from './operation';
import { withReachableAlert } from './reminder-operations';

/** The content of a backup, or the data that an earlier restore replaced. */
export interface Snapshot extends Omit<Database, 'settings'> {
  settings: Partial<Settings>;
}

function getEventIdsByReminderId({
  reminders,
}: Pick<Database, 'reminders'>): Map<string, string | undefined> {
  const remindersWithEvent = listRecords(reminders).filter(
    (reminder) => !reminder.done && reminder.calendarEventId,
  );
  return new Map(remindersWithEvent.map(({ id, calendarEventId }) => [id, calendarEventId]));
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
    const eventIds = getEventIdsByReminderId(current);
    const leadIds = new Set(listRecords(snapshot.leads).map((lead) => lead.id));
    const restoreReminder = (reminder: Reminder): Reminder => {
      // Agenda items share one id space with leads, and another tool may number each list from 1.
      const id = leadIds.has(reminder.id) ? `${reminder.id}-reminder` : reminder.id;
      const calendarEventId = reminder.done ? undefined : eventIds.get(id);
      return withNotificationId(withReachableAlert({ ...reminder, id, calendarEventId }, now));
    };
    return {
      leads: snapshot.leads,
      notes: snapshot.notes,
      reminders: snapshot.reminders.map((partition) => partition.map(restoreReminder)),
      activities: snapshot.activities,
      sources: snapshot.sources,
      categories: snapshot.categories,
      settings: mergeSettings(current.settings, snapshot.settings),
    };
  };
}

/** Lists the open reminders that have a calendar event in `snapshot` and none in `restored`. */
export function listRemindersMissingEvents(snapshot: Snapshot, restored: Database): Reminder[] {
  const earlierEventIds = getEventIdsByReminderId(snapshot);
  return listRecords(restored.reminders).filter(
    (reminder) => !reminder.calendarEventId && earlierEventIds.has(reminder.id),
  );
}

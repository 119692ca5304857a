import isEqual from 'lodash/isEqual';

import { describeItem } from '@/domain/agenda-text';
import { findRecord, getPartition, type Partition } from '@/domain/collection';
import { findLead, type Database } from '@/domain/database';
import type { Commit } from '@/domain/operations/operation';
import type { ReminderKey } from '@/domain/operations/reminder-operations';
import { isRepeating } from '@/domain/recurrence';
import { getCurrentDueAt, type Reminder, type ReminderType } from '@/domain/reminder';
import type { CalendarEvent, DeviceCalendar } from '@/services/calendar';

const DURATIONS_MIN: Record<ReminderType, number> = { call: 15, meeting: 60, followup: 15 };

export interface EventChanges {
  /** In their earlier version, which names the event. */
  unlinkedReminders: Reminder[];
  outdatedReminders: ReminderKey[];
}

/** Returns the calendar that receives new events: the chosen one, else the phone's default. */
export function chooseCalendar(
  calendars: readonly DeviceCalendar[],
  calendarId: string | undefined,
): DeviceCalendar | undefined {
  return (
    calendars.find(({ id }) => id === calendarId) ??
    calendars.find(({ isDefault }) => isDefault) ??
    calendars[0]
  );
}

/** A calendar may be synchronized off the phone, so an event holds no notes or contact details. */
export function buildCalendarEvent(
  database: Database,
  key: ReminderKey,
): CalendarEvent | undefined {
  const lead = findLead(database, key.leadId);
  const reminder = findRecord(database.reminders, key);
  if (!lead || !reminder || reminder.done) return undefined;
  const startTime = Date.parse(isRepeating(reminder) ? reminder.dueAt : getCurrentDueAt(reminder));
  return {
    title: describeItem({ lead, reminder }),
    description: reminder.message ?? '',
    startTime,
    endTime: startTime + DURATIONS_MIN[reminder.type] * 60_000,
    repeat: reminder.repeat,
  };
}

/** Lists the reminders with an event in the partitions where `database` differs from `other`. */
function listAffectedReminders(database: Database, other: Database): Partition<Reminder> {
  return database.reminders.flatMap((partition, index) => {
    const isUnchanged =
      partition === getPartition(other.reminders, index) &&
      getPartition(database.leads, index) === getPartition(other.leads, index);
    return isUnchanged ? [] : partition.filter((reminder) => reminder.calendarEventId);
  });
}

export function listEventChanges({ before, after }: Commit): EventChanges {
  return {
    unlinkedReminders: listAffectedReminders(before, after).filter(
      (reminder) => !findRecord(after.reminders, reminder)?.calendarEventId,
    ),
    outdatedReminders: listAffectedReminders(after, before).filter(
      (reminder) =>
        !isEqual(buildCalendarEvent(before, reminder), buildCalendarEvent(after, reminder)),
    ),
  };
}

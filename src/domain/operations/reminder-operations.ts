import { findRecord, listRecords } from '@/domain/collection';
import { findLead, withoutRecords, withRecords, type Database } from '@/domain/database';
import type { Lead } from '@/domain/lead';
import { findMissedRepeatTime, withReachableAlert } from '@/domain/missed-alert';
import { withNotificationId } from '@/domain/notification-schedule';
import { isRepeating } from '@/domain/recurrence';
import { getCurrentDueAt, REMINDER_TYPE_NAMES, type Reminder } from '@/domain/reminder';
import { toTimestamp } from '@/domain/timestamp';

import { logActivity } from './activity-operations';
import type { Operation } from './operation';

export type ReminderFields = Pick<Reminder, 'type' | 'dueAt' | 'offsetMin' | 'repeat' | 'message'>;
export type ReminderKey = Pick<Reminder, 'id' | 'leadId'>;

interface ReminderInput extends ReminderKey {
  fields: ReminderFields;
  /** False removes an existing calendar event. The calendar synchronization creates events. */
  isInCalendar: boolean;
  /** True when the reminder is created from the lead's follow-up, which then moves with it. */
  isFollowUp?: boolean;
}

export function sharesFollowUp(reminder: Reminder, lead: Lead): boolean {
  return !reminder.done && getCurrentDueAt(reminder) === lead.nextFollowUpAt;
}

/** A follow-up that such a reminder shares is one occurrence: editing it leaves the series. */
export function isSnoozedSeries(reminder: Reminder): boolean {
  return isRepeating(reminder) && reminder.snoozedUntil !== undefined;
}

export function withFollowUp(database: Database, lead: Lead, nextFollowUpAt?: string): Database {
  return withRecords(database, { leads: [{ ...lead, nextFollowUpAt }] });
}

/** Stores `reminder`. A follow-up that its previous version shared moves or ends with it. */
export function withReminder(database: Database, reminder: Reminder): Database {
  const lead = findLead(database, reminder.leadId);
  const previous = findRecord(database.reminders, reminder);
  const updated = withRecords(database, { reminders: [withNotificationId(reminder)] });
  if (!lead || !previous || !sharesFollowUp(previous, lead)) return updated;
  return withFollowUp(updated, lead, reminder.done ? undefined : getCurrentDueAt(reminder));
}

/** Removes `reminder`, and the follow-up that it shares. */
export function withoutReminder(database: Database, reminder: Reminder): Database {
  const lead = findLead(database, reminder.leadId);
  const updated = withoutRecords(database, { reminders: [reminder] });
  return lead && sharesFollowUp(reminder, lead) ? withFollowUp(updated, lead) : updated;
}

/** Applies `fields` and clears any snooze. */
export function editReminder(
  reminder: Reminder,
  fields: Partial<ReminderFields>,
  now: number,
): Reminder {
  const edited = { ...reminder, ...fields, snoozedUntil: undefined };
  const seriesMinuteOfDay =
    edited.dueAt === reminder.dueAt ? reminder.seriesMinuteOfDay : undefined;
  return withReachableAlert({ ...edited, seriesMinuteOfDay }, now);
}

/** For the moment when notifications become allowed: no earlier alert has been shown. */
export function recoverMissedAlerts(): Operation {
  return (database, { now }) => {
    const reminders = listRecords(database.reminders).flatMap((reminder) => {
      const updated = withReachableAlert(reminder, now);
      return updated === reminder ? [] : [updated];
    });
    return reminders.length > 0 ? withRecords(database, { reminders }) : database;
  };
}

/** Snoozes an overdue series until its next occurrence, if that one would get no alert. */
function withReachableRepeatAlert(
  edited: Reminder,
  previous: Reminder | undefined,
  now: number,
): Reminder {
  const dueTime = findMissedRepeatTime(edited, previous, now);
  return dueTime === undefined ? edited : { ...edited, snoozedUntil: toTimestamp(dueTime) };
}

/** Creates the reminder `id`, or edits it if it exists. */
export function saveReminder(input: ReminderInput): Operation {
  const { id, leadId, fields } = input;
  return (database, context) => {
    const lead = findLead(database, leadId);
    if (!lead) return database;
    const previous = findRecord(database.reminders, input);
    const calendarEventId = input.isInCalendar ? previous?.calendarEventId : undefined;
    const base = { ...fields, ...previous, id, leadId, done: false, calendarEventId };
    const edited = editReminder(base, fields, context.now);
    const reminder = withReachableRepeatAlert(edited, previous, context.now);
    const moved = input.isFollowUp
      ? withFollowUp(database, lead, getCurrentDueAt(reminder))
      : database;
    const updated = withReminder(moved, reminder);
    const detail = `${REMINDER_TYPE_NAMES[fields.type]} reminder ${previous ? 'changed' : 'set'}`;
    return logActivity({ leadId, kind: 'reminder_set', detail })(updated, context);
  };
}

export function setCalendarEventId(key: ReminderKey, calendarEventId: string): Operation {
  return (database) => {
    const reminder = findRecord(database.reminders, key);
    if (!reminder || reminder.done) return database;
    return withRecords(database, { reminders: [{ ...reminder, calendarEventId }] });
  };
}

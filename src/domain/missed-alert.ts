import { getOccurrenceAfter, isRepeating } from './recurrence';
import { getCurrentDueAt, getOffsetMs, type Reminder, type ReminderTiming } from './reminder';

/** Reports whether the reminder is still to come although its alert time has passed. */
export function isAlertTimeMissed(reminder: ReminderTiming, now: number): boolean {
  const dueTime = Date.parse(reminder.dueAt);
  return dueTime > now && dueTime - getOffsetMs(reminder) <= now;
}

/** If the early alert of `reminder` can no longer fire, makes it alert at its due time. */
export function withReachableAlert(reminder: Reminder, now: number): Reminder {
  if (reminder.done || reminder.snoozedUntil || !isAlertTimeMissed(reminder, now)) return reminder;
  return { ...reminder, snoozedUntil: reminder.dueAt };
}

/** Returns the next occurrence of an overdue series, if the alert time of that one has passed. */
function findRepeatPastAlertTime(reminder: ReminderTiming, now: number): number | undefined {
  if (!isRepeating(reminder) || Date.parse(getCurrentDueAt(reminder)) > now) return undefined;
  const dueTime = getOccurrenceAfter(reminder, now);
  return dueTime - getOffsetMs(reminder) <= now ? dueTime : undefined;
}

/**
 * Returns the due time of the occurrence that would get no alert if the overdue series `edited`
 * were saved: its alert time has passed, and the `previous` version has not alerted for it.
 */
export function findMissedRepeatTime(
  edited: ReminderTiming,
  previous: ReminderTiming | undefined,
  now: number,
): number | undefined {
  const dueTime = findRepeatPastAlertTime(edited, now);
  const alertedDueTime = previous && findRepeatPastAlertTime(previous, now);
  return dueTime === alertedDueTime ? undefined : dueTime;
}

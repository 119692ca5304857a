import { millisecondsInDay } from 'date-fns/constants';

import type { Reminder, ReminderTiming } from './reminder';

const INTERVAL_DAY_COUNTS = { daily: 1, weekly: 7 } as const;

type Repeating<T> = T & { repeat: keyof typeof INTERVAL_DAY_COUNTS };

export function isRepeating<T extends ReminderTiming>(
  reminder: T | undefined,
): reminder is Repeating<T> {
  return reminder !== undefined && reminder.repeat !== 'none';
}

function getMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

/** Returns the first occurrence after both `dueAt` and `time`, at the series' local clock time. */
export function getOccurrenceAfter(reminder: Repeating<ReminderTiming>, time: number): number {
  const start = new Date(reminder.dueAt);
  const minuteOfDay = reminder.seriesMinuteOfDay ?? getMinuteOfDay(start);
  const intervalDayCount = INTERVAL_DAY_COUNTS[reminder.repeat];
  // `setHours` counts in local clock time, and carries whole days over into the date.
  const getOccurrence = (index: number): number =>
    new Date(start).setHours(index * intervalDayCount * 24, minuteOfDay, 0, 0);

  const elapsedDayCount = (time - start.getTime()) / millisecondsInDay;
  let index = Math.max(1, Math.floor(elapsedDayCount / intervalDayCount));
  while (getOccurrence(index) <= time) index++;
  return getOccurrence(index);
}

/** Moves `reminder` to its first occurrence after both its `dueAt` and `time`. */
export function advanceReminder(reminder: Repeating<Reminder>, time: number): Reminder {
  const minuteOfDay = reminder.seriesMinuteOfDay ?? getMinuteOfDay(new Date(reminder.dueAt));
  const occurrence = new Date(getOccurrenceAfter(reminder, time));
  return {
    ...reminder,
    dueAt: occurrence.toISOString(),
    snoozedUntil: undefined,
    seriesMinuteOfDay: getMinuteOfDay(occurrence) === minuteOfDay ? undefined : minuteOfDay,
  };
}

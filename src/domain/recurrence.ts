import type { Reminder } from './reminder';

const DAY_MS = 24 * 60 * 60 * 1000;
const INTERVAL_DAY_COUNTS = { daily: 1, weekly: 7 } as const;

export type RepeatingReminder = Reminder & { repeat: keyof typeof INTERVAL_DAY_COUNTS };

export function isRepeating(reminder: Reminder | undefined): reminder is RepeatingReminder {
  return reminder !== undefined && reminder.repeat !== 'none';
}

function getMinuteOfDay(date: Date): number {
  return date.getHours() * 60 + date.getMinutes();
}

/** Returns the first occurrence after both `dueAt` and `time`, at the series' local clock time. */
export function getOccurrenceAfter(reminder: RepeatingReminder, time: number): number {
  const start = new Date(reminder.dueAt);
  const minuteOfDay = reminder.seriesMinuteOfDay ?? getMinuteOfDay(start);
  const intervalDayCount = INTERVAL_DAY_COUNTS[reminder.repeat];
  const getOccurrence = (index: number): number => {
    const day = start.getDate() + index * intervalDayCount;
    return new Date(start.getFullYear(), start.getMonth(), day, 0, minuteOfDay).getTime();
  };

  const elapsedIntervalCount = Math.floor((time - start.getTime()) / (intervalDayCount * DAY_MS));
  let index = Math.max(1, elapsedIntervalCount);
  while (getOccurrence(index) <= time) index++;
  return getOccurrence(index);
}

/** Moves `reminder` to its first occurrence after both its `dueAt` and `time`. */
export function advanceReminder(reminder: RepeatingReminder, time: number): Reminder {
  const minuteOfDay = reminder.seriesMinuteOfDay ?? getMinuteOfDay(new Date(reminder.dueAt));
  const occurrence = new Date(getOccurrenceAfter(reminder, time));
  return {
    ...reminder,
    dueAt: occurrence.toISOString(),
    snoozedUntil: undefined,
    seriesMinuteOfDay: getMinuteOfDay(occurrence) === minuteOfDay ? undefined : minuteOfDay,
  };
}

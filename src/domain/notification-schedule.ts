import sortedLastIndexBy from 'lodash/sortedLastIndexBy';

import type { AgendaItem, Occurrence } from './agenda';
import { getOccurrenceAfter, isRepeating } from './recurrence';
import { getCurrentDueAt, getOffsetMs, type Reminder } from './reminder';

/** The notification of one occurrence of `item`. Times are epoch milliseconds. */
export interface Alert {
  item: AgendaItem;
  dueTime: number;
  fireTime: number;
}

export interface NotificationSchedule {
  alerts: Alert[];
  /** When more alerts remain than fit: the time to ask the user to open the app. */
  refillTime?: number;
}

export function getNotificationId({ id, dueTime }: Pick<Occurrence, 'id' | 'dueTime'>): string {
  return `${id}@${dueTime}`;
}

/** Returns `reminder` with the `notificationId` of its current occurrence. */
export function withNotificationId(reminder: Reminder): Reminder {
  const dueTime = Date.parse(getCurrentDueAt(reminder));
  const notificationId = reminder.done
    ? undefined
    : getNotificationId({ id: reminder.id, dueTime });
  return { ...reminder, notificationId };
}

/** Returns the first future alert of an occurrence after `previousDueTime`. */
function getRepeatAlert(item: AgendaItem, previousDueTime: number, now: number): Alert | undefined {
  if (!isRepeating(item.reminder)) return undefined;
  const offsetMs = getOffsetMs(item.reminder);
  const dueTime = getOccurrenceAfter(item.reminder, Math.max(previousDueTime, now + offsetMs));
  return { item, dueTime, fireTime: dueTime - offsetMs };
}

function getFirstAlert(item: AgendaItem, now: number): Alert | undefined {
  const { reminder, dueTime } = item;
  const fireTime = reminder && !reminder.snoozedUntil ? dueTime - getOffsetMs(reminder) : dueTime;
  return fireTime > now ? { item, dueTime, fireTime } : getRepeatAlert(item, dueTime, now);
}

/** Returns the `maxCount` earliest future alerts, with repeats expanded into occurrences. */
function listEarliestAlerts(agenda: readonly AgendaItem[], now: number, maxCount: number): Alert[] {
  const queue = agenda
    .map((item) => getFirstAlert(item, now))
    .filter((alert) => alert !== undefined)
    .sort((first, second) => first.fireTime - second.fireTime)
    .slice(0, maxCount);

  const alerts: Alert[] = [];
  while (alerts.length < maxCount) {
    const alert = queue.shift();
    if (!alert) break;
    alerts.push(alert);
    const repeatAlert = getRepeatAlert(alert.item, alert.dueTime, now);
    if (repeatAlert)
      queue.splice(sortedLastIndexBy(queue, repeatAlert, 'fireTime'), 0, repeatAlert);
  }
  return alerts;
}

/** The alerts and the refill request together number at most `maxPendingCount`. */
export function buildNotificationSchedule(
  agenda: readonly AgendaItem[],
  now: number,
  maxPendingCount: number,
): NotificationSchedule {
  const alerts = listEarliestAlerts(agenda, now, maxPendingCount + 1);
  if (alerts.length <= maxPendingCount) return { alerts };
  const alertCount = maxPendingCount - 1;
  return { alerts: alerts.slice(0, alertCount), refillTime: alerts[alertCount]?.fireTime };
}

import { getAgenda } from '@/domain/agenda';
import { describeItem } from '@/domain/agenda-text';
import type { Database } from '@/domain/database';
import { getDateFormatter, type DateFormatter } from '@/domain/date-formatter';
import type { DeviceLocale } from '@/domain/locale';
import {
  buildNotificationSchedule,
  getNotificationId,
  type Alert,
} from '@/domain/notification-schedule';
import type { NotificationRequest } from '@/services/notifications';

function createAlertRequest(alert: Alert, formatter: DateFormatter): NotificationRequest {
  const { item, dueTime, fireTime } = alert;
  const occurrence = { id: item.id, leadId: item.leadId, dueTime };
  const dueText = formatter.formatDayAndTime(dueTime, fireTime);
  return {
    identifier: getNotificationId(occurrence),
    title: describeItem(item),
    body: item.reminder?.message ? `${dueText} · ${item.reminder.message}` : dueText,
    fireTime,
    occurrence,
  };
}

function createRefillRequest(fireTime: number): NotificationRequest {
  return {
    identifier: 'refill',
    title: 'More reminders are due',
    body: 'Open Leadline to see them and keep your alerts coming.',
    fireTime,
  };
}

/** Returns the requests that should be pending at `now`. */
export function buildNotificationRequests(
  { database, locale }: { database: Database; locale: DeviceLocale },
  now: number,
  maxPendingCount: number,
): NotificationRequest[] {
  const { alerts, refillTime } = buildNotificationSchedule(
    getAgenda(database),
    now,
    maxPendingCount,
  );
  const requests = alerts.map((alert) => createAlertRequest(alert, getDateFormatter(locale)));
  return refillTime === undefined ? requests : [...requests, createRefillRequest(refillTime)];
}

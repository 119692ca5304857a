import * as Notifications from 'expo-notifications';
import { z } from 'zod/mini';

import type { NotificationRequest, NotificationResponse } from '@/services/notifications';

import { CATEGORY_ID, CHANNEL_ID } from './notification-registration';

/**
 * The payload repeats `fireTime`, because iOS lists a date trigger as a relative interval. An
 * invalid payload reads as a request that matches no agenda item, so synchronization cancels it.
 */
const payloadSchema = z.catch(
  z.object({
    fireTime: z.number(),
    occurrence: z.optional(z.object({ id: z.string(), leadId: z.string(), dueTime: z.number() })),
  }),
  { fireTime: 0 },
);

export function toNativeRequest(
  request: NotificationRequest,
): Notifications.NotificationRequestInput {
  const { identifier, title, body, fireTime, occurrence } = request;
  const content = { title, body, sound: true, data: { fireTime } };
  const trigger: Notifications.DateTriggerInput = {
    type: Notifications.SchedulableTriggerInputTypes.DATE,
    date: fireTime,
    channelId: CHANNEL_ID,
  };
  if (!occurrence) return { identifier, content, trigger };

  // An `Occurrence` may be a whole agenda item, whose lead must stay out of the system's store.
  const { id, leadId, dueTime } = occurrence;
  const data = { fireTime, occurrence: { id, leadId, dueTime } };
  return { identifier, content: { ...content, data, categoryIdentifier: CATEGORY_ID }, trigger };
}

export function fromNativeRequest({
  identifier,
  content,
}: Notifications.NotificationRequest): NotificationRequest {
  return {
    identifier,
    title: content.title ?? '',
    body: content.body ?? '',
    ...payloadSchema.parse(content.data),
  };
}

export function fromNativeResponse({
  actionIdentifier,
  notification,
}: Notifications.NotificationResponse): NotificationResponse {
  const isButton = actionIdentifier === 'done' || actionIdentifier === 'snooze';
  return {
    action: isButton ? actionIdentifier : 'open',
    occurrence: fromNativeRequest(notification.request).occurrence,
  };
}

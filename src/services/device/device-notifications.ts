import * as Notifications from 'expo-notifications';
import noop from 'lodash/noop';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '@/services/key-value-storage';
import type {
  NotificationRequest,
  NotificationResponse,
  NotificationService,
} from '@/services/notifications';

import { fromNativeRequest, fromNativeResponse, toNativeRequest } from './notification-mapping';
import {
  createNotificationPermission,
  getExactAlarmStatus,
  requestExactAlarms,
} from './notification-permission';
import { registerChannelAndCategory } from './notification-registration';

/** iOS silently keeps only 64 requests, and Android throws above 500 alarms. */
const MAX_PENDING_COUNT = Platform.OS === 'ios' ? 60 : 200;

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

async function listPending(): Promise<NotificationRequest[]> {
  const nativeRequests = await Notifications.getAllScheduledNotificationsAsync();
  return nativeRequests.map(fromNativeRequest);
}

export function createDeviceNotifications(storage: KeyValueStorage): NotificationService {
  let isRegistered = false;
  let lastResponseKey: string | undefined;

  async function schedule(request: NotificationRequest): Promise<void> {
    if (!isRegistered) {
      await registerChannelAndCategory();
      isRegistered = true;
    }
    await Notifications.scheduleNotificationAsync(toNativeRequest(request));
  }

  function subscribeToResponses(listener: (response: NotificationResponse) => void): () => void {
    function handleResponse(response: Notifications.NotificationResponse): void {
      // The library stores every response and also emits it, so one response can arrive twice.
      const { request, date } = response.notification;
      const responseKey = `${request.identifier} ${date} ${response.actionIdentifier}`;
      if (responseKey === lastResponseKey) return;
      lastResponseKey = responseKey;
      Notifications.clearLastNotificationResponse();
      // Android keeps showing a notification after one of its buttons is pressed.
      Notifications.dismissNotificationAsync(request.identifier).catch(noop);
      listener(fromNativeResponse(response));
    }

    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    const earlierResponse = Notifications.getLastNotificationResponse();
    if (earlierResponse) handleResponse(earlierResponse);
    return () => subscription.remove();
  }

  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
  return {
    ...createNotificationPermission(storage),
    maxPendingCount: MAX_PENDING_COUNT,
    getExactAlarmStatus,
    requestExactAlarms,
    listPending,
    schedule,
    cancel: (identifier) => Notifications.cancelScheduledNotificationAsync(identifier),
    subscribeToResponses,
  };
}

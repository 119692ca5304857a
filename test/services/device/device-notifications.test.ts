import type { Notification, NotificationRequestInput } from 'expo-notifications';
import { Platform } from 'react-native';

import { createDeviceNotifications } from '@/services/device/device-notifications';
import type { NotificationRequest, NotificationService } from '@/services/notifications';
import { FakeStorage } from '@dev/fakes/fake-storage';

import {
  AndroidImportance,
  DEFAULT_ACTION_IDENTIFIER,
  emitResponse,
  native,
  receiveResponse,
  resetNativeState,
  type NativeResponse,
} from './mocks/expo-notifications';
import { describeOn } from './platforms';

jest.mock('expo-notifications', () => jest.requireActual('./mocks/expo-notifications'));

const fireTime = Date.now() + 3_600_000;
const occurrence = { id: 'reminder-1', leadId: 'lead-1', dueTime: fireTime + 900_000 };
const request: NotificationRequest = {
  identifier: 'reminder-1:first',
  title: 'Call Mara',
  body: 'In 15 minutes',
  fireTime,
  occurrence,
};

let notifications: NotificationService;

async function scheduleAndGetNativeRequest(value = request): Promise<NotificationRequestInput> {
  await notifications.schedule(value);
  return native.scheduledRequests.get(value.identifier) as NotificationRequestInput;
}

async function buildResponse(actionIdentifier: string): Promise<NativeResponse> {
  const nativeRequest = await scheduleAndGetNativeRequest();
  return { actionIdentifier, notification: { date: fireTime, request: nativeRequest } };
}

beforeEach(() => {
  resetNativeState();
  notifications = createDeviceNotifications(new FakeStorage());
});

describe('scheduling', () => {
  test('the pending limit is below the limit of the platform', () => {
    expect(notifications.maxPendingCount).toBe(Platform.OS === 'ios' ? 60 : 200);
  });

  test('a request fires once, at its fireTime', async () => {
    const { trigger } = await scheduleAndGetNativeRequest();

    expect(trigger).toMatchObject({ type: 'date', date: fireTime });
  });

  test('a pending request is listed with the values that it was scheduled with', async () => {
    await notifications.schedule(request);

    expect(await notifications.listPending()).toEqual([request]);
  });

  test('a cancelled request is no longer pending', async () => {
    await notifications.schedule(request);

    await notifications.cancel(request.identifier);

    expect(await notifications.listPending()).toEqual([]);
  });

  test('a request with an invalid payload is listed with no occurrence and a past time', async () => {
    const nativeRequest = await scheduleAndGetNativeRequest();
    nativeRequest.content.data = { fireTime: 'soon', occurrence: 7 };

    expect(await notifications.listPending()).toEqual([
      { ...request, fireTime: 0, occurrence: undefined },
    ]);
  });

  test('the payload holds no lead details when the occurrence is an agenda item', async () => {
    const item = { ...occurrence, lead: { phone: '07700 900123' } };

    const { content } = await scheduleAndGetNativeRequest({ ...request, occurrence: item });

    expect(content.data).toEqual({ fireTime, occurrence });
  });

  test('a request with an occurrence has Done and Snooze buttons that open the app', async () => {
    const { content } = await scheduleAndGetNativeRequest();

    expect(native.categories.get(content.categoryIdentifier ?? '')).toMatchObject([
      { buttonTitle: 'Done', options: { opensAppToForeground: true } },
      { buttonTitle: 'Snooze', options: { opensAppToForeground: true } },
    ]);
  });

  test('a request with no occurrence has no buttons', async () => {
    const { content } = await scheduleAndGetNativeRequest({ ...request, occurrence: undefined });

    expect(content.categoryIdentifier).toBeUndefined();
  });

  test('a notification shows and sounds while the app is in the foreground', async () => {
    const behavior = await native.handler?.handleNotification({} as Notification);

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });

  describeOn('android', () => {
    test('a request uses a channel of high importance', async () => {
      const { trigger } = await scheduleAndGetNativeRequest();

      const { channelId } = trigger as { channelId: string };
      expect(native.channels.get(channelId)?.importance).toBe(AndroidImportance.HIGH);
    });
  });
});

describe('responses', () => {
  const listener = jest.fn();

  beforeEach(() => listener.mockClear());

  test.each([
    [DEFAULT_ACTION_IDENTIFIER, 'open'],
    ['done', 'done'],
    ['snooze', 'snooze'],
  ])('the action identifier %s is delivered as %s', async (actionIdentifier, action) => {
    notifications.subscribeToResponses(listener);

    receiveResponse(await buildResponse(actionIdentifier));

    expect(listener.mock.calls).toEqual([[{ action, occurrence }]]);
  });

  test('the response that launched the app is delivered on subscription', async () => {
    receiveResponse(await buildResponse('done'));

    notifications.subscribeToResponses(listener);

    expect(listener.mock.calls).toEqual([[{ action: 'done', occurrence }]]);
  });

  test('a stored response whose event arrives after the subscription is delivered once', async () => {
    const response = await buildResponse('done');
    native.lastResponse = response;

    notifications.subscribeToResponses(listener);
    emitResponse(response);

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a delivered response is not delivered again after a JavaScript reload', async () => {
    notifications.subscribeToResponses(jest.fn());
    receiveResponse(await buildResponse('done'));

    createDeviceNotifications(new FakeStorage()).subscribeToResponses(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  test('a later notification with the same identifier is delivered too', async () => {
    const response = await buildResponse('done');
    notifications.subscribeToResponses(listener);

    receiveResponse(response);
    receiveResponse({
      ...response,
      notification: { ...response.notification, date: fireTime + 1 },
    });

    expect(listener).toHaveBeenCalledTimes(2);
  });

  test('a button dismisses its notification', async () => {
    notifications.subscribeToResponses(listener);

    receiveResponse(await buildResponse('snooze'));

    expect(native.dismissedIdentifiers).toEqual([request.identifier]);
  });

  test('an unsubscribed listener receives nothing', async () => {
    const unsubscribe = notifications.subscribeToResponses(listener);

    unsubscribe();
    receiveResponse(await buildResponse('done'));

    expect(listener).not.toHaveBeenCalled();
  });
});

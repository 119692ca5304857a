import { Platform } from 'react-native';

import { createDeviceNotifications } from '@/services/device/device-notifications';
import type { NotificationService } from '@/services/notifications';
import { FakeStorage } from '@dev/fakes/fake-storage';

import { AndroidImportance, native, resetNativeState } from './mocks/expo-notifications';
import { describeOn } from './platforms';

jest.mock('expo-notifications', () => jest.requireActual('./mocks/expo-notifications'));

let storage: FakeStorage;
let notifications: NotificationService;

beforeEach(() => {
  resetNativeState();
  storage = new FakeStorage();
  notifications = createDeviceNotifications(storage);
});

afterEach(() => jest.restoreAllMocks());

test('a permission that was never requested is undetermined', async () => {
  expect(await notifications.getPermission()).toBe('undetermined');
});

test('an accepted prompt grants the permission', async () => {
  expect(await notifications.requestPermission()).toBe('granted');
});

describeOn('ios', () => {
  test('one refusal blocks the permission', async () => {
    native.doesUserAccept = false;

    expect(await notifications.requestPermission()).toBe('blocked');
  });

  test('exact alarms need no permission', async () => {
    expect(await notifications.getExactAlarmStatus()).toBe('not-required');
  });
});

describeOn('android', () => {
  function setApiLevel(apiLevel: number): void {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  }

  test('one refusal is still denied after a restart', async () => {
    native.doesUserAccept = false;
    await notifications.requestPermission();

    expect(await createDeviceNotifications(storage).getPermission()).toBe('denied');
  });

  test('two refusals block the permission', async () => {
    native.doesUserAccept = false;
    await notifications.requestPermission();

    expect(await notifications.requestPermission()).toBe('blocked');
  });

  test('a disabled channel blocks the permission', async () => {
    await notifications.requestPermission();
    native.channels.set('reminders', { importance: AndroidImportance.NONE });

    expect(await notifications.getPermission()).toBe('blocked');
  });

  test('exact alarms need no permission on Android 11', async () => {
    setApiLevel(30);

    expect(await notifications.getExactAlarmStatus()).toBe('not-required');
  });

  test('exact alarms start denied on Android 14', async () => {
    setApiLevel(34);

    expect(await notifications.getExactAlarmStatus()).toBe('denied');
  });

  test('exact alarms are granted after an accepted request', async () => {
    setApiLevel(34);

    await notifications.requestExactAlarms();

    expect(await notifications.getExactAlarmStatus()).toBe('granted');
  });
});

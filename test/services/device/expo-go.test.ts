// Loads the real JavaScript of expo-notifications, whose push functions throw in Expo Go on Android.
import { createDeviceNotifications } from '@/services/device/device-notifications';
import { FakeStorage } from '@dev/fakes/fake-storage';

jest.mock('expo', () => {
  // The library warns at import that Expo Go has no push notifications.
  jest.spyOn(console, 'warn').mockImplementation();
  return {
    ...jest.requireActual('expo'),
    isRunningInExpoGo: () => true,
    requireOptionalNativeModule: () => null,
    requireNativeModule: (name: string) => {
      if (name === 'ExpoTopicSubscriptionModule') throw new Error(`Expo Go has no module ${name}`);
      return { addListener: () => ({ remove: jest.fn() }) };
    },
  };
});

test('the notification service starts in Expo Go', () => {
  expect(() => createDeviceNotifications(new FakeStorage())).not.toThrow();
});

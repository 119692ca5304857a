import { impactAsync } from 'expo-haptics';

import { createDeviceHaptics } from '@/services/device/device-haptics';

jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => undefined),
  ImpactFeedbackStyle: { Light: 'light' },
}));

test('plays a light impact', () => {
  createDeviceHaptics().playConfirmation();

  expect(impactAsync).toHaveBeenCalledWith('light');
});

test('handles the rejection of a device with no vibrator', () => {
  const rejection = Promise.reject(new Error('No vibrator'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValueOnce(rejection);

  createDeviceHaptics().playConfirmation();

  expect(catchSpy).toHaveBeenCalledTimes(1);
});

import { Linking } from 'react-native';

import { createDeviceLinks } from '@/services/device/device-links';

const links = createDeviceLinks();

test('opens a URL even if canOpenURL denies it', async () => {
  jest.mocked(Linking.canOpenURL).mockResolvedValue(false);

  await links.openUrl('tel:+447700900123');

  expect(Linking.openURL).toHaveBeenCalledWith('tel:+447700900123');
});

test('rejects when no app handles the URL', async () => {
  jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('Unable to open URL'));

  await expect(links.openUrl('sms:123456')).rejects.toThrow('Unable to open URL');
});

test('opens the system settings of the app', async () => {
  await links.openSystemSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

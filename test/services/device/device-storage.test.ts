import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceStorage } from '@/services/device/device-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createDeviceStorage();

beforeEach(() => AsyncStorage.clear());

test('reads a written value', async () => {
  await storage.setItem('manifest', '{}');

  expect(await storage.getItem('manifest')).toBe('{}');
});

test('reads a missing key as null', async () => {
  expect(await storage.getItem('manifest')).toBeNull();
});

test('lists the keys that were written and not removed', async () => {
  await storage.setItem('first', '1');
  await storage.setItem('second', '2');

  await storage.removeItem('first');

  expect(await storage.getAllKeys()).toEqual(['second']);
});

test('rejects when the write fails', async () => {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('database or disk is full'));

  await expect(storage.setItem('manifest', '{}')).rejects.toThrow('disk is full');
});

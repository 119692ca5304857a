import pickBy from 'lodash/pickBy';

import { PROJECT_ROOT, runExpo } from './expo-cli';

interface IosConfig {
  infoPlist: Record<string, unknown>;
  entitlements?: Record<string, unknown>;
}

let ios: IosConfig;

beforeAll(() => {
  ios = JSON.parse(runExpo(PROJECT_ROOT, ['config', '--type', 'introspect', '--json'])).ios;
});

test('the app has no entitlement, so neither push nor iCloud', () => {
  expect(ios.entitlements).toEqual({});
});

test('the app has no background mode', () => {
  expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
});

test('the app asks only for the calendar and the contacts, and says why', () => {
  const descriptions = pickBy(ios.infoPlist, (_value, key) => key.endsWith('UsageDescription'));

  expect(descriptions).toEqual({
    NSCalendarsUsageDescription: expect.stringContaining('adds the reminders you choose'),
    NSCalendarsFullAccessUsageDescription: expect.stringContaining('adds the reminders you choose'),
    NSContactsUsageDescription: expect.stringContaining('choose which to add as leads'),
  });
});

test('AsyncStorage keeps its default exclusion from iCloud backups', () => {
  expect(ios.infoPlist).not.toHaveProperty('RCTAsyncStorageExcludeFromBackup');
});

test('the appearance follows the system', () => {
  expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
});

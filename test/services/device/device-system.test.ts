import { getCalendars, getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState, type AppStateStatus } from 'react-native';

import { createDeviceSystem } from '@/services/device/device-system';

jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-crypto', () => ({
  randomUUID: () => jest.requireActual('node:crypto').randomUUID(),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getLocales: jest.fn(),
  getCalendars: jest.fn(),
}));

function setNativeLocale(locale: object, calendar: object): void {
  (getLocales as jest.Mock).mockReturnValue([locale]);
  (getCalendars as jest.Mock).mockReturnValue([calendar]);
}

function emitAppState(state: AppStateStatus): void {
  const [, handleChange] = jest.mocked(AppState.addEventListener).mock.lastCall ?? [];
  (handleChange as (state: AppStateStatus) => void)(state);
}

beforeEach(() => jest.clearAllMocks());

test('reports the version of the app configuration', () => {
  expect(createDeviceSystem().appVersion).toBe('1.2.3');
});

test('creates a new id on each call', () => {
  const system = createDeviceSystem();

  expect(system.createId()).not.toBe(system.createId());
});

test('reads the regional preferences, with Sunday as weekday 0', () => {
  setNativeLocale(
    { languageTag: 'pt-BR', regionCode: 'BR', currencyCode: 'BRL', decimalSeparator: ',' },
    { uses24hourClock: false, firstWeekday: 1, timeZone: 'America/Sao_Paulo' },
  );

  expect(createDeviceSystem().getLocale()).toEqual({
    languageTag: 'pt-BR',
    regionCode: 'BR',
    currencyCode: 'BRL',
    decimalSeparator: ',',
    uses24HourClock: false,
    firstWeekday: 0,
    timeZone: 'America/Sao_Paulo',
  });
});

test('supplies defaults for the preferences that the phone does not report', () => {
  setNativeLocale(
    { languageTag: 'eo', regionCode: null, currencyCode: null, decimalSeparator: null },
    { uses24hourClock: null, firstWeekday: null, timeZone: null },
  );

  expect(createDeviceSystem().getLocale()).toEqual({
    languageTag: 'eo',
    currencyCode: 'USD',
    decimalSeparator: '.',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test.each([
  ['system', 'auto'],
  ['light', 'light'],
  ['dark', 'dark'],
] as const)('the appearance %s sets the color scheme %s', (appearance, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  createDeviceSystem().setAppearance(appearance);

  expect(setColorScheme).toHaveBeenCalledWith(expectedScheme);
});

test('holds the splash screen from its creation', () => {
  createDeviceSystem();

  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalledTimes(1);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('hides the splash screen on request', () => {
  createDeviceSystem().hideSplashScreen();

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('reports a return to the foreground and no other state change', () => {
  const listener = jest.fn();
  createDeviceSystem().subscribeToForeground(listener);

  emitAppState('inactive');
  emitAppState('background');
  emitAppState('active');

  expect(listener).toHaveBeenCalledTimes(1);
});

test('unsubscribing removes the AppState listener', () => {
  const remove = jest.fn();
  jest.mocked(AppState.addEventListener).mockReturnValueOnce({ remove });
  const unsubscribe = createDeviceSystem().subscribeToForeground(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

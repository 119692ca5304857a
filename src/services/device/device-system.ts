import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales, Weekday } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Appearance, AppState } from 'react-native';

import type { DeviceLocale } from '@/domain/locale';
import type { SystemService } from '@/services/system';

/** Used where the region has no currency, such as `es-419`. */
const FALLBACK_CURRENCY_CODE = 'USD';

const DAY_INDEXES: Record<Weekday, DeviceLocale['firstWeekday']> = {
  [Weekday.SUNDAY]: 0,
  [Weekday.MONDAY]: 1,
  [Weekday.TUESDAY]: 2,
  [Weekday.WEDNESDAY]: 3,
  [Weekday.THURSDAY]: 4,
  [Weekday.FRIDAY]: 5,
  [Weekday.SATURDAY]: 6,
};

function getLocale(): DeviceLocale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();
  return {
    languageTag: locale.languageTag,
    regionCode: locale.regionCode ?? undefined,
    currencyCode: locale.currencyCode ?? FALLBACK_CURRENCY_CODE,
    decimalSeparator: locale.decimalSeparator === ',' ? ',' : '.',
    uses24HourClock: calendar.uses24hourClock ?? true,
    firstWeekday: DAY_INDEXES[calendar.firstWeekday ?? Weekday.MONDAY],
    timeZone: calendar.timeZone ?? undefined,
  };
}

function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') listener();
  });
  return () => subscription.remove();
}

/** Call before the first render: the splash screen then stays until `hideSplashScreen`. */
export function createDeviceSystem(): SystemService {
  void SplashScreen.preventAutoHideAsync();
  return {
    appVersion: Constants.expoConfig?.version ?? '',
    createId: () => randomUUID(),
    getLocale,
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'auto' : appearance),
    hideSplashScreen: () => SplashScreen.hide(),
    subscribeToForeground,
  };
}

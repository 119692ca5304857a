import type { DeviceLocale } from '@/domain/locale';
import type { Appearance } from '@/domain/settings';
import type { SystemService } from '@/services/system';

export class FakeSystem implements SystemService {
  appVersion = '1.0.0';
  locale: DeviceLocale = {
    languageTag: 'en-GB',
    regionCode: 'GB',
    currencyCode: 'GBP',
    decimalSeparator: '.',
    uses24HourClock: true,
    firstWeekday: 1,
  };
  appearance: Appearance = 'system';
  isSplashScreenVisible = true;
  private readonly foregroundListeners = new Set<() => void>();

  /** Simulates a return to the app. */
  enterForeground(): void {
    for (const listener of [...this.foregroundListeners]) listener();
  }

  /** Uses `Math.random`, because a browser has `crypto.randomUUID` only in a secure context. */
  createId(): string {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      Math.floor(Math.random() * 16).toString(16),
    );
  }

  getLocale(): DeviceLocale {
    return this.locale;
  }

  setAppearance(appearance: Appearance): void {
    this.appearance = appearance;
  }

  hideSplashScreen(): void {
    this.isSplashScreenVisible = false;
  }

  subscribeToForeground(listener: () => void): () => void {
    this.foregroundListeners.add(listener);
    return () => void this.foregroundListeners.delete(listener);
  }
}

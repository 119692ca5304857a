import type { DeviceLocale } from '@/domain/locale';
import type { Appearance } from '@/domain/settings';

export interface SystemService {
  appVersion: string;
  /** Returns a random UUID. */
  createId(): string;
  getLocale(): DeviceLocale;
  /** Applies `appearance` to native views: the keyboard, pickers and the share sheet. */
  setAppearance(appearance: Appearance): void;
  hideSplashScreen(): void;
  /** Calls `listener` on each return to the foreground. Returns the function that unsubscribes. */
  subscribeToForeground(listener: () => void): () => void;
}

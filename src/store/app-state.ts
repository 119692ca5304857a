import { createStore, type StoreApi } from 'zustand/vanilla';

import { createDatabase, type Database } from '@/domain/database';
import type { DeviceLocale } from '@/domain/locale';
import { createDefaultSettings } from '@/domain/settings';
import type { ExactAlarmStatus } from '@/services/notifications';
import type { PermissionStatus } from '@/services/permission';

export type LoadStatus = 'loading' | 'ready' | 'unreadable' | 'newer-version';

export interface AlertStatus {
  /** False until the first synchronization has finished. */
  isKnown: boolean;
  permission: PermissionStatus;
  exactAlarms: ExactAlarmStatus;
  /** True if the latest synchronization could not schedule or cancel a notification. */
  hasSyncFailed: boolean;
}

export interface AppState {
  loadStatus: LoadStatus;
  /** Empty unless `loadStatus` is `ready`. */
  database: Database;
  /** When the latest restore ran, while the data that it replaced is kept. */
  replacedAt?: string;
  /** Epoch milliseconds. Advances at midnight, as items fall due, on commits and on foreground. */
  now: number;
  locale: DeviceLocale;
  alertStatus: AlertStatus;
}

export type StateStore = StoreApi<AppState>;

export function createStateStore(locale: DeviceLocale): StateStore {
  return createStore<AppState>(() => ({
    loadStatus: 'loading',
    database: createDatabase({ settings: createDefaultSettings(locale.currencyCode) }),
    now: Date.now(),
    locale,
    alertStatus: {
      isKnown: false,
      permission: 'undetermined',
      exactAlarms: 'not-required',
      hasSyncFailed: false,
    },
  }));
}

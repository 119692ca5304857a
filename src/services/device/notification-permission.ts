import {
  AndroidImportance,
  getExactAlarmPermissionsAsync,
  getNotificationChannelAsync,
  getPermissionsAsync,
  requestExactAlarmPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '@/services/key-value-storage';
import type { ExactAlarmStatus } from '@/services/notifications';
import type { PermissionService, PermissionStatus } from '@/services/permission';

import { CHANNEL_ID, registerChannelAndCategory } from './notification-registration';
import { toPermissionStatus } from './permission-status';

/**
 * Android 13 and later report a permission that was never requested exactly like one that was
 * refused once. This key exists after the first request, which tells the two apart.
 */
const WAS_REQUESTED_KEY = 'notificationPermissionRequested';

/** Android 12. */
const FIRST_API_LEVEL_WITH_EXACT_ALARM_PERMISSION = 31;

/** An Android user can turn the channel off while the app keeps its permission. */
async function isChannelDisabled(): Promise<boolean> {
  if (Platform.OS !== 'android') return false;
  const channel = await getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance === AndroidImportance.NONE;
}

export function createNotificationPermission(storage: KeyValueStorage): PermissionService {
  async function getPermission(): Promise<PermissionStatus> {
    const status = toPermissionStatus(await getPermissionsAsync());
    if (status === 'granted' && (await isChannelDisabled())) return 'blocked';
    if (status === 'denied' && !(await storage.getItem(WAS_REQUESTED_KEY))) return 'undetermined';
    return status;
  }

  async function requestPermission(): Promise<PermissionStatus> {
    // Android shows its prompt only for an app that has a channel.
    await registerChannelAndCategory();
    await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    if (Platform.OS === 'android') await storage.setItem(WAS_REQUESTED_KEY, 'true');
    return getPermission();
  }

  return { getPermission, requestPermission };
}

export async function getExactAlarmStatus(): Promise<ExactAlarmStatus> {
  if (Platform.OS !== 'android' || Platform.Version < FIRST_API_LEVEL_WITH_EXACT_ALARM_PERMISSION) {
    return 'not-required';
  }
  const { granted } = await getExactAlarmPermissionsAsync();
  return granted ? 'granted' : 'denied';
}

/** Resolves when the user returns from the system screen. */
export async function requestExactAlarms(): Promise<void> {
  await requestExactAlarmPermissionsAsync();
}

import {
  AndroidImportance,
  setNotificationCategoryAsync,
  setNotificationChannelAsync,
} from 'expo-notifications';
import { Platform } from 'react-native';

export const CHANNEL_ID = 'reminders';
export const CATEGORY_ID = 'reminder';

/** Registers the Done and Snooze buttons and the Android channel. Idempotent. */
export async function registerChannelAndCategory(): Promise<void> {
  // A killed app receives a response only if the button opens it.
  const options = { opensAppToForeground: true };
  await setNotificationCategoryAsync(CATEGORY_ID, [
    { identifier: 'done', buttonTitle: 'Done', options },
    { identifier: 'snooze', buttonTitle: 'Snooze', options },
  ]);
  if (Platform.OS === 'android') {
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: 'Reminders',
      description: 'Calls, meetings and follow-ups that are due',
      importance: AndroidImportance.HIGH,
    });
  }
}

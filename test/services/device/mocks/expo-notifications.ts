// Follows expo-notifications 58: NotificationPermissionsModule.kt, ExpoSchedulingDelegate.kt and
// NotificationsEmitter.kt on Android 13; TriggerRecords.swift and EmitterModule.swift on iOS.
import type {
  DateTriggerInput,
  NotificationAction,
  NotificationHandler,
  NotificationRequestInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

export const AndroidImportance = { NONE: 2, HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

export interface NativeResponse {
  actionIdentifier: string;
  notification: { date: number; request: NotificationRequestInput };
}

class NativeState {
  isGranted = false;
  refusalCount = 0;
  doesUserAccept = true;
  areExactAlarmsGranted = false;
  handler?: NotificationHandler;
  lastResponse: NativeResponse | null = null;
  readonly channels = new Map<string, { importance: number }>();
  readonly categories = new Map<string, NotificationAction[]>();
  readonly scheduledRequests = new Map<string | undefined, NotificationRequestInput>();
  readonly dismissedIdentifiers: string[] = [];
  readonly responseListeners = new Set<(response: NativeResponse) => void>();
}

export let native = new NativeState();

export function resetNativeState(): void {
  native = new NativeState();
}

export function emitResponse(response: NativeResponse): void {
  native.responseListeners.forEach((listener) => listener(response));
}

/** The library stores each response and then emits it, whether or not a listener exists. */
export function receiveResponse(response: NativeResponse): void {
  native.lastResponse = response;
  emitResponse(response);
}

export async function getPermissionsAsync(): Promise<{ status: string; canAskAgain: boolean }> {
  const { isGranted, refusalCount } = native;
  if (isGranted) return { status: 'granted', canAskAgain: true };
  if (Platform.OS === 'android') return { status: 'denied', canAskAgain: refusalCount < 2 };
  if (refusalCount === 0) return { status: 'undetermined', canAskAgain: true };
  return { status: 'denied', canAskAgain: false };
}

export async function requestPermissionsAsync(): ReturnType<typeof getPermissionsAsync> {
  const lacksChannel = Platform.OS === 'android' && native.channels.size === 0;
  if (!lacksChannel && (await getPermissionsAsync()).canAskAgain) {
    if (native.doesUserAccept) native.isGranted = true;
    else native.refusalCount++;
  }
  return getPermissionsAsync();
}

export async function getExactAlarmPermissionsAsync(): Promise<{ granted: boolean }> {
  return { granted: Platform.OS === 'ios' || native.areExactAlarmsGranted };
}

export async function requestExactAlarmPermissionsAsync(): Promise<{ granted: boolean }> {
  native.areExactAlarmsGranted = native.doesUserAccept;
  return getExactAlarmPermissionsAsync();
}

/** Android keeps the importance of an existing channel, which belongs to the user. */
export async function setNotificationChannelAsync(
  channelId: string,
  channel: { importance: number },
): Promise<void> {
  if (!native.channels.has(channelId)) native.channels.set(channelId, channel);
}

export async function getNotificationChannelAsync(channelId: string): Promise<object | null> {
  return native.channels.get(channelId) ?? null;
}

export async function setNotificationCategoryAsync(
  identifier: string,
  actions: NotificationAction[],
): Promise<void> {
  native.categories.set(identifier, actions);
}

export function setNotificationHandler(handler: NotificationHandler): void {
  native.handler = handler;
}

export async function scheduleNotificationAsync(request: NotificationRequestInput): Promise<void> {
  if (Number((request.trigger as DateTriggerInput).date) > Date.now()) {
    native.scheduledRequests.set(request.identifier, JSON.parse(JSON.stringify(request)));
  } else if (Platform.OS === 'ios') {
    throw new Error('time interval must be greater than 0');
  }
}

/** iOS converts a date trigger to an interval, so the date cannot be read back. */
export async function getAllScheduledNotificationsAsync(): Promise<object[]> {
  return [...native.scheduledRequests.values()].map((request) => {
    const date = Number((request.trigger as DateTriggerInput).date);
    const trigger =
      Platform.OS === 'ios'
        ? { type: 'timeInterval', seconds: (date - Date.now()) / 1000 }
        : { type: 'date', value: date };
    return { ...request, trigger };
  });
}

export async function cancelScheduledNotificationAsync(identifier: string): Promise<void> {
  native.scheduledRequests.delete(identifier);
}

export async function dismissNotificationAsync(identifier: string): Promise<void> {
  native.dismissedIdentifiers.push(identifier);
}

export function addNotificationResponseReceivedListener(
  listener: (response: NativeResponse) => void,
): { remove(): void } {
  native.responseListeners.add(listener);
  return { remove: () => native.responseListeners.delete(listener) };
}

export function getLastNotificationResponse(): NativeResponse | null {
  return native.lastResponse;
}

export function clearLastNotificationResponse(): void {
  native.lastResponse = null;
}

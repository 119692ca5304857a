// Follows the legacy API of expo-calendar 58: CalendarModule.swift, and CalendarModule.kt with
// EventRepository.kt.
import type { Calendar, Event, RecurringEventOptions } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createNativeError } from './native-error';

export const EntityTypes = { EVENT: 'event' };
export const Frequency = { DAILY: 'daily', WEEKLY: 'weekly' };

class NativeState {
  permission = { status: 'granted', canAskAgain: true };
  calendars: Partial<Calendar>[] = [];
  iosDefaultCalendarId?: string;
  createdEventCount = 0;
  readonly events = new Map<string, Partial<Event>>();
}

export let native = new NativeState();

export function resetNativeState(): void {
  native = new NativeState();
}

const isIos = Platform.OS === 'ios';

function assertPermission(): void {
  if (native.permission.status === 'granted') return;
  throw createNativeError(isIos ? 'ERR_MISSING_PERMISSIONS' : 'E_MISSING_PERMISSIONS');
}

function affectsOneOccurrence(event: Partial<Event>, options?: RecurringEventOptions): boolean {
  return isIos && Boolean(event.recurrenceRule) && !options?.futureEvents;
}

export async function getCalendarPermissionsAsync(): Promise<object> {
  return native.permission;
}

export async function requestCalendarPermissionsAsync(): Promise<object> {
  if (native.permission.canAskAgain) native.permission = { status: 'granted', canAskAgain: true };
  return native.permission;
}

export async function getCalendarsAsync(entityType?: string): Promise<Partial<Calendar>[]> {
  assertPermission();
  // With no entityType, iOS also requires the Reminders permission.
  if (isIos && !entityType) throw createNativeError('ERR_MISSING_PERMISSIONS');
  return native.calendars;
}

export async function getDefaultCalendarAsync(): Promise<Partial<Calendar>> {
  if (!isIos) throw createNativeError('ERR_UNAVAILABLE');
  const calendar = native.calendars.find(({ id }) => id === native.iosDefaultCalendarId);
  if (!calendar) throw createNativeError('ERR_DEFAULT_CALENDAR_NOT_FOUND');
  return calendar;
}

export async function getEventAsync(id: string): Promise<Partial<Event>> {
  assertPermission();
  const event = native.events.get(id);
  if (!event) throw createNativeError(isIos ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND');
  return event;
}

export async function createEventAsync(
  calendarId: string,
  details: Partial<Event>,
): Promise<string> {
  assertPermission();
  const id = String(++native.createdEventCount);
  native.events.set(id, { ...details, calendarId });
  return id;
}

export async function updateEventAsync(
  id: string,
  details: Partial<Event>,
  options?: RecurringEventOptions,
): Promise<string> {
  assertPermission();
  // Android ignores the number of updated rows.
  if (!isIos && !native.events.has(id)) return id;
  const event = await getEventAsync(id);
  if (affectsOneOccurrence(event, options)) return id;
  native.events.set(id, {
    ...event,
    ...details,
    location: details.location ?? (isIos ? '' : event.location),
    recurrenceRule: details.recurrenceRule ?? event.recurrenceRule,
  });
  return id;
}

export async function deleteEventAsync(id: string, options?: RecurringEventOptions): Promise<void> {
  assertPermission();
  const event = native.events.get(id);
  if (!event && !isIos) throw createNativeError('E_EVENT_NOT_DELETED');
  if (event && !affectsOneOccurrence(event, options)) native.events.delete(id);
}

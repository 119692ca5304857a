// The object API at the package's root is a stub in Expo Go, and on iOS it looks events up by a
// different identifier than the one that it returns.
import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { Repeat } from '@/domain/reminder';
import type { CalendarEvent, CalendarService, DeviceCalendar } from '@/services/calendar';

import { hasErrorCode } from './error-code';
import { toPermissionStatus } from './permission-status';

/** The codes of iOS and Android. */
const EVENT_NOT_FOUND_CODES = ['ERR_EVENT_NOT_FOUND', 'E_EVENT_NOT_FOUND'];

/** Without this option iOS changes only the first occurrence. */
const WHOLE_SERIES = { futureEvents: true };

function getFrequency(repeat: Repeat): Calendar.Frequency | undefined {
  if (repeat === 'none') return undefined;
  return repeat === 'daily' ? Calendar.Frequency.DAILY : Calendar.Frequency.WEEKLY;
}

function toEventDetails(event: CalendarEvent): Partial<Calendar.Event> {
  const frequency = getFrequency(event.repeat);
  return {
    title: event.title,
    notes: event.description,
    startDate: new Date(event.startTime),
    endDate: new Date(event.endTime),
    recurrenceRule: frequency ? { frequency } : null,
    // The app's notification is the only alert.
    alarms: [],
  };
}

async function findDefaultCalendarId(calendars: Calendar.Calendar[]): Promise<string | undefined> {
  // Android has no default calendar, only a primary one for each account.
  if (Platform.OS === 'android') return calendars.find((calendar) => calendar.isPrimary)?.id;
  try {
    return (await Calendar.getDefaultCalendarAsync()).id;
  } catch (error) {
    if (hasErrorCode(error, ['ERR_DEFAULT_CALENDAR_NOT_FOUND'])) return undefined;
    throw error;
  }
}

async function listWritableCalendars(): Promise<DeviceCalendar[]> {
  const calendars = await Calendar.getCalendarsAsync(Calendar.EntityTypes.EVENT);
  const writableCalendars = calendars.filter((calendar) => calendar.allowsModifications);
  const defaultCalendarId = await findDefaultCalendarId(writableCalendars);
  return writableCalendars.map(({ id, title, source }) => ({
    id,
    title,
    accountName: source.name,
    isDefault: id === defaultCalendarId,
  }));
}

async function findEvent(eventId: string): Promise<Calendar.Event | undefined> {
  try {
    return await Calendar.getEventAsync(eventId);
  } catch (error) {
    if (hasErrorCode(error, EVENT_NOT_FOUND_CODES)) return undefined;
    throw error;
  }
}

function createEvent(calendarId: string, event: CalendarEvent): Promise<string> {
  return Calendar.createEventAsync(calendarId, toEventDetails(event));
}

async function updateEvent(eventId: string, event: CalendarEvent): Promise<string | null> {
  // Android reports success for an update of a deleted event, so existence is checked first.
  const storedEvent = await findEvent(eventId);
  if (!storedEvent) return null;

  // iOS clears a location that the update omits.
  const details = { ...toEventDetails(event), location: storedEvent.location ?? '' };
  if (storedEvent.recurrenceRule?.frequency === getFrequency(event.repeat)) {
    return Calendar.updateEventAsync(eventId, details, WHOLE_SERIES);
  }
  // Neither platform can clear a recurrence rule, so a change of `repeat` replaces the event.
  // Deleting first means that a failure leaves no duplicate, and the next update returns null.
  await Calendar.deleteEventAsync(eventId, WHOLE_SERIES);
  return Calendar.createEventAsync(storedEvent.calendarId, details);
}

async function deleteEvent(eventId: string): Promise<void> {
  // Android rejects the deletion of a missing event with the same code as any other failure.
  if (await findEvent(eventId)) await Calendar.deleteEventAsync(eventId, WHOLE_SERIES);
}

export function createDeviceCalendar(): CalendarService {
  return {
    getPermission: async () => toPermissionStatus(await Calendar.getCalendarPermissionsAsync()),
    requestPermission: async () =>
      toPermissionStatus(await Calendar.requestCalendarPermissionsAsync()),
    listWritableCalendars,
    createEvent,
    updateEvent,
    deleteEvent,
  };
}

import type { Repeat } from '@/domain/reminder';

import type { PermissionService } from './permission';

export interface DeviceCalendar {
  id: string;
  title: string;
  accountName: string;
  isDefault: boolean;
}

export interface CalendarEvent {
  title: string;
  description: string;
  /** Epoch milliseconds. */
  startTime: number;
  endTime: number;
  repeat: Repeat;
}

/** Every method below rejects without permission. */
export interface CalendarService extends PermissionService {
  listWritableCalendars(): Promise<DeviceCalendar[]>;
  /** Returns the id of the new event. */
  createEvent(calendarId: string, event: CalendarEvent): Promise<string>;
  /** Updates the whole series. Returns its id, which may be new, or null if it was deleted. */
  updateEvent(eventId: string, event: CalendarEvent): Promise<string | null>;
  /** Deletes the whole series. Succeeds if the event is already deleted. */
  deleteEvent(eventId: string): Promise<void>;
}

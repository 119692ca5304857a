import type { CalendarEvent, CalendarService, DeviceCalendar } from '@/services/calendar';

import { FakePermission } from './fake-permission';

/** The phone's calendars in memory. Delete from `events` to simulate a deletion in another app. */
export class FakeCalendar extends FakePermission implements CalendarService {
  calendars: DeviceCalendar[] = [
    { id: 'calendar-personal', title: 'Personal', accountName: 'On this phone', isDefault: true },
    { id: 'calendar-work', title: 'Work', accountName: 'sam@example.com', isDefault: false },
  ];
  readonly events = new Map<string, CalendarEvent & { calendarId: string }>();
  /** While true, every method except the permission methods rejects. */
  isFailing = false;
  private createdEventCount = 0;

  async listWritableCalendars(): Promise<DeviceCalendar[]> {
    this.assertAvailable();
    return [...this.calendars];
  }

  async createEvent(calendarId: string, event: CalendarEvent): Promise<string> {
    this.assertAvailable();
    if (!this.calendars.some(({ id }) => id === calendarId)) {
      throw new Error(`No calendar has calendarId ${calendarId}`);
    }
    const eventId = `event-${++this.createdEventCount}`;
    this.events.set(eventId, { ...event, calendarId });
    return eventId;
  }

  /** A change of `repeat` replaces the event, so the returned id is new. */
  async updateEvent(eventId: string, event: CalendarEvent): Promise<string | null> {
    this.assertAvailable();
    const storedEvent = this.events.get(eventId);
    if (!storedEvent) return null;
    if (storedEvent.repeat !== event.repeat) {
      this.events.delete(eventId);
      return this.createEvent(storedEvent.calendarId, event);
    }
    this.events.set(eventId, { ...event, calendarId: storedEvent.calendarId });
    return eventId;
  }

  async deleteEvent(eventId: string): Promise<void> {
    this.assertAvailable();
    this.events.delete(eventId);
  }

  private assertAvailable(): void {
    this.assertPermission();
    if (this.isFailing) throw new Error('Simulated calendar failure');
  }
}

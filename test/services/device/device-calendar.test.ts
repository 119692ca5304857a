import type { Calendar } from 'expo-calendar/legacy';

import type { CalendarEvent } from '@/services/calendar';
import { createDeviceCalendar } from '@/services/device/device-calendar';

import { native, resetNativeState } from './mocks/expo-calendar';

jest.mock('expo-calendar/legacy', () => jest.requireActual('./mocks/expo-calendar'));

const calendar = createDeviceCalendar();
const event: CalendarEvent = {
  title: 'Call Mara',
  description: 'Confirm the two options',
  startTime: Date.parse('2027-01-15T09:00:00Z'),
  endTime: Date.parse('2027-01-15T09:30:00Z'),
  repeat: 'none',
};
const dailyEvent: CalendarEvent = { ...event, repeat: 'daily' };

function buildCalendar(id: string, fields: Partial<Calendar> = {}): Partial<Calendar> {
  const source = { name: 'sam@example.com', type: 'caldav' };
  return { id, title: `Calendar ${id}`, source, allowsModifications: true, ...fields };
}

function revokePermission(): void {
  native.permission = { status: 'denied', canAskAgain: false };
}

beforeEach(resetNativeState);

describe('permission', () => {
  test.each([
    ['granted', true, 'granted'],
    ['undetermined', true, 'undetermined'],
    ['denied', true, 'denied'],
    ['denied', false, 'blocked'],
  ])('status %s with canAskAgain %s is %s', async (status, canAskAgain, expectedStatus) => {
    native.permission = { status, canAskAgain };

    expect(await calendar.getPermission()).toBe(expectedStatus);
  });

  test('an accepted prompt grants the permission', async () => {
    native.permission = { status: 'undetermined', canAskAgain: true };

    expect(await calendar.requestPermission()).toBe('granted');
  });
});

describe('listWritableCalendars', () => {
  test('omits read-only calendars', async () => {
    native.calendars = [buildCalendar('1', { allowsModifications: false }), buildCalendar('2')];

    expect(await calendar.listWritableCalendars()).toEqual([
      { id: '2', title: 'Calendar 2', accountName: 'sam@example.com', isDefault: false },
    ]);
  });

  test('marks one calendar as the default, even with two accounts', async () => {
    const primary = { isPrimary: true };
    native.calendars = [
      buildCalendar('1'),
      buildCalendar('2', primary),
      buildCalendar('3', primary),
    ];
    native.iosDefaultCalendarId = '2';

    const calendars = await calendar.listWritableCalendars();

    expect(calendars.map(({ isDefault }) => isDefault)).toEqual([false, true, false]);
  });

  test('returns an empty list on a phone with no calendar', async () => {
    expect(await calendar.listWritableCalendars()).toEqual([]);
  });
});

describe('createEvent', () => {
  test('writes the event to the given calendar with no alarm', async () => {
    const eventId = await calendar.createEvent('work', event);

    expect(native.events.get(eventId)).toEqual({
      calendarId: 'work',
      title: 'Call Mara',
      notes: 'Confirm the two options',
      startDate: new Date('2027-01-15T09:00:00Z'),
      endDate: new Date('2027-01-15T09:30:00Z'),
      recurrenceRule: null,
      alarms: [],
    });
  });

  test.each(['daily', 'weekly'] as const)('writes a %s recurrence rule', async (repeat) => {
    const eventId = await calendar.createEvent('work', { ...event, repeat });

    expect(native.events.get(eventId)?.recurrenceRule).toEqual({ frequency: repeat });
  });
});

describe('updateEvent', () => {
  test('keeps the id while repeat is unchanged', async () => {
    const eventId = await calendar.createEvent('work', event);

    expect(await calendar.updateEvent(eventId, { ...event, title: 'Meet Mara' })).toBe(eventId);
  });

  test('changes the whole series', async () => {
    const eventId = await calendar.createEvent('work', dailyEvent);

    await calendar.updateEvent(eventId, { ...dailyEvent, title: 'Meet Mara' });

    expect(native.events.get(eventId)?.title).toBe('Meet Mara');
  });

  test.each([
    ['none', { calendarId: 'work', recurrenceRule: null }],
    ['weekly', { calendarId: 'work', recurrenceRule: { frequency: 'weekly' } }],
  ] as const)('replaces a daily series when repeat becomes %s', async (repeat, expectedFields) => {
    const eventId = await calendar.createEvent('work', dailyEvent);

    const newEventId = await calendar.updateEvent(eventId, { ...event, repeat });

    expect([...native.events]).toEqual([[newEventId, expect.objectContaining(expectedFields)]]);
  });

  test('keeps a location that the user added in the calendar app', async () => {
    const eventId = await calendar.createEvent('work', event);
    native.events.set(eventId, { ...native.events.get(eventId), location: '4 Birch Road' });

    await calendar.updateEvent(eventId, event);

    expect(native.events.get(eventId)?.location).toBe('4 Birch Road');
  });

  test('returns null for an event that was deleted elsewhere', async () => {
    expect(await calendar.updateEvent('404', event)).toBeNull();
  });

  test('rejects without permission instead of reporting a deletion', async () => {
    const eventId = await calendar.createEvent('work', event);
    revokePermission();

    await expect(calendar.updateEvent(eventId, event)).rejects.toThrow('MISSING_PERMISSIONS');
  });
});

describe('deleteEvent', () => {
  test('deletes the whole series', async () => {
    const eventId = await calendar.createEvent('work', dailyEvent);

    await calendar.deleteEvent(eventId);

    expect(native.events.size).toBe(0);
  });

  test('succeeds for an event that was deleted elsewhere', async () => {
    await expect(calendar.deleteEvent('404')).resolves.toBeUndefined();
  });

  test('rejects without permission', async () => {
    revokePermission();

    await expect(calendar.deleteEvent('1')).rejects.toThrow('MISSING_PERMISSIONS');
  });
});

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import type { CalendarService, DeviceCalendar } from '@/services/calendar';
import type { PermissionStatus } from '@/services/permission';

interface CalendarStatus {
  /** Undefined while it is unknown. */
  permission?: PermissionStatus;
  /** Undefined without permission, and after a calendar error. */
  calendars?: DeviceCalendar[];
}

export interface CalendarAccess extends CalendarStatus {
  /** Shows the system prompt where the system allows one. Never rejects. */
  requestAccess: () => Promise<CalendarStatus>;
}

async function readStatus(calendar: CalendarService): Promise<CalendarStatus> {
  const permission = await calendar.getPermission().catch(() => undefined);
  if (permission !== 'granted') return { permission };
  return { permission, calendars: await calendar.listWritableCalendars().catch(() => undefined) };
}

/** Reads the status again whenever the screen gains focus or the app returns to the foreground. */
export function useCalendarAccess(): CalendarAccess {
  const { calendar, system } = useServices();
  const isFocused = useIsFocused();
  const [status, setStatus] = useState<CalendarStatus>({});

  useEffect(() => {
    if (!isFocused) return undefined;
    const refreshStatus = (): void => void readStatus(calendar).then(setStatus);
    refreshStatus();
    return system.subscribeToForeground(refreshStatus);
  }, [isFocused, calendar, system]);

  async function requestAccess(): Promise<CalendarStatus> {
    await calendar.requestPermission().catch(() => undefined);
    const currentStatus = await readStatus(calendar);
    setStatus(currentStatus);
    return currentStatus;
  }

  return { ...status, requestAccess };
}

export const REMINDER_TYPES = ['call', 'meeting', 'followup'] as const;
export type ReminderType = (typeof REMINDER_TYPES)[number];

export const REPEATS = ['none', 'daily', 'weekly'] as const;
export type Repeat = (typeof REPEATS)[number];

export const OFFSET_CHOICES_MIN = [0, 5, 15, 30, 60, 1440] as const;
export const MAX_MESSAGE_LENGTH = 500;

export const REMINDER_TYPE_NAMES: Record<ReminderType, string> = {
  call: 'Call',
  meeting: 'Meeting',
  followup: 'Follow-up',
};

export const REPEAT_NAMES: Record<Repeat, string> = {
  none: 'None',
  daily: 'Daily',
  weekly: 'Weekly',
};

export interface Reminder {
  id: string;
  leadId: string;
  type: ReminderType;
  dueAt: string;
  offsetMin: number;
  repeat: Repeat;
  message?: string;
  done: boolean;
  /** Replaces the current occurrence: it is due at this time and alerts with no offset. */
  snoozedUntil?: string;
  /** The local clock time of the series, set only while a daylight-saving gap shifts `dueAt`. */
  seriesMinuteOfDay?: number;
  /** Identifies the notification of the current occurrence. Valid on this phone only. */
  notificationId?: string;
  /** Set while the reminder has a calendar event. Valid on this phone only. */
  calendarEventId?: string;
}

/** The fields that determine when a reminder is due and when it alerts. */
export type ReminderTiming = Pick<
  Reminder,
  'dueAt' | 'offsetMin' | 'repeat' | 'snoozedUntil' | 'seriesMinuteOfDay'
>;

/** Returns the timestamp of the current occurrence. */
export function getCurrentDueAt(reminder: ReminderTiming): string {
  return reminder.snoozedUntil ?? reminder.dueAt;
}

export function getOffsetMs({ offsetMin }: ReminderTiming): number {
  return offsetMin * 60_000;
}

export function formatOffset(offsetMin: number): string {
  if (offsetMin === 0) return 'On time';
  if (offsetMin === 60) return '1 hour before';
  if (offsetMin === 1440) return '1 day before';
  return `${offsetMin} min before`;
}

import { getLeadAgenda, type AgendaItem } from './agenda';
import type { Database } from './database';
import { findMissedRepeatTime, isAlertTimeMissed } from './missed-alert';
import { getPastTimeWarning } from './past-time';
import { QUICK_DATES } from './quick-dates';
import { isRepeating } from './recurrence';
import type { Reminder, Repeat, ReminderType } from './reminder';
import { toTimestamp } from './timestamp';

/** The values of the reminder form. */
export interface ReminderDraft {
  type: ReminderType;
  /** Epoch milliseconds. */
  dueTime: number;
  offsetMin: number;
  repeat: Repeat;
  message: string;
  isInCalendar: boolean;
}

/** A new reminder starts from the lead's future follow-up, or else from tomorrow morning. */
export function createNewDraft(database: Database, leadId: string, now: number): ReminderDraft {
  const followUp = getLeadAgenda(database, leadId).find(
    (item) => !item.reminder && item.dueTime > now,
  );
  return {
    type: 'call',
    dueTime: followUp?.dueTime ?? QUICK_DATES.tomorrow.getTime(now),
    offsetMin: database.settings.defaultOffsetMin,
    repeat: 'none',
    message: '',
    isInCalendar: false,
  };
}

/** A snoozed series shows its own time, since saving clears the snooze. */
export function createItemDraft({ reminder, dueTime }: AgendaItem): ReminderDraft {
  return {
    type: reminder?.type ?? 'followup',
    dueTime: isRepeating(reminder) ? Date.parse(reminder.dueAt) : dueTime,
    offsetMin: reminder?.offsetMin ?? 0,
    repeat: reminder?.repeat ?? 'none',
    message: reminder?.message ?? '',
    isInCalendar: reminder?.calendarEventId !== undefined,
  };
}

/** `previous` is the stored reminder that the draft edits. */
export function getDraftWarning(
  { dueTime, offsetMin, repeat }: ReminderDraft,
  now: number,
  previous?: Reminder,
): string | undefined {
  const timing = { dueAt: toTimestamp(dueTime), offsetMin, repeat };
  if (isAlertTimeMissed(timing, now))
    return 'Too soon for an early alert. It will ring at this time.';
  if (findMissedRepeatTime(timing, previous, now) !== undefined) {
    return 'Too soon for an early alert. It will move to its next repeat and ring then.';
  }
  return getPastTimeWarning(dueTime, now);
}

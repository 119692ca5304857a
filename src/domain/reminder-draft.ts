import { getLeadAgenda, type AgendaItem } from './agenda';
import type { Database } from './database';
import { getPastTimeWarning } from './past-time';
import { QUICK_DATES } from './quick-dates';
import { isRepeating } from './recurrence';
import { isAlertTimeMissed, type Repeat, type ReminderType } from './reminder';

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

export function getDraftWarning(
  { dueTime, offsetMin }: ReminderDraft,
  now: number,
): string | undefined {
  return isAlertTimeMissed({ dueAt: new Date(dueTime).toISOString(), offsetMin }, now)
    ? 'Too soon for an early alert. It will ring at this time.'
    : getPastTimeWarning(dueTime, now);
}

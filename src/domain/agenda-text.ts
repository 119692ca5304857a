import { getItemType, type AgendaItem } from './agenda';
import { getDisplayName } from './lead';
import { isRepeating } from './recurrence';
import { REMINDER_TYPE_NAMES, type ReminderType } from './reminder';

const ACTION_PHRASES: Record<ReminderType, string> = {
  call: 'Call',
  meeting: 'Meeting with',
  followup: 'Follow up with',
};

/** Returns the title of a notification or calendar event, such as "Call Mara Lindqvist". */
export function describeItem(item: Pick<AgendaItem, 'lead' | 'reminder'>): string {
  return `${ACTION_PHRASES[getItemType(item)]} ${getDisplayName(item.lead)}`;
}

/** Returns what a row shows after the time: the message, else the repeat, else the type. */
export function getItemSummary(item: AgendaItem): string {
  if (item.reminder?.message) return item.reminder.message;
  if (isRepeating(item.reminder)) return `Repeats ${item.reminder.repeat}`;
  return REMINDER_TYPE_NAMES[getItemType(item)];
}

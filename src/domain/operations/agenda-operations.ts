import {
  findOpenItem,
  getAgenda,
  getItemType,
  getLeadAgenda,
  splitAgenda,
  type AgendaItem,
  type Occurrence,
} from '@/domain/agenda';
import { withRecords, type Database } from '@/domain/database';
import { withReachableAlert } from '@/domain/missed-alert';
import { withNotificationId } from '@/domain/notification-schedule';
import { advanceReminder, getOccurrenceAfter, isRepeating } from '@/domain/recurrence';
import { REMINDER_TYPE_NAMES, type Reminder } from '@/domain/reminder';
import { MAX_TIME, toTimestamp } from '@/domain/timestamp';

import { logActivity } from './activity-operations';
import type { Operation } from './operation';
import { sharesFollowUp, withFollowUp, withoutReminder, withReminder } from './reminder-operations';

function markDone(reminder: Reminder): Reminder {
  return { ...reminder, done: true, snoozedUntil: undefined, calendarEventId: undefined };
}

/** `dueTime` is that of the completed occurrence, which may be snoozed or a later one. */
function completeReminder(reminder: Reminder, dueTime: number, now: number): Reminder {
  if (!isRepeating(reminder)) return markDone(reminder);
  const isSeriesTime = getOccurrenceAfter(reminder, dueTime - 1) === dueTime;
  const advanced = advanceReminder(reminder, isSeriesTime ? Math.max(now, dueTime) : now);
  const nextDueTime = Date.parse(advanced.dueAt);
  if (nextDueTime > MAX_TIME) return markDone(reminder);
  // A snooze has suppressed the early alert of each occurrence before it.
  return nextDueTime < dueTime ? withReachableAlert(advanced, now) : advanced;
}

/** Does nothing if `occurrence` was already completed, moved or deleted. */
export function completeItem(occurrence: Occurrence): Operation {
  return (database, context) => {
    const item = findOpenItem(database, occurrence);
    if (!item) return database;
    const updated = item.reminder
      ? withReminder(database, completeReminder(item.reminder, occurrence.dueTime, context.now))
      : withFollowUp(database, item.lead);
    const type = getItemType(item);
    const logCompletion = logActivity({
      leadId: item.leadId,
      kind: 'reminder_done',
      detail: `${REMINDER_TYPE_NAMES[type]} done`,
      channel: type === 'followup' ? undefined : type,
    });
    return logCompletion(updated, context);
  };
}

/** Deletes a follow-up, or a reminder with all of its occurrences. */
export function deleteItem({ id, leadId }: Occurrence): Operation {
  return (database) => {
    const item = getLeadAgenda(database, leadId).find((candidate) => candidate.id === id);
    if (!item) return database;
    return item.reminder
      ? withoutReminder(database, item.reminder)
      : withFollowUp(database, item.lead);
  };
}

function withSnoozedItems(database: Database, items: AgendaItem[], time: number): Database {
  const snoozedUntil = toTimestamp(time);
  return withRecords(database, {
    leads: items
      .filter(({ lead, reminder }) => !reminder || sharesFollowUp(reminder, lead))
      .map(({ lead }) => ({ ...lead, nextFollowUpAt: snoozedUntil })),
    reminders: items.flatMap(({ reminder }) =>
      reminder ? [withNotificationId({ ...reminder, snoozedUntil })] : [],
    ),
  });
}

/** Moves the current occurrence to `time`. A series keeps its own time. */
export function snoozeItem(occurrence: Occurrence, time: number): Operation {
  return (database) => {
    const item = findOpenItem(database, occurrence);
    return item ? withSnoozedItems(database, [item], time) : database;
  };
}

export function snoozeOverdueItems(time: number): Operation {
  return (database, { now }) =>
    withSnoozedItems(database, splitAgenda(getAgenda(database), now).overdue, time);
}

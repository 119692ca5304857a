import type { z } from 'zod/mini';

import { formatCount } from '@/domain/count-format';
import { quoteValue } from '@/formats/quote';

import type { ListName } from './backup-schema';

const RECORD_NAMES: Record<ListName, string> = {
  sources: 'Source',
  categories: 'Category',
  leads: 'Lead',
  notes: 'Note',
  reminders: 'Reminder',
  activities: 'Activity',
};

const FIELD_NAMES: Partial<Record<string, string>> = {
  schemaVersion: 'version number',
  exportedAt: 'backup date',
  settings: 'settings section',
  sources: 'list of sources',
  categories: 'list of categories',
  leads: 'list of leads',
  notes: 'list of notes',
  reminders: 'list of reminders',
  activities: 'list of activities',
  id: 'ID',
  leadId: 'lead',
  firstName: 'first name',
  lastName: 'last name',
  sourceId: 'source',
  categoryId: 'category',
  estimatedValue: 'estimated value',
  nextFollowUpAt: 'follow-up date',
  createdAt: 'creation date',
  updatedAt: 'date of last change',
  statusChangedAt: 'date of status change',
  body: 'text',
  dueAt: 'due date',
  offsetMin: 'alert time',
  done: 'done mark',
  snoozedUntil: 'snooze date',
  seriesMinuteOfDay: 'repeat time',
  calendarEventId: 'calendar event',
  at: 'date',
  fromStatus: 'previous status',
  toStatus: 'new status',
  defaultOffsetMin: 'default alert',
};

/** A file that cannot be restored. `title` and `message` are shown to the user. */
export class BackupError extends Error {
  constructor(
    message: string,
    readonly title = 'Not a valid backup',
  ) {
    super(message);
  }
}

/** Returns "Lead 3" for `index` 2 of `leads`. */
export function describeRecord(listName: ListName, index: number): string {
  return `${RECORD_NAMES[listName]} ${index + 1}`;
}

/** Describes the first issue of `error`, which must come from a parse with `reportInput`. */
export function describeSchemaError(subject: string, error: z.core.$ZodError): string {
  const [issue] = error.issues;
  const key = issue?.path[0]?.toString();
  if (!issue || key === undefined) return `${subject} is damaged.`;

  const field = FIELD_NAMES[key] ?? key;
  if (issue.input === undefined) return `${subject} has no ${field}.`;
  if (issue.code === 'too_big' && issue.origin === 'string') {
    const limit = formatCount(Number(issue.maximum), 'character');
    return `${subject} has more than ${limit} in its ${field}.`;
  }
  if (
    issue.code === 'invalid_type' &&
    issue.expected === 'number' &&
    typeof issue.input === 'string'
  ) {
    return `${subject} has text instead of a number as its ${field}: ${quoteValue(issue.input)}.`;
  }
  return `${subject} has an invalid ${field}: ${quoteValue(issue.input)}.`;
}

import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod/mini';

import {
  ACTIVITY_KINDS,
  CONTACT_CHANNELS,
  CONTACT_OUTCOMES,
  type Activity,
} from '@/domain/activity';
import { MAX_LABEL_NAME_LENGTH, type Label } from '@/domain/label';
import { LEAD_STATUSES, PRIORITIES, type Lead } from '@/domain/lead';
import { MAX_ESTIMATED_VALUE } from '@/domain/lead-rules';
import { MAX_NOTE_LENGTH, type Note } from '@/domain/note';
import { REMINDER_TYPES, REPEATS, type Reminder } from '@/domain/reminder';
import { APPEARANCES } from '@/domain/settings';
import { toTimestamp } from '@/domain/timestamp';

export const BACKUP_APP_ID = 'lead-tracker';

// These limits exceed those of the forms, so every stored record is valid. At six bytes for each
// character, the worst case of JSON, the largest valid record still fits one storage chunk.
const MAX_ID_LENGTH = 200;
const MAX_TEXT_LENGTH = 5000;
const MAX_DETAIL_LENGTH = 20_000;

const MINUTES_PER_DAY = 24 * 60;
const MAX_OFFSET_MIN = 366 * MINUTES_PER_DAY;
const CANONICAL_TIMESTAMP = /^.{10}T.{12}Z$/;
/** With no zone, a timestamp is local time. A six-digit year is limited to the stored range. */
const ISO_TIMESTAMP =
  /^(\d{4}|[+-]\d{6})-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d(:?\d\d)?)?$/;

/** Returns an invalid `timestamp` unchanged: the format check reports it. */
function normalizeTimestamp(timestamp: string): string {
  if (CANONICAL_TIMESTAMP.test(timestamp) || !ISO_TIMESTAMP.test(timestamp)) return timestamp;
  const date = parseISO(timestamp);
  return Number.isNaN(date.getTime()) ? timestamp : toTimestamp(date.getTime());
}

/** Requires a schema for each optional field too, since a restore drops the fields that it lacks. */
type Shape<T> = Record<keyof T, z.ZodMiniType>;

const id = z.string().check(z.maxLength(MAX_ID_LENGTH));
const text = z.string().check(z.maxLength(MAX_TEXT_LENGTH));
const timestamp = z
  .string()
  .check(z.overwrite(normalizeTimestamp), z.iso.datetime({ precision: 3 }));
const status = z.enum(LEAD_STATUSES);
const offsetMin = z.int().check(z.gte(0), z.lte(MAX_OFFSET_MIN));

const leadSchema: z.ZodMiniType<Lead> = z.object({
  id,
  firstName: z._default(text, ''),
  lastName: z.optional(text),
  company: z.optional(text),
  phone: z.optional(text),
  email: z.optional(text),
  sourceId: z.optional(id),
  categoryId: z.optional(id),
  priority: z.enum(PRIORITIES),
  status,
  estimatedValue: z.optional(z.number().check(z.gte(0), z.lte(MAX_ESTIMATED_VALUE))),
  nextFollowUpAt: z.optional(timestamp),
  createdAt: timestamp,
  updatedAt: timestamp,
  statusChangedAt: timestamp,
} satisfies Shape<Lead>);

const noteSchema: z.ZodMiniType<Note> = z.object({
  id,
  leadId: id,
  body: z.string().check(z.maxLength(MAX_NOTE_LENGTH)),
  createdAt: timestamp,
  updatedAt: timestamp,
} satisfies Shape<Note>);

const reminderSchema: z.ZodMiniType<Reminder> = z.object({
  id,
  leadId: id,
  type: z.enum(REMINDER_TYPES),
  dueAt: timestamp,
  offsetMin,
  repeat: z.enum(REPEATS),
  message: z.optional(text),
  done: z.boolean(),
  snoozedUntil: z.optional(timestamp),
  seriesMinuteOfDay: z.optional(z.int().check(z.gte(0), z.lt(MINUTES_PER_DAY))),
  // Never stored: it only tells a restore that the reminder had an event.
  calendarEventId: z.optional(z.string()),
} satisfies Shape<Omit<Reminder, 'notificationId'>>);

const activitySchema: z.ZodMiniType<Activity> = z.object({
  id,
  leadId: id,
  kind: z.enum(ACTIVITY_KINDS),
  detail: z._default(z.string().check(z.maxLength(MAX_DETAIL_LENGTH)), ''),
  at: timestamp,
  fromStatus: z.optional(status),
  toStatus: z.optional(status),
  channel: z.optional(z.enum(CONTACT_CHANNELS)),
  outcome: z.optional(z.enum(CONTACT_OUTCOMES)),
} satisfies Shape<Activity>);

const labelSchema: z.ZodMiniType<Label> = z.object({
  id,
  name: z.string().check(z.maxLength(MAX_LABEL_NAME_LENGTH), z.regex(/\S/)),
} satisfies Shape<Label>);

export const RECORD_SCHEMAS = {
  sources: labelSchema,
  categories: labelSchema,
  leads: leadSchema,
  notes: noteSchema,
  reminders: reminderSchema,
  activities: activitySchema,
};
export type ListName = keyof typeof RECORD_SCHEMAS;

export const settingsSchema = z.object({
  currency: z.optional(z.string().check(z.regex(/^[a-z]{3}$/i), z.toUpperCase())),
  defaultOffsetMin: z.optional(offsetMin),
  appearance: z.optional(z.enum(APPEARANCES)),
});

// Every version of the format has these two fields.
export const headerSchema = z.object({ app: z.literal(BACKUP_APP_ID) });
export const versionSchema = z.object({ schemaVersion: z.int().check(z.gte(1)) });

// The records are validated one by one afterwards, in time slices.
const list = z.custom<unknown[]>(Array.isArray);

export const documentSchema = z.object({
  exportedAt: timestamp,
  settings: z.looseObject({}),
  sources: list,
  categories: list,
  leads: list,
  notes: list,
  reminders: list,
  activities: list,
});
export type BackupDocument = z.infer<typeof documentSchema>;

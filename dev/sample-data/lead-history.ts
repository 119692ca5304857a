import type { Activity } from '@/domain/activity';
import { STATUS_NAMES, type LeadStatus } from '@/domain/lead';
import type { Note } from '@/domain/note';
import { REMINDER_TYPE_NAMES, REMINDER_TYPES, type Reminder } from '@/domain/reminder';

import { drawBusinessTime, REMINDER_MESSAGES, type LeadPlan } from './lead-plan';
import { createNoteBody } from './note-bodies';
import type { Random } from './random';

const MINUTE_MS = 60_000;

type ActivityFields = Omit<Activity, 'id' | 'leadId' | 'at'>;

/** What one event adds to the lead. */
interface HistoryEvent {
  activity: ActivityFields;
  noteBody?: string;
  /** Without `dueAt`, the reminder is due at the time of the event. */
  reminder?: Pick<Reminder, 'type' | 'repeat' | 'message' | 'done'> & { dueAt?: string };
}

export interface LeadHistory {
  notes: Note[];
  reminders: Reminder[];
  /** Oldest first, beginning with the `created` activity. */
  activities: Activity[];
}

/** The statuses that a lead passes through after New, for each present status. */
const STATUS_PATHS: Record<LeadStatus, readonly LeadStatus[][]> = {
  new: [[]],
  contacted: [['contacted']],
  interested: [['contacted', 'interested']],
  converted: [['contacted', 'interested', 'converted']],
  lost: [
    ['contacted', 'lost'],
    ['contacted', 'interested', 'lost'],
  ],
};

const UNANSWERED_CONTACTS: readonly ActivityFields[] = [
  { kind: 'contact_logged', channel: 'call', outcome: 'no_answer', detail: 'Call · No answer' },
  {
    kind: 'contact_logged',
    channel: 'call',
    outcome: 'left_message',
    detail: 'Call · Left message',
  },
  { kind: 'contact_logged', channel: 'sms', outcome: 'sent', detail: 'SMS · Sent' },
  { kind: 'contact_logged', channel: 'email', outcome: 'sent', detail: 'Email · Sent' },
];

const ANSWERED_CONTACTS: readonly ActivityFields[] = [
  { kind: 'contact_logged', channel: 'call', outcome: 'spoke', detail: 'Call · Spoke' },
  { kind: 'contact_logged', channel: 'call', outcome: 'spoke', detail: 'Call · Spoke' },
  { kind: 'contact_logged', channel: 'meeting', outcome: 'spoke', detail: 'Meeting · Spoke' },
  { kind: 'contact_logged', channel: 'email', outcome: 'replied', detail: 'Email · Replied' },
];

function createNoteEvent(noteBody: string): HistoryEvent {
  return { activity: { kind: 'note_added', detail: 'Note added' }, noteBody };
}

function drawNoteEvents(random: Random, status: LeadStatus, count: number): HistoryEvent[] {
  return Array.from({ length: count }, () => createNoteEvent(createNoteBody(random, status)));
}

function createReminderSetActivity(type: Reminder['type']): ActivityFields {
  return { kind: 'reminder_set', detail: `${REMINDER_TYPE_NAMES[type]} reminder set` };
}

/** A reminder that is set and completed, the contact that it led to, and the status change. */
function drawTransitionEvents(
  random: Random,
  fromStatus: LeadStatus,
  toStatus: LeadStatus,
): HistoryEvent[] {
  const type = random.drawItem(REMINDER_TYPES);
  const message = random.drawItem(REMINDER_MESSAGES[type]);
  const detail = `${STATUS_NAMES[fromStatus]} → ${STATUS_NAMES[toStatus]}`;
  return [
    ...(random.drawBoolean(0.3) ? [{ activity: random.drawItem(UNANSWERED_CONTACTS) }] : []),
    { activity: createReminderSetActivity(type) },
    {
      activity: { kind: 'reminder_done', detail: `${REMINDER_TYPE_NAMES[type]} done` },
      reminder: { type, message, repeat: 'none', done: true },
    },
    { activity: random.drawItem(ANSWERED_CONTACTS), noteBody: createNoteBody(random, toStatus) },
    { activity: { kind: 'status_changed', detail, fromStatus, toStatus } },
    ...drawNoteEvents(random, toStatus, random.drawInteger(0, 2)),
  ];
}

function drawEvents(random: Random, plan: LeadPlan): HistoryEvent[] {
  const events: HistoryEvent[] = [
    { activity: { kind: 'created', detail: 'Lead created', toStatus: 'new' } },
    ...drawNoteEvents(random, 'new', random.drawInteger(1, 3)),
  ];
  let status: LeadStatus = 'new';
  for (const nextStatus of random.drawItem(STATUS_PATHS[plan.fields.status])) {
    events.push(...drawTransitionEvents(random, status, nextStatus));
    status = nextStatus;
  }
  if (plan.lastNoteBody) events.push(createNoteEvent(plan.lastNoteBody));
  if (plan.openReminder) {
    const activity = createReminderSetActivity(plan.openReminder.type);
    events.push({ activity, reminder: { ...plan.openReminder, done: false } });
  }
  return events;
}

/** Returns `eventCount` increasing timestamps before `now`, spread over the days of `plan`. */
function drawTimestamps(random: Random, plan: LeadPlan, eventCount: number, now: number): string[] {
  const daysPerEvent = (plan.lastDayOffset - plan.firstDayOffset) / (eventCount - 1);
  const latestTime = now - eventCount * MINUTE_MS;
  return Array.from({ length: eventCount }, (_, index) => {
    const dayOffset = plan.firstDayOffset + Math.round(index * daysPerEvent);
    return Math.min(drawBusinessTime(random, now, dayOffset), latestTime);
  })
    .sort((first, second) => first - second)
    .map((time, index) => new Date(time + index * MINUTE_MS).toISOString());
}

export function createLeadHistory(
  random: Random,
  plan: LeadPlan,
  { leadId, now }: { leadId: string; now: number },
): LeadHistory {
  const history: LeadHistory = { notes: [], reminders: [], activities: [] };
  const createKey = (): { id: string; leadId: string } => ({ id: random.createId(), leadId });
  const events = drawEvents(random, plan);
  drawTimestamps(random, plan, events.length, now).forEach((at, index) => {
    const { activity, noteBody: body, reminder } = events[index] ?? {};
    if (activity) history.activities.push({ ...createKey(), ...activity, at });
    if (body) history.notes.push({ ...createKey(), body, createdAt: at, updatedAt: at });
    if (reminder) history.reminders.push({ ...createKey(), dueAt: at, offsetMin: 15, ...reminder });
  });
  return history;
}

import type { LeadStatus } from './lead';

export const ACTIVITY_KINDS = [
  'created',
  'status_changed',
  'note_added',
  'reminder_set',
  'reminder_done',
  'edited',
  'contact_logged',
] as const;
export type ActivityKind = (typeof ACTIVITY_KINDS)[number];

export const CONTACT_CHANNELS = ['call', 'sms', 'email', 'meeting'] as const;
export type ContactChannel = (typeof CONTACT_CHANNELS)[number];

export const CONTACT_OUTCOMES = ['spoke', 'no_answer', 'left_message', 'sent', 'replied'] as const;
export type ContactOutcome = (typeof CONTACT_OUTCOMES)[number];

export interface Activity {
  id: string;
  leadId: string;
  kind: ActivityKind;
  /** The whole line that the timeline shows, such as "New → Contacted". */
  detail: string;
  at: string;
  /** Set on `status_changed`. Absent in backups that hold only the required fields. */
  fromStatus?: LeadStatus;
  /** Set on `status_changed` and `created`. Absent in backups with only the required fields. */
  toStatus?: LeadStatus;
  /** Set on `contact_logged`, and on the `reminder_done` of a call or meeting. */
  channel?: ContactChannel;
  /** Set on `contact_logged`. */
  outcome?: ContactOutcome;
}

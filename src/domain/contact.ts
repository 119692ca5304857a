import { endOfDay } from 'date-fns/endOfDay';

import type { ContactChannel, ContactOutcome } from './activity';
import { getItemType, type AgendaItem } from './agenda';
import { isOpenStatus, type LeadStatus } from './lead';
import { QUICK_DATES } from './quick-dates';
import type { ReminderType } from './reminder';

export const CHANNEL_NAMES: Record<ContactChannel, string> = {
  call: 'Call',
  sms: 'SMS',
  email: 'Email',
  meeting: 'Meeting',
};

export const OUTCOME_NAMES: Record<ContactOutcome, string> = {
  spoke: 'Spoke',
  no_answer: 'No answer',
  left_message: 'Left message',
  sent: 'Sent',
  replied: 'Replied',
};

/** The first outcome of each channel is its default. */
export const CHANNEL_OUTCOMES: Record<ContactChannel, [ContactOutcome, ...ContactOutcome[]]> = {
  call: ['spoke', 'no_answer', 'left_message'],
  sms: ['sent', 'replied'],
  email: ['sent', 'replied'],
  meeting: ['spoke', 'no_answer'],
};

/** A text does not complete a planned call, nor a call a planned meeting. */
const COMPLETED_TYPES: Record<ContactChannel, ReminderType[]> = {
  call: ['call', 'followup'],
  sms: ['followup'],
  email: ['followup'],
  meeting: ['meeting', 'followup'],
};

function wasReached(outcome: ContactOutcome): boolean {
  return outcome !== 'no_answer' && outcome !== 'left_message';
}

/** Returns the earliest item, due by the end of today, that a contact on `channel` completes. */
export function findItemCompletedBy(
  leadAgenda: readonly AgendaItem[],
  channel: ContactChannel,
  now: number,
): AgendaItem | undefined {
  const endTime = endOfDay(now).getTime();
  return leadAgenda.find(
    (item) => item.dueTime <= endTime && COMPLETED_TYPES[channel].includes(getItemType(item)),
  );
}

export function suggestStatus(status: LeadStatus, outcome: ContactOutcome): LeadStatus {
  return status === 'new' && wasReached(outcome) ? 'contacted' : status;
}

/** Suggests nothing for a closed lead, or for one that already has something planned. */
export function suggestFollowUpTime(
  contact: { status: LeadStatus; outcome: ContactOutcome; hasPlannedItem: boolean },
  now: number,
): number | undefined {
  if (!isOpenStatus(contact.status) || contact.hasPlannedItem) return undefined;
  const quickDate = wasReached(contact.outcome) ? QUICK_DATES.inThreeDays : QUICK_DATES.tomorrow;
  return quickDate.getTime(now);
}

import { addBusinessDays } from 'date-fns/addBusinessDays';
import { set } from 'date-fns/set';

import { isOpenStatus, type Lead, type LeadStatus } from '@/domain/lead';
import type { Reminder, ReminderType } from '@/domain/reminder';

import { createContactDetails, type ContactDetails } from './contact-details';
import type { Random } from './random';

export const SOURCE_NAMES = [
  'Referral',
  'Website',
  'Open house',
  'Cold call',
  'LinkedIn',
  'Trade show',
] as const;
export const CATEGORY_NAMES = ['Buyers', 'Sellers', 'Landlords', 'Commercial'] as const;
type SourceName = (typeof SOURCE_NAMES)[number];

/** The present state of a sample lead, from which its history is generated. */
export interface LeadPlan {
  fields: ContactDetails & Pick<Lead, 'priority' | 'status' | 'estimatedValue' | 'nextFollowUpAt'>;
  sourceName?: SourceName;
  categoryName?: (typeof CATEGORY_NAMES)[number];
  /** The business days of the first and the last event, relative to today. */
  firstDayOffset: number;
  lastDayOffset: number;
  openReminder?: Pick<Reminder, 'type' | 'dueAt' | 'repeat' | 'message'>;
  lastNoteBody?: string;
}

export const REMINDER_MESSAGES: Record<ReminderType, readonly string[]> = {
  call: ['Talk through the quote', 'Check the budget', 'Ask about timing', 'Intro call'],
  meeting: ['Site visit', 'Valuation', 'Coffee and proposal', 'Second viewing'],
  followup: ['Send the brochure', 'Chase the paperwork', 'Share the revised offer', 'Check in'],
};

/** A repeated value is drawn more often. */
const STATUSES_BY_SOURCE: Record<SourceName, readonly LeadStatus[]> = {
  Referral: ['new', 'contacted', 'interested', 'converted', 'converted'],
  Website: ['new', 'new', 'new', 'contacted', 'contacted', 'interested', 'converted', 'lost'],
  'Open house': ['new', 'new', 'contacted', 'interested', 'converted', 'converted', 'lost'],
  'Cold call': ['new', 'new', 'contacted', 'contacted', 'converted', 'lost', 'lost'],
  LinkedIn: ['new', 'new', 'contacted', 'interested', 'converted', 'lost'],
  'Trade show': ['new', 'contacted', 'interested', 'converted', 'converted', 'lost'],
};

const MAX_IDLE_DAY_COUNTS = { new: 25, contacted: 25, interested: 18, converted: 220, lost: 220 };
const MAX_ACTIVE_DAY_COUNTS = { new: 2, contacted: 10, interested: 16, converted: 28, lost: 24 };

/** Returns a half-hour boundary from 09:00 to 17:30 local time, `dayOffset` business days away. */
export function drawBusinessTime(random: Random, now: number, dayOffset: number): number {
  const clockTime = { hours: random.drawInteger(9, 17), minutes: random.drawItem([0, 30]) };
  const day = addBusinessDays(now, dayOffset);
  return set(day, { ...clockTime, seconds: 0, milliseconds: 0 }).getTime();
}

function drawOpenReminder(random: Random, dueAt: string): LeadPlan['openReminder'] {
  const type = random.drawItem<ReminderType>(['call', 'call', 'meeting', 'followup']);
  const repeat = random.drawBoolean(0.1) ? random.drawItem(['daily', 'weekly'] as const) : 'none';
  const message = random.drawBoolean(0.8) ? random.drawItem(REMINDER_MESSAGES[type]) : undefined;
  return { type, dueAt, repeat, message };
}

interface LeadPlanOptions {
  leadIndex: number;
  now: number;
  /** The earliest business day, relative to today, on which the lead's agenda item is due. */
  minDueDayOffset: number;
}

export function drawLeadPlan(
  random: Random,
  { leadIndex, now, minDueDayOffset }: LeadPlanOptions,
): LeadPlan {
  const sourceName = random.drawItem<SourceName>([...SOURCE_NAMES, 'Referral', 'Website']);
  const status = random.drawItem(STATUSES_BY_SOURCE[sourceName]);
  // Squaring favours recent days.
  const lastDayOffset = -Math.floor(random.drawFraction() ** 2 * MAX_IDLE_DAY_COUNTS[status]);
  const maxActiveDayCount = MAX_ACTIVE_DAY_COUNTS[status];
  const activeDayCount = random.drawInteger(Math.floor(maxActiveDayCount / 4), maxActiveDayCount);
  const dueTime = drawBusinessTime(random, now, random.drawInteger(minDueDayOffset, 40));
  const dueAt = new Date(dueTime).toISOString();
  const hasAgendaItem = isOpenStatus(status) && random.drawBoolean(0.88);
  const hasReminder = hasAgendaItem && random.drawBoolean(0.85);
  const hundredCount = 5 + Math.floor(random.drawFraction() ** 3 * 220);
  return {
    fields: {
      ...createContactDetails(random, leadIndex),
      priority: random.drawItem(['low', 'medium', 'medium', 'high'] as const),
      status,
      estimatedValue: random.drawBoolean(0.9) ? hundredCount * 100 : undefined,
      nextFollowUpAt: hasAgendaItem && !hasReminder ? dueAt : undefined,
    },
    sourceName: random.drawBoolean(0.96) ? sourceName : undefined,
    categoryName: random.drawBoolean(0.92) ? random.drawItem(CATEGORY_NAMES) : undefined,
    firstDayOffset: lastDayOffset - activeDayCount,
    lastDayOffset,
    openReminder: hasReminder ? drawOpenReminder(random, dueAt) : undefined,
  };
}

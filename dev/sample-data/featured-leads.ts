import { addDays } from 'date-fns/addDays';
import { set } from 'date-fns/set';

import type { LeadPlan } from './lead-plan';

/** The first leads of every sample. Two are overdue and three are due on the day of `now`. */
export function listFeaturedPlans(now: number): LeadPlan[] {
  const getDueAt = (dayOffset: number, hours: number, minutes = 0): string =>
    set(addDays(now, dayOffset), { hours, minutes, seconds: 0, milliseconds: 0 }).toISOString();

  return [
    {
      fields: {
        firstName: 'Mara',
        lastName: 'Lindqvist',
        company: 'Birch Ltd',
        phone: '07700 900123',
        email: 'mara@birch.example',
        priority: 'high',
        status: 'interested',
        estimatedValue: 5000,
      },
      sourceName: 'Referral',
      categoryName: 'Buyers',
      firstDayOffset: -6,
      lastDayOffset: -2,
      openReminder: {
        type: 'meeting',
        dueAt: getDueAt(0, 11),
        repeat: 'none',
        message: 'Site visit',
      },
      lastNoteBody:
        'Prefers mornings. Wants two options under £5k, and her partner joins the visit.',
    },
    {
      fields: {
        firstName: 'Jonas',
        lastName: 'Okafor',
        company: 'Alder Homes',
        phone: '07700 900502',
        email: 'jonas@alder.example',
        priority: 'high',
        status: 'contacted',
        estimatedValue: 18_000,
      },
      sourceName: 'Website',
      categoryName: 'Landlords',
      firstDayOffset: -9,
      lastDayOffset: -3,
      openReminder: {
        type: 'call',
        dueAt: getDueAt(-1, 16, 30),
        repeat: 'none',
        message: 'Renewal quote',
      },
    },
    {
      fields: {
        firstName: 'Priya',
        lastName: 'Raman',
        company: 'Cedar Foods',
        phone: '020 7946 0881',
        email: 'priya@cedar.example',
        priority: 'medium',
        status: 'new',
        estimatedValue: 2400,
        nextFollowUpAt: getDueAt(0, 15, 30),
      },
      sourceName: 'Trade show',
      categoryName: 'Commercial',
      firstDayOffset: -1,
      lastDayOffset: -1,
    },
    {
      fields: {
        firstName: 'Elena',
        lastName: 'Moretti',
        company: 'Hazel Interiors',
        phone: '+44 7700 900260',
        email: 'elena@hazel.example',
        priority: 'medium',
        status: 'interested',
        estimatedValue: 7500,
      },
      sourceName: 'Open house',
      categoryName: 'Buyers',
      firstDayOffset: -18,
      lastDayOffset: -6,
      openReminder: {
        type: 'call',
        dueAt: getDueAt(-3, 10),
        repeat: 'none',
        message: 'Mortgage check',
      },
    },
    {
      fields: {
        firstName: 'Sam',
        lastName: 'Whitlock',
        company: 'Larch Cycles',
        phone: '07700 900639',
        email: 'sam@larch.example',
        priority: 'low',
        status: 'contacted',
        estimatedValue: 1200,
      },
      sourceName: 'Cold call',
      categoryName: 'Commercial',
      firstDayOffset: -14,
      lastDayOffset: -5,
      openReminder: { type: 'call', dueAt: getDueAt(0, 17), repeat: 'weekly' },
    },
    {
      fields: {
        firstName: 'Tomás',
        lastName: 'Varga',
        company: 'Maple Legal',
        phone: '0161 496 0018',
        email: 'tomas@maple.example',
        priority: 'medium',
        status: 'interested',
        estimatedValue: 32_000,
      },
      sourceName: 'LinkedIn',
      categoryName: 'Sellers',
      firstDayOffset: -21,
      lastDayOffset: -1,
      openReminder: {
        type: 'meeting',
        dueAt: getDueAt(1, 9),
        repeat: 'none',
        message: 'Contract review',
      },
    },
    {
      fields: {
        firstName: 'Hana',
        lastName: 'Sato',
        company: 'Oak Studio',
        phone: '07700 900397',
        email: 'hana@oak.example',
        priority: 'low',
        status: 'new',
        estimatedValue: 900,
        nextFollowUpAt: getDueAt(4, 9),
      },
      sourceName: 'Website',
      categoryName: 'Buyers',
      firstDayOffset: -2,
      lastDayOffset: -2,
    },
  ];
}

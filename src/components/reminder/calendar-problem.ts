import type { CalendarProblem } from '@/store/calendar-sync';

/** Each message completes a sentence about a calendar event that was not written. */
export const CALENDAR_PROBLEM_MESSAGES: Record<CalendarProblem, string> = {
  'no-permission': 'Leadline isn’t allowed to use your calendar. You can allow it in Settings.',
  'no-calendar': 'This phone has no calendar that accepts new events.',
  error: 'Your calendar reported an error.',
};

import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { set } from 'date-fns/set';
import { startOfMinute } from 'date-fns/startOfMinute';

const START_OF_WORKDAY = { hours: 9, minutes: 0, seconds: 0, milliseconds: 0 };

/** A due time that the user can choose with one tap. */
export interface QuickDate {
  label: string;
  getTime: (now: number) => number;
}

function createMorningDate(label: string, dayCount: number): QuickDate {
  return { label, getTime: (now) => set(addDays(now, dayCount), START_OF_WORKDAY).getTime() };
}

const IN_ONE_HOUR: QuickDate = {
  label: 'In 1 hour',
  getTime: (now) => startOfMinute(addHours(now, 1)).getTime(),
};
const TOMORROW = createMorningDate('Tomorrow', 1);
const IN_THREE_DAYS = createMorningDate('In 3 days', 3);
const NEXT_WEEK = createMorningDate('Next week', 7);

export const QUICK_DATES = {
  inOneHour: IN_ONE_HOUR,
  tomorrow: TOMORROW,
  inThreeDays: IN_THREE_DAYS,
  nextWeek: NEXT_WEEK,
};
export const FOLLOW_UP_DATES = [TOMORROW, IN_THREE_DAYS, NEXT_WEEK];

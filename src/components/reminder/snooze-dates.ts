import { add } from 'date-fns/add';
import { isSameDay } from 'date-fns/isSameDay';

import type { IconName } from '@/components/ui/icon';
import { QUICK_DATES, type QuickDate } from '@/domain/quick-dates';

interface SnoozeDate extends QuickDate {
  icon: IconName;
}

type SnoozeDates = Record<'hour' | 'day' | 'week', SnoozeDate>;

const OVERDUE_SNOOZE_DATES: SnoozeDates = {
  hour: { ...QUICK_DATES.inOneHour, icon: 'hourglass-outline' },
  day: { ...QUICK_DATES.tomorrow, icon: 'sunny-outline' },
  week: { ...QUICK_DATES.nextWeek, icon: 'calendar-outline' },
};

/** Returns choices whose times are later than both `dueTime` and the time of the press. */
export function getSnoozeDates(dueTime: number, now: number): SnoozeDates {
  if (dueTime <= now) return OVERDUE_SNOOZE_DATES;

  const createDelay = (label: string, duration: Parameters<typeof add>[1]): QuickDate => ({
    label,
    getTime: (pressTime) => add(Math.max(dueTime, pressTime), duration).getTime(),
  });
  const { hour, day, week } = OVERDUE_SNOOZE_DATES;
  const oneHourLater = { ...hour, ...createDelay('1 hour later', { hours: 1 }) };
  if (isSameDay(dueTime, now)) return { hour: oneHourLater, day, week };
  return {
    hour: oneHourLater,
    day: { ...day, ...createDelay('1 day later', { days: 1 }) },
    week: { ...week, ...createDelay('1 week later', { weeks: 1 }) },
  };
}

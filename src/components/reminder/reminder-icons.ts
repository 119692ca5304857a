import type { IconName } from '@/components/ui/icon';
import type { ReminderType } from '@/domain/reminder';

export const REMINDER_ICONS: Record<ReminderType, IconName> = {
  call: 'call',
  meeting: 'people',
  followup: 'flag',
};

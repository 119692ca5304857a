import { millisecondsInDay } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import { formatCount } from './count-format';
import type { Settings } from './settings';

const SUGGESTION_DELAY_MS = 14 * millisecondsInDay;

/** True when a change has gone 14 days without a backup. A dismissal lasts another 14 days. */
export function isBackupSuggestionDue(settings: Settings, now: number): boolean {
  const { changedSinceBackupAt, backupSuggestionDismissedAt } = settings;
  const hasDelayElapsed = (timestamp: string): boolean =>
    now - Date.parse(timestamp) >= SUGGESTION_DELAY_MS;
  if (!changedSinceBackupAt || !hasDelayElapsed(changedSinceBackupAt)) return false;
  return !backupSuggestionDismissedAt || hasDelayElapsed(backupSuggestionDismissedAt);
}

/** Returns "no backup yet", "last backup today" or "last backup 3 days ago". */
export function describeLastBackup({ lastBackupAt }: Settings, now: number): string {
  if (!lastBackupAt) return 'no backup yet';
  const dayCount = differenceInCalendarDays(now, Date.parse(lastBackupAt));
  if (dayCount <= 0) return 'last backup today';
  return `last backup ${dayCount === 1 ? 'yesterday' : `${formatCount(dayCount, 'day')} ago`}`;
}

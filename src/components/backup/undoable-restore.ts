import { REPLACED_DATA_RETENTION_MS } from '@/storage/database-storage';
import type { AppState } from '@/store/app-state';

/** Returns the time of the latest restore, in epoch milliseconds, while it can be undone. */
export function getUndoableRestoreTime({ replacedAt, now }: AppState): number | undefined {
  if (!replacedAt) return undefined;
  const restoreTime = Date.parse(replacedAt);
  return now - restoreTime <= REPLACED_DATA_RETENTION_MS ? restoreTime : undefined;
}

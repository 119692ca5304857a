import { CountTable } from '@/components/backup/count-table';
import { getUndoableRestoreTime } from '@/components/backup/undoable-restore';
import { CALENDAR_PROBLEM_MESSAGES } from '@/components/reminder/calendar-problem';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useDialogs } from '@/components/ui/use-dialogs';
import { countRecords } from '@/domain/collection';
import { formatCount } from '@/domain/count-format';
import {
  listRemindersMissingEvents,
  restoreSnapshot,
  type Snapshot,
} from '@/domain/operations/restore-operations';
import { getRecordCounts } from '@/domain/record-counts';
import type { Reminder } from '@/domain/reminder';
import { useStore } from '@/hooks/use-app-state';
import { SAVE_FAILED_MESSAGE } from '@/hooks/use-commit';
import type { AppState } from '@/store/app-state';

/** `origin` is a sentence that tells the user where `snapshot` comes from. */
type ReplaceFunction = (snapshot: Snapshot, origin: string) => Promise<void>;

function describeUndo(state: AppState): string {
  if (state.loadStatus !== 'ready') {
    return 'It replaces the data that can’t be read, so export what is readable first.';
  }
  return getUndoableRestoreTime(state) === undefined
    ? 'You can undo this for 7 days.'
    : 'For 7 days, Undo restore will bring back the data you have now, and nothing older.';
}

/** Returns the function that confirms a restore, commits it and offers its calendar events. */
export function useReplaceData(): ReplaceFunction {
  const store = useStore();
  const { confirm, inform, runWithProgress } = useDialogs();

  function confirmReplacement(snapshot: Snapshot, origin: string): Promise<boolean> {
    const state = store.state.getState();
    const currentCounts =
      state.loadStatus === 'ready' ? getRecordCounts(state.database) : undefined;
    return confirm({
      title: 'Replace all data?',
      message: `${origin} ${describeUndo(state)}`,
      content: (
        <CountTable currentCounts={currentCounts} restoredCounts={getRecordCounts(snapshot)} />
      ),
      confirmLabel: 'Replace',
      isDestructive: true,
    });
  }

  async function offerCalendarEvents(reminders: Reminder[]): Promise<void> {
    const shouldAdd = await confirm({
      title: 'Add to your calendar?',
      message: `${formatCount(reminders.length, 'restored reminder was', 'restored reminders were')} in a calendar before. Skip this if your calendar still shows the events.`,
      confirmLabel: 'Add to calendar',
      dismissLabel: 'Skip',
    });
    if (!shouldAdd) return;
    const problem = await store.calendar.addEvents(reminders);
    if (problem) await inform('Not added to your calendar', CALENDAR_PROBLEM_MESSAGES[problem]);
    else showToast(`Added ${formatCount(reminders.length, 'event')} to your calendar`);
  }

  return async (snapshot, origin) => {
    if (!(await confirmReplacement(snapshot, origin))) return;
    const commit = await runWithProgress('Restoring your data', (onProgress) =>
      store.replaceDatabase(restoreSnapshot(snapshot), onProgress),
    ).catch(() => showErrorToast(SAVE_FAILED_MESSAGE));
    if (!commit) return;

    showToast(`Restored ${formatCount(countRecords(commit.after.leads), 'lead')}`);
    const reminders = listRemindersMissingEvents(snapshot, commit.after);
    if (reminders.length > 0) await offerCalendarEvents(reminders);
  };
}

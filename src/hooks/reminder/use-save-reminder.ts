import { CALENDAR_PROBLEM_MESSAGES } from '@/components/reminder/calendar-problem';
import { showToast } from '@/components/ui/toast';
import { useDialogs } from '@/components/ui/use-dialogs';
import { saveReminder, type ReminderKey } from '@/domain/operations/reminder-operations';
import type { ReminderDraft } from '@/domain/reminder-draft';
import { cleanText } from '@/domain/text';
import { toTimestamp } from '@/domain/timestamp';
import { useStore } from '@/hooks/use-app-state';
import { useCommit } from '@/hooks/use-commit';

/** Resolves to whether the reminder was saved. A calendar failure does not undo the save. */
type SaveFunction = (
  target: ReminderKey & { isFollowUp: boolean },
  draft: ReminderDraft,
) => Promise<boolean>;

export function useSaveReminder(): SaveFunction {
  const store = useStore();
  const commit = useCommit();
  const { inform } = useDialogs();

  return async (target, { dueTime, message, isInCalendar, ...otherFields }) => {
    const dueAt = toTimestamp(dueTime);
    const fields = { ...otherFields, dueAt, message: cleanText(message) || undefined };
    if (!(await commit(saveReminder({ ...target, fields, isInCalendar })))) return false;
    showToast('Reminder saved');
    if (!isInCalendar) return true;

    // The system shows one permission prompt at a time, and the commit may have caused one.
    await store.notifications.waitUntilIdle();
    const problem = await store.calendar.addEvents([target]);
    if (problem) void inform('Saved, but not in your calendar', CALENDAR_PROBLEM_MESSAGES[problem]);
    return true;
  };
}

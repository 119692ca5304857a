import type { Occurrence } from '@/domain/agenda';
import { formatCount } from '@/domain/count-format';
import {
  completeItem,
  deleteItem,
  snoozeItem,
  snoozeOverdueItems,
} from '@/domain/operations/agenda-operations';

import { useCommit } from './use-commit';
import { useDateFormatter } from './use-formatters';
import { useServices } from './use-services';

/** Each action offers Undo, and resolves to whether it was saved. */
interface AgendaActions {
  complete: (occurrence: Occurrence) => Promise<boolean>;
  remove: (occurrence: Occurrence) => Promise<boolean>;
  snooze: (occurrence: Occurrence, time: number) => Promise<boolean>;
  snoozeOverdue: (overdueCount: number, time: number) => Promise<boolean>;
}

export function useAgendaActions(): AgendaActions {
  const commit = useCommit();
  const formatter = useDateFormatter();
  const { haptics } = useServices();
  const formatTime = (time: number): string => formatter.formatDayAndTime(time, Date.now());

  return {
    complete: async (occurrence) => {
      const result = await commit(completeItem(occurrence), { undoMessage: 'Marked done' });
      if (result) haptics.playConfirmation();
      return Boolean(result);
    },
    remove: (occurrence) =>
      commit(deleteItem(occurrence), { undoMessage: 'Reminder deleted' }).then(Boolean),
    snooze: (occurrence, time) => {
      const undoMessage = `Snoozed · ${formatTime(time)}`;
      return commit(snoozeItem(occurrence, time), { undoMessage }).then(Boolean);
    },
    snoozeOverdue: (overdueCount, time) => {
      const undoMessage = `${formatCount(overdueCount, 'reminder')} moved · ${formatTime(time)}`;
      return commit(snoozeOverdueItems(time), { undoMessage }).then(Boolean);
    },
  };
}

import type { Occurrence } from '@/domain/agenda';
import { formatCount } from '@/domain/count-format';
import { findLead } from '@/domain/database';
import { getDisplayName } from '@/domain/lead';
import {
  completeItem,
  deleteItem,
  snoozeItem,
  snoozeOverdueItems,
} from '@/domain/operations/agenda-operations';
import type { Operation } from '@/domain/operations/operation';
import { useStore } from '@/hooks/use-app-state';
import { useCommit } from '@/hooks/use-commit';
import { useDateFormatter } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';

/** Each action offers Undo, and resolves to whether it was saved. */
interface AgendaActions {
  completeOccurrence: (occurrence: Occurrence) => Promise<boolean>;
  deleteAgendaItem: (occurrence: Occurrence) => Promise<boolean>;
  snoozeOccurrence: (occurrence: Occurrence, time: number) => Promise<boolean>;
  snoozeAllOverdue: (overdueCount: number, time: number) => Promise<boolean>;
}

export function useAgendaActions(): AgendaActions {
  const store = useStore();
  const commit = useCommit();
  const formatter = useDateFormatter();
  const { haptics } = useServices();
  const formatTime = (time: number): string => formatter.formatDayAndTime(time, Date.now());

  function commitForLead(
    { leadId }: Occurrence,
    operation: Operation,
    undoMessage: string,
  ): Promise<boolean> {
    const lead = findLead(store.state.getState().database, leadId);
    return commit(operation, { undoMessage, undoDetail: lead && getDisplayName(lead) }).then(
      Boolean,
    );
  }

  return {
    completeOccurrence: async (occurrence) => {
      const isSaved = await commitForLead(occurrence, completeItem(occurrence), 'Marked done');
      if (isSaved) haptics.playConfirmation();
      return isSaved;
    },
    deleteAgendaItem: (occurrence) =>
      commitForLead(occurrence, deleteItem(occurrence), 'Reminder deleted'),
    snoozeOccurrence: (occurrence, time) =>
      commitForLead(occurrence, snoozeItem(occurrence, time), `Snoozed · ${formatTime(time)}`),
    snoozeAllOverdue: (overdueCount, time) => {
      const undoMessage = `${formatCount(overdueCount, 'reminder')} moved · ${formatTime(time)}`;
      return commit(snoozeOverdueItems(time), { undoMessage }).then(Boolean);
    },
  };
}

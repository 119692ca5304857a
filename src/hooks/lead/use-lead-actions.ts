import { showToast } from '@/components/ui/toast';
import { useDialogs } from '@/components/ui/use-dialogs';
import { getLeadAgenda } from '@/domain/agenda';
import { getDisplayName, type Lead, type LeadStatus } from '@/domain/lead';
import { deleteLeads } from '@/domain/operations/lead-operations';
import { changeStatus } from '@/domain/operations/status-operations';
import { useDatabase } from '@/hooks/use-app-state';
import { useCommit } from '@/hooks/use-commit';
import { useServices } from '@/hooks/use-services';

import { useCancelRemindersQuestion } from './use-cancel-reminders-question';

interface LeadActions {
  setStatus: (status: LeadStatus) => Promise<void>;
  deleteLead: () => Promise<void>;
}

export function useLeadActions(lead: Lead): LeadActions {
  const database = useDatabase();
  const commit = useCommit();
  const { confirm } = useDialogs();
  const askToCancelReminders = useCancelRemindersQuestion();
  const { haptics } = useServices();

  async function setStatus(status: LeadStatus): Promise<void> {
    if (status === lead.status) return;
    const openItemCount = getLeadAgenda(database, lead.id).length;
    const shouldCancelReminders = await askToCancelReminders({
      fromStatus: lead.status,
      toStatus: status,
      openItemCount,
    });
    if (shouldCancelReminders === undefined) return;
    if (await commit(changeStatus({ leadId: lead.id, status, shouldCancelReminders })))
      haptics.playConfirmation();
  }

  async function deleteLead(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete ${getDisplayName(lead)}?`,
      message:
        'Their notes, reminders, activity and calendar events are deleted too. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed && (await commit(deleteLeads([lead.id])))) showToast('Lead deleted');
  }

  return { setStatus, deleteLead };
}

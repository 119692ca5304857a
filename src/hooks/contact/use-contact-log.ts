import { useState } from 'react';

import { showToast } from '@/components/ui/toast';
import type { ContactChannel, ContactOutcome } from '@/domain/activity';
import { findOpenItem, getLeadAgenda, type AgendaItem } from '@/domain/agenda';
import {
  CHANNEL_OUTCOMES,
  findItemCompletedBy,
  suggestFollowUpTime,
  suggestStatus,
} from '@/domain/contact';
import { findLead } from '@/domain/database';
import type { Lead, LeadStatus } from '@/domain/lead';
import { logContact } from '@/domain/operations/contact-operations';
import { isRepeating } from '@/domain/recurrence';
import { cleanMultilineText } from '@/domain/text';
import { toTimestamp } from '@/domain/timestamp';
import { useCancelRemindersQuestion } from '@/hooks/lead/use-cancel-reminders-question';
import { useDatabase, useNow } from '@/hooks/use-app-state';
import { useCommit } from '@/hooks/use-commit';
import { useServices } from '@/hooks/use-services';

interface ContactValues {
  channel: ContactChannel;
  outcome: ContactOutcome;
  note: string;
  status: LeadStatus;
  /** Null means no new follow-up. */
  followUpTime: number | null;
  shouldCompleteItem: boolean;
}

interface ContactLog {
  values: ContactValues;
  /** The agenda item that this contact can complete. */
  dueItem?: AgendaItem;
  /** The lead's next item that is still to come after this contact. */
  plannedItem?: AgendaItem;
  updateValues: (values: Partial<ContactValues>) => void;
  /** Resolves to whether the contact was saved. */
  saveContact: () => Promise<boolean>;
}

/** Each value follows its suggestion until the user chooses it. */
export function useContactLog(
  lead: Lead,
  initialChannel: ContactChannel,
  startedItem?: AgendaItem,
): ContactLog {
  const database = useDatabase();
  const now = useNow();
  const commit = useCommit();
  const askToCancelReminders = useCancelRemindersQuestion();
  const { haptics } = useServices();
  const [choices, setChoices] = useState<Partial<ContactValues>>({});

  const { channel = initialChannel, note = '', shouldCompleteItem = true } = choices;
  const outcomes = CHANNEL_OUTCOMES[channel];
  const outcome = outcomes.find((candidate) => candidate === choices.outcome) ?? outcomes[0];
  const currentStatus = (findLead(database, lead.id) ?? lead).status;
  const status = choices.status ?? suggestStatus(currentStatus, outcome);

  const leadAgenda = getLeadAgenda(database, lead.id);
  const dueItem = startedItem
    ? findOpenItem(database, startedItem)
    : findItemCompletedBy(leadAgenda, channel, now);
  const completedItem = shouldCompleteItem ? dueItem : undefined;
  const remainingItems = leadAgenda.filter(
    (item) => item.id !== completedItem?.id || isRepeating(item.reminder),
  );
  const plannedItem = remainingItems.find(
    // A new follow-up date would replace a follow-up that has no reminder, overdue or not.
    (item) => item.dueTime > now || !item.reminder || isRepeating(item.reminder),
  );
  const hasPlannedItem = plannedItem !== undefined;
  const suggestedTime = suggestFollowUpTime({ status, outcome, hasPlannedItem }, now) ?? null;
  const followUpTime = choices.followUpTime === undefined ? suggestedTime : choices.followUpTime;

  async function saveContact(): Promise<boolean> {
    const statusChange = {
      fromStatus: currentStatus,
      toStatus: status,
      openItemCount: remainingItems.length,
    };
    const shouldCancelReminders = await askToCancelReminders(statusChange);
    if (shouldCancelReminders === undefined) return false;
    const operation = logContact({
      leadId: lead.id,
      channel,
      outcome,
      status,
      shouldCancelReminders,
      note: cleanMultilineText(note),
      dueItem: completedItem,
      nextFollowUpAt: followUpTime === null ? undefined : toTimestamp(followUpTime),
    });
    if (!(await commit(operation))) return false;
    haptics.playConfirmation();
    showToast('Contact logged');
    return true;
  }

  return {
    values: { channel, outcome, note, status, followUpTime, shouldCompleteItem },
    dueItem,
    plannedItem,
    updateValues: (values) => setChoices((current) => ({ ...current, ...values })),
    saveContact,
  };
}

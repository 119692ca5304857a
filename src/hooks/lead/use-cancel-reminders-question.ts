import { useDialogs } from '@/components/ui/use-dialogs';
import { formatCount } from '@/domain/count-format';
import { isOpenStatus, STATUS_NAMES, type LeadStatus } from '@/domain/lead';

interface StatusChangeSummary {
  /** Undefined for a new lead. */
  fromStatus?: LeadStatus;
  toStatus: LeadStatus;
  /** The lead's agenda items that would stay open after the change. */
  openItemCount: number;
}

/** Resolves to `shouldCancelReminders`, or to undefined if the user abandons the status change. */
type AskFunction = (change: StatusChangeSummary) => Promise<boolean | undefined>;

/** Asks only when a lead that has open items becomes Converted or Lost. */
export function useCancelRemindersQuestion(): AskFunction {
  const { ask } = useDialogs();
  return async ({ fromStatus, toStatus, openItemCount }) => {
    if (toStatus === fromStatus || isOpenStatus(toStatus) || openItemCount === 0) return false;
    const itemCount = formatCount(
      openItemCount,
      'reminder or follow-up',
      'reminders and follow-ups',
    );
    return ask({
      title: 'Cancel open reminders?',
      message: `This lead will be marked ${STATUS_NAMES[toStatus]} and still has ${itemCount}.`,
      actions: [
        { label: 'Cancel reminders', value: true, variant: 'primary' },
        { label: 'Keep reminders', value: false, variant: 'tonal' },
      ],
      dismissLabel: 'Go back',
    });
  };
}

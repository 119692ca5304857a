import type { ReactNode } from 'react';

import { FieldMessage } from '@/components/ui/field';
import { Text } from '@/components/ui/text';
import { getLeadAgenda } from '@/domain/agenda';
import { isSnoozedSeries, sharesFollowUp } from '@/domain/operations/reminder-operations';
import { isRepeating } from '@/domain/recurrence';
import { REMINDER_TYPE_NAMES, type Reminder } from '@/domain/reminder';
import { useDatabase, useNow } from '@/hooks/use-app-state';
import { useDateFormatter } from '@/hooks/use-formatters';

/** Returns "weekly meeting reminder" or "call reminder". */
function describeReminder(reminder: Reminder): string {
  const name = `${REMINDER_TYPE_NAMES[reminder.type].toLowerCase()} reminder`;
  return isRepeating(reminder) ? `${reminder.repeat} ${name}` : name;
}

interface PlannedItemNoteProps {
  leadId: string;
  /** The form's current value; empty if there is none. */
  followUpAt: string;
}

/** Says what the follow-up field does to the lead's reminder, or which reminder already exists. */
export function PlannedItemNote({ leadId, followUpAt }: PlannedItemNoteProps): ReactNode {
  const now = useNow();
  const { formatDayAndTime } = useDateFormatter();
  const items = getLeadAgenda(useDatabase(), leadId).filter((item) => item.reminder);
  const sharedItem = items.find(({ reminder, lead }) => reminder && sharesFollowUp(reminder, lead));
  const item = sharedItem ?? items[0];
  if (!item?.reminder) return null;

  const name = describeReminder(item.reminder);
  if (sharedItem && followUpAt !== item.lead.nextFollowUpAt && !isSnoozedSeries(item.reminder)) {
    return (
      <FieldMessage
        tone="warning"
        message={`Saving also ${followUpAt ? 'moves' : 'deletes'} the ${name}.`}
      />
    );
  }
  return (
    <Text variant="secondary" color="textSecondary">
      {`Already planned: ${name} · ${formatDayAndTime(item.dueTime, now)}`}
    </Text>
  );
}

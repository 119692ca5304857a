import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { useOpenOverlay, useOverlay } from '@/components/ui/overlay';
import { Sheet } from '@/components/ui/sheet';
import type { AgendaItem } from '@/domain/agenda';
import { describeItem } from '@/domain/agenda-text';
import { formatCount } from '@/domain/count-format';
import { isRepeating } from '@/domain/recurrence';
import { useAgendaActions } from '@/hooks/reminder/use-agenda-actions';
import { useTheme } from '@/theme/theme';

import { ReminderSheet } from './reminder-sheet';
import { SnoozeOptions } from './snooze-options';

export function SnoozeSheet({ item }: { item: AgendaItem }): ReactNode {
  const { tw } = useTheme();
  const { close } = useOverlay();
  const openOverlay = useOpenOverlay();
  const { snoozeOccurrence, deleteAgendaItem } = useAgendaActions();
  const subtitle =
    describeItem(item) + (isRepeating(item.reminder) ? ' · repeats resume afterwards' : '');

  function editItem(): void {
    close();
    openOverlay(<ReminderSheet lead={item.lead} item={item} />);
  }

  return (
    <Sheet title="Snooze" subtitle={subtitle}>
      <SnoozeOptions dueTime={item.dueTime} onChoose={(time) => snoozeOccurrence(item, time)} />
      <View style={tw`-mt-1 flex-row flex-wrap justify-evenly`}>
        <Button isCompact variant="text" icon="create-outline" label="Edit" onPress={editItem} />
        <Button
          isCompact
          variant="dangerText"
          icon="trash-outline"
          label="Delete"
          onPress={async () => (await deleteAgendaItem(item)) && close()}
        />
      </View>
    </Sheet>
  );
}

export function MoveAllSheet({ overdueCount }: { overdueCount: number }): ReactNode {
  const { snoozeAllOverdue } = useAgendaActions();
  return (
    <Sheet title="Move all overdue" subtitle={formatCount(overdueCount, 'reminder')}>
      <SnoozeOptions onChoose={(time) => snoozeAllOverdue(overdueCount, time)} />
    </Sheet>
  );
}

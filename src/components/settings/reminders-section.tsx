import type { ReactNode } from 'react';

import { useChoiceSheet } from '@/components/ui/choice-sheet';
import { ListRow } from '@/components/ui/list-row';
import { updateSettings } from '@/domain/operations/settings-operations';
import { formatOffset, OFFSET_CHOICES_MIN } from '@/domain/reminder';
import type { CalendarAccess } from '@/hooks/settings/use-calendar-access';
import { useAppState } from '@/hooks/use-app-state';
import { useCommit } from '@/hooks/use-commit';

import { CalendarRow } from './calendar-row';
import { SettingsSection } from './settings-section';

export function RemindersSection({
  calendarAccess,
}: {
  calendarAccess: CalendarAccess;
}): ReactNode {
  const offsetMin = useAppState((state) => state.database.settings.defaultOffsetMin);
  const commit = useCommit();
  const openChoiceSheet = useChoiceSheet();

  function openOffsetPicker(): void {
    openChoiceSheet<number>({
      title: 'Default alert',
      subtitle: 'For new reminders',
      options: OFFSET_CHOICES_MIN.map((value) => ({ value, label: formatOffset(value) })),
      value: offsetMin,
      onChoose: (defaultOffsetMin) => commit(updateSettings({ defaultOffsetMin })),
    });
  }

  return (
    <SettingsSection title="Reminders">
      <ListRow
        icon="alarm-outline"
        title="Default alert"
        value={formatOffset(offsetMin)}
        onPress={openOffsetPicker}
      />
      <CalendarRow access={calendarAccess} />
    </SettingsSection>
  );
}

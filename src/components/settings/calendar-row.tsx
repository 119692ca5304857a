import type { ReactNode } from 'react';

import { useChoiceSheet } from '@/components/ui/choice-sheet';
import { ListRow } from '@/components/ui/list-row';
import { useDialogs } from '@/components/ui/use-dialogs';
import { updateSettings } from '@/domain/operations/settings-operations';
import type { CalendarAccess } from '@/hooks/settings/use-calendar-access';
import { useAppState } from '@/hooks/use-app-state';
import { useCommit } from '@/hooks/use-commit';
import { useSystemSettings } from '@/hooks/use-system-settings';
import { chooseCalendar } from '@/store/calendar-events';

export function CalendarRow({ access }: { access: CalendarAccess }): ReactNode {
  const chosenId = useAppState((state) => state.database.settings.calendarId);
  const commit = useCommit();
  const openChoiceSheet = useChoiceSheet();
  const { offerSystemSettings } = useSystemSettings();
  const { inform } = useDialogs();

  async function openPicker(): Promise<void> {
    const { permission, calendars } = await access.requestAccess();
    if (permission && permission !== 'granted') {
      return offerSystemSettings(
        'Calendar access is off',
        'Allow full calendar access for Leadline to put reminders in your calendar.',
      );
    }
    if (!calendars) return inform('Couldn’t read your calendars', 'Try again in a moment.');
    if (calendars.length === 0) {
      return inform(
        'No calendar to add to',
        'This phone has no calendar that Leadline can write to. Add one in your calendar app.',
      );
    }
    openChoiceSheet({
      title: 'Add new events to',
      subtitle: 'Online calendars sync off this phone',
      options: calendars.map(({ id, title, accountName }) => ({
        value: id,
        label: title,
        description: accountName,
      })),
      value: chooseCalendar(calendars, chosenId)?.id,
      onChoose: (calendarId) => commit(updateSettings({ calendarId })),
    });
  }

  const title = chooseCalendar(access.calendars ?? [], chosenId)?.title;
  return (
    <ListRow
      icon="calendar-outline"
      title="Calendar"
      value={title ?? 'Not set up'}
      onPress={openPicker}
    />
  );
}

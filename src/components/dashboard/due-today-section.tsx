import type { ReactNode } from 'react';

import { AgendaRow } from '@/components/reminder/agenda-row';
import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionHeader } from '@/components/ui/section-header';
import { getAgenda, splitAgenda, type AgendaItem } from '@/domain/agenda';
import { formatInteger } from '@/domain/count-format';
import { getDisplayName } from '@/domain/lead';
import { useDatabase, useNow } from '@/hooks/use-app-state';
import { useDateFormatter } from '@/hooks/use-formatters';
import { useAppNavigation } from '@/navigation/use-app-navigation';

const MAX_ROW_COUNT = 5;
/** Rows kept for today's items, so that a backlog cannot hide them. */
const RESERVED_TODAY_COUNT = 2;

function NothingDueRow({ nextItem }: { nextItem: AgendaItem | undefined }): ReactNode {
  const now = useNow();
  const { formatDayAndTime } = useDateFormatter();
  const subtitle = nextItem
    ? `Next: ${getDisplayName(nextItem.lead)} · ${formatDayAndTime(nextItem.dueTime, now)}`
    : 'Set a reminder on a lead to see it here.';
  return <ListRow icon="checkmark-done" title="You’re all caught up" subtitle={subtitle} />;
}

/** The first overdue and today's items, earliest first. */
export function DueTodaySection(): ReactNode {
  const navigation = useAppNavigation();
  const database = useDatabase();
  const now = useNow();
  const agenda = getAgenda(database);
  const { overdue, today, upcoming } = splitAgenda(agenda, now);
  const dueCount = overdue.length + today.length;
  const maxOverdueCount = MAX_ROW_COUNT - Math.min(today.length, RESERVED_TODAY_COUNT);
  const shownItems = [...overdue.slice(0, maxOverdueCount), ...today].slice(0, MAX_ROW_COUNT);
  const hiddenCount = dueCount - shownItems.length;
  const seeAllAction = {
    label: 'See all',
    onPress: () => navigation.navigate('Tabs', { screen: 'Reminders' }),
  };
  return (
    <>
      <SectionHeader
        title="Due today"
        count={dueCount > 0 ? dueCount : undefined}
        action={agenda.length > 0 ? seeAllAction : undefined}
      />
      <RowCard>
        {shownItems.map((item) => (
          <AgendaRow key={item.id} item={item} />
        ))}
        {hiddenCount > 0 && (
          <ListRow title={`${formatInteger(hiddenCount)} more`} onPress={seeAllAction.onPress} />
        )}
        {dueCount === 0 && <NothingDueRow nextItem={upcoming[0]} />}
      </RowCard>
    </>
  );
}

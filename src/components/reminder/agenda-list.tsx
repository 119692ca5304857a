import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { RowCardSlice } from '@/components/ui/card';
import { useOpenOverlay } from '@/components/ui/overlay';
import { useContentPadding } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import type { AgendaItem, AgendaSections } from '@/domain/agenda';
import { useTheme } from '@/theme/theme';

import { AlertsBanner } from './alerts-banner';
import { MoveAllSheet } from './snooze-sheet';
import { SwipeableAgendaRow } from './swipeable-agenda-row';

const SECTION_NAMES = ['overdue', 'today', 'upcoming'] as const;
const SECTION_TITLES = { overdue: 'Overdue', today: 'Today', upcoming: 'Upcoming' };

type SectionName = keyof AgendaSections;
/** A section header or an item. */
type Row = SectionName | AgendaItem;

function listRows(sections: AgendaSections): Row[] {
  const names = SECTION_NAMES.filter((name) => sections[name].length > 0);
  return names.flatMap((name): Row[] => [name, ...sections[name]]);
}

function AgendaSectionHeader({ name, count }: { name: SectionName; count: number }): ReactNode {
  const { tw } = useTheme();
  const openOverlay = useOpenOverlay();
  const isOverdue = name === 'overdue';
  const moveAll = {
    label: 'Move all',
    onPress: () => openOverlay(<MoveAllSheet overdueCount={count} />),
  };
  return (
    <View style={tw`pb-2.5 pt-3`}>
      <SectionHeader
        title={SECTION_TITLES[name]}
        count={count}
        tone={isOverdue ? 'error' : 'primary'}
        action={isOverdue ? moveAll : undefined}
      />
    </View>
  );
}

export function AgendaList({ sections }: { sections: AgendaSections }): ReactNode {
  const contentPadding = useContentPadding();
  const listRef = useRef<FlashListRef<Row>>(null);
  useScrollToTop(listRef);
  const rows = listRows(sections);
  const isItemAt = (index: number): boolean => typeof rows[index] === 'object';

  function renderRow({ item: row, index }: { item: Row; index: number }): ReactElement {
    if (typeof row === 'string')
      return <AgendaSectionHeader name={row} count={sections[row].length} />;
    return (
      <RowCardSlice isFirst={!isItemAt(index - 1)} isLast={!isItemAt(index + 1)}>
        <SwipeableAgendaRow item={row} />
      </RowCardSlice>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (typeof row === 'string' ? `section:${row}` : `item:${row.id}`)}
      getItemType={(row) => typeof row}
      ListHeaderComponent={<AlertsBanner />}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={contentPadding}
    />
  );
}

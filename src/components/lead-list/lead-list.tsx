import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { useContentPadding } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { getAgenda, getNextItemsByLeadId } from '@/domain/agenda';
import type { Lead } from '@/domain/lead';
import { groupLeadsByCategory, type LeadGroup } from '@/domain/lead-groups';
import { useAppState } from '@/hooks/use-app-state';
import { useTheme } from '@/theme/theme';

import { ADD_BUTTON_SIZE } from './add-lead-button';
import { LeadCard } from './lead-card';

/** A group stands for its heading; its leads follow it as items of their own. */
type ListItem = Lead | LeadGroup;

function isGroup(item: ListItem): item is LeadGroup {
  return 'leads' in item;
}

function getItemKey(item: ListItem): string {
  return isGroup(item) ? `group:${item.category?.id ?? ''}` : item.id;
}

function getItemType(item: ListItem): string {
  return isGroup(item) ? 'group' : 'lead';
}

interface LeadListProps {
  leads: readonly Lead[];
  isGrouped: boolean;
  /** The list scrolls to the top when this changes. */
  scrollResetKey: string;
  header: ReactElement;
  emptyState: ReactElement;
}

export function LeadList(props: LeadListProps): ReactNode {
  const { leads, isGrouped, scrollResetKey, header, emptyState } = props;
  const { tw } = useTheme();
  const { paddingBottom } = useContentPadding();
  const categories = useAppState((state) => state.database.categories);
  const nextItems = useAppState((state) => getNextItemsByLeadId(getAgenda(state.database)));
  const listRef = useRef<FlashListRef<ListItem>>(null);
  const items: readonly ListItem[] = isGrouped
    ? groupLeadsByCategory(leads, categories).flatMap((group) => [group, ...group.leads])
    : leads;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  function renderItem({ item }: { item: ListItem }): ReactElement {
    return (
      <View style={tw`px-4 pb-2`}>
        {isGroup(item) ? (
          <SectionHeader title={item.category?.name ?? 'No category'} count={item.leads.length} />
        ) : (
          <LeadCard lead={item} dueTime={nextItems.get(item.id)?.dueTime} />
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={getItemKey}
      getItemType={getItemType}
      ListHeaderComponent={header}
      ListEmptyComponent={<View style={tw`px-4`}>{emptyState}</View>}
      // The default would scroll after the first visible lead when an edit reorders the list.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingBottom: paddingBottom + ADD_BUTTON_SIZE }}
    />
  );
}

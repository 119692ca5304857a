import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { NoLeadsCard } from '@/components/lead/no-leads-card';
import { AddLeadButton } from '@/components/lead-list/add-lead-button';
import { FilterBar } from '@/components/lead-list/filter-bar';
import { LeadList } from '@/components/lead-list/lead-list';
import { SORT_DETAILS, SortButton } from '@/components/lead-list/sort-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { countRecords } from '@/domain/collection';
import { formatCount, formatInteger } from '@/domain/count-format';
import type { LeadSort } from '@/domain/lead-sort';
import { useLeadList } from '@/hooks/lead/use-lead-list';
import { useAppState } from '@/hooks/use-app-state';
import { useViewSetting } from '@/hooks/use-view-setting';
import type { TabParameters } from '@/navigation/routes';
import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

function formatSummary(shownCount: number, totalCount: number, sort: LeadSort): string {
  const total = formatCount(totalCount, 'lead');
  if (shownCount < totalCount) return `${formatInteger(shownCount)} of ${total}`;
  return `${total} · by ${SORT_DETAILS[sort].label.toLowerCase()}`;
}

function NoLeadsScreen(): ReactNode {
  return (
    <Screen header={<TabHeader title="Leads" subtitle="Everyone you’re selling to" />}>
      <NoLeadsCard />
    </Screen>
  );
}

function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState icon="search" title="No matches" message="Try another spelling or fewer filters.">
      <Button label="Clear filters" variant="tonal" onPress={onClear} />
    </EmptyState>
  );
}

function LeadListScreen({ totalCount }: { totalCount: number }): ReactNode {
  const { tw } = useTheme();
  const isTextLarge = useIsTextLarge();
  const { params } = useRoute<RouteProp<TabParameters, 'Leads'>>();
  const [sort, setSort] = useViewSetting('leadSort');
  const [isGrouped, setIsGrouped] = useViewSetting('areLeadsGrouped');
  const { leads, filter, searchText, appliedQuery, setSearchText, updateFilter, replaceFilter } =
    useLeadList(sort, params?.filter);
  const clearFilter = (): void => replaceFilter({});
  const isAwaitingSearch = searchText !== '' && appliedQuery === undefined;

  const header = (
    <TabHeader
      title="Leads"
      subtitle={isAwaitingSearch ? 'Searching…' : formatSummary(leads.length, totalCount, sort)}
    >
      <IconButton
        icon="layers-outline"
        label="Group by category"
        isSelected={isGrouped}
        onPress={() => setIsGrouped(!isGrouped)}
      />
      <SortButton sort={sort} onChange={setSort} />
    </TabHeader>
  );
  return (
    <Screen header={header} hasList>
      <View style={tw`px-4 pb-2`}>
        <SearchField
          label="Search leads"
          placeholder={isTextLarge ? 'Search' : 'Search name, phone, notes…'}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <LeadList
        leads={leads}
        isGrouped={isGrouped}
        scrollResetKey={JSON.stringify([filter, appliedQuery, sort, isGrouped])}
        header={<FilterBar filter={filter} onChange={updateFilter} onClear={clearFilter} />}
        emptyState={<NoMatches onClear={clearFilter} />}
      />
      <AddLeadButton />
    </Screen>
  );
}

export function LeadsScreen(): ReactNode {
  const totalCount = useAppState((state) => countRecords(state.database.leads));
  return totalCount === 0 ? <NoLeadsScreen /> : <LeadListScreen totalCount={totalCount} />;
}

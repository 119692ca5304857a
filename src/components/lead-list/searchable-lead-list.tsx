import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { SearchField } from '@/components/ui/search-field';
import type { LeadSort } from '@/domain/lead-sort';
import type { LeadListState } from '@/hooks/lead/use-lead-list';
import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { FilterBar } from './filter-bar';
import { LeadList } from './lead-list';

function NoMatches({ onClear }: { onClear: () => void }): ReactNode {
  return (
    <EmptyState icon="search" title="No matches" message="Try another spelling or fewer filters.">
      <Button label="Clear filters" variant="tonal" onPress={onClear} />
    </EmptyState>
  );
}

interface SearchableLeadListProps {
  listState: LeadListState;
  sort: LeadSort;
  isGrouped: boolean;
}

/** The search field, the filter chips and the leads that match them. */
export function SearchableLeadList({
  listState,
  sort,
  isGrouped,
}: SearchableLeadListProps): ReactNode {
  const { leads, filter, searchText, appliedQuery, setSearchText, updateFilter, clearFilter } =
    listState;
  const { tw } = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <>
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
    </>
  );
}

import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { NoLeadsCard } from '@/components/lead/no-leads-card';
import { AddLeadButton } from '@/components/lead-list/add-lead-button';
import { SearchableLeadList } from '@/components/lead-list/searchable-lead-list';
import { SORT_DETAILS, SortButton } from '@/components/lead-list/sort-button';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { countRecords } from '@/domain/collection';
import { formatCount, formatInteger } from '@/domain/count-format';
import type { LeadSort } from '@/domain/lead-sort';
import { useLeadList } from '@/hooks/lead/use-lead-list';
import { useAppState } from '@/hooks/use-app-state';
import { useViewSetting } from '@/hooks/use-view-setting';
import type { TabParameters } from '@/navigation/routes';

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

function LeadListScreen({ totalCount }: { totalCount: number }): ReactNode {
  const { params } = useRoute<RouteProp<TabParameters, 'Leads'>>();
  const [sort, setSort] = useViewSetting('leadSort');
  const [isGrouped, setIsGrouped] = useViewSetting('areLeadsGrouped');
  const listState = useLeadList(sort, params?.filter);
  const { leads, searchText, appliedQuery } = listState;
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
      <SearchableLeadList listState={listState} sort={sort} isGrouped={isGrouped} />
      <AddLeadButton />
    </Screen>
  );
}

export function LeadsScreen(): ReactNode {
  const totalCount = useAppState((state) => countRecords(state.database.leads));
  return totalCount === 0 ? <NoLeadsScreen /> : <LeadListScreen totalCount={totalCount} />;
}

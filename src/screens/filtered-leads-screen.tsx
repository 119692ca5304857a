import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useState, type ReactNode } from 'react';

import { SearchableLeadList } from '@/components/lead-list/searchable-lead-list';
import { SortButton } from '@/components/lead-list/sort-button';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { formatCount } from '@/domain/count-format';
import { useLeadList } from '@/hooks/lead/use-lead-list';
import { useViewSetting } from '@/hooks/use-view-setting';
import type { StackParameters } from '@/navigation/routes';

/** Lists the leads of an Analytics row above that screen. It changes nothing on the Leads tab. */
export function FilteredLeadsScreen({
  route,
}: NativeStackScreenProps<StackParameters, 'FilteredLeads'>): ReactNode {
  const [initialSort] = useViewSetting('leadSort');
  const [sort, setSort] = useState(initialSort);
  const listState = useLeadList(sort, route.params.filter);
  const header = (
    <StackHeader title={formatCount(listState.leads.length, 'lead')}>
      <SortButton sort={sort} onChange={setSort} />
    </StackHeader>
  );
  return (
    <Screen header={header} hasList>
      <SearchableLeadList listState={listState} sort={sort} isGrouped={false} />
    </Screen>
  );
}

import { useState, type ReactNode } from 'react';

import { AnalyticsReport } from '@/components/analytics/analytics-report';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { createOptions } from '@/components/ui/option';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { countRecords } from '@/domain/collection';
import { PERIOD_NAMES, PERIODS, type Period } from '@/domain/figures/period';
import { useAppState } from '@/hooks/use-app-state';
import { useAppNavigation } from '@/navigation/use-app-navigation';

const PERIOD_OPTIONS = createOptions(PERIODS, PERIOD_NAMES);

export function AnalyticsScreen(): ReactNode {
  const navigation = useAppNavigation();
  const hasLeads = useAppState(({ database }) => countRecords(database.leads) > 0);
  const [period, setPeriod] = useState<Period>('all-time');
  return (
    <Screen header={<StackHeader title="Sales analytics" />}>
      {hasLeads ? (
        <>
          <SegmentedControl
            label="Period"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={setPeriod}
          />
          <AnalyticsReport key={period} period={period} />
        </>
      ) : (
        <EmptyState
          icon="stats-chart"
          title="Nothing to measure yet"
          message="Add a lead to see your win rate, your best sources and the value you convert."
        >
          <Button icon="add" label="Add lead" onPress={() => navigation.navigate('LeadForm')} />
        </EmptyState>
      )}
    </Screen>
  );
}

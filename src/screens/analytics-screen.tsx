import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AnalyticsReport } from '@/components/analytics/analytics-report';
import { NoLeadsCard } from '@/components/lead/no-leads-card';
import { StackHeader } from '@/components/ui/header';
import { createOptions } from '@/components/ui/option';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { countRecords } from '@/domain/collection';
import { PERIOD_NAMES, PERIODS } from '@/domain/figures/period';
import { useAppState } from '@/hooks/use-app-state';
import { useViewSetting } from '@/hooks/use-view-setting';
import { useTheme } from '@/theme/theme';

const PERIOD_OPTIONS = createOptions(PERIODS, PERIOD_NAMES);

export function AnalyticsScreen(): ReactNode {
  const { tw } = useTheme();
  const hasLeads = useAppState(({ database }) => countRecords(database.leads) > 0);
  const [period, setPeriod] = useViewSetting('analyticsPeriod');

  const header = (
    <>
      <StackHeader title="Sales analytics" />
      {hasLeads && (
        <View style={tw`px-4 pb-3`}>
          <SegmentedControl
            label="Period"
            options={PERIOD_OPTIONS}
            value={period}
            onChange={setPeriod}
          />
        </View>
      )}
    </>
  );
  return (
    <Screen header={header}>
      {hasLeads ? <AnalyticsReport key={period} period={period} /> : <NoLeadsCard />}
    </Screen>
  );
}

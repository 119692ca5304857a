import type { ReactNode } from 'react';

import { NoDataCard } from '@/components/charts/no-data-card';
import { MonthlyValueChart, WeeklyCountChart } from '@/components/charts/series-charts';
import { StatusBarChart } from '@/components/charts/status-bar-chart';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { calculateAnalytics, type Analytics } from '@/domain/figures/analytics';
import type { Period } from '@/domain/figures/period';
import type { LeadFilter } from '@/domain/lead-filter';
import { useAppState, useDatabase, useNow } from '@/hooks/use-app-state';
import { useDateFormatter } from '@/hooks/use-formatters';
import { useAppNavigation } from '@/navigation/use-app-navigation';

import { FigureTiles } from './figure-tiles';
import { LabelBreakdown } from './label-breakdown';

function PeriodNote({ startTime }: { startTime: number }): ReactNode {
  const now = useNow();
  const startDate = useDateFormatter().formatDate(startTime, now);
  return (
    <Text variant="secondary" color="textSecondary">
      Won and lost count leads closed since {startDate}. Conversion and stages count leads added
      since then.
    </Text>
  );
}

function AddedLeadSections({ analytics }: { analytics: Analytics }): ReactNode {
  const navigation = useAppNavigation();
  const { added, startTime: createdSince } = analytics;

  function showLeads(labelFilter: Partial<LeadFilter>): void {
    navigation.navigate('FilteredLeads', { filter: { ...labelFilter, createdSince } });
  }

  return (
    <>
      <SectionHeader title="Leads that reached each stage" />
      {added.leadCount === 0 ? (
        <NoDataCard message="No leads were added in this period. Try a longer one." />
      ) : (
        <>
          <StatusBarChart counts={added.funnel} />
          <LabelBreakdown
            labelKind="source"
            summaries={added.sources}
            onSelect={(sourceId) => showLeads({ sourceIds: [sourceId] })}
          />
          <LabelBreakdown
            labelKind="category"
            summaries={added.categories}
            onSelect={(categoryId) => showLeads({ categoryIds: [categoryId] })}
          />
        </>
      )}
    </>
  );
}

export function AnalyticsReport({ period }: { period: Period }): ReactNode {
  const firstWeekday = useAppState((state) => state.locale.firstWeekday);
  const database = useDatabase();
  const now = useNow();
  const analytics = calculateAnalytics(database, period, now, firstWeekday);
  return (
    <>
      <FigureTiles analytics={analytics} />
      {analytics.startTime !== undefined && <PeriodNote startTime={analytics.startTime} />}
      <AddedLeadSections analytics={analytics} />
      <MonthlyValueChart
        title="Converted value by month"
        series={analytics.closed.convertedValueByMonth}
        emptyMessage="Convert a lead that has a value."
      />
      <WeeklyCountChart
        title="Contacts per week"
        unitName="contact"
        series={analytics.contactsByWeek}
        emptyMessage="Log a call or a message on a lead."
      />
    </>
  );
}

import type { ReactNode } from 'react';

import { BackupSuggestion } from '@/components/backup/backup-suggestion';
import { WeeklyCountChart } from '@/components/charts/series-charts';
import { StatusBarChart } from '@/components/charts/status-bar-chart';
import { AttentionSection } from '@/components/dashboard/attention-section';
import { ConversionCard } from '@/components/dashboard/conversion-card';
import { DueTodaySection } from '@/components/dashboard/due-today-section';
import { NoLeadsCard } from '@/components/lead/no-leads-card';
import { AlertsBanner } from '@/components/reminder/alerts-banner';
import { TabHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { calculateDashboardFigures, type DashboardFigures } from '@/domain/figures/dashboard';
import { LEAD_STATUSES } from '@/domain/lead';
import { useAppState, useNow } from '@/hooks/use-app-state';
import { useDateFormatter } from '@/hooks/use-formatters';
import { useAppNavigation, useOpenLeads } from '@/navigation/use-app-navigation';

function DashboardSections({ figures }: { figures: DashboardFigures }): ReactNode {
  const openLeads = useOpenLeads();
  return (
    <>
      <AlertsBanner />
      <DueTodaySection />
      <BackupSuggestion />
      <AttentionSection />
      <SectionHeader title="Pipeline" />
      <StatusBarChart
        counts={LEAD_STATUSES.map((status) => ({
          status,
          leadCount: figures.statusCounts[status],
        }))}
        onSelect={(status) => openLeads({ statuses: [status] })}
      />
      <WeeklyCountChart
        title="New leads per week"
        unitName="lead"
        series={figures.newLeadsByWeek}
        emptyMessage="No leads were added in the last 8 weeks."
      />
    </>
  );
}

export function DashboardScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { formatLongDate } = useDateFormatter();
  const leads = useAppState((state) => state.database.leads);
  const firstWeekday = useAppState((state) => state.locale.firstWeekday);
  const now = useNow();
  const figures = calculateDashboardFigures({ leads }, now, firstWeekday);
  const hasLeads = figures.leadCount > 0;

  const header = (
    <TabHeader title="Dashboard" subtitle={formatLongDate(now)}>
      {hasLeads && (
        <IconButton
          icon="stats-chart-outline"
          label="Analytics"
          onPress={() => navigation.navigate('Analytics')}
        />
      )}
    </TabHeader>
  );
  return (
    <Screen header={header}>
      <ConversionCard summary={figures} />
      {hasLeads ? <DashboardSections figures={figures} /> : <NoLeadsCard />}
    </Screen>
  );
}

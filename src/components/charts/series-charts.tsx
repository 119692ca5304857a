import type { ReactNode } from 'react';

import { SectionHeader } from '@/components/ui/section-header';
import { formatCount, formatInteger } from '@/domain/count-format';
import { describeMonths, describeWeeks } from '@/domain/figures/bucket-labels';
import type { SeriesPoint } from '@/domain/figures/time-buckets';
import { useNow } from '@/hooks/use-app-state';
import { useDateFormatter, useMoneyFormatter } from '@/hooks/use-formatters';

import { ColumnChart } from './column-chart';

interface SeriesChartProps {
  title: string;
  series: readonly SeriesPoint[];
  emptyMessage: string;
}

interface WeeklyCountChartProps extends SeriesChartProps {
  /** The singular name of what is counted, such as "lead". */
  unitName: string;
}

export function WeeklyCountChart({ series, unitName, ...props }: WeeklyCountChartProps): ReactNode {
  const dateFormatter = useDateFormatter();
  const now = useNow();
  const columns = describeWeeks(series, dateFormatter, now).map((week) => ({
    ...week,
    valueLabel: formatInteger(week.value),
    valueText: formatCount(week.value, unitName),
  }));
  return (
    <>
      <SectionHeader title={props.title} />
      <ColumnChart columns={columns} {...props} />
    </>
  );
}

export function MonthlyValueChart({ series, ...props }: SeriesChartProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  const dateFormatter = useDateFormatter();
  const now = useNow();
  const columns = describeMonths(series, dateFormatter, now).map((month) => ({
    ...month,
    valueLabel: formatMoney(month.value),
    valueText: formatMoney(month.value),
  }));
  return (
    <>
      <SectionHeader title={props.title} />
      <ColumnChart columns={columns} {...props} />
    </>
  );
}

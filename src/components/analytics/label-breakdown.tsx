import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { HorizontalBar } from '@/components/charts/horizontal-bar';
import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatInteger } from '@/domain/count-format';
import { formatConvertedShare, formatRate } from '@/domain/figures/figure-format';
import type { LabelSummary } from '@/domain/figures/label-summary';
import { useMoneyFormatter } from '@/hooks/use-formatters';
import { useTheme } from '@/theme/theme';

const ROW_COUNT_INCREMENT = 25;
const INITIAL_ROW_COUNT = 7;

interface LabelSummaryRowProps {
  name: string;
  summary: LabelSummary;
  onPress: () => void;
}

function LabelSummaryRow({ name, summary, onPress }: LabelSummaryRowProps): ReactNode {
  const { tw, colors } = useTheme();
  const formatMoney = useMoneyFormatter();
  const rateText = formatRate(summary.conversionRate);
  const shareText = formatConvertedShare(summary);
  const valueText = `${formatMoney(summary.convertedValue)} won`;
  return (
    <Touchable
      label={[name, rateText, shareText, valueText].join(', ')}
      onPress={onPress}
      style={tw`flex-row items-center gap-2 px-4 py-2.5`}
    >
      <View style={tw`flex-1 gap-1`}>
        <View style={tw`flex-row gap-3`}>
          <Text variant="bodyMedium" style={tw`flex-1`}>
            {name}
          </Text>
          <Text variant="bodyStrong">{rateText}</Text>
        </View>
        <HorizontalBar fraction={summary.conversionRate ?? 0} color={colors.primary} />
        <View style={tw`flex-row flex-wrap justify-between gap-x-3`}>
          <Text variant="secondary" color="textSecondary">
            {shareText}
          </Text>
          <Text variant="secondary" color="textSecondary" style={tw`shrink`}>
            {valueText}
          </Text>
        </View>
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

interface LabelBreakdownProps {
  labelKind: 'source' | 'category';
  summaries: readonly LabelSummary[];
  /** `labelId` is null for the row of leads without a label. */
  onSelect: (labelId: string | null) => void;
}

/** The conversion rate and converted value of each source or category. */
export function LabelBreakdown({ labelKind, summaries, onSelect }: LabelBreakdownProps): ReactNode {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const nextRowCount = Math.min(summaries.length - rowCount, ROW_COUNT_INCREMENT);
  return (
    <>
      <SectionHeader title={`Conversion by ${labelKind}`} />
      <RowCard>
        {summaries.slice(0, rowCount).map((summary) => (
          <LabelSummaryRow
            key={summary.label?.id ?? ''}
            name={summary.label?.name ?? `No ${labelKind}`}
            summary={summary}
            onPress={() => onSelect(summary.label?.id ?? null)}
          />
        ))}
        {nextRowCount > 0 && (
          <Button
            variant="text"
            isCompact
            label={`Show ${formatInteger(nextRowCount)} more`}
            onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
          />
        )}
      </RowCard>
    </>
  );
}

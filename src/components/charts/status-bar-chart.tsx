import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatCount, formatInteger } from '@/domain/count-format';
import { STATUS_NAMES, type LeadStatus } from '@/domain/lead';
import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { HorizontalBar } from './horizontal-bar';
import { estimateMaxTextWidth } from './text-width';

interface StatusCount {
  status: LeadStatus;
  leadCount: number;
}

interface StatusBarProps extends StatusCount {
  maxCount: number;
}

function StatusCountBar({ status, leadCount, maxCount }: StatusBarProps): ReactNode {
  const { tw, statusColors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const nameWidth = estimateMaxTextWidth(Object.values(STATUS_NAMES), 'secondary', fontScale);
  const countWidth = estimateMaxTextWidth([formatInteger(maxCount)], 'label', fontScale);
  const bar = <HorizontalBar fraction={leadCount / maxCount} color={statusColors[status].bar} />;
  return (
    <View style={tw`flex-1 gap-1 py-1.5`}>
      <View style={tw`flex-row items-center justify-between`}>
        <Text variant="secondary" style={!isTextLarge && { minWidth: nameWidth }}>
          {STATUS_NAMES[status]}
        </Text>
        {!isTextLarge && <View style={tw`flex-1`}>{bar}</View>}
        <Text variant="label" style={[tw`text-right`, { minWidth: countWidth + 12 }]}>
          {formatInteger(leadCount)}
        </Text>
      </View>
      {isTextLarge && bar}
    </View>
  );
}

interface StatusBarChartProps {
  counts: readonly StatusCount[];
  /** Makes each row a button. */
  onSelect?: (status: LeadStatus) => void;
}

/** One horizontal bar for each status, scaled to the highest count. */
export function StatusBarChart({ counts, onSelect }: StatusBarChartProps): ReactNode {
  const { tw } = useTheme();
  const maxCount = Math.max(1, ...counts.map(({ leadCount }) => leadCount));
  return (
    <Card style={tw.style('px-0', onSelect ? 'py-1' : 'py-2.5')}>
      {counts.map(({ status, leadCount }) => {
        const label = `${STATUS_NAMES[status]}, ${formatCount(leadCount, 'lead')}`;
        const bar = <StatusCountBar status={status} leadCount={leadCount} maxCount={maxCount} />;
        return onSelect ? (
          <Touchable
            key={status}
            label={label}
            onPress={() => onSelect(status)}
            style={tw`min-h-11 flex-row items-center gap-2 px-4`}
          >
            {bar}
            <Icon name="chevron-forward" size={18} color="textSecondary" />
          </Touchable>
        ) : (
          <View key={status} accessible aria-label={label} style={tw`flex-row px-4`}>
            {bar}
          </View>
        );
      })}
    </Card>
  );
}

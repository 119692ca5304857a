import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FigureText } from '@/components/charts/figure-text';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { formatCount, formatInteger } from '@/domain/count-format';
import type { Analytics } from '@/domain/figures/analytics';
import { formatDayCount, formatRate } from '@/domain/figures/figure-format';
import { useMoneyFormatter } from '@/hooks/use-formatters';
import { useTheme } from '@/theme/theme';

interface FigureTileProps {
  name: string;
  value: string;
  caption: string;
}

function FigureTile({ name, value, caption }: FigureTileProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`min-w-1/2 max-w-full grow px-1.5`}>
      <Card accessible aria-label={`${name}, ${value}, ${caption}`} style={tw`grow py-3.5 pr-2`}>
        <Text variant="secondary" color="textSecondary">
          {name}
        </Text>
        <FigureText>{value}</FigureText>
        <Text variant="secondary" color="textSecondary">
          {caption}
        </Text>
      </Card>
    </View>
  );
}

/** Two tiles side by side, or stacked if one needs more than half the width. */
function TilePair({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return <View style={tw`-mx-1.5 flex-row flex-wrap gap-y-3`}>{children}</View>;
}

export function FigureTiles({ analytics }: { analytics: Analytics }): ReactNode {
  const formatMoney = useMoneyFormatter();
  const { added, closed } = analytics;
  const { converted: wonCount, lost: lostCount } = closed.statusCounts;
  return (
    <>
      <TilePair>
        <FigureTile
          name="Win rate"
          value={formatRate(closed.winRate)}
          caption={`${formatInteger(wonCount)} won · ${formatInteger(lostCount)} lost`}
        />
        <FigureTile
          name="Conversion rate"
          value={formatRate(added.conversionRate)}
          caption={`${formatInteger(added.statusCounts.converted)} of ${formatInteger(added.leadCount)} added`}
        />
      </TilePair>
      <TilePair>
        <FigureTile
          name="Time to convert"
          value={formatDayCount(closed.medianDaysToConvert)}
          caption="median"
        />
        <FigureTile
          name="Converted value"
          value={formatMoney(closed.convertedValue)}
          caption={`${formatCount(wonCount, 'lead')} won`}
        />
      </TilePair>
    </>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FigureText } from '@/components/charts/figure-text';
import { HeroCard } from '@/components/ui/hero-card';
import { Text } from '@/components/ui/text';
import { formatConvertedShare, formatRate } from '@/domain/figures/figure-format';
import type { LeadSummary } from '@/domain/figures/lead-summary';
import { useMoneyFormatter } from '@/hooks/use-formatters';
import { useTheme } from '@/theme/theme';

function ValueTotal({ name, amount }: { name: string; amount: number }): ReactNode {
  const { tw } = useTheme();
  const formatMoney = useMoneyFormatter();
  const amountText = formatMoney(amount);
  return (
    <View accessible aria-label={`${name}, ${amountText}`} style={tw`min-w-1/2 max-w-full pr-2`}>
      <Text variant="secondary" color="onHeroSecondary">
        {name}
      </Text>
      <FigureText color="onHero">{amountText}</FigureText>
    </View>
  );
}

export function ConversionCard({ summary }: { summary: LeadSummary }): ReactNode {
  const { tw, colors } = useTheme();
  const hasLeads = summary.leadCount > 0;
  const rateText = formatRate(summary.conversionRate);
  const caption = hasLeads ? formatConvertedShare(summary) : 'Shows once you have a lead';
  return (
    <HeroCard>
      <View accessible aria-label={`Conversion rate, ${rateText}, ${caption}`}>
        <Text variant="secondary" color="onHeroSecondary">
          Conversion rate
        </Text>
        <View style={hasLeads && tw`flex-row flex-wrap items-baseline gap-x-2.5`}>
          <Text variant="hero" color="onHero">
            {rateText}
          </Text>
          <Text variant="secondary" color="onHeroSecondary">
            {caption}
          </Text>
        </View>
      </View>
      {hasLeads && (
        <View
          style={[
            tw`mt-2 flex-row flex-wrap gap-y-2 border-t pt-3`,
            { borderColor: colors.heroDivider },
          ]}
        >
          <ValueTotal name="Open value" amount={summary.openValue} />
          <ValueTotal name="Converted value" amount={summary.convertedValue} />
        </View>
      )}
    </HeroCard>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatInteger } from '@/domain/count-format';
import { useTheme } from '@/theme/theme';

import { Text } from './text';
import { Touchable, type PressHandler } from './touchable';

interface SectionHeaderProps {
  title: string;
  count?: number;
  tone?: 'primary' | 'error';
  action?: { label: string; onPress: PressHandler };
}

export function SectionHeader({
  title,
  count,
  tone = 'primary',
  action,
}: SectionHeaderProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`min-h-6 flex-row items-center gap-2`}>
      <View style={tw.style(`h-3.5 w-[3px] rounded-full bg-${tone}`)} />
      <Text
        role="heading"
        variant="section"
        color={tone === 'error' ? 'error' : 'text'}
        style={tw`shrink`}
      >
        {count === undefined ? title : `${title} · ${formatInteger(count)}`}
      </Text>
      <View style={tw`h-px flex-1 bg-border`} />
      {action && (
        <Touchable
          label={action.label}
          onPress={action.onPress}
          style={tw`-my-2.5 min-h-11 min-w-11 justify-center`}
        >
          <Text variant="label" color="primary" maxFontSizeMultiplier={1.5} style={tw`text-right`}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

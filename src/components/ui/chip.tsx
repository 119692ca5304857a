import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type PressHandler } from './touchable';

interface ChipProps {
  label: string;
  onPress: PressHandler;
  isSelected?: boolean;
  trailingIcon?: IconName;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

/** 36 points high, inside a touch target of 44. */
export function Chip(props: ChipProps): ReactNode {
  const { label, onPress, isSelected = false, trailingIcon, accessibilityLabel = label } = props;
  const { tw } = useTheme();
  const color = isSelected ? 'primary' : 'text';
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={onPress}
      aria-selected={isSelected}
      style={tw`max-w-full py-1`}
    >
      <View
        style={tw.style(
          'min-h-9 flex-row items-center gap-0.5 rounded-[24px] border py-1',
          trailingIcon ? 'pl-2.5 pr-1.5' : 'px-3',
          isSelected ? 'border-primary bg-primary-container' : 'border-chip-border bg-surface',
        )}
      >
        <Text variant="label" color={color} numberOfLines={2} style={tw`shrink`}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

/** Lays chips out in wrapping rows. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const { tw } = useTheme();
  return <View style={tw`-my-1 flex-row flex-wrap gap-x-2`}>{children}</View>;
}

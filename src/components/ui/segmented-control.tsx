import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { Icon } from './icon';
import type { Option } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  /** What a screen reader announces for the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>(props: SegmentedControlProps<Value>): ReactNode {
  const { label, options, value, onChange } = props;
  const { tw } = useTheme();
  const isTextLarge = useIsTextLarge();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={tw`flex-row flex-wrap rounded-xl bg-track p-1`}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            hitSlop={{ top: 4, bottom: 4 }}
            style={tw.style(
              'min-h-9 min-w-11 grow flex-row items-center justify-center gap-1.5 rounded-lg px-1 py-1',
              isTextLarge && 'min-h-11 px-3',
              isSelected && 'bg-raised shadow-sm',
            )}
          >
            {option.icon && <Icon name={option.icon} size={15} color={color} />}
            <Text variant="label" color={color}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

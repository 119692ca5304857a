import type { ReactNode } from 'react';
import { ActivityIndicator, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable, type PressHandler } from './touchable';

const VARIANTS = {
  primary: { classNames: 'bg-primary', color: 'onPrimary' },
  tonal: { classNames: 'bg-primary-container', color: 'primary' },
  outline: { classNames: 'bg-primary-container border border-primary', color: 'primary' },
  danger: { classNames: 'bg-error', color: 'onError' },
  text: { classNames: 'min-h-11', color: 'primary' },
  quiet: { classNames: 'min-h-11', color: 'textSecondary' },
  dangerText: { classNames: 'min-h-11', color: 'error' },
} satisfies Record<string, { classNames: string; color: ColorName }>;

export type ButtonVariant = keyof typeof VARIANTS;

interface ButtonProps {
  label: string;
  onPress: PressHandler;
  variant?: ButtonVariant;
  icon?: IconName;
  /** 44 points high instead of 52. */
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps): ReactNode {
  const { label, onPress, variant = 'primary', icon, isCompact, isDisabled, isBusy, style } = props;
  const { tw, colors } = useTheme();
  const { classNames, color } = VARIANTS[variant];
  const sizeClassNames = isCompact ? 'min-h-11 gap-1.5 px-3.5' : 'min-h-13 gap-2 px-5';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        tw.style(
          'flex-row items-center justify-center rounded-[26px] py-2',
          sizeClassNames,
          classNames,
        ),
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[color]} />}
      {icon && !isBusy && <Icon name={icon} size={isCompact ? 17 : 20} color={color} />}
      <Text
        variant={isCompact ? 'bodyStrong' : 'rowTitle'}
        color={color}
        style={tw`shrink text-center`}
      >
        {label}
      </Text>
    </Touchable>
  );
}

import type { ReactNode } from 'react';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

import { Icon, type IconName } from './icon';
import { Touchable, type PressHandler } from './touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: PressHandler;
  color?: ColorName;
  /** `square` is the header button; `plain` has no background. */
  variant?: 'square' | 'plain';
  size?: number;
  /** Set for a button that toggles. */
  isSelected?: boolean;
  isDisabled?: boolean;
}

export function IconButton(props: IconButtonProps): ReactNode {
  const { icon, label, onPress, color, variant = 'square', size = 22, isSelected } = props;
  const { tw } = useTheme();
  return (
    <Touchable
      label={label}
      onPress={onPress}
      aria-selected={isSelected}
      disabled={props.isDisabled}
      style={tw.style(
        'h-11 w-11 items-center justify-center rounded-xl',
        variant === 'square' && 'border border-border bg-surface',
        isSelected && 'border-primary bg-primary-container',
      )}
    >
      <Icon name={icon} size={size} color={isSelected ? 'primary' : color} />
    </Touchable>
  );
}

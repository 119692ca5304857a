import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { Icon, IconTile, type IconName, type Tone } from './icon';
import { Text } from './text';
import { Touchable, type PressHandler, type TouchableProps } from './touchable';

interface ListRowProps extends Pick<TouchableProps, 'role' | 'aria-checked'> {
  title: string;
  subtitle?: string;
  /** Shown at the end of the row, before `trailing`. */
  value?: string;
  icon?: IconName;
  tone?: Tone;
  /** Defaults to a chevron on a row that has `onPress`. */
  trailing?: ReactNode;
  onPress?: PressHandler;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, value, icon, tone, trailing, onPress, ...accessibilityProps } = props;
  const { tw } = useTheme();
  const isTextLarge = useIsTextLarge();
  const style = tw`min-h-14 flex-row items-center gap-3 px-4 py-2`;
  const valueText = value ? (
    <Text
      variant="secondary"
      color="textSecondary"
      style={!isTextLarge && tw`max-w-[45%] text-right`}
    >
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <View style={tw`flex-1`}>
        <Text variant="bodyMedium" color={tone === 'error' ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {isTextLarge && valueText}
      </View>
      {!isTextLarge && valueText}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />)}
    </>
  );
  if (!onPress) return <View style={style}>{content}</View>;
  const label = [title, subtitle, value].filter(Boolean).join(', ');
  return (
    <Touchable label={label} onPress={onPress} style={style} {...accessibilityProps}>
      {content}
    </Touchable>
  );
}

interface CheckRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'value' | 'icon'> {
  role: 'radio' | 'checkbox';
  isChecked: boolean;
  onPress: PressHandler;
}

const CHECK_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

export function CheckRow({ isChecked, ...props }: CheckRowProps): ReactNode {
  const iconName = CHECK_ICONS[props.role][isChecked ? 'checked' : 'unchecked'];
  const icon = <Icon name={iconName} size={24} color={isChecked ? 'primary' : 'inputBorder'} />;
  return <ListRow {...props} aria-checked={isChecked} trailing={icon} />;
}

import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '@/theme/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';

interface SwitchRowProps {
  label: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, icon, value, onChange }: SwitchRowProps): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`min-h-11 flex-row items-center gap-2.5`}>
      {icon && <Icon name={icon} color="primary" />}
      <Text aria-hidden variant="bodyMedium" style={tw`flex-1`}>
        {label}
      </Text>
      <Switch
        // Unlike `View`, `Switch` does not translate `aria-label` for the phone.
        accessibilityLabel={label}
        accessible
        style={tw`self-center`}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.primary, false: colors.inputBorder }}
        thumbColor={colors.switchThumb}
        hitSlop={8}
      />
    </View>
  );
}

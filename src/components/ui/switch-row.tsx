import type { ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { useTheme } from '@/theme/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, icon, value, onChange }: SwitchRowProps): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <View style={tw`flex-row items-center gap-2.5`}>
      {/* Extends the touch target to the whole row. Screen readers use the switch itself. */}
      <Touchable
        aria-hidden
        label={label}
        onPress={() => onChange(!value)}
        style={tw`min-h-11 flex-1 flex-row items-center gap-2.5`}
      >
        {icon && <Icon name={icon} color="primary" />}
        <Text variant="bodyMedium" style={tw`flex-1`}>
          {label}
        </Text>
      </Touchable>
      <Switch
        // Unlike `View`, `Switch` does not translate `aria-label` for the phone.
        accessibilityLabel={label}
        accessible
        style={tw`self-center`}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.primary, false: colors.inputBorder }}
        thumbColor={colors.switchThumb}
      />
    </View>
  );
}

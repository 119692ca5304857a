import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { Icon, type IconName, type Tone } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable, type PressHandler } from './touchable';

interface BannerProps {
  tone: Tone;
  icon: IconName;
  title: string;
  message?: string;
  action?: { label: string; onPress: PressHandler };
  onDismiss?: PressHandler;
}

export function Banner({ tone, icon, title, message, action, onDismiss }: BannerProps): ReactNode {
  const { tw } = useTheme();
  const isActionBelow = useIsTextLarge() || onDismiss !== undefined;
  const actionButton = action && (
    <Touchable
      label={action.label}
      onPress={action.onPress}
      style={tw.style('min-h-11 min-w-11 justify-center', isActionBelow && '-mb-2 self-start')}
    >
      <Text variant="bodyStrong" color={tone}>
        {action.label}
      </Text>
    </Touchable>
  );
  return (
    <View
      style={tw.style(`flex-row items-center gap-3 rounded-2xl bg-${tone}-container px-4 py-3`)}
    >
      <Icon name={icon} size={22} color={tone} />
      <View style={tw`flex-1`}>
        <Text variant="bodyStrong" color={tone}>
          {title}
        </Text>
        {message ? (
          <Text variant="secondary" color={tone}>
            {message}
          </Text>
        ) : null}
        {isActionBelow && actionButton}
      </View>
      {!isActionBelow && actionButton}
      {onDismiss && (
        <View style={tw`-mr-3 -mt-2 self-start`}>
          <IconButton
            variant="plain"
            icon="close"
            size={20}
            color={tone}
            label="Dismiss"
            onPress={onDismiss}
          />
        </View>
      )}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/theme';

import { Card } from './card';
import { IconTile, type IconName, type Tone } from './icon';
import { Text } from './text';

interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** The card for a screen that has no content, no matches or an error. */
export function EmptyState({ icon, tone, title, message, children }: EmptyStateProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Card style={tw`gap-2 p-6`}>
      <View style={tw`mb-1 self-center rounded-full bg-background p-3`}>
        <IconTile name={icon} tone={tone} size={96} shape="circle" />
      </View>
      <Text role="heading" variant="heading" style={tw`text-center`}>
        {title}
      </Text>
      <Text color="textSecondary" style={tw`text-center`}>
        {message}
      </Text>
      {children && <View style={tw`mt-3 gap-2.5`}>{children}</View>}
    </Card>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { STATUS_NAMES, type LeadStatus } from '@/domain/lead';
import { useTheme } from '@/theme/theme';

export function StatusPill({ status }: { status: LeadStatus }): ReactNode {
  const { tw, statusColors } = useTheme();
  const { text, container } = statusColors[status];
  return (
    <View
      accessible
      aria-label={`Status: ${STATUS_NAMES[status]}`}
      style={[
        tw`flex-row items-center gap-1.5 rounded-full px-2.5 py-1`,
        { backgroundColor: container },
      ]}
    >
      <View style={[tw`h-1.5 w-1.5 rounded-full`, { backgroundColor: text }]} />
      <Text variant="caption" style={{ color: text }}>
        {STATUS_NAMES[status]}
      </Text>
    </View>
  );
}

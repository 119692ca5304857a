import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/theme/theme';

interface ProgressBarProps {
  label: string;
  percent: number;
}

/** The spinner keeps moving while the system reads or writes a file, which reports no progress. */
export function ProgressBar({ label, percent }: ProgressBarProps): ReactNode {
  const { tw, colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={tw`flex-row items-center gap-3`}
    >
      <View style={tw`h-2.5 flex-1 overflow-hidden rounded-full bg-track`}>
        <View style={[tw`h-full rounded-full bg-primary`, { width: `${percent}%` }]} />
      </View>
      <ActivityIndicator aria-hidden color={colors.primary} />
    </View>
  );
}

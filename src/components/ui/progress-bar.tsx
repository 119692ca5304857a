import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useTheme } from '@/theme/theme';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
}

/** The spinner is animated natively, so it keeps moving while a parser blocks JavaScript. */
export function ProgressBar({ label, fraction }: ProgressBarProps): ReactNode {
  const { tw, colors } = useTheme();
  const percent = Math.round(fraction * 100);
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

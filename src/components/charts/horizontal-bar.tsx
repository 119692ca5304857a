import type { ReactNode } from 'react';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '@/theme/theme';

const HEIGHT = 10;
/** Keeps a small nonzero value visible. */
const MIN_FRACTION = 0.03;

interface HorizontalBarProps {
  /** From 0 to 1. */
  fraction: number;
  color: string;
}

/** Decorative: the enclosing row carries the accessibility label. */
export function HorizontalBar({ fraction, color }: HorizontalBarProps): ReactNode {
  const { colors } = useTheme();
  const width = `${Math.max(fraction, MIN_FRACTION) * 100}%`;
  return (
    <Svg width="100%" height={HEIGHT}>
      <Rect width="100%" height={HEIGHT} rx={HEIGHT / 2} fill={colors.track} />
      {fraction > 0 && <Rect width={width} height={HEIGHT} rx={HEIGHT / 2} fill={color} />}
    </Svg>
  );
}

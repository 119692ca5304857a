import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';
import { TEXT_STYLES, type TextVariant } from '@/theme/typography';

const MAX_FONT_SCALE = 2;
/** Display sizes are already large, so they grow less than body text. */
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = {
  hero: 1.3,
  title: 1.3,
  screenTitle: 1.3,
  heading: 1.5,
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({ variant = 'body', color = 'text', style, ...props }: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? MAX_FONT_SCALE}
      style={[TEXT_STYLES[variant], { color: colors[color] }, style]}
      {...props}
    />
  );
}

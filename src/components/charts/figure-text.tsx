import type { ReactNode } from 'react';

import { Text } from '@/components/ui/text';
import type { ColorName } from '@/theme/colors';

const MAX_HEADING_LENGTH = 13;

interface FigureTextProps {
  color?: ColorName;
  children: string;
}

/** A prominent number. A long one is set smaller, so that it stays on one line. */
export function FigureText({ color, children }: FigureTextProps): ReactNode {
  const variant = children.length > MAX_HEADING_LENGTH ? 'rowTitle' : 'heading';
  return (
    <Text variant={variant} color={color} maxFontSizeMultiplier={1.4}>
      {children}
    </Text>
  );
}

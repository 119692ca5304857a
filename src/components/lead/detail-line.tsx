import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import type { TextProps } from 'react-native';

import { Text } from '@/components/ui/text';

interface DetailLineProps extends Pick<TextProps, 'numberOfLines' | 'selectable'> {
  /** Empty parts are omitted. With none left, nothing is rendered. */
  parts: (string | false | undefined)[];
}

export function DetailLine({ parts, ...textProps }: DetailLineProps): ReactNode {
  const text = compact(parts).join(' · ');
  if (!text) return null;
  return (
    <Text variant="secondary" color="textSecondary" {...textProps}>
      {text}
    </Text>
  );
}

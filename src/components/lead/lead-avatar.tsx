import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/theme/theme';

/** Returns the first letters of the first and the last word that start with a letter. */
function getInitials(name: string): string {
  const letters = name.split(' ').flatMap((word) => /^\p{L}/u.exec(word)?.[0] ?? []);
  return [letters.shift(), letters.pop()].join('').toUpperCase();
}

export function LeadAvatar({ name, size = 40 }: { name: string; size?: number }): ReactNode {
  const { tw } = useTheme();
  const initials = getInitials(name);
  return (
    <View
      aria-hidden
      style={[
        tw`items-center justify-center rounded-full bg-primary-container`,
        { width: size, height: size },
      ]}
    >
      {initials ? (
        <Text
          variant="rowTitle"
          color="primary"
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * 0.35 }}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size / 2} color="primary" />
      )}
    </View>
  );
}

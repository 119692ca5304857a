import { Ionicons, type IoniconsIconName } from '@react-native-vector-icons/ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

export type IconName = IoniconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: screen readers skip it, so the enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'text' }: IconProps): ReactNode {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} />;
}

export type Tone = 'primary' | 'warning' | 'error';

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  shape?: 'circle' | 'square';
}

/** An icon on a tinted background. */
export function IconTile(props: IconTileProps): ReactNode {
  const { name, tone = 'primary', size = 36, shape = 'square' } = props;
  const { tw, colors } = useTheme();
  const borderRadius = shape === 'circle' ? size / 2 : 10;
  const backgroundColor = colors[`${tone}Container`];
  return (
    <View
      style={[
        tw`items-center justify-center`,
        { width: size, height: size, borderRadius, backgroundColor },
      ]}
    >
      <Icon name={name} size={size / 2} color={tone} />
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/theme/theme';

/** The green card with two rings. Text on it uses `onHero` and `onHeroSecondary`. */
export function HeroCard({ children }: { children: ReactNode }): ReactNode {
  const { tw, colors } = useTheme();
  const ringStyle = [tw`absolute rounded-full border-[16px]`, { borderColor: colors.heroRing }];
  return (
    <View style={tw`overflow-hidden rounded-2xl bg-hero-surface p-4`}>
      <View style={[ringStyle, tw`-right-12 -top-18 h-51 w-51`]} />
      <View style={[ringStyle, tw`-right-2 -top-8 h-31 w-31`]} />
      {children}
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { RowCard } from '@/components/ui/card';
import { SectionHeader } from '@/components/ui/section-header';
import { useTheme } from '@/theme/theme';

interface SettingsSectionProps {
  title: string;
  /** `ListRow` elements. */
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactNode {
  const { tw } = useTheme();
  return (
    <View style={tw`gap-2`}>
      <SectionHeader title={title} />
      <RowCard>{children}</RowCard>
    </View>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { HeroCard } from '@/components/ui/hero-card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { describeLastBackup } from '@/domain/backup-status';
import { countRecords } from '@/domain/collection';
import { formatCount } from '@/domain/count-format';
import { useDatabase, useNow } from '@/hooks/use-app-state';
import { useTheme } from '@/theme/theme';

export function PrivacyCard(): ReactNode {
  const { tw } = useTheme();
  const { leads, settings } = useDatabase();
  const now = useNow();
  return (
    <HeroCard>
      <View accessible style={tw`flex-row items-center gap-3`}>
        <Icon name="shield-checkmark" size={32} color="onHero" />
        <View style={tw`flex-1 gap-0.5`}>
          <Text variant="rowTitle" color="onHero">
            Your data stays on this phone
          </Text>
          <Text variant="secondary" color="onHeroSecondary">
            {`${formatCount(countRecords(leads), 'lead')} · ${describeLastBackup(settings, now)}`}
          </Text>
        </View>
      </View>
    </HeroCard>
  );
}

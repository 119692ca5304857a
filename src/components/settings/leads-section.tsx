import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { formatInteger } from '@/domain/count-format';
import { useDatabase } from '@/hooks/use-app-state';
import { useAppNavigation } from '@/navigation/use-app-navigation';

import { LABEL_TEXTS } from './label-texts';
import { SettingsSection } from './settings-section';

export function LeadsSection(): ReactNode {
  const navigation = useAppNavigation();
  const database = useDatabase();
  return (
    <SettingsSection title="Leads">
      {(['sources', 'categories'] as const).map((collectionName) => (
        <ListRow
          key={collectionName}
          icon={LABEL_TEXTS[collectionName].icon}
          title={upperFirst(LABEL_TEXTS[collectionName].plural)}
          value={formatInteger(database[collectionName].length)}
          onPress={() => navigation.navigate('Labels', { collectionName })}
        />
      ))}
      <ListRow
        icon="cash-outline"
        title="Currency"
        value={database.settings.currency}
        onPress={() => navigation.navigate('Currency')}
      />
    </SettingsSection>
  );
}

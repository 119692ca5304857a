import type { ReactNode } from 'react';

import { useChoiceSheet } from '@/components/ui/choice-sheet';
import { ListRow } from '@/components/ui/list-row';
import type { Option } from '@/components/ui/option';
import { updateSettings } from '@/domain/operations/settings-operations';
import type { Appearance } from '@/domain/settings';
import { useAppState } from '@/hooks/use-app-state';
import { useCommit } from '@/hooks/use-commit';
import { useServices } from '@/hooks/use-services';

import { SettingsSection } from './settings-section';

const APPEARANCE_OPTIONS: Option<Appearance>[] = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export function AppSection(): ReactNode {
  const { system } = useServices();
  const currentAppearance = useAppState((state) => state.database.settings.appearance);
  const commit = useCommit();
  const openChoiceSheet = useChoiceSheet();

  function openAppearancePicker(): void {
    openChoiceSheet({
      title: 'Appearance',
      options: APPEARANCE_OPTIONS,
      value: currentAppearance,
      onChoose: (appearance) => commit(updateSettings({ appearance })),
    });
  }

  return (
    <SettingsSection title="App">
      <ListRow
        icon="contrast-outline"
        title="Appearance"
        value={APPEARANCE_OPTIONS.find(({ value }) => value === currentAppearance)?.label}
        onPress={openAppearancePicker}
      />
      <ListRow icon="information-circle-outline" title="Version" value={system.appVersion} />
    </SettingsSection>
  );
}

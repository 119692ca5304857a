import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EXPORT_FORMATS } from '@/components/backup/export-formats';
import { RestoreBackupButton } from '@/components/backup/restore-backup-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { showErrorToast } from '@/components/ui/toast';
import { useDialogs } from '@/components/ui/use-dialogs';
import { formatCount } from '@/domain/count-format';
import { createDatabase } from '@/domain/database';
import { useExport } from '@/hooks/backup/use-export';
import { useAppState, useStore } from '@/hooks/use-app-state';
import { useTheme } from '@/theme/theme';

function RetryButton(): ReactNode {
  const store = useStore();
  const { runWithProgress } = useDialogs();

  async function retryLoad(): Promise<void> {
    await runWithProgress('Opening your data', () => store.load());
    if (store.state.getState().loadStatus !== 'ready') showErrorToast('Still can’t open your data');
  }

  return <Button icon="refresh" label="Try again" onPress={retryLoad} />;
}

function SalvageButton(): ReactNode {
  const store = useStore();
  const exportFile = useExport();
  const { inform, runWithProgress } = useDialogs();
  const format = EXPORT_FORMATS.salvage;

  async function exportReadableData(): Promise<void> {
    const dataSet = await runWithProgress('Reading your data', () =>
      store.readSalvageableData(),
    ).catch(() => undefined);
    if (!dataSet || dataSet.leads.length === 0) {
      return inform(
        'No leads could be read',
        'Restart your phone and try again, or restore a backup.',
      );
    }
    const counts = `${formatCount(dataSet.leads.length, 'lead')} and ${formatCount(dataSet.notes.length, 'note')}`;
    const description = `Found ${counts}. ${format.description}`;
    exportFile({ ...format, description }, createDatabase(dataSet));
  }

  return <Button variant="tonal" label={format.title} onPress={exportReadableData} />;
}

/** Shown instead of the navigator when the stored data cannot be loaded. */
export function RecoveryScreen(): ReactNode {
  const { tw } = useTheme();
  const isNewerVersion = useAppState((state) => state.loadStatus === 'newer-version');
  return (
    <Screen>
      <View style={tw`grow justify-center pt-4`}>
        {isNewerVersion ? (
          <EmptyState
            icon="arrow-up-circle"
            title="Update Leadline"
            message="Your data was saved by a newer version of the app. It is safe: update Leadline to open it."
          >
            <RetryButton />
          </EmptyState>
        ) : (
          <EmptyState
            icon="warning"
            tone="warning"
            title="Couldn’t open your data"
            message="Leadline hasn’t changed or deleted anything. Don’t uninstall it: that would erase what is still here."
          >
            <RetryButton />
            <SalvageButton />
            <RestoreBackupButton />
          </EmptyState>
        )}
      </View>
    </Screen>
  );
}

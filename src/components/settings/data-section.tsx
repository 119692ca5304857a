import type { ReactNode } from 'react';

import { EXPORT_FORMATS } from '@/components/backup/export-formats';
import { getUndoableRestoreTime } from '@/components/backup/undoable-restore';
import { ListRow } from '@/components/ui/list-row';
import { useExport } from '@/hooks/backup/use-export';
import { useRestore } from '@/hooks/backup/use-restore';
import { useAppState, useNow } from '@/hooks/use-app-state';
import { useDateFormatter } from '@/hooks/use-formatters';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { REPLACED_DATA_RETENTION_MS } from '@/storage/database-storage';

import { SettingsSection } from './settings-section';

export function DataSection(): ReactNode {
  const navigation = useAppNavigation();
  const now = useNow();
  const restoreTime = useAppState(getUndoableRestoreTime);
  const { formatDayAndTime } = useDateFormatter();
  const exportFile = useExport();
  const { restoreBackup, undoRestore } = useRestore();
  const { backup, csv, json } = EXPORT_FORMATS;

  return (
    <SettingsSection title="Your data">
      <ListRow icon="archive-outline" title={backup.title} onPress={() => exportFile(backup)} />
      <ListRow icon="refresh-outline" title="Restore backup" onPress={restoreBackup} />
      {restoreTime !== undefined && (
        <ListRow
          icon="arrow-undo-outline"
          title="Undo restore"
          subtitle={`Until ${formatDayAndTime(restoreTime + REPLACED_DATA_RETENTION_MS, now)}`}
          onPress={undoRestore}
        />
      )}
      <ListRow
        icon="download-outline"
        title="Import leads"
        onPress={() => navigation.navigate('Import')}
      />
      <ListRow icon="grid-outline" title={csv.title} onPress={() => exportFile(csv)} />
      <ListRow icon="code-slash-outline" title={json.title} onPress={() => exportFile(json)} />
    </SettingsSection>
  );
}

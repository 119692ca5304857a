import upperFirst from 'lodash/upperFirst';
import type { ReactNode } from 'react';

import { Banner } from '@/components/ui/banner';
import { describeLastBackup, isBackupSuggestionDue } from '@/domain/backup-status';
import { dismissBackupSuggestion } from '@/domain/operations/settings-operations';
import { useExport } from '@/hooks/backup/use-export';
import { useAppState, useNow } from '@/hooks/use-app-state';
import { useCommit } from '@/hooks/use-commit';

import { EXPORT_FORMATS } from './export-formats';

/** Renders nothing unless a backup is due. */
export function BackupSuggestion(): ReactNode {
  const settings = useAppState((state) => state.database.settings);
  const now = useNow();
  const commit = useCommit();
  const exportFile = useExport();
  if (!isBackupSuggestionDue(settings, now)) return null;

  return (
    <Banner
      tone="warning"
      icon="archive-outline"
      title="Time for a backup"
      message={`${upperFirst(describeLastBackup(settings, now))}. Your recent work is only on this phone.`}
      action={{ label: 'Create backup', onPress: () => exportFile(EXPORT_FORMATS.backup) }}
      onDismiss={() => commit(dismissBackupSuggestion())}
    />
  );
}

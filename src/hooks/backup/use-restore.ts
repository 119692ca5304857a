import { useDialogs } from '@/components/ui/use-dialogs';
import { BackupError } from '@/formats/backup/backup-error';
import { readBackupFile, type Backup } from '@/formats/backup/parse-backup';
import { useStore } from '@/hooks/use-app-state';
import { useDateFormatter } from '@/hooks/use-formatters';
import { useServices } from '@/hooks/use-services';

import { useReplaceData } from './use-replace-data';

/** Each flow holds no component state, so it continues after its caller unmounts. */
interface RestoreActions {
  restoreBackup: () => Promise<void>;
  undoRestore: () => Promise<void>;
}

export function useRestore(): RestoreActions {
  const { files } = useServices();
  const store = useStore();
  const { formatDayAndTime } = useDateFormatter();
  const { inform, runWithProgress } = useDialogs();
  const replaceData = useReplaceData();

  /** Resolves to undefined if the user cancels. */
  async function pickBackup(): Promise<Backup | undefined> {
    const file = await files.pickFile();
    if (!file) return undefined;
    return runWithProgress('Checking the backup', (onProgress) =>
      readBackupFile(file, onProgress).finally(() => file.deleteCopy()),
    );
  }

  function reportFileError(error: unknown): Promise<void> {
    return error instanceof BackupError
      ? inform(error.title, `${error.message}\n\nYour data is unchanged.`)
      : inform(
          'Couldn’t open the file',
          'If it is stored online, download it to this phone, then try again.',
        );
  }

  return {
    restoreBackup: async () => {
      const backup = await pickBackup().catch(reportFileError);
      if (!backup) return;
      const backupTime = formatDayAndTime(Date.parse(backup.exportedAt), Date.now());
      await replaceData(backup, `Backup date: ${backupTime}.`);
    },

    undoRestore: async () => {
      const database = await runWithProgress('Reading your earlier data', (onProgress) =>
        store.readReplacedDatabase(onProgress),
      ).catch(() =>
        inform('Couldn’t undo the restore', 'The earlier data can’t be read. Nothing has changed.'),
      );
      if (database) await replaceData(database, 'This goes back to before your last restore.');
    },
  };
}

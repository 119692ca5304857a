import { DestinationSheet, type Destination } from '@/components/backup/destination-sheet';
import {
  createExportedFile,
  EXPORT_FORMATS,
  type ExportFormat,
} from '@/components/backup/export-formats';
import { useOpenOverlay } from '@/components/ui/overlay';
import { showToast } from '@/components/ui/toast';
import { useDialogs } from '@/components/ui/use-dialogs';
import type { Database } from '@/domain/database';
import { recordBackup } from '@/domain/operations/settings-operations';
import { MAX_BACKUP_BYTE_COUNT, MAX_BACKUP_MEGABYTE_COUNT } from '@/formats/backup/parse-backup';
import { useStore } from '@/hooks/use-app-state';
import { useCommit } from '@/hooks/use-commit';
import { useServices } from '@/hooks/use-services';
import type { ExportedFile } from '@/services/files';

/** Asks for a destination, then delivers the file. `database` defaults to the current data. */
type ExportFunction = (format: ExportFormat, database?: Database) => void;

export function useExport(): ExportFunction {
  const { files } = useServices();
  const store = useStore();
  const commit = useCommit();
  const openOverlay = useOpenOverlay();
  const { confirm, inform, runWithProgress } = useDialogs();

  /** Resolves to undefined if the user cancels. */
  async function saveToDirectory(
    format: ExportFormat,
    database: Database,
  ): Promise<ExportedFile | undefined> {
    return runWithProgress(format.progressTitle, async (onProgress) => {
      const file = await createExportedFile(format, database, onProgress);
      onProgress(1);
      if ((await files.saveFile(file)) === 'cancelled') return undefined;
      showToast(`Saved ${file.name}`);
      return file;
    });
  }

  async function openShareSheet(format: ExportFormat, database: Database): Promise<ExportedFile> {
    await files.deleteCachedFiles();
    const file = await runWithProgress(format.progressTitle, (onProgress) =>
      createExportedFile(format, database, onProgress),
    );
    await files.shareFile(file);
    return file;
  }

  /** Resolves to whether `file` counts as a backup. The share sheet does not report its result. */
  async function verifyBackup(file: ExportedFile, destination: Destination): Promise<boolean> {
    if (file.bytes.length > MAX_BACKUP_BYTE_COUNT) {
      await inform(
        'This backup is too large to restore',
        `It holds all your data, but Leadline restores files of up to ${MAX_BACKUP_MEGABYTE_COUNT} MB. Keep it, delete leads you no longer need, and back up again.`,
      );
      return false;
    }
    if (destination === 'directory') return true;
    return confirm({
      title: 'Did you keep a copy?',
      message: 'Leadline can’t see whether the backup was sent or saved.',
      confirmLabel: 'Yes, I have it',
      dismissLabel: 'Not yet',
    });
  }

  async function deliverFile(
    format: ExportFormat,
    database: Database,
    destination: Destination,
  ): Promise<void> {
    const deliver = destination === 'directory' ? saveToDirectory : openShareSheet;
    const file = await deliver(format, database).catch(() =>
      inform(
        'Couldn’t create the file',
        'Your data is unchanged. Check that there is free space, or choose another place, and try again.',
      ),
    );
    if (file && format === EXPORT_FORMATS.backup && (await verifyBackup(file, destination))) {
      await commit(recordBackup(database));
    }
  }

  return (format, database) =>
    void openOverlay(
      <DestinationSheet
        format={format}
        onChoose={(destination) =>
          deliverFile(format, database ?? store.state.getState().database, destination)
        }
      />,
    );
}

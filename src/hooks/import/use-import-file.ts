import { useDialogs } from '@/components/ui/use-dialogs';
import { readImportFile } from '@/formats/import/read-file';
import type { ImportTables } from '@/formats/import/table';
import { useServices } from '@/hooks/use-services';

/** Returns the function that picks and reads a file. It resolves to null if the user cancels. */
export function useImportFile(): () => Promise<{ name: string; tables: ImportTables } | null> {
  const { files } = useServices();
  const { runWithProgress } = useDialogs();
  return async () => {
    const file = await files.pickFile();
    if (!file) return null;
    const tables = await runWithProgress('Reading the file', (onProgress) =>
      readImportFile(file, onProgress),
    ).finally(() => file.deleteCopy());
    return { name: file.name, tables };
  };
}

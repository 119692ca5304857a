import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { showToast } from '@/components/ui/toast';
import { useDialogs } from '@/components/ui/use-dialogs';
import { formatCount } from '@/domain/count-format';
import type { Commit } from '@/domain/operations/operation';
import { countImportedLeads, undoImport } from '@/domain/operations/undo-import';
import { getStageListener } from '@/domain/progress';
import { useCommit } from '@/hooks/use-commit';
import { useSharedInstance } from '@/hooks/use-shared-instance';

export interface CompletedImport {
  listName: string;
  leadCount: number;
  commit: Commit;
}

interface LastImport {
  lastImport: CompletedImport | undefined;
  setLastImport: (completedImport: CompletedImport) => void;
  /** Asks first. Resolves to true if the import was undone. */
  undoLastImport: () => Promise<boolean>;
}

/** Outlives the Import screen, so that the user can look at the leads and still undo. */
function createLastImportStore(): StoreApi<{ lastImport?: CompletedImport }> {
  return createStore(() => ({}));
}

export function useLastImport(): LastImport {
  const lastImportStore = useSharedInstance(createLastImportStore);
  const { lastImport } = useStore(lastImportStore);
  const { confirm, runWithProgress } = useDialogs();
  const commit = useCommit();

  async function undoLastImport(): Promise<boolean> {
    if (!lastImport) return false;
    const isConfirmed = await confirm({
      title: 'Undo this import?',
      message: 'The imported leads are removed, except any that you have edited since.',
      confirmLabel: 'Remove leads',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const undo = await runWithProgress('Undoing the import', (onProgress) =>
      commit(undoImport(lastImport.commit, getStageListener(onProgress, 0, 0.5)), {
        onProgress: getStageListener(onProgress, 0.5, 1),
      }),
    );
    if (!undo) return false;
    const keptCount = countImportedLeads(lastImport.commit, undo.after);
    showToast(
      keptCount > 0
        ? `Import undone · ${formatCount(keptCount, 'edited lead')} kept`
        : 'Import undone',
    );
    lastImportStore.setState({ lastImport: undefined });
    return true;
  }

  return {
    lastImport,
    setLastImport: (completedImport) => lastImportStore.setState({ lastImport: completedImport }),
    undoLastImport,
  };
}

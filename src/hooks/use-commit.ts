import { showErrorToast, showToast } from '@/components/ui/toast';
import type { AsyncOperation, Commit, Operation } from '@/domain/operations/operation';
import { undoCommit } from '@/domain/operations/undo-operation';
import type { ProgressListener } from '@/domain/time-slicing';
import type { AppStore } from '@/store/app-store';

import { useStore } from './use-app-state';

export const SAVE_FAILED_MESSAGE = "Couldn't save — try again";

interface CommitOptions {
  /** Shown in a toast with an Undo button if the operation changed anything. */
  undoMessage?: string;
  undoDetail?: string;
  onProgress?: ProgressListener;
}

/** Resolves to undefined, after telling the user, if the write failed. */
type CommitFunction = (
  operation: Operation | AsyncOperation,
  options?: CommitOptions,
) => Promise<Commit | undefined>;

async function undoWithFeedback(store: AppStore, commit: Commit): Promise<void> {
  try {
    await store.commit(undoCommit(commit));
  } catch {
    const action = { label: 'Undo', onPress: () => undoWithFeedback(store, commit) };
    showErrorToast(SAVE_FAILED_MESSAGE, { action });
  }
}

async function commitWithFeedback(
  store: AppStore,
  operation: Operation | AsyncOperation,
  { undoMessage, undoDetail, onProgress }: CommitOptions = {},
): Promise<Commit | undefined> {
  try {
    const commit = await store.commit(operation, onProgress);
    if (undoMessage && commit.after !== commit.before) {
      const action = { label: 'Undo', onPress: () => undoWithFeedback(store, commit) };
      showToast(undoMessage, { detail: undoDetail, action });
    }
    return commit;
  } catch {
    showErrorToast(SAVE_FAILED_MESSAGE);
    return undefined;
  }
}

export function useCommit(): CommitFunction {
  const store = useStore();
  return (operation, options) => commitWithFeedback(store, operation, options);
}

import { useDialogs } from '@/components/ui/use-dialogs';
import { findLabelByName, type Label, type LabelCollectionName } from '@/domain/label';
import { addLabel, mergeLabel, renameLabel } from '@/domain/operations/label-operations';
import type { Operation } from '@/domain/operations/operation';
import { useAppState } from '@/hooks/use-app-state';
import { useCommit } from '@/hooks/use-commit';

/** Renames `label`, or adds one if it is undefined. Resolves to whether the change was saved. */
type SaveFunction = (label: Label | undefined, name: string) => Promise<boolean>;

/** A rename to the name of another label merges the two, if the user confirms. */
export function useSaveLabel(collectionName: LabelCollectionName): SaveFunction {
  const labels = useAppState((state) => state.database[collectionName]);
  const commit = useCommit();
  const { confirm } = useDialogs();
  const commitOperation = (operation: Operation): Promise<boolean> =>
    commit(operation).then(Boolean);

  return async (label, name) => {
    if (!label) return commitOperation(addLabel(collectionName, name));
    const targetLabel = findLabelByName(labels, name);
    if (!targetLabel || targetLabel.id === label.id) {
      return commitOperation(renameLabel(collectionName, label.id, name));
    }
    const isConfirmed = await confirm({
      title: `Merge into “${targetLabel.name}”?`,
      message: `The leads of “${label.name}” move to “${targetLabel.name}”, and “${label.name}” is deleted. This can’t be undone.`,
      confirmLabel: 'Merge',
    });
    return isConfirmed && commitOperation(mergeLabel(collectionName, label.id, targetLabel.id));
  };
}

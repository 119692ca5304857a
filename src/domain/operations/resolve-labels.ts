import { getLabelKey, type Label } from '@/domain/label';

import type { OperationContext } from './operation';

/** Returns the id of the label for each of `names`, and `labels` with the new ones added. */
export function resolveLabels(
  labels: readonly Label[],
  names: readonly (string | undefined)[],
  context: OperationContext,
): { labels: readonly Label[]; labelIds: (string | undefined)[] } {
  const labelsByKey = new Map(labels.map((label) => [getLabelKey(label.name), label]));
  const newLabels: Label[] = [];
  const labelIds = names.map((name) => {
    if (!name) return undefined;
    const key = getLabelKey(name);
    const existingLabel = labelsByKey.get(key);
    if (existingLabel) return existingLabel.id;
    const label = { id: context.createId(), name };
    labelsByKey.set(key, label);
    newLabels.push(label);
    return label.id;
  });
  return { labels: newLabels.length > 0 ? [...labels, ...newLabels] : labels, labelIds };
}

import { findLabelByName, type Label } from '@/domain/label';

import type { OperationContext } from './operation';

/** Returns the id of the label called `name`, and `labels` with that label added if it is new. */
export function resolveLabel(
  labels: readonly Label[],
  name: string | undefined,
  context: OperationContext,
): { labels: readonly Label[]; labelId?: string } {
  if (!name) return { labels };
  const existingLabel = findLabelByName(labels, name);
  if (existingLabel) return { labels, labelId: existingLabel.id };
  const label = { id: context.createId(), name };
  return { labels: [...labels, label], labelId: label.id };
}

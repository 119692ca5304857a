import { listRecords } from '@/domain/collection';
import { withRecords } from '@/domain/database';
import { findLabelByName, LABEL_FIELDS, type LabelCollectionName } from '@/domain/label';

import type { Operation } from './operation';
import { resolveLabels } from './resolve-labels';

/** Changes nothing if a label called `name` exists. */
export function addLabel(collectionName: LabelCollectionName, name: string): Operation {
  return (database, context) => {
    const { labels } = resolveLabels(database[collectionName], [name], context);
    return labels === database[collectionName]
      ? database
      : { ...database, [collectionName]: labels };
  };
}

/** Throws if another label of the collection is called `name`. */
export function renameLabel(
  collectionName: LabelCollectionName,
  labelId: string,
  name: string,
): Operation {
  return (database) => {
    const labels = database[collectionName];
    const existingLabel = findLabelByName(labels, name);
    if (existingLabel && existingLabel.id !== labelId) {
      throw new Error(`${collectionName} already has a label with name "${name}"`);
    }
    const renamedLabels = labels.map((label) =>
      label.id === labelId ? { ...label, name } : label,
    );
    return { ...database, [collectionName]: renamedLabels };
  };
}

function removeLabel(
  collectionName: LabelCollectionName,
  labelId: string,
  replacementId: string | undefined,
): Operation {
  return (database) => {
    const field = LABEL_FIELDS[collectionName];
    const leads = listRecords(database.leads)
      .filter((lead) => lead[field] === labelId)
      .map((lead) => ({ ...lead, [field]: replacementId }));
    return {
      ...withRecords(database, { leads }),
      [collectionName]: database[collectionName].filter((label) => label.id !== labelId),
    };
  };
}

/** Leaves the leads that use the label with none. */
export function deleteLabel(collectionName: LabelCollectionName, labelId: string): Operation {
  return removeLabel(collectionName, labelId, undefined);
}

/** Moves the leads of `labelId` to `targetLabelId`, which must be another existing label. */
export function mergeLabel(
  collectionName: LabelCollectionName,
  labelId: string,
  targetLabelId: string,
): Operation {
  return (database, context) => {
    if (
      targetLabelId === labelId ||
      !database[collectionName].some(({ id }) => id === targetLabelId)
    ) {
      throw new Error(`targetLabelId ${targetLabelId} is not another label of ${collectionName}`);
    }
    return removeLabel(collectionName, labelId, targetLabelId)(database, context);
  };
}

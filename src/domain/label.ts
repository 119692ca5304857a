export const MAX_LABEL_NAME_LENGTH = 40;

/** A source or a category. */
export interface Label {
  id: string;
  name: string;
}

export type LabelCollectionName = 'sources' | 'categories';

/** The `Lead` field that references each label collection. */
export const LABEL_FIELDS = { sources: 'sourceId', categories: 'categoryId' } as const;

/** Two labels of one collection never have the same key. */
export function getLabelKey(name: string): string {
  return name.trim().normalize().toLowerCase();
}

export function findLabelByName(labels: readonly Label[], name: string): Label | undefined {
  const key = getLabelKey(name);
  return labels.find((label) => getLabelKey(label.name) === key);
}

export function getLabelName(labels: readonly Label[], id: string | undefined): string | undefined {
  return labels.find((label) => label.id === id)?.name;
}

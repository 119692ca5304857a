import type { Label } from './label';

/** Maps label ids to names. The key type admits the absent id of a lead that has no label. */
export function indexLabelNames(labels: readonly Label[]): ReadonlyMap<string | undefined, string> {
  return new Map(labels.map((label) => [label.id, label.name]));
}

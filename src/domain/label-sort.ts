import sortBy from 'lodash/sortBy';

import type { Label } from './label';
import { foldText } from './text';

/** Sorts by name, ignoring case and accents. */
export function sortLabels(labels: readonly Label[]): Label[] {
  return sortBy(labels, (label) => foldText(label.name));
}

import groupBy from 'lodash/groupBy';

import type { Label } from './label';
import { sortLabels } from './label-sort';
import type { Lead } from './lead';

export interface LeadGroup {
  /** Absent for the leads that have no category. */
  category?: Label;
  leads: Lead[];
}

/** Returns the non-empty groups by category name, then the leads with none. Keeps lead order. */
export function groupLeadsByCategory(
  leads: readonly Lead[],
  categories: readonly Label[],
): LeadGroup[] {
  const leadsByCategoryId = new Map(
    Object.entries(groupBy(leads, (lead) => lead.categoryId ?? '')),
  );
  return [...sortLabels(categories), undefined]
    .map((category) => ({ category, leads: leadsByCategoryId.get(category?.id ?? '') ?? [] }))
    .filter((group) => group.leads.length > 0);
}

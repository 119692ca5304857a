import { listLeadsNeedingAttention, type Attention } from './attention';
import { listRecords } from './collection';
import type { Database } from './database';
import type { Label } from './label';
import type { Lead, LeadStatus, Priority } from './lead';
import { toTimestamp } from './timestamp';

/** A lead must match every field, and any one value of a list. An empty list matches every lead. */
export interface LeadFilter {
  statuses: LeadStatus[];
  priorities: Priority[];
  /** `null` matches leads with no source. */
  sourceIds: (string | null)[];
  /** `null` matches leads with no category. */
  categoryIds: (string | null)[];
  attention?: Attention;
  /** Epoch milliseconds, inclusive. */
  createdSince?: number;
}

type LeadPredicate = (lead: Lead) => boolean;

function listPredicates(filter: Partial<LeadFilter>): LeadPredicate[] {
  const { statuses, priorities, sourceIds, categoryIds, createdSince } = filter;
  const predicates: LeadPredicate[] = [];
  if (statuses?.length) predicates.push((lead) => statuses.includes(lead.status));
  if (priorities?.length) predicates.push((lead) => priorities.includes(lead.priority));
  if (sourceIds?.length) predicates.push((lead) => sourceIds.includes(lead.sourceId ?? null));
  if (categoryIds?.length) predicates.push((lead) => categoryIds.includes(lead.categoryId ?? null));
  if (createdSince !== undefined) {
    const createdSinceAt = toTimestamp(createdSince);
    predicates.push((lead) => lead.createdAt >= createdSinceAt);
  }
  return predicates;
}

/** Returns the leads that match `filter`, in arbitrary order. */
export function filterLeads(
  database: Database,
  filter: Partial<LeadFilter>,
  now: number,
): readonly Lead[] {
  const candidates = filter.attention
    ? listLeadsNeedingAttention(database, filter.attention, now)
    : listRecords(database.leads);
  return listPredicates(filter).reduce((leads, predicate) => leads.filter(predicate), candidates);
}

function keepExistingIds(
  ids: readonly (string | null)[],
  labels: readonly Label[],
): (string | null)[] {
  return ids.filter((id) => id === null || labels.some((label) => label.id === id));
}

/** Fills in the absent lists of `filter`, and drops the ids of deleted sources and categories. */
export function normalizeFilter(
  filter: Partial<LeadFilter>,
  { sources, categories }: Pick<Database, 'sources' | 'categories'>,
): LeadFilter {
  return {
    ...filter,
    statuses: filter.statuses ?? [],
    priorities: filter.priorities ?? [],
    sourceIds: keepExistingIds(filter.sourceIds ?? [], sources),
    categoryIds: keepExistingIds(filter.categoryIds ?? [], categories),
  };
}

export function isFilterActive(filter: LeadFilter): boolean {
  const { statuses, priorities, sourceIds, categoryIds, attention, createdSince } = filter;
  const hasSelection = [statuses, priorities, sourceIds, categoryIds].some(
    (list) => list.length > 0,
  );
  return hasSelection || attention !== undefined || createdSince !== undefined;
}

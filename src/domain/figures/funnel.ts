import type { Activity } from '@/domain/activity';
import type { Collection, Partition } from '@/domain/collection';
import { LEAD_STATUSES, STATUS_NAMES, type Lead, type LeadStatus } from '@/domain/lead';
import { memoizeByReference } from '@/domain/memoize';

const STAGES = ['new', 'contacted', 'interested', 'converted'] as const;

/** Lost is not a stage: it shows only that the lead existed. */
const STAGE_INDEXES: Record<LeadStatus, number> = {
  new: 0,
  contacted: 1,
  interested: 2,
  converted: 3,
  lost: 0,
};

export interface FunnelStage {
  status: (typeof STAGES)[number];
  /** The leads that reached this stage or a later one. */
  leadCount: number;
}

/** Returns the statuses in a `detail` such as "New → Contacted". */
function parseStatuses(detail: string): LeadStatus[] {
  const words = detail.toLowerCase().split(/\W+/);
  return LEAD_STATUSES.filter((status) => words.includes(STATUS_NAMES[status].toLowerCase()));
}

function getStageIndex({ kind, detail, fromStatus, toStatus }: Activity): number {
  if (kind === 'status_changed' && !(fromStatus && toStatus)) {
    return Math.max(0, ...parseStatuses(detail).map((status) => STAGE_INDEXES[status]));
  }
  return Math.max(STAGE_INDEXES[fromStatus ?? 'new'], STAGE_INDEXES[toStatus ?? 'new']);
}

const indexPartitionStages = memoizeByReference(
  (partition: Partition<Activity>): ReadonlyMap<string, number> => {
    const stageIndexes = new Map<string, number>();
    for (const activity of partition) {
      if (activity.kind !== 'status_changed' && activity.kind !== 'created') continue;
      const previousIndex = stageIndexes.get(activity.leadId) ?? 0;
      stageIndexes.set(activity.leadId, Math.max(previousIndex, getStageIndex(activity)));
    }
    return stageIndexes;
  },
);

/** Maps each lead id to the highest stage index in the lead's activities. */
const indexStages = memoizeByReference(
  (activities: Collection<Activity>): ReadonlyMap<string, number> => {
    const stageIndexes = new Map<string, number>();
    for (const partition of activities) {
      indexPartitionStages(partition).forEach((index, leadId) => stageIndexes.set(leadId, index));
    }
    return stageIndexes;
  },
);

/** A reverted conversion counts up to Interested, so the last stage matches the conversion rate. */
export function buildFunnel(
  leads: readonly Lead[],
  activities: Collection<Activity>,
): FunnelStage[] {
  const pastStageIndexes = indexStages(activities);
  const reachedIndexes = leads.map((lead) => {
    const pastIndex = Math.min(pastStageIndexes.get(lead.id) ?? 0, STAGE_INDEXES.interested);
    return Math.max(pastIndex, STAGE_INDEXES[lead.status]);
  });
  return STAGES.map((status) => ({
    status,
    leadCount: reachedIndexes.filter((index) => index >= STAGE_INDEXES[status]).length,
  }));
}

import { startOfWeek } from 'date-fns/startOfWeek';
import { subWeeks } from 'date-fns/subWeeks';

import { listRecords, type Collection } from '@/domain/collection';
import type { Database } from '@/domain/database';
import type { Lead } from '@/domain/lead';
import { memoizeByReference } from '@/domain/memoize';
import { toTimestamp } from '@/domain/timestamp';

import { summarizeLeads, type LeadSummary } from './lead-summary';
import { countByBucket, listWeeks, type SeriesPoint, type Weekday } from './time-buckets';

const WEEK_COUNT = 8;

export interface DashboardFigures extends LeadSummary {
  /** The current week and the 7 before it, oldest first. */
  newLeadsByWeek: SeriesPoint[];
}

const summarizeCollection = memoizeByReference((leads: Collection<Lead>): LeadSummary =>
  summarizeLeads(listRecords(leads)),
);

export function calculateDashboardFigures(
  { leads }: Pick<Database, 'leads'>,
  now: number,
  firstWeekday: Weekday,
): DashboardFigures {
  const firstTime = startOfWeek(subWeeks(now, WEEK_COUNT - 1), {
    weekStartsOn: firstWeekday,
  }).getTime();
  const firstTimestamp = toTimestamp(firstTime);
  const timestamps = listRecords(leads)
    .filter((lead) => lead.createdAt >= firstTimestamp)
    .map((lead) => lead.createdAt)
    .sort();
  return {
    ...summarizeCollection(leads),
    newLeadsByWeek: countByBucket(listWeeks(firstTime, now, firstWeekday), timestamps),
  };
}

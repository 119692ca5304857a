import { listRecords } from '@/domain/collection';
import type { Database } from '@/domain/database';
import { isOpenStatus } from '@/domain/lead';
import { toTimestamp } from '@/domain/timestamp';

import { countContactsByWeek, sumValueByMonth } from './analytics-series';
import { buildFunnel, type FunnelStage } from './funnel';
import { summarizeByLabel, type LabelSummary } from './label-summary';
import { summarizeLeads, type LeadSummary } from './lead-summary';
import { getPeriodStartTime, type Period } from './period';
import type { SeriesPoint, Weekday } from './time-buckets';
import { calculateMedianDaysToConvert } from './time-to-convert';

export interface Analytics {
  /** Epoch milliseconds. Undefined for all time. */
  startTime: number | undefined;
  /** The leads whose `createdAt` is in the period, by their current status. */
  added: LeadSummary & {
    funnel: FunnelStage[];
    sources: LabelSummary[];
    categories: LabelSummary[];
  };
  /** The converted and lost leads whose `statusChangedAt` is in the period. */
  closed: LeadSummary & {
    medianDaysToConvert: number | null;
    convertedValueByMonth: SeriesPoint[];
  };
  /** The logged contacts in the period, whatever their outcome. */
  contactsByWeek: SeriesPoint[];
}

export function calculateAnalytics(
  database: Database,
  period: Period,
  now: number,
  firstWeekday: Weekday,
): Analytics {
  const startTime = getPeriodStartTime(period, now);
  // Every timestamp sorts after the empty string.
  const startTimestamp = startTime === undefined ? '' : toTimestamp(startTime);
  const leads = listRecords(database.leads);
  const addedLeads = leads.filter((lead) => lead.createdAt >= startTimestamp);
  const closedLeads = leads.filter(
    (lead) => !isOpenStatus(lead.status) && lead.statusChangedAt >= startTimestamp,
  );
  const convertedLeads = closedLeads.filter((lead) => lead.status === 'converted');

  return {
    startTime,
    added: {
      ...summarizeLeads(addedLeads),
      funnel: buildFunnel(addedLeads, database.activities),
      sources: summarizeByLabel(addedLeads, database, 'sources'),
      categories: summarizeByLabel(addedLeads, database, 'categories'),
    },
    closed: {
      ...summarizeLeads(closedLeads),
      medianDaysToConvert: calculateMedianDaysToConvert(convertedLeads),
      convertedValueByMonth: sumValueByMonth(convertedLeads, startTime, now),
    },
    contactsByWeek: countContactsByWeek(database.activities, startTime, now, firstWeekday),
  };
}

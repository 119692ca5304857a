import groupBy from 'lodash/groupBy';

import { isOpenStatus, type Lead, type LeadStatus } from '@/domain/lead';
import { sumEstimatedValues } from '@/domain/money';

/** Rates are fractions from 0 to 1, or null when their denominator is 0. */
export interface LeadSummary {
  leadCount: number;
  statusCounts: Record<LeadStatus, number>;
  /** Converted ÷ (converted + lost + open). */
  conversionRate: number | null;
  /** Converted ÷ (converted + lost). */
  winRate: number | null;
  openValue: number;
  convertedValue: number;
}

function calculateRate(count: number, totalCount: number): number | null {
  return totalCount === 0 ? null : count / totalCount;
}

export function summarizeLeads(leads: readonly Lead[]): LeadSummary {
  const leadsByStatus = groupBy(leads, (lead) => lead.status);
  const countLeads = (status: LeadStatus): number => leadsByStatus[status]?.length ?? 0;
  const statusCounts = {
    new: countLeads('new'),
    contacted: countLeads('contacted'),
    interested: countLeads('interested'),
    converted: countLeads('converted'),
    lost: countLeads('lost'),
  };
  return {
    leadCount: leads.length,
    statusCounts,
    conversionRate: calculateRate(statusCounts.converted, leads.length),
    winRate: calculateRate(statusCounts.converted, statusCounts.converted + statusCounts.lost),
    openValue: sumEstimatedValues(leads.filter((lead) => isOpenStatus(lead.status))),
    convertedValue: sumEstimatedValues(leadsByStatus.converted ?? []),
  };
}

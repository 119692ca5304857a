import { subDays } from 'date-fns/subDays';

import type { DataSet } from '@/domain/database';
import type { Label } from '@/domain/label';
import type { Lead } from '@/domain/lead';
import { createDefaultSettings } from '@/domain/settings';

import { listFeaturedPlans } from './featured-leads';
import { createLeadHistory, type LeadHistory } from './lead-history';
import { CATEGORY_NAMES, drawLeadPlan, SOURCE_NAMES, type LeadPlan } from './lead-plan';
import { Random } from './random';

export const DEFAULT_LEAD_COUNT = 128;
export const DEFAULT_SEED = 1;

interface SampleDataOptions {
  leadCount: number;
  seed: number;
  /** Epoch milliseconds. Every recorded event is earlier. */
  now: number;
}

type Labels = Pick<DataSet, 'sources' | 'categories'>;

function listPlans(random: Random, leadCount: number, now: number): LeadPlan[] {
  const featuredPlans = listFeaturedPlans(now);
  return Array.from({ length: leadCount }, (_, leadIndex) => {
    // Up to the default count, only the featured leads are due soon, whatever the seed.
    const minDueDayOffset = leadIndex < DEFAULT_LEAD_COUNT ? 3 : -1;
    return featuredPlans[leadIndex] ?? drawLeadPlan(random, { leadIndex, now, minDueDayOffset });
  });
}

function createLead(id: string, plan: LeadPlan, { activities }: LeadHistory, labels: Labels): Lead {
  const [firstActivity] = activities;
  const lastActivity = activities.at(-1);
  const lastStatusActivity = activities.findLast((activity) => activity.toStatus);
  if (!firstActivity || !lastActivity || !lastStatusActivity) {
    throw new Error(`The history of lead ${id} has no created activity`);
  }
  return {
    id,
    ...plan.fields,
    sourceId: labels.sources.find(({ name }) => name === plan.sourceName)?.id,
    categoryId: labels.categories.find(({ name }) => name === plan.categoryName)?.id,
    createdAt: firstActivity.at,
    updatedAt: lastActivity.at,
    statusChangedAt: lastStatusActivity.at,
  };
}

/** Equal options give equal data within one time zone. */
export function createSampleData({ leadCount, seed, now }: SampleDataOptions): DataSet {
  const random = new Random(seed);
  const createLabel = (name: string): Label => ({ id: random.createId(), name });
  const labels = {
    sources: SOURCE_NAMES.map(createLabel),
    categories: CATEGORY_NAMES.map(createLabel),
  };
  const samples = listPlans(random, leadCount, now).map((plan) => {
    const leadId = random.createId();
    const history = createLeadHistory(random, plan, { leadId, now });
    return { ...history, lead: createLead(leadId, plan, history, labels) };
  });
  return {
    leads: samples.map(({ lead }) => lead),
    notes: samples.flatMap(({ notes }) => notes),
    reminders: samples.flatMap(({ reminders }) => reminders),
    activities: samples.flatMap(({ activities }) => activities),
    ...labels,
    settings: { ...createDefaultSettings('GBP'), lastBackupAt: subDays(now, 3).toISOString() },
  };
}

import { formatCount, formatInteger } from '@/domain/count-format';

import type { LeadSummary } from './lead-summary';

/** Replaces a figure that has too little data. */
const MISSING_FIGURE = '–';

/** Returns a whole percentage. Only an exact 0 or 1 gives "0%" or "100%". */
export function formatRate(rate: number | null): string {
  if (rate === null) return MISSING_FIGURE;
  // `toFixed` removes the floating-point error that would round 29 ÷ 200 down to 14%.
  const percentage = Math.round(Number((rate * 100).toFixed(8)));
  if (percentage === 0 && rate > 0) return '<1%';
  if (percentage === 100 && rate < 1) return '>99%';
  return `${percentage}%`;
}

export function formatDayCount(dayCount: number | null): string {
  if (dayCount === null) return MISSING_FIGURE;
  return dayCount < 1 ? '<1 day' : formatCount(Math.round(dayCount), 'day');
}

/** Returns "32 of 128 leads". */
export function formatConvertedShare({ statusCounts, leadCount }: LeadSummary): string {
  return `${formatInteger(statusCounts.converted)} of ${formatCount(leadCount, 'lead')}`;
}

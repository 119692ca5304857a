import { createOptions } from '@/components/ui/option';
import { LEAD_STATUSES, PRIORITIES, PRIORITY_NAMES, STATUS_NAMES } from '@/domain/lead';

export const STATUS_OPTIONS = createOptions(LEAD_STATUSES, STATUS_NAMES);
export const PRIORITY_OPTIONS = createOptions(PRIORITIES, PRIORITY_NAMES);

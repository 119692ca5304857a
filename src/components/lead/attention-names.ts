import { RECENT_CONTACT_DAY_COUNT, type Attention } from '@/domain/attention';

export const ATTENTION_NAMES: Record<Attention, string> = {
  'no-follow-up': 'No follow-up',
  'no-recent-contact': `No contact for ${RECENT_CONTACT_DAY_COUNT} days`,
};

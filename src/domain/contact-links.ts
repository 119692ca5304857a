import type { Lead } from './lead';
import { getDigits } from './phone';

/** The contact channels that another app handles. */
export type LinkChannel = 'call' | 'sms' | 'email';

/** Keeps the digits and a leading plus, and drops the trunk prefix of "+44 (0)20". */
function getDialString(phone: string): string {
  const isInternational = /^\D*(\+|00)/.test(phone);
  const digits = getDigits(isInternational ? phone.replace(/\(\s*0\s*\)/, '') : phone);
  return /^\D*\+/.test(phone) ? `+${digits}` : digits;
}

/** Returns undefined if the lead lacks the phone or email that `channel` needs. */
export function getContactUrl({ phone, email }: Lead, channel: LinkChannel): string | undefined {
  if (channel === 'email') {
    return email && `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
  }
  return phone && `${channel === 'call' ? 'tel' : 'sms'}:${getDialString(phone)}`;
}

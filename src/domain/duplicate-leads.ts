import { listRecords, type Collection, type Partition } from './collection';
import type { Lead } from './lead';
import { isValidEmail, isValidPhone } from './lead-rules';
import { memoizeByReference } from './memoize';
import { getPhoneSuffix, isSamePhone } from './phone';
import { cleanPhone, cleanText } from './text';

const listPhoneSuffixes = memoizeByReference((partition: Partition<Lead>): string[] =>
  partition.map((lead) => getPhoneSuffix(lead.phone ?? '')),
);

/** Returns the leads that have the number `text`, in national or international form. */
export function findLeadsByPhone(
  leads: Collection<Lead>,
  text: string,
  regionCode?: string,
): Lead[] {
  const phone = cleanPhone(text);
  if (!isValidPhone(phone)) return [];
  const suffix = getPhoneSuffix(phone);
  return leads.flatMap((partition) => {
    const suffixes = listPhoneSuffixes(partition);
    return partition.filter(
      (lead, index) =>
        suffixes[index] === suffix && isSamePhone(phone, lead.phone ?? '', regionCode),
    );
  });
}

/** Returns the leads that have the address `text`, ignoring case. */
export function findLeadsByEmail(leads: Collection<Lead>, text: string): Lead[] {
  const email = cleanText(text).toLowerCase();
  if (!isValidEmail(email)) return [];
  return listRecords(leads).filter((lead) => lead.email?.toLowerCase() === email);
}

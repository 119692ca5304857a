import compact from 'lodash/compact';

import type { DeviceContact } from '@/services/contacts';

import { createContactDetails } from './contact-details';
import { Random } from './random';

const CONTACT_COUNT = 40;
const SEED = 99;
/** Beyond the default sample's leads, so that the phone numbers differ from theirs. */
const FIRST_LEAD_INDEX = 500;

/** Returns a phone's address book. Its last contact duplicates the first sample lead. */
export function createSampleContacts(): DeviceContact[] {
  const random = new Random(SEED);
  const contacts = Array.from({ length: CONTACT_COUNT - 1 }, (_, index) =>
    createContactDetails(random, FIRST_LEAD_INDEX + index),
  );
  contacts.push({ firstName: 'Mara', lastName: 'Lindqvist', phone: '+44 7700 900123' });
  return contacts.map(({ phone, email, ...names }) => ({
    id: random.createId(),
    ...names,
    phones: compact([phone]),
    emails: compact([email]),
  }));
}

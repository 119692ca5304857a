import {
  Contact,
  ContactField,
  ContactsSortOrder,
  getPermissionsAsync,
  requestPermissionsAsync,
  type PartialContactDetails,
} from 'expo-contacts';
import compact from 'lodash/compact';

import type { ContactsService, DeviceContact } from '@/services/contacts';

import { toPermissionStatus } from './permission-status';

/** Excludes `NOTE`, which needs an entitlement on iOS. */
const FIELDS = [
  ContactField.GIVEN_NAME,
  ContactField.MIDDLE_NAME,
  ContactField.FAMILY_NAME,
  ContactField.COMPANY,
  ContactField.JOB_TITLE,
  ContactField.PHONES,
  ContactField.EMAILS,
] as const;

/** An unset field is an empty string on iOS and null on Android. */
function toDeviceContact(details: PartialContactDetails<typeof FIELDS>): DeviceContact {
  return {
    id: details.id,
    firstName: compact([details.givenName, details.middleName]).join(' ') || undefined,
    lastName: details.familyName || undefined,
    company: details.company || undefined,
    jobTitle: details.jobTitle || undefined,
    phones: compact(details.phones?.map((phone) => phone.number)),
    emails: compact(details.emails?.map((email) => email.address)),
  };
}

async function listContacts(): Promise<DeviceContact[]> {
  const contacts = await Contact.getAllDetails(FIELDS, { sortOrder: ContactsSortOrder.GivenName });
  return contacts.map(toDeviceContact);
}

async function pickContact(): Promise<DeviceContact | null> {
  const contact = await Contact.presentPicker();
  return contact ? toDeviceContact(await contact.getDetails(FIELDS)) : null;
}

export function createDeviceContacts(): ContactsService {
  return {
    getPermission: async () => toPermissionStatus(await getPermissionsAsync()),
    requestPermission: async () => toPermissionStatus(await requestPermissionsAsync()),
    listContacts,
    pickContact,
  };
}

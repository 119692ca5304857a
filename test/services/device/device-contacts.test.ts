import { Contact, getPermissionsAsync, requestPermissionsAsync } from 'expo-contacts';
import pick from 'lodash/pick';
import { Platform } from 'react-native';

import { createDeviceContacts } from '@/services/device/device-contacts';

jest.mock('expo-contacts', () => ({
  Contact: { getAllDetails: jest.fn(), presentPicker: jest.fn() },
  ContactField: {
    GIVEN_NAME: 'givenName',
    MIDDLE_NAME: 'middleName',
    FAMILY_NAME: 'familyName',
    COMPANY: 'company',
    JOB_TITLE: 'jobTitle',
    PHONES: 'phones',
    EMAILS: 'emails',
  },
  ContactsSortOrder: { GivenName: 'givenName' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}));

const contacts = createDeviceContacts();

const nativeMara = {
  id: '1',
  givenName: 'Mara',
  middleName: 'Jo',
  familyName: 'Lindqvist',
  company: 'Birch Ltd',
  jobTitle: 'Buyer',
  phones: [{ number: '07700 900123' }, { number: '020 7946 0000' }],
  emails: [{ address: 'mara@birch.example' }],
};
const expectedMara = {
  id: '1',
  firstName: 'Mara Jo',
  lastName: 'Lindqvist',
  company: 'Birch Ltd',
  jobTitle: 'Buyer',
  phones: ['07700 900123', '020 7946 0000'],
  emails: ['mara@birch.example'],
};

/** The library returns only the id and the requested fields. */
function selectFields(contact: object, fields: readonly string[]): object {
  return pick(contact, ['id', ...fields]);
}

function setNativeContacts(nativeContacts: object[]): void {
  (Contact.getAllDetails as jest.Mock).mockImplementation(async (fields) =>
    nativeContacts.map((contact) => selectFields(contact, fields)),
  );
}

test('lists each contact with all its phones and emails', async () => {
  setNativeContacts([nativeMara]);

  expect(await contacts.listContacts()).toEqual([expectedMara]);
});

test('omits the fields that a contact does not have', async () => {
  const unset = Platform.OS === 'ios' ? '' : null;
  const names = { givenName: unset, middleName: unset, familyName: unset, jobTitle: unset };
  setNativeContacts([
    { id: '2', ...names, company: 'Alder Homes', phones: [{ number: unset }], emails: null },
  ]);

  expect(await contacts.listContacts()).toEqual([
    { id: '2', company: 'Alder Homes', phones: [], emails: [] },
  ]);
});

test('returns the details of the picked contact', async () => {
  (Contact.presentPicker as jest.Mock).mockResolvedValue({
    getDetails: async (fields: string[]) => selectFields(nativeMara, fields),
  });

  expect(await contacts.pickContact()).toEqual(expectedMara);
});

test('returns null when the user cancels the picker', async () => {
  jest.mocked(Contact.presentPicker).mockResolvedValue(null);

  expect(await contacts.pickContact()).toBeNull();
});

test('reports a permanent refusal as blocked', async () => {
  (getPermissionsAsync as jest.Mock).mockResolvedValue({ status: 'denied', canAskAgain: false });

  expect(await contacts.getPermission()).toBe('blocked');
});

test('an accepted prompt grants the permission', async () => {
  (requestPermissionsAsync as jest.Mock).mockResolvedValue({
    status: 'granted',
    canAskAgain: true,
  });

  expect(await contacts.requestPermission()).toBe('granted');
});

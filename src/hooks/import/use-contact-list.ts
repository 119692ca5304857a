import { useEffect, useState } from 'react';

import { useServices } from '@/hooks/use-services';
import type { ContactsService, DeviceContact } from '@/services/contacts';
import type { PermissionStatus } from '@/services/permission';

export type ContactList =
  | { status: 'loading' | 'denied' | 'blocked' | 'failed' }
  | { status: 'ready'; contacts: readonly DeviceContact[] };

function isUsable({ firstName, lastName, company, phones, emails }: DeviceContact): boolean {
  return Boolean(firstName ?? lastName ?? company ?? phones[0] ?? emails[0]);
}

async function loadContactList(
  service: ContactsService,
  permission: Promise<PermissionStatus>,
): Promise<ContactList> {
  try {
    const status = await permission;
    if (status !== 'granted') return { status: status === 'blocked' ? 'blocked' : 'denied' };
    return { status: 'ready', contacts: (await service.listContacts()).filter(isUsable) };
  } catch {
    return { status: 'failed' };
  }
}

/** Asks for the contacts permission on mount. The second value asks and loads again. */
export function useContactList(): [ContactList, () => Promise<void>] {
  const { contacts, system } = useServices();
  const [contactList, setContactList] = useState<ContactList>({ status: 'loading' });
  const isBlocked = contactList.status === 'blocked';

  useEffect(() => {
    void loadContactList(contacts, contacts.requestPermission()).then(setContactList);
  }, [contacts]);

  // The user may return from the system settings with the permission granted.
  useEffect(() => {
    if (!isBlocked) return undefined;
    return system.subscribeToForeground(
      () => void loadContactList(contacts, contacts.getPermission()).then(setContactList),
    );
  }, [contacts, system, isBlocked]);

  const reload = (): Promise<void> =>
    loadContactList(contacts, contacts.requestPermission()).then(setContactList);
  return [contactList, reload];
}

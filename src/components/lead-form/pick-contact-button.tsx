import { useRef, type ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { IconButton } from '@/components/ui/icon-button';
import { showErrorToast } from '@/components/ui/toast';
import type { LeadFormValues } from '@/domain/lead-form';
import { cleanPhone, cleanText } from '@/domain/text';
import { useServices } from '@/hooks/use-services';
import { useSystemSettings } from '@/hooks/use-system-settings';
import type { DeviceContact } from '@/services/contacts';

const FIELD_NAMES = ['firstName', 'lastName', 'company', 'phone', 'email'] as const;

type ContactValues = Pick<LeadFormValues, (typeof FIELD_NAMES)[number]>;

function getContactValues(contact: DeviceContact): ContactValues {
  return {
    firstName: cleanText(contact.firstName ?? ''),
    lastName: cleanText(contact.lastName ?? ''),
    company: cleanText(contact.company ?? ''),
    phone: cleanPhone((contact.phones[0] ?? '').replace(/\./g, ' ')),
    email: cleanText(contact.emails[0] ?? ''),
  };
}

/** Fills the form from one of the phone's contacts. */
export function PickContactButton(): ReactNode {
  const { contacts } = useServices();
  const { offerSystemSettings } = useSystemSettings();
  const { getValues, setValue, trigger } = useFormContext<LeadFormValues>();
  const previousValuesRef = useRef<ContactValues>(undefined);

  /** A field that the contact lacks keeps typed text, but not the text of an earlier contact. */
  function fillForm(values: ContactValues): void {
    for (const name of FIELD_NAMES) {
      if (values[name] || getValues(name) === previousValuesRef.current?.[name]) {
        setValue(name, values[name], { shouldDirty: true, shouldTouch: true });
      }
    }
    previousValuesRef.current = values;
    void trigger(FIELD_NAMES);
  }

  async function pickContact(): Promise<void> {
    if ((await contacts.requestPermission()) !== 'granted') {
      return offerSystemSettings(
        'Contacts access is off',
        'Allow Leadline to read your contacts in the system settings, or type the details.',
      );
    }
    const contact = await contacts.pickContact();
    if (contact) fillForm(getContactValues(contact));
  }

  return (
    <IconButton
      icon="person-add-outline"
      color="primary"
      label="Fill from a contact"
      onPress={() =>
        pickContact().catch(() => showErrorToast('Couldn’t open your contacts — try again'))
      }
    />
  );
}

import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useContactList } from '@/hooks/import/use-contact-list';
import { useSystemSettings } from '@/hooks/use-system-settings';
import { useTheme } from '@/theme/theme';

import { ContactPicker, type ContactSelectionProps } from './contact-picker';
import { ImportHeader } from './import-header';

/** Shows the picker, or why the phone's contacts are unavailable. */
export function ContactsStep(props: ContactSelectionProps): ReactNode {
  const { tw, colors } = useTheme();
  const { openSystemSettings } = useSystemSettings();
  const [contactList, reloadContacts] = useContactList();
  if (contactList.status === 'ready' && contactList.contacts.length > 0) {
    return <ContactPicker contacts={contactList.contacts} {...props} />;
  }

  const { status } = contactList;
  return (
    <Screen header={<ImportHeader step="Choose" />}>
      {status === 'loading' && (
        <ActivityIndicator
          accessibilityLabel="Loading contacts"
          color={colors.primary}
          style={tw`mt-16`}
        />
      )}
      {(status === 'denied' || status === 'blocked') && (
        <EmptyState
          icon="lock-closed"
          tone="warning"
          title="No access to contacts"
          message="Allow access to choose which contacts become leads. They stay on this phone."
        >
          {status === 'blocked' ? (
            <Button label="Open system settings" onPress={openSystemSettings} />
          ) : (
            <Button label="Allow access" onPress={reloadContacts} />
          )}
        </EmptyState>
      )}
      {status === 'failed' && (
        <EmptyState
          icon="alert-circle"
          tone="error"
          title="Couldn’t read your contacts"
          message="Try again, or go back and import a file."
        >
          <Button label="Try again" onPress={reloadContacts} />
        </EmptyState>
      )}
      {status === 'ready' && (
        <EmptyState
          icon="people"
          title="No contacts found"
          message="This phone has no contacts that Leadline may read. Go back to import a file."
        >
          <Button label="Look again" variant="tonal" onPress={reloadContacts} />
        </EmptyState>
      )}
    </Screen>
  );
}

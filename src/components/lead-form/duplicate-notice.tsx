import type { ReactNode } from 'react';
import { useFormState, useWatch } from 'react-hook-form';

import { Announcement } from '@/components/ui/announcement';
import { Banner } from '@/components/ui/banner';
import { formatCount } from '@/domain/count-format';
import { findLeadsByEmail, findLeadsByPhone } from '@/domain/duplicate-leads';
import { getDisplayName } from '@/domain/lead';
import type { LeadFormValues } from '@/domain/lead-form';
import { useAppState } from '@/hooks/use-app-state';
import { useAppNavigation } from '@/navigation/use-app-navigation';

const FIELDS = {
  phone: { noun: 'number', findLeads: findLeadsByPhone },
  email: { noun: 'email', findLeads: findLeadsByEmail },
};

interface DuplicateNoticeProps {
  name: keyof typeof FIELDS;
  /** The lead in the form, which is not its own duplicate. */
  leadId: string;
}

/** Names another lead that has the phone or email that the user entered. */
export function DuplicateNotice({ name, leadId }: DuplicateNoticeProps): ReactNode {
  const navigation = useAppNavigation();
  const leads = useAppState((state) => state.database.leads);
  const regionCode = useAppState((state) => state.locale.regionCode);
  const text = useWatch<LeadFormValues, typeof name>({ name });
  const { dirtyFields } = useFormState<LeadFormValues>({ name });
  if (!dirtyFields[name]) return null;

  const { noun, findLeads } = FIELDS[name];
  const [duplicate, ...others] = findLeads(leads, text, regionCode).filter(
    ({ id }) => id !== leadId,
  );
  if (!duplicate) return null;

  const displayName = getDisplayName(duplicate);
  const hasOthers = others.length > 0;
  const title = hasOthers
    ? `${displayName} and ${formatCount(others.length, 'other')}`
    : displayName;
  const message = `already ${hasOthers ? 'have' : 'has'} this ${noun}`;
  return (
    <>
      <Announcement message={`${title} ${message}`} />
      <Banner
        tone="warning"
        icon="copy-outline"
        title={title}
        message={message}
        action={{
          label: 'View lead',
          // The form stays mounted below the lead, with what was typed.
          onPress: () => navigation.navigate('LeadDetail', { leadId: duplicate.id }),
        }}
      />
    </>
  );
}

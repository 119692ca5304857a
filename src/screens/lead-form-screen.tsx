import { useRoute, type RouteProp } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';

import { ContactFields } from '@/components/lead-form/contact-fields';
import { DealFields } from '@/components/lead-form/deal-fields';
import { FollowUpField } from '@/components/lead-form/follow-up-field';
import { PickContactButton } from '@/components/lead-form/pick-contact-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { findLead } from '@/domain/database';
import type { Lead } from '@/domain/lead';
import { useLeadForm } from '@/hooks/lead/use-lead-form';
import { useAppState } from '@/hooks/use-app-state';
import type { StackParameters } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/use-app-navigation';

function LeadForm({ lead }: { lead?: Lead }): ReactNode {
  const { form, leadId, isSaving, submit } = useLeadForm(lead);
  const header = (
    <StackHeader title={lead ? 'Edit lead' : 'Add lead'} backKind="cancel">
      {!lead && <PickContactButton />}
    </StackHeader>
  );
  return (
    <FormProvider {...form}>
      <Screen
        header={header}
        footer={<Button label="Save lead" isBusy={isSaving} onPress={submit} />}
      >
        <ContactFields leadId={leadId} shouldFocusName={!lead} />
        <DealFields />
        <FollowUpField leadId={leadId} />
      </Screen>
    </FormProvider>
  );
}

/** The lead can be deleted from a screen that a notification opened above the form. */
function DeletedLeadScreen(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Screen header={<StackHeader title="Edit lead" />}>
      <EmptyState
        icon="trash-outline"
        title="This lead was deleted"
        message="There is nothing left to edit."
      >
        <Button label="Close" variant="tonal" onPress={() => navigation.popToTop()} />
      </EmptyState>
    </Screen>
  );
}

export function LeadFormScreen(): ReactNode {
  const leadId = useRoute<RouteProp<StackParameters, 'LeadForm'>>().params?.leadId;
  const lead = useAppState((state) => (leadId ? findLead(state.database, leadId) : undefined));
  if (leadId && !lead) return <DeletedLeadScreen />;
  return <LeadForm key={leadId} lead={lead} />;
}

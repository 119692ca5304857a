import { useIsFocused } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';

import { FollowUpSection } from '@/components/lead-detail/follow-up-section';
import { LeadSummaryCard } from '@/components/lead-detail/lead-summary-card';
import { NotesSection } from '@/components/lead-detail/notes-section';
import { StatusStepper } from '@/components/lead-detail/status-stepper';
import { Timeline } from '@/components/lead-detail/timeline';
import { StackHeader } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { findLead } from '@/domain/database';
import type { Lead } from '@/domain/lead';
import { useLeadActions } from '@/hooks/lead/use-lead-actions';
import { useAppState } from '@/hooks/use-app-state';
import type { StackParameters } from '@/navigation/routes';
import { useAppNavigation } from '@/navigation/use-app-navigation';

function LeadDetail({ lead }: { lead: Lead }): ReactNode {
  const navigation = useAppNavigation();
  const { setStatus, deleteLead } = useLeadActions(lead);
  const header = (
    <StackHeader title="Lead details">
      <IconButton
        icon="create-outline"
        color="primary"
        label="Edit lead"
        onPress={() => navigation.navigate('LeadForm', { leadId: lead.id })}
      />
      <IconButton icon="trash-outline" color="error" label="Delete lead" onPress={deleteLead} />
    </StackHeader>
  );
  return (
    <Screen header={header}>
      <LeadSummaryCard lead={lead} />
      <StatusStepper status={lead.status} onChange={setStatus} />
      <FollowUpSection lead={lead} />
      <NotesSection leadId={lead.id} />
      <Timeline leadId={lead.id} />
    </Screen>
  );
}

/** Closes itself when its lead has been deleted, here or on a screen above it. */
export function LeadDetailScreen({
  route,
  navigation,
}: NativeStackScreenProps<StackParameters, 'LeadDetail'>): ReactNode {
  const lead = useAppState((state) => findLead(state.database, route.params.leadId));
  const shouldClose = useIsFocused() && !lead;
  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);
  return lead ? <LeadDetail lead={lead} /> : null;
}

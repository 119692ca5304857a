import compact from 'lodash/compact';
import type { ReactNode } from 'react';

import { AgendaList } from '@/components/reminder/agenda-list';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { getAgenda, splitAgenda, type AgendaSections } from '@/domain/agenda';
import { countRecords } from '@/domain/collection';
import { formatInteger } from '@/domain/count-format';
import { useAppState, useNow } from '@/hooks/use-app-state';
import { useAppNavigation, useOpenLeads } from '@/navigation/use-app-navigation';

function summarizeSections({ overdue, today }: AgendaSections): string {
  const parts = compact([
    overdue.length > 0 && `${formatInteger(overdue.length)} overdue`,
    today.length > 0 && `${formatInteger(today.length)} today`,
  ]);
  return parts.join(' · ') || 'Nothing due today';
}

function NoReminders(): ReactNode {
  const navigation = useAppNavigation();
  const openLeads = useOpenLeads();
  const hasLeads = useAppState((state) => countRecords(state.database.leads) > 0);
  return (
    <EmptyState
      icon="alarm"
      title="No reminders"
      message="Set a reminder or a follow-up date on a lead, and it shows up here."
    >
      {hasLeads ? (
        <Button label="Choose a lead" icon="people-outline" onPress={() => openLeads({})} />
      ) : (
        <Button label="Add lead" icon="add" onPress={() => navigation.navigate('LeadForm')} />
      )}
    </EmptyState>
  );
}

export function RemindersScreen(): ReactNode {
  const agenda = useAppState((state) => getAgenda(state.database));
  const sections = splitAgenda(agenda, useNow());
  const hasItems = agenda.length > 0;
  return (
    <Screen
      header={<TabHeader title="Reminders" subtitle={summarizeSections(sections)} />}
      hasList={hasItems}
    >
      {hasItems ? <AgendaList sections={sections} /> : <NoReminders />}
    </Screen>
  );
}

import type { ReactNode } from 'react';

import { AppSection } from '@/components/settings/app-section';
import { DataSection } from '@/components/settings/data-section';
import { LeadsSection } from '@/components/settings/leads-section';
import { PermissionsSection } from '@/components/settings/permissions-section';
import { PrivacyCard } from '@/components/settings/privacy-card';
import { RemindersSection } from '@/components/settings/reminders-section';
import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';
import { useCalendarAccess } from '@/hooks/settings/use-calendar-access';

export function SettingsScreen(): ReactNode {
  const calendarAccess = useCalendarAccess();
  return (
    <Screen header={<TabHeader title="Settings" subtitle="Leadline" />}>
      <PrivacyCard />
      <DataSection />
      <LeadsSection />
      <RemindersSection calendarAccess={calendarAccess} />
      <PermissionsSection calendarAccess={calendarAccess} />
      <AppSection />
    </Screen>
  );
}

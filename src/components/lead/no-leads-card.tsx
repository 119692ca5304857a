import type { ReactNode } from 'react';

import { RestoreBackupButton } from '@/components/backup/restore-backup-button';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { useAppNavigation } from '@/navigation/use-app-navigation';

export function NoLeadsCard(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="people"
      title="No leads yet"
      message="Add the first person you want to follow up with. Everything stays on this phone."
    >
      <Button icon="add" label="Add lead" onPress={() => navigation.navigate('LeadForm')} />
      <Button variant="tonal" label="Import leads" onPress={() => navigation.navigate('Import')} />
      <RestoreBackupButton />
    </EmptyState>
  );
}

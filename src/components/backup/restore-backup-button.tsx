import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { useRestore } from '@/hooks/backup/use-restore';

export function RestoreBackupButton(): ReactNode {
  const { restoreBackup } = useRestore();
  return <Button variant="text" label="Restore backup" onPress={restoreBackup} />;
}

import type { ReactNode } from 'react';

import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function RecoveryScreen(): ReactNode {
  return <Screen header={<TabHeader title="Recovery" subtitle="Leadline" />}>{null}</Screen>;
}

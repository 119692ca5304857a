import type { ReactNode } from 'react';

import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function DashboardScreen(): ReactNode {
  return <Screen header={<TabHeader title="Dashboard" subtitle="Leadline" />}>{null}</Screen>;
}

import type { ReactNode } from 'react';

import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function LeadsScreen(): ReactNode {
  return <Screen header={<TabHeader title="Leads" subtitle="Leadline" />}>{null}</Screen>;
}

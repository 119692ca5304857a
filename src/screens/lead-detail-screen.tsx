import type { ReactNode } from 'react';

import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function LeadDetailScreen(): ReactNode {
  return <Screen header={<TabHeader title="LeadDetail" subtitle="Leadline" />}>{null}</Screen>;
}

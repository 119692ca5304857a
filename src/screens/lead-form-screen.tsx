import type { ReactNode } from 'react';

import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function LeadFormScreen(): ReactNode {
  return <Screen header={<TabHeader title="LeadForm" subtitle="Leadline" />}>{null}</Screen>;
}

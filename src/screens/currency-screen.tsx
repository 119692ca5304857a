import type { ReactNode } from 'react';

import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function CurrencyScreen(): ReactNode {
  return <Screen header={<TabHeader title="Currency" subtitle="Leadline" />}>{null}</Screen>;
}

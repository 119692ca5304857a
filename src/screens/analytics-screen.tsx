import type { ReactNode } from 'react';

import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function AnalyticsScreen(): ReactNode {
  return <Screen header={<TabHeader title="Analytics" subtitle="Leadline" />}>{null}</Screen>;
}

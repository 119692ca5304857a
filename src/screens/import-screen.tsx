import type { ReactNode } from 'react';

import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function ImportScreen(): ReactNode {
  return <Screen header={<TabHeader title="Import" subtitle="Leadline" />}>{null}</Screen>;
}

import type { ReactNode } from 'react';

import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function LabelsScreen(): ReactNode {
  return <Screen header={<TabHeader title="Labels" subtitle="Leadline" />}>{null}</Screen>;
}

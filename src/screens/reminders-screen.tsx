import type { ReactNode } from 'react';

import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function RemindersScreen(): ReactNode {
  return <Screen header={<TabHeader title="Reminders" subtitle="Leadline" />}>{null}</Screen>;
}

import type { ReactNode } from 'react';

import { TabHeader } from '@/components/ui/header';
import { Screen } from '@/components/ui/screen';

export function SettingsScreen(): ReactNode {
  return <Screen header={<TabHeader title="Settings" subtitle="Leadline" />}>{null}</Screen>;
}

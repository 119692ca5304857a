import type { ReactNode } from 'react';

import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';

interface NoDataCardProps {
  /** Says how the user gets data into the chart. */
  message: string;
}

export function NoDataCard({ message }: NoDataCardProps): ReactNode {
  return (
    <RowCard>
      <ListRow icon="bar-chart-outline" title="Nothing to show yet" subtitle={message} />
    </RowCard>
  );
}

import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useTheme } from '@/theme/theme';

interface NoDataCardProps {
  /** Says how the user gets data into the chart. */
  message: string;
}

export function NoDataCard({ message }: NoDataCardProps): ReactNode {
  const { tw } = useTheme();
  return (
    <Card style={tw`px-0 py-2`}>
      <ListRow icon="bar-chart-outline" title="Nothing to show yet" subtitle={message} />
    </Card>
  );
}

import type { ReactNode } from 'react';

import { RowCard } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { useOverlay } from '@/components/ui/overlay';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';

import type { ExportFormat } from './export-formats';

export type Destination = 'share-sheet' | 'directory';

interface DestinationSheetProps {
  format: ExportFormat;
  onChoose: (destination: Destination) => Promise<void>;
}

export function DestinationSheet({ format, onChoose }: DestinationSheetProps): ReactNode {
  const { close } = useOverlay();

  function chooseDestination(destination: Destination): Promise<void> {
    close();
    return onChoose(destination);
  }

  return (
    <Sheet title={format.title}>
      <Text color="textSecondary">{format.description}</Text>
      <RowCard>
        <ListRow
          icon="share-outline"
          title="Share"
          subtitle="By email, a drive or another app"
          onPress={() => chooseDestination('share-sheet')}
        />
        <ListRow
          icon="folder-open-outline"
          title="Save to a folder"
          subtitle="Works without a connection"
          onPress={() => chooseDestination('directory')}
        />
      </RowCard>
      <Text variant="secondary" color="textSecondary">
        The file isn’t encrypted. Anyone who has it can read it.
      </Text>
    </Sheet>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { useOpenOverlay } from '@/components/ui/overlay';
import { useDialogs } from '@/components/ui/use-dialogs';
import { formatCount } from '@/domain/count-format';
import type { Label, LabelCollectionName } from '@/domain/label';
import { deleteLabel } from '@/domain/operations/label-operations';
import { useCommit } from '@/hooks/use-commit';
import { useIsTextLarge } from '@/theme/layout';
import { useTheme } from '@/theme/theme';

import { LabelSheet } from './label-sheet';
import { LABEL_TEXTS } from './label-texts';

interface LabelRowProps {
  collectionName: LabelCollectionName;
  label: Label;
  leadCount: number;
}

function describeUsage(leadCount: number, singular: string): string {
  if (leadCount === 0) return `No leads use this ${singular}.`;
  const usage = formatCount(leadCount, 'lead uses', 'leads use');
  return `${usage} this ${singular}. ${leadCount === 1 ? 'It' : 'They'} will be kept, with no ${singular}.`;
}

export function LabelRow({ collectionName, label, leadCount }: LabelRowProps): ReactNode {
  const { tw } = useTheme();
  const isTextLarge = useIsTextLarge();
  const commit = useCommit();
  const openOverlay = useOpenOverlay();
  const { confirm } = useDialogs();

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Delete “${label.name}”?`,
      message: describeUsage(leadCount, LABEL_TEXTS[collectionName].singular),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) await commit(deleteLabel(collectionName, label.id));
  }

  const buttons = (
    <View style={tw.style('-mr-2', !isTextLarge && 'flex-row')}>
      <IconButton
        variant="plain"
        icon="create-outline"
        color="primary"
        label={`Rename ${label.name}`}
        onPress={() => openOverlay(<LabelSheet collectionName={collectionName} label={label} />)}
      />
      <IconButton
        variant="plain"
        icon="trash-outline"
        color="error"
        label={`Delete ${label.name}`}
        onPress={confirmAndDelete}
      />
    </View>
  );
  return (
    <ListRow title={label.name} subtitle={formatCount(leadCount, 'lead')} trailing={buttons} />
  );
}

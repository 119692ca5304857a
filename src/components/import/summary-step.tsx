import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { RowCard } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { formatCount, formatInteger } from '@/domain/count-format';
import { countLeadsToImport, groupPreviewRows, type ImportPreview } from '@/formats/import/preview';
import type { ImportDraft } from '@/hooks/import/use-import-draft';
import { useLastImport } from '@/hooks/import/use-last-import';
import { useOpenLeads } from '@/navigation/use-app-navigation';
import { useTheme } from '@/theme/theme';

interface SummaryStepProps {
  draft: ImportDraft;
  preview: ImportPreview;
  onUndone: () => void;
}

export function SummaryStep({ draft, preview, onUndone }: SummaryStepProps): ReactNode {
  const { tw } = useTheme();
  const openLeads = useOpenLeads();
  const { undoLastImport } = useLastImport();
  const groups = groupPreviewRows(preview);
  const { includesDuplicates } = draft;
  const leadCount = countLeadsToImport(preview, includesDuplicates);
  const counts = [
    { icon: 'person-add-outline', title: 'New leads', count: groups.new.length },
    {
      icon: 'copy-outline',
      title: includesDuplicates ? 'Duplicates included' : 'Duplicates skipped',
      count: groups.duplicates.length,
    },
    {
      icon: 'close-circle-outline',
      title: `Unusable ${draft.table.rowNoun.toLowerCase()}s skipped`,
      count: groups.problems.filter((row) => !row.lead).length,
    },
  ] as const;

  async function undoImport(): Promise<void> {
    if (await undoLastImport()) onUndone();
  }

  const footer = (
    <>
      <Button label="View leads" onPress={() => openLeads({})} />
      <Button label="Undo import" variant="quiet" onPress={undoImport} />
    </>
  );
  return (
    <Screen header={<StackHeader title="Import leads" />} footer={footer}>
      <EmptyState
        icon="checkmark"
        title={`${formatCount(leadCount, 'lead')} imported`}
        message={draft.listName}
      />
      <RowCard>
        {counts.map(({ count, ...row }) => (
          <ListRow key={row.icon} {...row} value={formatInteger(count)} />
        ))}
      </RowCard>
      <Text variant="secondary" color="textSecondary" style={tw`px-4 text-center`}>
        Until Leadline closes, you can also undo this from Import leads in Settings.
      </Text>
    </Screen>
  );
}

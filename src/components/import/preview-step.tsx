import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card, RowCardSlice } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SwitchRow } from '@/components/ui/switch-row';
import { Text } from '@/components/ui/text';
import { formatCount, formatInteger } from '@/domain/count-format';
import {
  countLeadsToImport,
  groupPreviewRows,
  type ImportPreview,
  type RowGroupName,
} from '@/formats/import/preview';
import type { ImportDraft, ImportDraftActions } from '@/hooks/import/use-import-draft';
import { useTheme } from '@/theme/theme';

import { CommonLabelFields } from './common-label-fields';
import { FormatQuestion } from './format-question';
import { ImportHeader } from './import-header';
import { PreviewHero } from './preview-hero';
import { PreviewRowItem } from './preview-row-item';

const GROUP_NAMES: RowGroupName[] = ['new', 'duplicates', 'problems'];
const GROUP_TEXTS: Record<RowGroupName, { title: string; emptyMessage: string }> = {
  new: { title: 'New', emptyMessage: 'This list has nobody new.' },
  duplicates: { title: 'Duplicates', emptyMessage: 'Nobody appears twice.' },
  problems: { title: 'Problems', emptyMessage: 'Everything could be read.' },
};

interface PreviewStepProps {
  draft: ImportDraft;
  preview: ImportPreview;
  actions: ImportDraftActions;
}

export function PreviewStep({ draft, preview, actions }: PreviewStepProps): ReactNode {
  const { tw } = useTheme();
  const groups = groupPreviewRows(preview);
  const [groupName, setGroupName] = useState(
    GROUP_NAMES.find((name) => groups[name].length > 0) ?? 'new',
  );
  const rows = groups[groupName];
  const leadCount = countLeadsToImport(preview, draft.includesDuplicates);

  const listHeader = (
    <View style={tw`gap-3 pb-3`}>
      <PreviewHero draft={draft} preview={preview} leadCount={leadCount} />
      {preview.unsettledColumns.map((column) => (
        <FormatQuestion
          key={column.columnIndex}
          column={column}
          onChange={(format) =>
            void actions.showPreview({ ...draft.formatChoices, [column.columnIndex]: format })
          }
        />
      ))}
      <CommonLabelFields
        labels={draft.commonLabels}
        onChange={(commonLabels) => actions.updateDraft({ commonLabels })}
      />
      {groups.duplicates.length > 0 && (
        <SwitchRow
          icon="copy-outline"
          label="Include duplicates"
          value={draft.includesDuplicates}
          onChange={(includesDuplicates) => actions.updateDraft({ includesDuplicates })}
        />
      )}
      <SegmentedControl
        label="Rows to show"
        options={GROUP_NAMES.map((name) => ({
          value: name,
          label: `${GROUP_TEXTS[name].title} ${formatInteger(groups[name].length)}`,
        }))}
        value={groupName}
        onChange={setGroupName}
      />
      {groupName === 'problems' && rows.some((row) => row.lead) && (
        <Text variant="secondary" color="textSecondary">
          A value that doesn’t fit is kept in the lead’s notes.
        </Text>
      )}
    </View>
  );
  const footer = (
    <Button
      label={leadCount > 0 ? `Import ${formatCount(leadCount, 'lead')}` : 'Nothing to import'}
      isDisabled={leadCount === 0}
      onPress={actions.saveImport}
    />
  );

  return (
    <Screen hasList header={<ImportHeader step="Preview" />} footer={footer}>
      <FlashList
        data={rows}
        keyExtractor={(row) => String(row.rowNumber)}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={tw`px-4 pb-4`}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={
          <Card>
            <Text color="textSecondary" style={tw`text-center`}>
              {GROUP_TEXTS[groupName].emptyMessage}
            </Text>
          </Card>
        }
        renderItem={({ item, index }) => (
          <RowCardSlice isFirst={index === 0} isLast={index === rows.length - 1}>
            <PreviewRowItem row={item} rowNoun={draft.table.rowNoun} groupName={groupName} />
          </RowCardSlice>
        )}
      />
    </Screen>
  );
}

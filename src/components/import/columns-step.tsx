import { FlashList } from '@shopify/flash-list';
import without from 'lodash/without';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowCard, RowCardSlice } from '@/components/ui/card';
import { FieldMessage } from '@/components/ui/field';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { SelectField } from '@/components/ui/select-field';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/domain/count-format';
import { hasIdentifyingField, type ImportField } from '@/formats/import/import-field';
import { listFilledColumns, type ImportTable } from '@/formats/import/table';
import type { ImportDraft, ImportDraftActions } from '@/hooks/import/use-import-draft';
import { useTheme } from '@/theme/theme';

import { ColumnRow } from './column-row';
import { ImportHeader } from './import-header';

interface ColumnsStepProps {
  draft: ImportDraft;
  actions: ImportDraftActions;
}

function describeTable({ rows, rowNoun, headerRowNumber }: ImportTable): string {
  const size = formatCount(rows.length, rowNoun.toLowerCase());
  if (rowNoun === 'Contact') return size;
  return `${size} · ${headerRowNumber ? `headings in row ${headerRowNumber}` : 'no headings'}`;
}

export function ColumnsStep({ draft, actions }: ColumnsStepProps): ReactNode {
  const { tw } = useTheme();
  const { listName, tables, table, mapping } = draft;
  const columns = listFilledColumns(table).map((column) => ({
    ...column,
    field: mapping[column.index] ?? 'unmapped',
  }));
  const fields = columns.map(({ field }) => field);
  const canContinue = hasIdentifyingField(fields);
  const hasNameField = hasIdentifyingField(without(fields, 'phone', 'email'));

  function setField(columnIndex: number, field: ImportField): void {
    actions.updateDraft({
      mapping: mapping.map((current, index) => (index === columnIndex ? field : current)),
    });
  }

  const listHeader = (
    <View style={tw`gap-3 pb-3`}>
      <RowCard>
        <ListRow
          icon={table.rowNoun === 'Contact' ? 'people-outline' : 'document-text-outline'}
          title={listName}
          subtitle={describeTable(table)}
        />
      </RowCard>
      {tables.length > 1 && (
        <SelectField
          label="Sheet"
          warning="One import reads one sheet. Import the others afterwards."
          options={tables.map((sheet) => ({
            value: sheet,
            label: sheet.sheetName ?? '',
            description: describeTable(sheet),
          }))}
          value={table}
          onChange={(sheet) => actions.startDraft(listName, tables, sheet)}
        />
      )}
      <View style={tw`gap-1`}>
        <SectionHeader title="Columns" count={columns.length} />
        <Text variant="secondary" color="textSecondary">
          Check where each one goes. Tap a field to change it.
        </Text>
      </View>
    </View>
  );
  const footer = (
    <View style={tw`gap-2`}>
      {!canContinue && (
        <FieldMessage
          tone="error"
          message="Choose a column for the name, company, phone or email."
        />
      )}
      {canContinue && !hasNameField && (
        <FieldMessage
          tone="warning"
          message="No name column is chosen, so leads will be named by their phone or email."
        />
      )}
      <Button
        label="Preview leads"
        isDisabled={!canContinue}
        onPress={() => actions.showPreview(draft.formatChoices)}
      />
    </View>
  );

  return (
    <Screen hasList header={<ImportHeader step="Columns" />} footer={footer}>
      <FlashList
        data={columns}
        keyExtractor={(column) => String(column.index)}
        contentContainerStyle={tw`px-4 pb-4`}
        ListHeaderComponent={listHeader}
        renderItem={({ item, index }) => (
          <RowCardSlice isFirst={index === 0} isLast={index === columns.length - 1}>
            <ColumnRow {...item} onChange={(field) => setField(item.index, field)} />
          </RowCardSlice>
        )}
      />
    </Screen>
  );
}

import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import countBy from 'lodash/countBy';
import type { ReactNode } from 'react';

import { LabelRow } from '@/components/settings/label-row';
import { LabelSheet } from '@/components/settings/label-sheet';
import { LABEL_TEXTS } from '@/components/settings/label-texts';
import { Button } from '@/components/ui/button';
import { RowCardSlice } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { useOpenOverlay } from '@/components/ui/overlay';
import { Screen, useContentPadding } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { listRecords } from '@/domain/collection';
import { LABEL_FIELDS } from '@/domain/label';
import { sortLabels } from '@/domain/label-sort';
import { useDatabase } from '@/hooks/use-app-state';
import type { StackParameters } from '@/navigation/routes';
import { useTheme } from '@/theme/theme';

export function LabelsScreen({
  route,
}: NativeStackScreenProps<StackParameters, 'Labels'>): ReactNode {
  const { collectionName } = route.params;
  const { tw } = useTheme();
  const database = useDatabase();
  const contentPadding = useContentPadding();
  const openOverlay = useOpenOverlay();
  const { singular, plural, icon, explanation } = LABEL_TEXTS[collectionName];
  const labels = sortLabels(database[collectionName]);
  const leadCounts = new Map(
    Object.entries(countBy(listRecords(database.leads), LABEL_FIELDS[collectionName])),
  );

  const header = <StackHeader title={`Lead ${plural}`} />;
  const addButton = (
    <Button
      icon="add"
      label={`Add ${singular}`}
      onPress={() => openOverlay(<LabelSheet collectionName={collectionName} />)}
    />
  );

  if (labels.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState icon={icon} title={`No ${plural} yet`} message={explanation}>
          {addButton}
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen header={header} footer={addButton} hasList>
      <FlashList
        data={labels}
        keyExtractor={(label) => label.id}
        contentContainerStyle={contentPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Text variant="secondary" color="textSecondary" style={tw`pb-3`}>
            {explanation}
          </Text>
        }
        renderItem={({ item, index }) => (
          <RowCardSlice isFirst={index === 0} isLast={index === labels.length - 1}>
            <LabelRow
              collectionName={collectionName}
              label={item}
              leadCount={leadCounts.get(item.id) ?? 0}
            />
          </RowCardSlice>
        )}
      />
    </Screen>
  );
}

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Announcement } from '@/components/ui/announcement';
import { Banner } from '@/components/ui/banner';
import { Card, RowCard } from '@/components/ui/card';
import { HeroCard } from '@/components/ui/hero-card';
import { Icon } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SectionHeader } from '@/components/ui/section-header';
import { Text } from '@/components/ui/text';
import { formatCount } from '@/domain/count-format';
import { ImportError } from '@/formats/import/import-error';
import { MAX_MEGABYTE_COUNT, MAX_ROW_COUNT } from '@/formats/import/limits';
import type { ImportTables } from '@/formats/import/table';
import { useImportFile } from '@/hooks/import/use-import-file';
import { useLastImport } from '@/hooks/import/use-last-import';
import { useTheme } from '@/theme/theme';

import { ImportHeader } from './import-header';

const READ_FAILED_MESSAGE =
  'The file couldn’t be opened. Check that it’s on this phone, then try again.';
const HINTS = [
  'You see a preview before anything is added.',
  'Duplicates are found and skipped.',
  'Extra columns are kept in a note.',
  `A file can have up to ${formatCount(MAX_ROW_COUNT, 'row')} and ${MAX_MEGABYTE_COUNT} MB.`,
];

interface SourceStepProps {
  onFileRead: (fileName: string, tables: ImportTables) => void;
  onChooseContacts: () => void;
}

export function SourceStep({ onFileRead, onChooseContacts }: SourceStepProps): ReactNode {
  const { tw } = useTheme();
  const pickImportFile = useImportFile();
  const { lastImport, undoLastImport } = useLastImport();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function chooseFile(): Promise<void> {
    setErrorMessage(undefined);
    try {
      const file = await pickImportFile();
      if (file) onFileRead(file.name, file.tables);
    } catch (error) {
      setErrorMessage(error instanceof ImportError ? error.message : READ_FAILED_MESSAGE);
    }
  }

  return (
    <Screen header={<ImportHeader step="Choose" />}>
      {errorMessage ? (
        <View role="alert">
          <Announcement message={errorMessage} />
          <Banner
            tone="error"
            icon="alert-circle"
            title="Can’t import this file"
            message={errorMessage}
          />
        </View>
      ) : (
        <HeroCard>
          <Text role="heading" variant="heading" color="onHero">
            Bring your clients with you
          </Text>
          <Text variant="secondary" color="onHeroSecondary" style={tw`mt-1`}>
            Your list is read on this phone. Nothing is uploaded.
          </Text>
        </HeroCard>
      )}
      <SectionHeader title="Import from" />
      <RowCard>
        <ListRow
          icon="document-text-outline"
          title="A file"
          subtitle="Excel, CSV or vCard"
          onPress={chooseFile}
        />
        <ListRow
          icon="people-outline"
          title="Phone contacts"
          subtitle="Choose who to add"
          onPress={onChooseContacts}
        />
      </RowCard>
      {lastImport && (
        <>
          <SectionHeader
            title="Last import"
            action={{ label: 'Undo import', onPress: undoLastImport }}
          />
          <RowCard>
            <ListRow
              icon="checkmark-done-outline"
              title={formatCount(lastImport.leadCount, 'lead')}
              subtitle={lastImport.listName}
            />
          </RowCard>
        </>
      )}
      <SectionHeader title="Good to know" />
      <Card style={tw`gap-3`}>
        {HINTS.map((hint) => (
          <View key={hint} style={tw`flex-row gap-2.5`}>
            <Icon name="checkmark-circle" size={18} color="primary" />
            <Text variant="secondary" color="textSecondary" style={tw`flex-1`}>
              {hint}
            </Text>
          </View>
        ))}
      </Card>
    </Screen>
  );
}

import { FlashList } from '@shopify/flash-list';
import compact from 'lodash/compact';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowCardSlice } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { FieldMessage } from '@/components/ui/field';
import { CheckRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { SectionHeader } from '@/components/ui/section-header';
import { searchContacts } from '@/domain/contact-search';
import { formatCount } from '@/domain/count-format';
import { MAX_ROW_COUNT } from '@/formats/import/limits';
import { createContactTable } from '@/formats/import/readers/contact-table';
import type { ImportTable } from '@/formats/import/table';
import type { DeviceContact } from '@/services/contacts';
import { useTheme } from '@/theme/theme';

import { ImportHeader } from './import-header';

export interface ContactSelectionProps {
  selectedIds: ReadonlySet<string>;
  onSelectionChange: (selectedIds: ReadonlySet<string>) => void;
  onContinue: (table: ImportTable) => void;
}

function describeContact(contact: DeviceContact): { title: string; subtitle: string } {
  const personName = compact([contact.firstName, contact.lastName]).join(' ');
  const phoneOrEmail = contact.phones[0] ?? contact.emails[0];
  const [title = '', ...details] = compact([personName, contact.company, phoneOrEmail]);
  return { title, subtitle: details.join(' · ') };
}

export function ContactPicker(
  props: ContactSelectionProps & { contacts: readonly DeviceContact[] },
): ReactNode {
  const { contacts, selectedIds, onSelectionChange, onContinue } = props;
  const { tw } = useTheme();
  const [query, setQuery] = useState('');
  const matches = searchContacts(contacts, query);
  const selectedContacts = contacts.filter(({ id }) => selectedIds.has(id));
  const selectedCount = selectedContacts.length;
  const areAllSelected = matches.every(({ id }) => selectedIds.has(id));

  function setSelected(changedContacts: readonly DeviceContact[], isSelected: boolean): void {
    const nextIds = new Set(selectedIds);
    for (const { id } of changedContacts) {
      if (isSelected) nextIds.add(id);
      else nextIds.delete(id);
    }
    onSelectionChange(nextIds);
  }

  const selectAllAction = {
    label: areAllSelected ? 'Deselect all' : 'Select all',
    onPress: () => setSelected(matches, !areAllSelected),
  };
  const footer = (
    <>
      {selectedCount > MAX_ROW_COUNT && (
        <FieldMessage
          tone="error"
          message={`Select at most ${formatCount(MAX_ROW_COUNT, 'contact')}.`}
        />
      )}
      <Button
        label={
          selectedCount > 0 ? `Continue with ${formatCount(selectedCount, 'contact')}` : 'Continue'
        }
        isDisabled={selectedCount === 0 || selectedCount > MAX_ROW_COUNT}
        onPress={() => onContinue(createContactTable(selectedContacts))}
      />
    </>
  );

  return (
    <Screen hasList header={<ImportHeader step="Choose" />} footer={footer}>
      <View style={tw`gap-3 px-4 pb-3`}>
        <SearchField
          label="Search contacts"
          placeholder="Search contacts"
          value={query}
          onChangeText={setQuery}
        />
        {matches.length > 0 && (
          <SectionHeader title="Contacts" count={matches.length} action={selectAllAction} />
        )}
      </View>
      <FlashList
        // A new query starts at the top of the list.
        key={query}
        data={matches}
        keyExtractor={(contact) => contact.id}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={tw`px-4 pb-4`}
        ListEmptyComponent={
          <EmptyState icon="search" title="No matches" message="Try another name or number." />
        }
        renderItem={({ item, index }) => (
          <RowCardSlice isFirst={index === 0} isLast={index === matches.length - 1}>
            <CheckRow
              role="checkbox"
              {...describeContact(item)}
              isChecked={selectedIds.has(item.id)}
              onPress={() => setSelected([item], !selectedIds.has(item.id))}
            />
          </RowCardSlice>
        )}
      />
    </Screen>
  );
}

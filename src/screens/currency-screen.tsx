import { FlashList } from '@shopify/flash-list';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { RowCardSlice } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { StackHeader } from '@/components/ui/header';
import { CheckRow } from '@/components/ui/list-row';
import { Screen, useContentPadding } from '@/components/ui/screen';
import { SearchField } from '@/components/ui/search-field';
import { Text } from '@/components/ui/text';
import { searchCurrencies } from '@/domain/currencies';
import { updateSettings } from '@/domain/operations/settings-operations';
import { useAppState } from '@/hooks/use-app-state';
import { useCommit } from '@/hooks/use-commit';
import { useAppNavigation } from '@/navigation/use-app-navigation';
import { useTheme } from '@/theme/theme';

export function CurrencyScreen(): ReactNode {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const contentPadding = useContentPadding();
  const commit = useCommit();
  const currentCode = useAppState((state) => state.database.settings.currency);
  const deviceCode = useAppState((state) => state.locale.currencyCode);
  // Fixed at opening, so that choosing a currency does not reorder the list.
  const [preferredCodes] = useState([currentCode, deviceCode]);
  const [query, setQuery] = useState('');
  const currencies = searchCurrencies(query, preferredCodes);

  async function chooseCurrency(currency: string): Promise<void> {
    const result = await commit(updateSettings({ currency }));
    if (result && navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen header={<StackHeader title="Your currency" />} hasList>
      <View style={tw`px-4 pb-3`}>
        <SearchField
          label="Search currencies"
          placeholder="Name or code"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <FlashList
        // A new query starts at the top of the list.
        key={query}
        data={currencies}
        keyExtractor={({ code }) => code}
        contentContainerStyle={contentPadding}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListHeaderComponent={
          <Text variant="secondary" color="textSecondary" style={tw`pb-3`}>
            Only the sign changes. Amounts are not converted.
          </Text>
        }
        ListEmptyComponent={
          <EmptyState icon="search" title="No matches" message="Try a code like EUR, or a country.">
            <Button variant="tonal" label="Show all currencies" onPress={() => setQuery('')} />
          </EmptyState>
        }
        renderItem={({ item, index }) => (
          <RowCardSlice isFirst={index === 0} isLast={index === currencies.length - 1}>
            <CheckRow
              role="radio"
              title={item.code}
              subtitle={item.name}
              isChecked={item.code === currentCode}
              onPress={() => chooseCurrency(item.code)}
            />
          </RowCardSlice>
        )}
      />
    </Screen>
  );
}

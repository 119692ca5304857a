import xor from 'lodash/xor';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import type { Option } from '@/components/ui/option';
import { OptionList } from '@/components/ui/option-list';
import { useOpenOverlay, useOverlay } from '@/components/ui/overlay';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet';
import { useTheme } from '@/theme/theme';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

interface FilterProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  values: Value[];
  onChange: (values: Value[]) => void;
}

/** Applies each change at once, so any way of closing the sheet keeps the selection. */
function FilterSheet<Value>({ title, options, values, onChange }: FilterProps<Value>): ReactNode {
  const { tw } = useTheme();
  const { close } = useOverlay();
  const [checkedValues, setCheckedValues] = useState(values);
  const [query, setQuery] = useState('');

  function applyValues(newValues: Value[]): void {
    setCheckedValues(newValues);
    onChange(newValues);
  }

  const footer = (
    <View style={tw`flex-row gap-3`}>
      <Button
        label="Clear"
        variant="tonal"
        isDisabled={checkedValues.length === 0}
        onPress={() => applyValues([])}
        style={tw`flex-1`}
      />
      <Button label="Done" onPress={close} style={tw`flex-1`} />
    </View>
  );
  return (
    <Sheet title={title} subtitle="Show leads with any of these" footer={footer}>
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField
          label="Search names"
          placeholder="Search"
          value={query}
          onChangeText={setQuery}
        />
      )}
      <OptionList
        role="checkbox"
        options={options}
        checkedValues={checkedValues}
        query={query}
        noMatchMessage="No name matches. Try fewer letters."
        onPress={(value) => applyValues(xor(checkedValues, [value]))}
      />
    </Sheet>
  );
}

function getChipLabel(title: string, selectedLabels: string[]): string {
  if (selectedLabels.length > 1) return `${title} · ${selectedLabels.length}`;
  return selectedLabels[0] ?? title;
}

/** Shows the selection of one filter field, and opens the sheet that changes it. */
export function FilterChip<Value>(props: FilterProps<Value>): ReactNode {
  const { title, options, values } = props;
  const openOverlay = useOpenOverlay();
  const selectedLabels = options
    .filter((option) => values.includes(option.value))
    .map((option) => option.label);
  return (
    <Chip
      label={getChipLabel(title, selectedLabels)}
      accessibilityLabel={`${title} filter: ${selectedLabels.join(', ') || 'All'}`}
      isSelected={selectedLabels.length > 0}
      trailingIcon="chevron-down"
      onPress={() => openOverlay(<FilterSheet {...props} />)}
    />
  );
}

import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { ATTENTION_NAMES } from '@/components/lead/attention-names';
import { PRIORITY_OPTIONS, STATUS_OPTIONS } from '@/components/lead/lead-options';
import { Chip, ChipRow } from '@/components/ui/chip';
import type { Option } from '@/components/ui/option';
import { SectionHeader } from '@/components/ui/section-header';
import type { Label } from '@/domain/label';
import { sortLabels } from '@/domain/label-sort';
import { isFilterActive, type LeadFilter } from '@/domain/lead-filter';
import { useAppState, useNow } from '@/hooks/use-app-state';
import { useDateFormatter } from '@/hooks/use-formatters';
import { useTheme } from '@/theme/theme';

import { FilterChip } from './filter-chip';

const DESCENDING_PRIORITY_OPTIONS = [...PRIORITY_OPTIONS].reverse();

interface FilterBarProps {
  filter: LeadFilter;
  onChange: (changes: Partial<LeadFilter>) => void;
  onClear: () => void;
}

function createLabelOptions(labels: readonly Label[], noneLabel: string): Option<string | null>[] {
  const options = sortLabels(labels).map(({ id, name }) => ({ value: id, label: name }));
  return [...options, { value: null, label: noneLabel }];
}

function RemovableChip({ label, onRemove }: { label: string; onRemove: () => void }): ReactNode {
  return (
    <Chip
      label={label}
      accessibilityLabel={`Remove filter: ${label}`}
      isSelected
      trailingIcon="close"
      onPress={onRemove}
    />
  );
}

/** The filter fields that only other screens set. */
function RouteFilterChips({ filter, onChange }: FilterBarProps): ReactNode {
  const { formatDate } = useDateFormatter();
  const now = useNow();
  if (!filter.attention && filter.createdSince === undefined) return null;
  return (
    <ChipRow>
      {filter.attention && (
        <RemovableChip
          label={ATTENTION_NAMES[filter.attention]}
          onRemove={() => onChange({ attention: undefined })}
        />
      )}
      {filter.createdSince !== undefined && (
        <RemovableChip
          label={`Added since ${formatDate(filter.createdSince, now)}`}
          onRemove={() => onChange({ createdSince: undefined })}
        />
      )}
    </ChipRow>
  );
}

export function FilterBar(props: FilterBarProps): ReactNode {
  const { filter, onChange, onClear } = props;
  const { tw } = useTheme();
  const sources = useAppState((state) => state.database.sources);
  const categories = useAppState((state) => state.database.categories);
  return (
    <View style={tw`pb-2`}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={tw`gap-2 px-4`}
      >
        <FilterChip
          title="Status"
          options={STATUS_OPTIONS}
          values={filter.statuses}
          onChange={(statuses) => onChange({ statuses })}
        />
        <FilterChip
          title="Priority"
          options={DESCENDING_PRIORITY_OPTIONS}
          values={filter.priorities}
          onChange={(priorities) => onChange({ priorities })}
        />
        <FilterChip
          title="Source"
          options={createLabelOptions(sources, 'No source')}
          values={filter.sourceIds}
          onChange={(sourceIds) => onChange({ sourceIds })}
        />
        <FilterChip
          title="Category"
          options={createLabelOptions(categories, 'No category')}
          values={filter.categoryIds}
          onChange={(categoryIds) => onChange({ categoryIds })}
        />
      </ScrollView>
      {isFilterActive(filter) && (
        <View style={tw`gap-2.5 px-4 pb-0.5 pt-2`}>
          <SectionHeader title="Filtered" action={{ label: 'Clear all', onPress: onClear }} />
          <RouteFilterChips {...props} />
        </View>
      )}
    </View>
  );
}

import type { ReactNode } from 'react';

import { useChoiceSheet } from '@/components/ui/choice-sheet';
import type { IconName } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { LEAD_SORTS, type LeadSort } from '@/domain/lead-sort';

export const SORT_DETAILS: Record<
  LeadSort,
  { label: string; description: string; icon: IconName }
> = {
  'follow-up': { label: 'Next follow-up', description: 'Soonest first', icon: 'time-outline' },
  updated: { label: 'Last update', description: 'Most recent first', icon: 'create-outline' },
  value: { label: 'Value', description: 'Highest first', icon: 'cash-outline' },
  name: { label: 'Name', description: 'A to Z', icon: 'text-outline' },
};

const SORT_OPTIONS = LEAD_SORTS.map((value) => ({ value, ...SORT_DETAILS[value] }));

interface SortButtonProps {
  sort: LeadSort;
  onChange: (sort: LeadSort) => void;
}

export function SortButton({ sort, onChange }: SortButtonProps): ReactNode {
  const openChoiceSheet = useChoiceSheet();
  return (
    <IconButton
      icon="swap-vertical"
      label="Sort leads"
      onPress={() =>
        openChoiceSheet({
          title: 'Sort by',
          options: SORT_OPTIONS,
          value: sort,
          onChoose: onChange,
        })
      }
    />
  );
}

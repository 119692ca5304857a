import type { ReactNode } from 'react';

import { useOpenOverlay } from '@/components/ui/overlay';
import { SelectButton } from '@/components/ui/select-field';

import { LabelPickerSheet, type LabelPickerProps } from './label-picker-sheet';

export function LabelField(props: LabelPickerProps): ReactNode {
  const openOverlay = useOpenOverlay();
  return (
    <SelectButton
      label={props.label}
      valueText={props.value || undefined}
      onPress={() => openOverlay(<LabelPickerSheet {...props} />)}
    />
  );
}

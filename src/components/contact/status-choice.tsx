import type { ReactNode } from 'react';

import { STATUS_OPTIONS } from '@/components/lead/lead-options';
import { Field } from '@/components/ui/field';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { SelectField } from '@/components/ui/select-field';
import type { LeadStatus } from '@/domain/lead';
import { useIsTextLarge, useIsWindowNarrow } from '@/theme/layout';

interface StatusChoiceProps {
  /** The status before the contact. Only a lead that is New can stay New. */
  currentStatus: LeadStatus;
  value: LeadStatus;
  onChange: (value: LeadStatus) => void;
}

/** One row of segments, or a picker where the segments would wrap. */
export function StatusChoice({ currentStatus, value, onChange }: StatusChoiceProps): ReactNode {
  const isWindowNarrow = useIsWindowNarrow();
  const isTextLarge = useIsTextLarge();
  const options = STATUS_OPTIONS.filter(
    (option) => option.value !== 'new' || currentStatus === 'new',
  );
  const controlProps = { label: 'Status', options, value, onChange };
  if (isWindowNarrow || isTextLarge) return <SelectField {...controlProps} />;
  return (
    <Field label="Status">
      <SegmentedControl {...controlProps} />
    </Field>
  );
}

import type { ReactNode } from 'react';

import { LabelField } from '@/components/lead-form/label-field';
import { FieldRow } from '@/components/ui/field';
import type { CommonLabels } from '@/formats/import/common-labels';

const FIELDS = [
  { field: 'source', label: 'Source for all', collectionName: 'sources' },
  { field: 'category', label: 'Category for all', collectionName: 'categories' },
] as const;

interface CommonLabelFieldsProps {
  labels: CommonLabels;
  onChange: (labels: CommonLabels) => void;
}

export function CommonLabelFields({ labels, onChange }: CommonLabelFieldsProps): ReactNode {
  return (
    <FieldRow>
      {FIELDS.map(({ field, ...fieldProps }) => (
        <LabelField
          key={field}
          {...fieldProps}
          value={labels[field] ?? ''}
          onChange={(name) => onChange({ ...labels, [field]: name || undefined })}
        />
      ))}
    </FieldRow>
  );
}

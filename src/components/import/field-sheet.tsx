import type { ReactNode } from 'react';

import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { useOverlay } from '@/components/ui/overlay';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { IMPORT_FIELD_NAMES, type ImportField } from '@/formats/import/import-field';

const FIELD_GROUPS: Record<string, ImportField[]> = {
  Contact: ['fullName', 'firstName', 'lastName', 'company', 'phone', 'email'],
  Deal: [
    'status',
    'priority',
    'estimatedValue',
    'source',
    'category',
    'nextFollowUpAt',
    'createdAt',
  ],
  Other: ['notes', 'unmapped', 'ignored'],
};

export interface ColumnFieldProps {
  header: string;
  sample: string;
  field: ImportField;
  onChange: (field: ImportField) => void;
}

/** Chooses the destination of one column. */
export function FieldSheet({ header, sample, field, onChange }: ColumnFieldProps): ReactNode {
  const { close } = useOverlay();
  return (
    <Sheet title="Import this column as" subtitle={`${header} · ${sample}`}>
      {Object.entries(FIELD_GROUPS).map(([groupName, fields]) => (
        <Field key={groupName} label={groupName}>
          <ChipRow>
            {fields.map((option) => (
              <Chip
                key={option}
                label={IMPORT_FIELD_NAMES[option]}
                isSelected={option === field}
                onPress={() => {
                  close();
                  onChange(option);
                }}
              />
            ))}
          </ChipRow>
        </Field>
      ))}
      <Text variant="secondary" color="textSecondary">
        “Keep in a note” saves each value with its column’s heading.
      </Text>
    </Sheet>
  );
}

import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { OptionList } from '@/components/ui/option-list';
import { useOverlay } from '@/components/ui/overlay';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { findLabelByName, type LabelCollectionName } from '@/domain/label';
import { sortLabels } from '@/domain/label-sort';
import { labelNameSchema } from '@/domain/lead-form';
import { useAppState } from '@/hooks/use-app-state';

const EXAMPLE_NAMES: Record<LabelCollectionName, string> = {
  sources: 'Referral',
  categories: 'Buyers',
};

export interface LabelPickerProps {
  label: string;
  collectionName: LabelCollectionName;
  /** The name of the chosen source or category, or an empty string for none. */
  value: string;
  onChange: (name: string) => void;
}

/** Picks or types the name of a source or a category. It creates no label itself. */
export function LabelPickerSheet(props: LabelPickerProps): ReactNode {
  const { label, collectionName, value, onChange } = props;
  const { close } = useOverlay();
  const labels = useAppState((state) => state.database[collectionName]);
  const [text, setText] = useState('');
  const { data: typedName, error } = labelNameSchema.safeParse(text);
  const existingLabel = typedName ? findLabelByName(labels, typedName) : undefined;

  const storedNames = sortLabels(labels).map(({ name }) => name);
  const names = value && !storedNames.includes(value) ? [value, ...storedNames] : storedNames;
  const options = names.map((name) => ({ value: name, label: name }));
  const isNoneOffered = text === '' && options.length > 0;

  function chooseName(name: string): void {
    onChange(name);
    close();
  }

  return (
    <Sheet title={label} hasUnsavedText={text !== ''}>
      <TextField
        label={options.length > 0 ? 'Pick one, or type a new name' : 'Type a new name'}
        aria-label={`${label} name`}
        placeholder={`For example, ${EXAMPLE_NAMES[collectionName]}`}
        value={text}
        error={error?.issues[0]?.message}
        onChangeText={setText}
        onSubmitEditing={() => typedName && chooseName(existingLabel?.name ?? typedName)}
        autoCapitalize="sentences"
        autoCorrect={false}
        returnKeyType="done"
      />
      {typedName && !existingLabel ? (
        <Button
          label={`Add “${typedName}”`}
          icon="add"
          variant="tonal"
          onPress={() => chooseName(typedName)}
        />
      ) : null}
      <OptionList
        role="radio"
        options={isNoneOffered ? [{ value: '', label: 'None' }, ...options] : options}
        checkedValues={[value]}
        query={text}
        onPress={chooseName}
      />
    </Sheet>
  );
}

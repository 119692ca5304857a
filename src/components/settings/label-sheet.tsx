import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { useOverlay } from '@/components/ui/overlay';
import { Sheet } from '@/components/ui/sheet';
import { TextField, type TextFieldHandle } from '@/components/ui/text-field';
import type { Label, LabelCollectionName } from '@/domain/label';
import { createLabelFormSchema, type LabelFormValues } from '@/domain/label-form';
import { addLabel, renameLabel } from '@/domain/operations/label-operations';
import { useAppState } from '@/hooks/use-app-state';
import { useCommit } from '@/hooks/use-commit';

import { LABEL_TEXTS } from './label-texts';

interface LabelSheetProps {
  collectionName: LabelCollectionName;
  /** The label to rename. Without it, the sheet adds one. */
  label?: Label;
}

export function LabelSheet({ collectionName, label }: LabelSheetProps): ReactNode {
  const labels = useAppState((state) => state.database[collectionName]);
  const commit = useCommit();
  const { close } = useOverlay();
  const initialName = label?.name ?? '';
  const { control, handleSubmit } = useForm<LabelFormValues>({
    defaultValues: { name: initialName },
    resolver: zodResolver(createLabelFormSchema(labels.filter(({ id }) => id !== label?.id))),
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const inputRef = useRef<TextFieldHandle>(null);

  const saveLabel = handleSubmit(async ({ name }) => {
    const operation = label
      ? renameLabel(collectionName, label.id, name)
      : addLabel(collectionName, name);
    if (await commit(operation)) close();
  });

  return (
    <Sheet
      title={`${label ? 'Rename' : 'New'} ${LABEL_TEXTS[collectionName].singular}`}
      hasUnsavedText={field.value !== initialName}
      onOpen={() => inputRef.current?.focus()}
      footer={<Button label="Save" onPress={saveLabel} />}
    >
      <TextField
        ref={inputRef}
        label="Name"
        value={field.value}
        error={fieldState.error?.message}
        autoCapitalize="sentences"
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={field.onChange}
        onSubmitEditing={() => void saveLabel()}
      />
    </Sheet>
  );
}

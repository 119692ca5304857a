import { useRef, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { useOverlay } from '@/components/ui/overlay';
import { Sheet } from '@/components/ui/sheet';
import { TextField, type TextFieldHandle } from '@/components/ui/text-field';
import type { Label, LabelCollectionName } from '@/domain/label';
import { createLabelFormSchema, type LabelFormValues } from '@/domain/label-form';
import { createFormResolver } from '@/hooks/form-resolver';
import { useSaveLabel } from '@/hooks/settings/use-save-label';
import { useAppState } from '@/hooks/use-app-state';

import { LABEL_TEXTS } from './label-texts';

interface LabelSheetProps {
  collectionName: LabelCollectionName;
  /** The label to rename. Without it, the sheet adds one. */
  label?: Label;
}

export function LabelSheet({ collectionName, label }: LabelSheetProps): ReactNode {
  const labels = useAppState((state) => state.database[collectionName]);
  const saveLabel = useSaveLabel(collectionName);
  const { close } = useOverlay();
  const initialName = label?.name ?? '';
  const { control, handleSubmit } = useForm<LabelFormValues>({
    defaultValues: { name: initialName },
    // A rename accepts an existing name, which offers a merge.
    resolver: createFormResolver(createLabelFormSchema(label ? [] : labels)),
  });
  const { field, fieldState } = useController({ control, name: 'name' });
  const inputRef = useRef<TextFieldHandle>(null);

  const submitForm = handleSubmit(async ({ name }) => {
    if (await saveLabel(label, name)) close();
  });

  return (
    <Sheet
      title={`${label ? 'Rename' : 'New'} ${LABEL_TEXTS[collectionName].singular}`}
      hasUnsavedText={field.value !== initialName}
      onOpen={() => inputRef.current?.focus()}
      footer={<Button label="Save" onPress={submitForm} />}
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
        onSubmitEditing={() => void submitForm()}
      />
    </Sheet>
  );
}

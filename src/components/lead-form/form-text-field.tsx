import type { ComponentProps, ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { TextField } from '@/components/ui/text-field';
import type { LeadFormValues } from '@/domain/lead-form';

type FieldName = keyof LeadFormValues;

interface FormTextFieldProps extends ComponentProps<typeof TextField> {
  name: FieldName;
  /** The field that the keyboard's Next key focuses. Without it, the key reads Done. */
  nextName?: FieldName;
  /** A field whose validity depends on this one. */
  dependentName?: FieldName;
  shouldValidateOnBlur?: boolean;
}

export function FormTextField(props: FormTextFieldProps): ReactNode {
  const { name, nextName, dependentName, shouldValidateOnBlur = true, ...inputProps } = props;
  const { setFocus } = useFormContext<LeadFormValues>();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController<LeadFormValues>({ name, rules: { deps: dependentName } });
  return (
    <TextField
      ref={ref}
      value={value}
      error={error?.message}
      onChangeText={onChange}
      onBlur={shouldValidateOnBlur ? onBlur : undefined}
      // Autofill would offer the user's own details, and autocorrection would change names.
      autoComplete="off"
      autoCorrect={false}
      returnKeyType={nextName ? 'next' : 'done'}
      submitBehavior={nextName ? 'submit' : 'blurAndSubmit'}
      onSubmitEditing={() => nextName && setFocus(nextName)}
      {...inputProps}
    />
  );
}

import { z } from 'zod';

import { findLabelByName, MAX_LABEL_NAME_LENGTH, type Label } from './label';
import { cleanText } from './text';

export interface LabelFormValues {
  name: string;
}

/** `otherLabels` excludes the label that the form renames. */
export function createLabelFormSchema(
  otherLabels: readonly Label[],
): z.ZodType<LabelFormValues, LabelFormValues> {
  return z.object({
    name: z
      .string()
      .overwrite(cleanText)
      .min(1, 'Enter a name')
      .max(MAX_LABEL_NAME_LENGTH, `Use ${MAX_LABEL_NAME_LENGTH} characters or fewer`)
      .refine((name) => !findLabelByName(otherLabels, name), 'You already have one with this name'),
  });
}

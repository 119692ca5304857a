import { z } from 'zod/mini';

import { findLabelByName, MAX_LABEL_NAME_LENGTH, type Label } from './label';
import { cleanText } from './text';

export interface LabelFormValues {
  name: string;
}

/** The schema refuses the names of `reservedLabels`. */
export function createLabelFormSchema(
  reservedLabels: readonly Label[],
): z.ZodMiniType<LabelFormValues, LabelFormValues> {
  return z.object({
    name: z.string().check(
      z.overwrite(cleanText),
      z.minLength(1, 'Enter a name'),
      z.maxLength(MAX_LABEL_NAME_LENGTH, `Use ${MAX_LABEL_NAME_LENGTH} characters or fewer`),
      z.refine(
        (name) => !findLabelByName(reservedLabels, name),
        'You already have one with this name',
      ),
    ),
  });
}

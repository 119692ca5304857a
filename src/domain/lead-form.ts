import pickBy from 'lodash/pickBy';
import { z } from 'zod/mini';

import type { Database } from './database';
import { getLabelName, MAX_LABEL_NAME_LENGTH } from './label';
import { LEAD_STATUSES, PRIORITIES, type Lead, type LeadStatus, type Priority } from './lead';
import {
  hasRequiredName,
  isValidEmail,
  isValidEstimatedValue,
  isValidPhone,
  MAX_ESTIMATED_VALUE,
  MAX_NAME_LENGTH,
} from './lead-rules';
import type { LeadFields } from './operations/lead-operations';
import { cleanPhone, cleanText } from './text';
import { getLengthError } from './text-length';
import { formatTypedAmount, parseTypedAmount, type DecimalSeparator } from './typed-amount';

/** The form's state. An empty string is an absent value. */
export interface LeadFormValues {
  firstName: string;
  lastName: string;
  company: string;
  phone: string;
  email: string;
  priority: Priority;
  status: LeadStatus;
  estimatedValue: string;
  sourceName: string;
  categoryName: string;
  nextFollowUpAt: string;
}

/** The fields that the user changed. A key set to undefined clears its field. */
export type LeadChanges = Partial<LeadFields>;

/** Returns the values of a blank form if `lead` is undefined. */
export function getLeadFormValues(
  lead: Lead | undefined,
  { sources, categories }: Pick<Database, 'sources' | 'categories'>,
  decimalSeparator: DecimalSeparator,
): LeadFormValues {
  const amount = lead?.estimatedValue;
  return {
    firstName: lead?.firstName ?? '',
    lastName: lead?.lastName ?? '',
    company: lead?.company ?? '',
    phone: lead?.phone ?? '',
    email: lead?.email ?? '',
    priority: lead?.priority ?? 'medium',
    status: lead?.status ?? 'new',
    estimatedValue: amount === undefined ? '' : formatTypedAmount(amount, decimalSeparator),
    sourceName: getLabelName(sources, lead?.sourceId) ?? '',
    categoryName: getLabelName(categories, lead?.categoryId) ?? '',
    nextFollowUpAt: lead?.nextFollowUpAt ?? '',
  };
}

type TextSchema = z.ZodMiniType<string, string>;

/** Outputs undefined for an empty string. */
function createOptionalSchema(schema: TextSchema): z.ZodMiniType<string | undefined, string> {
  return z.pipe(
    schema,
    z.transform((text) => text || undefined),
  );
}

function createTextSchema(maxLength: number): TextSchema {
  return z.string().check(
    z.overwrite(cleanText),
    z.superRefine((text, context) => {
      const lengthError = getLengthError(text, maxLength);
      if (lengthError) context.addIssue(lengthError);
    }),
  );
}

function getAmountError(text: string, separator: DecimalSeparator): string | undefined {
  const amount = parseTypedAmount(text, separator);
  if (amount === undefined) {
    const example = formatTypedAmount(1250.5, separator);
    return text.startsWith('-') ? 'Enter 0 or more' : `Enter a number like ${example}`;
  }
  if (isValidEstimatedValue(amount)) return undefined;
  return `Enter ${formatTypedAmount(MAX_ESTIMATED_VALUE, separator)} or less`;
}

function createAmountSchema(
  separator: DecimalSeparator,
): z.ZodMiniType<number | undefined, string> {
  const textSchema = z.string().check(
    z.overwrite(cleanText),
    z.superRefine((text, context) => {
      const amountError = text && getAmountError(text, separator);
      if (amountError) context.addIssue(amountError);
    }),
  );
  return z.pipe(
    textSchema,
    z.transform((text) => parseTypedAmount(text, separator)),
  );
}

const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const labelNameSchema = createOptionalSchema(createTextSchema(MAX_LABEL_NAME_LENGTH));

const phoneSchema = z.string().check(
  z.overwrite(cleanPhone),
  z.refine(
    (text) => !text || isValidPhone(text),
    'Enter 5 to 20 digits, with only spaces and + ( ) -',
  ),
);

const emailSchema = z.string().check(
  z.overwrite(cleanText),
  z.refine((text) => !text || isValidEmail(text), 'Enter an email like name@company.com'),
);

/**
 * Validates and outputs only the values that differ from `initialValues`, so that a save never
 * rewrites or rejects a field that the user left alone.
 */
export function createLeadFormSchema(
  initialValues: LeadFormValues,
  decimalSeparator: DecimalSeparator,
): z.ZodMiniType<LeadChanges, LeadFormValues> {
  const pickChangedValues = (values: LeadFormValues): Partial<LeadFormValues> =>
    pickBy(values, (value, name) => value !== initialValues[name as keyof LeadFormValues]);

  const fieldsSchema = z.object({
    firstName: nameSchema,
    lastName: createOptionalSchema(nameSchema),
    company: createOptionalSchema(nameSchema),
    phone: createOptionalSchema(phoneSchema),
    email: createOptionalSchema(emailSchema),
    priority: z.enum(PRIORITIES),
    status: z.enum(LEAD_STATUSES),
    estimatedValue: createAmountSchema(decimalSeparator),
    sourceName: labelNameSchema,
    categoryName: labelNameSchema,
    nextFollowUpAt: createOptionalSchema(z.string()),
  });
  const changesSchema = z.partial(fieldsSchema).check(
    z.refine((changes) => hasRequiredName({ ...initialValues, ...changes }), {
      path: ['firstName'],
      error: 'Enter a first name or a company',
      // By default, zod skips this check while another field has an error.
      when: () => true,
    }),
  );
  return z.pipe(z.transform(pickChangedValues), changesSchema);
}

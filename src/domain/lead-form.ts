import pickBy from 'lodash/pickBy';
import { z } from 'zod';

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

function convertEmptyToUndefined(text: string): string | undefined {
  return text === '' ? undefined : text;
}

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(cleanText)
    .superRefine((text, context) => {
      const lengthError = getLengthError(text, maxLength);
      if (lengthError) context.addIssue(lengthError);
    });
}

function createAmountSchema(separator: DecimalSeparator): z.ZodType<number | undefined, string> {
  return z
    .string()
    .overwrite(cleanText)
    .transform((text, context) => {
      if (text === '') return undefined;
      const amount = parseTypedAmount(text, separator);
      if (amount === undefined) {
        const example = formatTypedAmount(1250.5, separator);
        context.addIssue(
          text.startsWith('-') ? 'Enter 0 or more' : `Enter a number like ${example}`,
        );
      } else if (!isValidEstimatedValue(amount)) {
        context.addIssue(`Enter ${formatTypedAmount(MAX_ESTIMATED_VALUE, separator)} or less`);
      }
      return amount;
    });
}

const nameSchema = createTextSchema(MAX_NAME_LENGTH);
export const labelNameSchema =
  createTextSchema(MAX_LABEL_NAME_LENGTH).transform(convertEmptyToUndefined);

const phoneSchema = z
  .string()
  .overwrite(cleanPhone)
  .refine(
    (text) => !text || isValidPhone(text),
    'Enter 5 to 20 digits, with only spaces and + ( ) -',
  )
  .transform(convertEmptyToUndefined);

const emailSchema = z
  .string()
  .overwrite(cleanText)
  .refine((text) => !text || isValidEmail(text), 'Enter an email like name@company.com')
  .transform(convertEmptyToUndefined);

/**
 * Validates and outputs only the values that differ from `initialValues`, so that a save never
 * rewrites or rejects a field that the user left alone.
 */
export function createLeadFormSchema(
  initialValues: LeadFormValues,
  decimalSeparator: DecimalSeparator,
): z.ZodType<LeadChanges, LeadFormValues> {
  const pickChangedValues = (values: LeadFormValues): Partial<LeadFormValues> =>
    pickBy(values, (value, name) => value !== initialValues[name as keyof LeadFormValues]);

  const changesSchema = z
    .object({
      firstName: nameSchema,
      lastName: nameSchema.transform(convertEmptyToUndefined),
      company: nameSchema.transform(convertEmptyToUndefined),
      phone: phoneSchema,
      email: emailSchema,
      priority: z.enum(PRIORITIES),
      status: z.enum(LEAD_STATUSES),
      estimatedValue: createAmountSchema(decimalSeparator),
      sourceName: labelNameSchema,
      categoryName: labelNameSchema,
      nextFollowUpAt: z.string().transform(convertEmptyToUndefined),
    })
    .partial()
    .refine((changes) => hasRequiredName({ ...initialValues, ...changes }), {
      path: ['firstName'],
      error: 'Enter a first name or a company',
      // By default, zod skips this check while another field has an error.
      when: () => true,
    });
  return z.preprocess(pickChangedValues, changesSchema);
}

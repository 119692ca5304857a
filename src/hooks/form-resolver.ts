import mapValues from 'lodash/mapValues';
import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import { z } from 'zod/mini';

/**
 * Connects `schema` to a form without nested fields. Metro resolves @hookform/resolvers to its
 * CommonJS build, which bundles a second copy of react-hook-form.
 */
export function createFormResolver<Values extends FieldValues, Output>(
  schema: z.ZodMiniType<Output, Values>,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const { fieldErrors } = z.flattenError(result.error);
    const errors = mapValues(fieldErrors, (messages) => ({ message: messages?.[0] }));
    return { values: {}, errors: errors as FieldErrors<Values> };
  };
}

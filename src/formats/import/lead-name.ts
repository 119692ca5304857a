import { MAX_NAME_LENGTH } from '@/domain/lead-rules';
import { foldText } from '@/domain/text';

import type { FieldValues } from './cell-parsers';

interface PersonName {
  firstName?: string;
  lastName?: string;
}

/** Captures the first word, with an honorific before it, and the other words. */
const FIRST_AND_REST = /^((?:(?:mrs?|ms|miss|mx|dr|prof|herr|frau|mme)\.? )*\S+) ?(.*)$/i;
const LAST_COMMA_FIRST = /^([^,]+), ?([^,]+)$/;
/** Words after a comma that are not a first name. */
const NAME_SUFFIX =
  /^(?:jr|sr|i{2,3}|iv|ph\.?d|m\.?d|mba|cpa|esq|inc|ltd|llc|llp|plc|gmbh|co)\.?$/i;

/** Splits "Mara van Dijk" after the first word, and "van Dijk, Mara" at the comma. */
function splitFullName(fullName: string): PersonName {
  const [, beforeComma, afterComma] = LAST_COMMA_FIRST.exec(fullName) ?? [];
  if (beforeComma && afterComma && !NAME_SUFFIX.test(afterComma)) {
    return { firstName: afterComma, lastName: beforeComma.trim() };
  }
  const [, firstName, lastName] = FIRST_AND_REST.exec(fullName) ?? [];
  return { firstName, lastName: lastName || undefined };
}

function containsAll(text: string, parts: readonly (string | undefined)[]): boolean {
  return parts.every((part) => foldText(text).includes(foldText(part ?? '')));
}

/** Prefers separate name columns. `remainder` is a full name that says more than they do. */
function choosePersonName(values: Partial<FieldValues>): PersonName & { remainder?: string } {
  const { fullName, firstName, lastName, company } = values;
  if (!fullName || fullName === company) return { firstName, lastName };
  if (!(firstName && lastName) && containsAll(fullName, [firstName, lastName])) {
    return splitFullName(fullName);
  }
  const isRedundant = containsAll(`${firstName} ${lastName}`, fullName.split(/[ ,]/));
  return { firstName, lastName, remainder: isRedundant ? undefined : fullName };
}

/** Returns undefined if nothing in `values` can name a lead. */
export function getLeadName(
  values: Partial<FieldValues>,
): { firstName: string; lastName?: string; remainder?: string } | undefined {
  const { firstName, lastName, remainder } = choosePersonName(values);
  if (firstName || values.company) return { firstName: firstName ?? '', lastName, remainder };
  const substitute = lastName ?? values.phone ?? values.email?.slice(0, MAX_NAME_LENGTH);
  return substitute ? { firstName: substitute, remainder } : undefined;
}

import ICAL from 'ical.js';
import castArray from 'lodash/castArray';

type JCardValue = string | number | boolean | JCardValue[];
type JCardProperty = [
  name: string,
  parameters: { type?: string | string[]; pref?: string },
  valueType: string,
  ...values: JCardValue[],
];

export interface VcardProperty {
  /** In lower case. Empty for a line that is not a property. */
  name: string;
  /** In lower case, such as "work" and "fax". Includes "pref" for a preferred value. */
  types: string[];
  /** The components of a structured value, the items of a list, or the one plain value. */
  values: string[];
}

/** ical.js leaves these escapes in place, although Apple's and Google's files use them. */
function formatValue(value: JCardValue): string {
  return castArray(value)
    .join(', ')
    .replace(/\\([;:,])/g, '$1')
    .trim();
}

/** Parses with the 4.0 rules, which also read 3.0 and convert the fewest values. */
export function parseProperty(line: string): VcardProperty {
  try {
    const designSet = ICAL.design.getDesignSet('vcard');
    const [name, parameters, , ...values] = ICAL.parse.property(line, designSet) as JCardProperty;
    const types = castArray(parameters.type ?? []).map((type) => type.toLowerCase());
    return {
      name,
      types: parameters.pref === '1' ? [...types, 'pref'] : types,
      values: values.flatMap((value) => castArray(value).map(formatValue)),
    };
  } catch {
    return { name: '', types: [], values: [line.trim()] };
  }
}

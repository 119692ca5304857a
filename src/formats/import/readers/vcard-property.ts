/** Captures the name, parameters and value of a line such as `item1.TEL;TYPE="work,fax":123`. */
const CONTENT_LINE = /^(?:[\w-]+\.)?([^;:]+)(;[^:"]*(?:"[^"]*"[^:"]*)*)?:(.*)$/s;
const TYPE_PARAMETER = /;type=([^;]*)/g;
const PREFERRED_PARAMETER = /;pref="?1"?(?:;|$)/;
/** Apple's and Google's files also escape a colon. */
const ESCAPE_OR_SEPARATOR = /\\[\\;:,n]|[;,]/gi;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;

const SEPARATORS = new Map([
  ['n', ';'],
  ['adr', ';'],
  ['org', ';'],
  ['gender', ';'],
  ['categories', ','],
  ['nickname', ','],
]);

export interface VcardProperty {
  /** In lower case. Empty for a line that is not a property. */
  name: string;
  /** In lower case, such as "work" and "fax". Includes "pref" for a preferred value. */
  types: string[];
  /** The components of a structured value, the items of a list, or the one plain value. */
  values: string[];
}

/** `parameters` must be in lower case. */
function listTypes(parameters: string): string[] {
  const types = [...parameters.matchAll(TYPE_PARAMETER)].flatMap(([, list = '']) =>
    list.replaceAll('"', '').split(','),
  );
  return PREFERRED_PARAMETER.test(parameters) ? [...types, 'pref'] : types;
}

/** Adds hyphens to the date "19800322", and a space to the names "John,Paul". */
function formatValue(name: string, value: string): string {
  if (name === 'bday' || name === 'anniversary') return value.replace(COMPACT_DATE, '$1-$2-$3');
  return name === 'n' ? value.replace(/,(?=\S)/g, ', ') : value;
}

/** Resolves the escapes of `value`, and splits it at each unescaped `separator`. */
function splitValue(value: string, separator: string | undefined): string[] {
  const text = value.replace(ESCAPE_OR_SEPARATOR, (match) => {
    if (match === separator) return '\0';
    return match.toLowerCase() === '\\n' ? '\n' : match.slice(-1);
  });
  return text.split('\0').map((part) => part.trim());
}

/** Parses one unfolded line of vCard 3.0 or 4.0. */
export function parseProperty(line: string): VcardProperty {
  const [, rawName, parameters = '', rawValue = ''] = CONTENT_LINE.exec(line) ?? [];
  if (!rawName) return { name: '', types: [], values: [line.trim()] };
  const name = rawName.toLowerCase();
  return {
    name,
    types: listTypes(parameters.toLowerCase()),
    values: splitValue(formatValue(name, rawValue), SEPARATORS.get(name)),
  };
}

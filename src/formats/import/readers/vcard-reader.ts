import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';

import { mapInTimeSlices, type ProgressListener } from '@/domain/time-slicing';
import { assertRowCount } from '@/formats/import/limits';
import type { ImportTable } from '@/formats/import/table';

import { createContactTable, type Contact } from './contact-table';
import { listContentLines } from './vcard-lines';
import { parseProperty, type VcardProperty } from './vcard-property';

const CARD_START = /^[ \t\ufeff]*BEGIN:VCARD[ \t]*$/im;
/** Binary content, and metadata of the file or of the app that wrote it. */
const SKIPPED_LINE =
  /^(?:\w+\.)?(?:PHOTO|LOGO|SOUND|KEY|END|VERSION|PRODID|UID|REV|KIND|X-AB(?:LABEL|ADR|UID|SHOWAS)|X-IMAGE\w+)[;:]/i;
/** Every contact of an Android or Google export has one of these. */
const SYSTEM_CATEGORY = /^(?:my ?contacts|starred)$/i;
const KINDS = ['home', 'work', 'cell', 'pager'];
const FIELD_PROPERTIES = ['n', 'fn', 'org', 'title', 'tel', 'email', 'categories', 'note'];
const PROPERTY_LABELS = new Map([
  ['', 'Other'],
  ['adr', 'Address'],
  ['bday', 'Birthday'],
  ['url', 'Website'],
]);

export function isVcardText(text: string): boolean {
  return /^\s*BEGIN:VCARD/i.test(text);
}

function joinValues(values: readonly (string | undefined)[]): string {
  return compact(values).join(', ');
}

/** Appends the property's kind to `text`, as in "Address (work)". */
function appendKind(text: string, { types }: VcardProperty): string {
  const kind = types.find((type) => KINDS.includes(type));
  return kind ? `${text} (${kind})` : text;
}

/** Every value but the first ends up in a note, so it keeps its kind. */
function listPreferredFirst(properties: readonly VcardProperty[]): string[] {
  return sortBy(properties, ({ types }) => !types.includes('pref')).map((property, index) => {
    const text = joinValues(property.values).replace(/^(?:tel|mailto):/i, '');
    return index === 0 ? text : appendKind(text, property);
  });
}

function formatDetail(property: VcardProperty): string {
  const label = PROPERTY_LABELS.get(property.name) ?? upperFirst(property.name.replace(/^x-/, ''));
  return `${appendKind(label, property)}: ${joinValues(property.values)}`;
}

function readCard(card: string): Contact {
  const properties = listContentLines(card)
    .filter((line) => !SKIPPED_LINE.test(line))
    .map(parseProperty)
    .map((property) => (property.types.includes('fax') ? { ...property, name: 'fax' } : property))
    .filter(({ values }) => values.some(Boolean));
  const listNamed = (name: string): VcardProperty[] =>
    properties.filter((property) => property.name === name);
  const listValues = (name: string): string[] => listNamed(name).flatMap(({ values }) => values);

  const [lastName, firstName, ...otherNames] = listValues('n');
  const [company, ...departments] = listValues('org');
  const [fullName, ...otherFullNames] = listValues('fn');
  const extraProperties: VcardProperty[] = [
    { name: 'other names', types: [], values: compact([...otherNames, ...otherFullNames]) },
    { name: 'department', types: [], values: compact(departments) },
    ...properties.filter(({ name }) => !FIELD_PROPERTIES.includes(name)),
  ];
  return {
    firstName,
    lastName,
    // With a first name, the formatted name only repeats the components.
    fullName: firstName && (lastName || fullName === firstName) ? undefined : fullName,
    company,
    jobTitle: joinValues(listValues('title')),
    phones: listPreferredFirst(listNamed('tel')),
    emails: listPreferredFirst(listNamed('email')),
    categories: listValues('categories').filter((name) => !SYSTEM_CATEGORY.test(name)),
    notes: listValues('note'),
    details: extraProperties.filter(({ values }) => values.length > 0).map(formatDetail),
  };
}

/** `text` must use \n line ends. */
export async function readVcards(
  text: string,
  onProgress?: ProgressListener,
): Promise<ImportTable> {
  const cards = text.split(CARD_START).slice(1);
  assertRowCount(cards.length);
  return createContactTable(await mapInTimeSlices(cards, readCard, onProgress));
}

import { strToU8 } from 'fflate';
import findKey from 'lodash/findKey';

import {
  decodeEntities,
  decodeEscapedCharacters,
  findChild,
  mapElements,
  type XmlElement,
} from './xml-elements';

const EMPTY_PART = strToU8('<empty/>');

/** The XML documents of a workbook. */
export interface WorkbookParts {
  sheets: { name: string; xml: Uint8Array }[];
  sharedStringsXml: Uint8Array;
  stylesXml: Uint8Array;
  uses1904Dates: boolean;
}

interface Relationship {
  id?: string;
  /** The last segment of the type's URL, such as "worksheet". */
  type?: string;
  path: string;
}

function readRelationship({ attributes }: XmlElement): Relationship {
  const { Id: id, Type: typeUrl, Target: target = '' } = attributes;
  const path = target.startsWith('/') ? target.slice(1) : `xl/${target}`;
  return { id, type: typeUrl?.split('/').at(-1), path };
}

/** The attribute is usually `r:id`, but the writer chooses its prefix. */
function getRelationshipId({ attributes }: XmlElement): string | undefined {
  return attributes[findKey(attributes, (_, name) => name.endsWith(':id')) ?? ''];
}

/** `entries` maps the archive's paths, in lower case, to their content. */
export async function findWorkbookParts(
  entries: ReadonlyMap<string, Uint8Array>,
): Promise<WorkbookParts> {
  const getEntry = (path: string): Uint8Array => {
    const xml = entries.get(path.toLowerCase());
    if (!xml) throw new Error(`The archive has no entry ${path}`);
    return xml;
  };
  const [workbook] = await mapElements(getEntry('xl/workbook.xml'), 'workbook', (root) => root);
  const relationships = await mapElements(
    getEntry('xl/_rels/workbook.xml.rels'),
    'Relationship',
    readRelationship,
  );
  const getOptionalPart = (partType: string): Uint8Array => {
    const relationship = relationships.find(({ type }) => type === partType);
    const path = relationship?.path ?? `xl/${partType}.xml`;
    return entries.get(path.toLowerCase()) ?? EMPTY_PART;
  };

  const sheets = (findChild(workbook, 'sheets')?.children ?? []).flatMap((sheet) => {
    const relationship = relationships.find(({ id }) => id === getRelationshipId(sheet));
    if (relationship?.type !== 'worksheet') return [];
    const name = decodeEscapedCharacters(decodeEntities(sheet.attributes.name ?? ''));
    return { name, xml: getEntry(relationship.path) };
  });
  const date1904 = findChild(workbook, 'workbookPr')?.attributes.date1904;
  return {
    sheets,
    sharedStringsXml: getOptionalPart('sharedStrings'),
    stylesXml: getOptionalPart('styles'),
    uses1904Dates: date1904 === '1' || date1904 === 'true',
  };
}

import { decode, Parser } from 'saxen';

import { mapInTimeSlices, type ProgressListener } from '@/domain/time-slicing';
import { decodeUtf8 } from '@/formats/utf8';

const ENTITY = /&(?:#(x?[\da-f]+)|\w+);/gi;
const ESCAPED_CHARACTER = /_x([\da-f]{4})_/gi;

export interface XmlElement {
  /** Without its namespace prefix. */
  name: string;
  /** With entities. Pass a free-text value to `decodeEntities`. */
  attributes: Partial<Record<string, string>>;
  text: string;
  children: XmlElement[];
}

/** saxen's `decode` alone truncates a code point above U+FFFF, such as an emoji. */
export function decodeEntities(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(ENTITY, (entity, codePoint?: string) =>
    codePoint ? String.fromCodePoint(Number(`0${codePoint}`)) : decode(entity),
  );
}

/** Office writes a character that XML cannot hold in the form `_x000D_`. */
export function decodeEscapedCharacters(text: string): string {
  return text.replace(ESCAPED_CHARACTER, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}

/** Maps each element `elementName` of `xml` as soon as it closes. Runs in time slices. */
export async function mapElements<Result>(
  xml: Uint8Array,
  elementName: string,
  mapElement: (element: XmlElement) => Result,
  onProgress?: ProgressListener,
): Promise<Result[]> {
  const results: Result[] = [];
  const openElements: XmlElement[] = [];
  const appendText = (text: string): void => {
    const element = openElements.at(-1);
    if (element) element.text += text;
  };

  const parser = new Parser()
    .on('openTag', (qualifiedName, getAttributes) => {
      const name = qualifiedName.slice(qualifiedName.indexOf(':') + 1);
      if (openElements.length === 0 && name !== elementName) return;
      openElements.push({ name, attributes: getAttributes(), text: '', children: [] });
    })
    .on('text', (text) => appendText(decodeEntities(text)))
    .on('cdata', appendText)
    .on('closeTag', () => {
      const element = openElements.pop();
      const parent = openElements.at(-1);
      if (element && parent) parent.children.push(element);
      else if (element) results.push(mapElement(element));
    });
  await mapInTimeSlices(await decodeUtf8(xml), (chunk) => parser.write(chunk), onProgress);
  parser.end();
  return results;
}

import { strToU8, zipSync } from 'fflate';
import escape from 'lodash/escape';
import mapValues from 'lodash/mapValues';

import { formatColumnLetters } from '@/formats/import/column-letters';

const RELATIONSHIPS_URL = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

/** `dayNumber` is a date cell. */
type WorkbookCell = string | number | { dayNumber: number };

interface WorkbookOptions {
  dateFormat?: { id: number; code: string };
  /** The value of the `date1904` attribute. */
  date1904?: string;
  /** Adds or replaces entries of the archive, by path. */
  entries?: Record<string, string>;
}

/** Appends the text of each text cell to `strings`. */
function createRowsXml(rows: WorkbookCell[][], strings: string[]): string {
  const createCellXml = (cell: WorkbookCell, address: string): string => {
    if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
    if (typeof cell === 'object') return `<c r="${address}" s="1"><v>${cell.dayNumber}</v></c>`;
    return `<c r="${address}" t="s"><v>${strings.push(cell) - 1}</v></c>`;
  };
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, columnIndex) =>
      createCellXml(cell, `${formatColumnLetters(columnIndex)}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return rowElements.join('');
}

/** Returns an .xlsx file. `sheets` maps each name to its rows, or to the XML of its rows. */
export function createWorkbook(
  sheets: Record<string, WorkbookCell[][] | string>,
  { dateFormat = { id: 164, code: 'yyyy-mm-dd' }, date1904 = '0', entries }: WorkbookOptions = {},
): Uint8Array {
  const names = Object.keys(sheets);
  const sheetElements = names.map((name, id) => `<sheet name="${escape(name)}" r:id="rId${id}"/>`);
  const relationships = names.map(
    (_, id) =>
      `<Relationship Id="rId${id}" Type="${RELATIONSHIPS_URL}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  const strings: string[] = [];
  const sheetEntries = Object.values(sheets).map((rows, id): [string, string] => [
    `xl/worksheets/sheet${id}.xml`,
    `<worksheet><sheetData>${typeof rows === 'string' ? rows : createRowsXml(rows, strings)}</sheetData></worksheet>`,
  ]);
  const xmlByPath = {
    'xl/workbook.xml': `<workbook xmlns:r="${RELATIONSHIPS_URL}"><workbookPr date1904="${date1904}"/>
      <sheets>${sheetElements.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${relationships.join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet>
      <numFmts><numFmt numFmtId="${dateFormat.id}" formatCode="${escape(dateFormat.code)}"/></numFmts>
      <cellXfs><xf numFmtId="0"/><xf numFmtId="${dateFormat.id}"/></cellXfs></styleSheet>`,
    'xl/sharedStrings.xml': `<sst>${strings.map((text) => `<si><t>${escape(text)}</t></si>`).join('')}</sst>`,
    ...Object.fromEntries(sheetEntries),
    ...entries,
  };
  return zipSync(
    mapValues(xmlByPath, (xml) => strToU8(xml)),
    { level: 1 },
  );
}

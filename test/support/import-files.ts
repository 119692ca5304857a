import { strToU8, zipSync } from 'fflate';

import { inspectImport } from '@dev/inspection/import-report';

export function createFile(content: string | Uint8Array) {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return { byteCount: bytes.length, readBytes: async () => bytes };
}

/** Runs the whole pipeline with the default choices. */
export function inspectContent(content: string | Uint8Array, regionCode = 'GB') {
  return inspectImport(createFile(content), regionCode);
}

export async function readLeads(content: string | Uint8Array, regionCode?: string) {
  return (await inspectContent(content, regionCode)).leads;
}

/** Returns a file with one named lead for each of `cells`, which fill the column `header`. */
export function createColumnFile(header: string, cells: string[]) {
  const rows = cells.map((cell, index) => `Lead ${index},"${cell.replaceAll('"', '""')}"`);
  return [`Name,${header}`, ...rows].join('\n');
}

/** `dayNumber` is a date cell. */
type WorkbookCell = string | number | { dayNumber: number };

function createCellXml(cell: WorkbookCell, address: string) {
  if (typeof cell === 'string') return `<c r="${address}" t="str"><v>${cell}</v></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  return `<c r="${address}" s="1"><v>${cell.dayNumber}</v></c>`;
}

function createRowsXml(rows: WorkbookCell[][]) {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, columnIndex) =>
      createCellXml(cell, `${'ABCDEFGHIJKL'[columnIndex]}${rowIndex + 1}`),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return rowElements.join('');
}

/** A sheet is its rows, or the XML of its rows. */
export function createWorkbook(
  sheets: Record<string, WorkbookCell[][] | string>,
  { dateFormatId = 164, uses1904Dates = false } = {},
) {
  const relationType = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const names = Object.keys(sheets);
  const sheetElements = names.map((name, id) => `<sheet name="${name}" r:id="rId${id}"/>`);
  const relations = names.map(
    (_, id) =>
      `<Relationship Id="rId${id}" Type="${relationType}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );
  const entries = [
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${relationType}"><workbookPr date1904="${Number(uses1904Dates)}"/>
        <sheets>${sheetElements.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relations.join('')}</Relationships>`],
    [
      'xl/styles.xml',
      `<styleSheet><numFmts><numFmt numFmtId="${dateFormatId}" formatCode="yyyy-mm-dd"/></numFmts>
        <cellXfs><xf numFmtId="0"/><xf numFmtId="${dateFormatId}"/></cellXfs></styleSheet>`,
    ],
    ...Object.values(sheets).map((rows, id) => [
      `xl/worksheets/sheet${id}.xml`,
      `<worksheet><sheetData>${typeof rows === 'string' ? rows : createRowsXml(rows)}</sheetData></worksheet>`,
    ]),
  ];
  return zipSync(Object.fromEntries(entries.map(([name, xml]) => [name, strToU8(xml)])), {
    level: 1,
  });
}

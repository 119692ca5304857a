import * as fc from 'fast-check';
import { unzipSync, Zip, ZipDeflate, zipSync } from 'fflate';

import { readImportFile } from '@/formats/import/read-file';
import { createWorkbook } from '@dev/sample-data/workbook';
import { createFile } from '@test/support/import-files';

const HEADER_ROW = '<row><c t="str"><v>Name</v></c><c t="str"><v>Notes</v></c></row>';
const MARA_WORKBOOK = createWorkbook({ Leads: [['Name'], ['Mara']] });

async function readRows(workbook: Uint8Array) {
  const [table] = await readImportFile(createFile(workbook));
  return table.rows.map(({ cells }) => cells);
}

async function readCell(cellXml: string, options = {}) {
  const rows = `${HEADER_ROW}<row><c t="str"><v>Mara</v></c>${cellXml}</row>`;
  return (await readRows(createWorkbook({ Leads: rows }, options)))[0][1];
}

describe('cells', () => {
  test.each([
    ['an inline string', '<c t="inlineStr"><is><t> Call </t></is></c>', 'Call'],
    ['formatted runs', '<c t="inlineStr"><is><r><t>Ca</t></r><r><t>ll</t></r></is></c>', 'Call'],
    ['a phonetic hint', '<c t="inlineStr"><is><t>山</t><rPh><t>ヤマ</t></rPh></is></c>', '山'],
    ['a CDATA section', '<c t="str"><v><![CDATA[A &amp; B]]></v></c>', 'A &amp; B'],
    ['entities', '<c t="str"><v>&amp;lt; &#233; &#x1F600;</v></c>', '&lt; é 😀'],
    ['an escaped character', '<c t="str"><v>A_x000A_B_x005F_x0041_</v></c>', 'A\nB_x0041_'],
    ['a namespace prefix', '<x:c><x:v>7</x:v></x:c>', 7],
    ['a formula', '<c><f>3+4</f><v>7</v></c>', 7],
    ['a formula error', '<c t="e"><v>#N/A</v></c>', undefined],
    ['a boolean', '<c t="b"><v>1</v></c>', 'true'],
    ['an ISO date', '<c t="d"><v>2027-04-03T00:00:00</v></c>', '2027-04-03'],
  ])('a cell with %s is read', async (_, cellXml, expectedCell) => {
    expect(await readCell(cellXml)).toBe(expectedCell);
  });

  test.each([
    ['yyyymmdd', '2027-04-03'],
    ['[$-F800]dddd\\,\\ mmmm\\ dd;@', '2027-04-03'],
    ['hh:mm:ss.00', '2027-04-03'],
    ['[<36526]0;dd/mm/yyyy', '2027-04-03'],
    ['General', 46_480],
    ['Standard', 46_480],
    ['#,##0.00 [$USD];[Red]-#,##0.00', 46_480],
    ['0 "days"', 46_480],
    ['0 kms', 46_480],
  ])('a number in the format %s reads as %p', async (code, expectedCell) => {
    const options = { dateFormat: { id: 164, code } };

    expect(await readCell('<c s="1"><v>46480</v></c>', options)).toBe(expectedCell);
  });

  test('a built-in date format needs no definition', async () => {
    const styles = '<styleSheet><cellXfs><xf/><xf numFmtId="14"/></cellXfs></styleSheet>';
    const options = { entries: { 'xl/styles.xml': styles } };

    expect(await readCell('<c s="1"><v>46480</v></c>', options)).toBe('2027-04-03');
  });

  test('a cell keeps its row and column after a gap', async () => {
    const workbook = createWorkbook({
      Leads: `${HEADER_ROW}<row r="5"><c r="AA5"><v>7</v></c></row>`,
    });

    const [table] = await readImportFile(createFile(workbook));

    expect(table.rows).toEqual([{ rowNumber: 5, cells: [...Array(26).fill(''), 7] }]);
  });

  test('any text survives, across the chunks of a large workbook', async () => {
    const characters = fc.constantFrom(...'ab &<>"é李😀\n');
    const notes = fc.sample(fc.string({ unit: characters, minLength: 40, maxLength: 80 }), {
      seed: 1,
      numRuns: 2000,
    });
    const rows = notes.map((note, index) => [`Lead ${index}`, `(${note})`]);

    expect(await readRows(createWorkbook({ Leads: [['Name', 'Notes'], ...rows] }))).toEqual(rows);
  });
});

describe('archives', () => {
  test('uncompressed entries are read', async () => {
    expect(await readRows(zipSync(unzipSync(MARA_WORKBOOK), { level: 0 }))).toEqual([['Mara']]);
  });

  test('entries whose sizes follow their data are read', async () => {
    const chunks: Uint8Array[] = [];
    const zip = new Zip((_, chunk) => chunks.push(chunk));
    for (const [path, content] of Object.entries(unzipSync(MARA_WORKBOOK))) {
      const entry = new ZipDeflate(path);
      zip.add(entry);
      entry.push(content, true);
    }
    zip.end();

    expect(await readRows(Buffer.concat(chunks))).toEqual([['Mara']]);
  });

  test('an invalid byte is replaced, and the rest is read', async () => {
    const strings = Buffer.from('<sst><si><t>Name</t></si><si><t>Zoë L</t></si></sst>', 'latin1');
    const workbook = zipSync({ ...unzipSync(MARA_WORKBOOK), 'xl/sharedStrings.xml': strings });

    expect(await readRows(workbook)).toEqual([['Zo\ufffd L']]);
  });

  test('a chart sheet is skipped', async () => {
    const relationships = `<Relationships>
      <Relationship Id="rId0" Type="relationships/chartsheet" Target="chartsheets/sheet0.xml"/>
      <Relationship Id="rId1" Type="relationships/worksheet" Target="/xl/worksheets/sheet1.xml"/>
    </Relationships>`;
    const workbook = createWorkbook(
      { Chart: [], Leads: [['Name'], ['Mara']] },
      { entries: { 'xl/_rels/workbook.xml.rels': relationships } },
    );

    expect(await readRows(workbook)).toEqual([['Mara']]);
  });

  test.each([
    ['a missing shared string', `${HEADER_ROW}<row><c t="s"><v>9</v></c></row>`],
    ['an unclosed row', `${HEADER_ROW}<row><c><v>9</v></c>`],
  ])('a sheet with %s is refused as damaged', async (_, rows) => {
    await expect(readRows(createWorkbook({ Leads: rows }))).rejects.toThrow('damaged');
  });
});

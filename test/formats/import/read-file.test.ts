import { MAX_BYTE_COUNT, MAX_ROW_COUNT } from '@/formats/import/limits';
import { readImportFile } from '@/formats/import/read-file';
import { createWorkbook } from '@dev/sample-data/workbook';
import { createFile, inspectContent, readLeads } from '@test/support/import-files';

function createList(rowCount: number) {
  return `Name\n${'Mara\n'.repeat(rowCount)}`;
}

describe('text files', () => {
  test('rows with quoted line breaks stay whole across parser chunks', async () => {
    const rows = Array.from({ length: 5000 }, (_, index) => [`Lead ${index}`, `"a",\n${index}`]);
    const lines = rows.map(([name, note]) => `"${name}","${note.replaceAll('"', '""')}"`);

    const [table] = await readImportFile(createFile(['Name,Notes', ...lines].join('\n')));

    expect(table.rows).toEqual(rows.map((cells, index) => ({ rowNumber: index + 2, cells })));
  });

  test.each(['utf8', 'latin1'] as const)(
    '%s is read when the first accent comes late',
    async (encoding) => {
      const bytes = Buffer.from(`${createList(5000)}Zoë Müller`, encoding);

      expect((await readLeads(bytes)).at(-1)).toMatchObject({
        firstName: 'Zoë',
        lastName: 'Müller',
      });
    },
  );

  test('UTF-8 with one accent in English text is read', async () => {
    const leads = await readLeads(
      'Name,Notes\nZoë,Interested in the house and asking for the viewing',
    );

    expect(leads).toMatchObject([{ firstName: 'Zoë' }]);
  });

  test('UTF-8 with few ASCII characters is read', async () => {
    const name = '李'.repeat(100);

    const leads = await readLeads(`Name\n${`${name}\n`.repeat(50)}`);

    expect(leads).toMatchObject([{ firstName: name }]);
  });

  test('Windows-1252 punctuation is read', async () => {
    const bytes = Buffer.from('Name;Wert\nRen\xe9e O\x92Neil;12,50 \x80', 'latin1');

    expect(await readLeads(bytes)).toMatchObject([{ lastName: 'O’Neil', estimatedValue: 12.5 }]);
  });

  test('an unreadable character is reported', async () => {
    const { problems } = await inspectContent('Name\nZo\ufffd');

    expect(problems).toEqual([{ rowNumber: 2, message: expect.stringContaining('unreadable') }]);
  });

  test('a list of exactly the row limit is read', async () => {
    const [table] = await readImportFile(createFile(createList(MAX_ROW_COUNT)));

    expect(table.rows).toHaveLength(MAX_ROW_COUNT);
  });
});

describe('workbooks', () => {
  const readCell = async (header: string, cell: number | { dayNumber: number }, options = {}) => {
    const rows = [
      ['Name', header],
      ['Mara', cell],
    ];
    const { leads, problems } = await inspectContent(
      createWorkbook({ Leads: rows }, options),
      'DE',
    );
    return { ...leads[0], problems };
  };

  test('a numeric phone keeps all its digits', async () => {
    expect(await readCell('Phone', 447_700_900_124)).toMatchObject({ phone: '447700900124' });
  });

  test('a numeric phone beyond a spreadsheet’s precision is reported', async () => {
    expect((await readCell('Phone', 4_477_009_001_241_230)).problems).toHaveLength(1);
  });

  test('a numeric amount is never read with the region’s separator', async () => {
    expect(await readCell('Value', 1.25)).toMatchObject({ estimatedValue: 1.25, problems: [] });
  });

  test.each([
    ['a date', 46_480, {}, '2027-04-03T08:00:00.000Z'],
    ['a local time', 46_480.604_166_666_664, {}, '2027-04-03T13:30:00.000Z'],
    [
      'a format id below 100',
      46_480,
      { dateFormat: { id: 61, code: 'yyyy-mm-dd' } },
      '2027-04-03T08:00:00.000Z',
    ],
    ['the 1904 system', 45_018, { date1904: '1' }, '2027-04-03T08:00:00.000Z'],
    ['LibreOffice’s 1904 system', 45_018, { date1904: 'true' }, '2027-04-03T08:00:00.000Z'],
  ])('a date cell with %s is read', async (_, dayNumber, options, nextFollowUpAt) => {
    expect(await readCell('Follow-up', { dayNumber }, options)).toMatchObject({ nextFollowUpAt });
  });

  test('only the sheets that hold contacts are offered', async () => {
    const rows = [['Name'], ['Mara']];
    const workbook = createWorkbook({ Cover: [['2027']], Empty: [], North: rows, South: rows });

    const tables = await readImportFile(createFile(workbook));

    expect(tables.map((table) => table.sheetName)).toEqual(['North', 'South']);
  });
});

describe('refusals', () => {
  test('a file above the size limit is refused without being read', async () => {
    const readBytes = jest.fn();

    await expect(readImportFile({ byteCount: MAX_BYTE_COUNT + 1, readBytes })).rejects.toThrow(
      '20 MB',
    );
    expect(readBytes).not.toHaveBeenCalled();
  });

  const createFarCell = (column: string, rowNumber: number) =>
    createWorkbook({
      Leads: `<row r="${rowNumber}"><c r="${column}${rowNumber}"><v>1</v></c></row>`,
    });

  test.each<[string, () => string | Uint8Array, string]>([
    ['too many rows', () => createList(MAX_ROW_COUNT + 1), 'more than 20,000 rows'],
    ['too many cards', () => 'BEGIN:VCARD\nEND:VCARD\n'.repeat(MAX_ROW_COUNT + 1), '20,000'],
    ['too many columns', () => `Name\n${'a,'.repeat(800)}`, 'columns'],
    ['a large unpacked size', () => createWorkbook({ A: ' '.repeat(MAX_BYTE_COUNT) }), 'Unpacked'],
    ['a cell in a far row', () => createFarCell('A', 1_048_576), 'more than 20,000 rows'],
    ['a cell in a far column', () => createFarCell('XFD', 20_000), 'columns'],
    ['a damaged archive', () => createWorkbook({ A: [['Name']] }).slice(0, 200), 'damaged'],
    ['the .xls format', () => Uint8Array.of(0xd0, 0xcf, 0x11, 0xe0, 0), 'Save it as .xlsx'],
    ['no content', () => '', 'empty'],
    ['a header alone', () => 'Name,Phone\n', 'no contacts below'],
    ['no contact columns', () => 'Date,Description,Amount\n2027-01-04,Rent,950', 'contact list'],
    ['prose', () => 'Dear Mara,\nthank you for your call.', 'contact list'],
    ['JSON', () => '{\n"name": [\n"Mara"]}', 'Restore backup'],
    [
      'an unclosed quote',
      () => 'Name,Notes\nMara,ok\nBo,"call\nEk,ok',
      'Row 3 has a quotation mark',
    ],
  ])('a file with %s is refused with the reason', async (_, createContent, reason) => {
    await expect(readImportFile(createFile(createContent()))).rejects.toMatchObject({
      name: 'ImportError',
      message: expect.stringContaining(reason),
    });
  });
});

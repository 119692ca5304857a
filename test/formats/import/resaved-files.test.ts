import Papa from 'papaparse';

import { createWorkbook } from '@dev/sample-data/workbook';
import { inspectContent } from '@test/support/import-files';

const HEADER = ['Name', 'Company', 'Phone', 'Email', 'Status', 'Value', 'Follow-up'];
const ROWS = [
  [
    'Zoë Müller',
    'Birch, Ltd',
    '+44 7700 900123',
    'zoe@example.com',
    'New',
    '1250.50',
    '2027-04-03',
  ],
  ['René Dupré', 'Café Oak', '020 7946 0456', 'rene@example.org', 'Lost', '18000', '2027-04-23'],
];
const EXPECTED_LEADS = [
  {
    firstName: 'Zoë',
    lastName: 'Müller',
    company: 'Birch, Ltd',
    phone: '+44 7700 900123',
    email: 'zoe@example.com',
    status: 'new',
    priority: 'medium',
    estimatedValue: 1250.5,
    nextFollowUpAt: '2027-04-03T08:00:00.000Z',
    notes: [],
  },
  {
    firstName: 'René',
    lastName: 'Dupré',
    company: 'Café Oak',
    phone: '020 7946 0456',
    email: 'rene@example.org',
    status: 'lost',
    priority: 'medium',
    estimatedValue: 18_000,
    nextFollowUpAt: '2027-04-23T08:00:00.000Z',
    notes: [],
  },
];

const TABLE = [HEADER, ...ROWS];
const CLEAN_FILE = Papa.unparse(TABLE);

function replaceColumn(header: string, cells: string[]) {
  const columnIndex = HEADER.indexOf(header);
  return Papa.unparse([HEADER, ...ROWS.map((row, index) => row.with(columnIndex, cells[index]))]);
}

const RESAVED_FILES: Record<string, string | Uint8Array> = {
  'no change': CLEAN_FILE,
  semicolons: Papa.unparse(TABLE, { delimiter: ';' }),
  tabs: Papa.unparse(TABLE, { delimiter: '\t' }),
  'a separator declaration': `sep=;\n${Papa.unparse(TABLE, { delimiter: ';' })}`,
  'every cell quoted': Papa.unparse(TABLE, { quotes: true }),
  'LF line ends': Papa.unparse(TABLE, { newline: '\n' }),
  'CR line ends': Papa.unparse(TABLE, { newline: '\r' }),
  'mixed line ends': CLEAN_FILE.replace('\r\n', '\n'),
  'a byte-order mark': `\ufeff${CLEAN_FILE}`,
  'UTF-16 little-endian': Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le'),
  'UTF-16 big-endian': Buffer.from(`\ufeff${CLEAN_FILE}`, 'utf16le').swap16(),
  'Windows-1252': Buffer.from(CLEAN_FILE, 'latin1'),
  'titles above the header': `Leads, spring, 2027\nName\n\n${Papa.unparse(TABLE, { delimiter: ';' })}`,
  'empty rows': CLEAN_FILE.replaceAll('\r\n', '\r\n,,,\r\n\r\n'),
  'empty columns': Papa.unparse(TABLE.map((row) => ['', ...row, ''])),
  'a repeated header': Papa.unparse([HEADER, ROWS[0], HEADER, ROWS[1]]),
  'reversed columns': Papa.unparse(TABLE.map((row) => row.toReversed())),
  'padded cells': Papa.unparse(TABLE.map((row) => row.map((cell) => ` ${cell}\u00a0`))),
  'a space before each quote': TABLE.map((row) => `"${row.join('"; "')}"`).join('\n'),
  'upper-case headers': Papa.unparse([HEADER.map((header) => header.toUpperCase()), ...ROWS]),
  'accented headers': CLEAN_FILE.replace('Phone', 'Téléphone'),
  'a unit in a header': CLEAN_FILE.replace('Value', 'Value (£)'),
  'last names first': replaceColumn('Name', ['Müller, Zoë', 'Dupré, René']),
  'currency signs': replaceColumn('Value', ['£1,250.50', '£18,000']),
  'decimal commas': replaceColumn('Value', ['1.250,50 €', '18.000 €']),
  'spaces between thousands': replaceColumn('Value', ['1\u202f250,5', '18 000']),
  'day-first dates': replaceColumn('Follow-up', ['03/04/2027', '23/04/2027']),
  'month-first dates': replaceColumn('Follow-up', ['4/3/27', '4/23/27']),
  'month names': replaceColumn('Follow-up', ['3 Apr 2027', 'April 23rd, 2027']),
  'midnight times': replaceColumn('Follow-up', ['2027-04-03 00:00:00', '2027-04-23 0:00']),
  'a workbook': createWorkbook({ Leads: TABLE }),
};

test.each(Object.keys(RESAVED_FILES))('a file with %s gives the same leads', async (name) => {
  const report = await inspectContent(RESAVED_FILES[name]);

  expect(report).toEqual({ leads: EXPECTED_LEADS, problems: [] });
});

test.each([
  ['Follow-up', ['03/04/2027', '05/04/2027'], 'whether the day or the month comes first'],
  ['Value', ['1.250', '18.000'], 'whether the separator marks thousands or decimals'],
  ['Phone', ['4.47701E+11', ''], 'shortened by the spreadsheet'],
])(
  'a file with %s written as %j gives a message that names the cause',
  async (header, cells, cause) => {
    const { problems } = await inspectContent(replaceColumn(header, cells));

    expect(problems).toEqual([{ rowNumber: 2, message: expect.stringContaining(cause) }]);
  },
);

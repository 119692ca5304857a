import { createColumnFile, inspectContent, readLeads } from '@test/support/import-files';

async function readCell(header: string, cell: string) {
  const { leads, problems } = await inspectContent(createColumnFile(header, [cell]));
  return { ...leads[0], problems };
}

describe('phones', () => {
  test.each([
    ['p:+12025550142', '+12025550142'],
    ['tel:+1-202-555-0142', '+1-202-555-0142'],
    ["'07700900123", '07700900123'],
    ['="07700900123"', '07700900123'],
    ['202.555.0188', '202-555-0188'],
    ['030/23125001', '030 23125001'],
    ['7700900123.0', '7700900123'],
    ['\u202a+44 7700\u2011900123\u202c', '+44 7700-900123'],
  ])('%s is read as %s', async (cell, phone) => {
    expect(await readCell('Phone', cell)).toMatchObject({ phone, notes: [], problems: [] });
  });

  test.each([' ::: ', ', ', '; ', ' / ', '\n', ' or '])(
    'a second number after %j goes into a note',
    async (separator) => {
      expect(await readCell('Phone', `07700 900123${separator}020 7946 0456`)).toMatchObject({
        phone: '07700 900123',
        notes: ['Phone: 020 7946 0456'],
      });
    },
  );

  test.each(['202-555-0188 x12', '202-555-0188, ext. 12', 'Office: 202-555-0188'])(
    'the annotation of %s goes into a note',
    async (cell) => {
      expect(await readCell('Phone', cell)).toMatchObject({
        phone: '202-555-0188',
        notes: [`Phone: ${cell}`],
      });
    },
  );
});

describe('emails', () => {
  test('a mailto: prefix is removed', async () => {
    expect(await readCell('Email', 'mailto:bo@example.com')).toMatchObject({
      email: 'bo@example.com',
    });
  });

  test('an address is taken from angle brackets', async () => {
    expect(await readCell('Email', 'Bo <bo@example.com>')).toMatchObject({
      email: 'bo@example.com',
    });
  });

  test('a second address goes into a note', async () => {
    expect(await readCell('Email', 'bo@example.com; ek@example.org')).toMatchObject({
      email: 'bo@example.com',
      notes: ['Email: ek@example.org'],
    });
  });
});

test.each([
  ['$1,250.50', 1250.5],
  ['EUR 1.250.000', 1_250_000],
  ["CHF 1'250.-", 1250],
  ['12,50,000', 1_250_000],
  ['1,12', 1.12],
  ['2.5k', 2500],
  ['0', 0],
])('the amount %s is %d', async (cell, estimatedValue) => {
  expect(await readCell('Value', cell)).toMatchObject({ estimatedValue, problems: [] });
});

test('an amount that is rounded to hundredths keeps its text in a note', async () => {
  expect(await readCell('Value', '0.1234')).toMatchObject({
    estimatedValue: 0.12,
    notes: ['Value: 0.1234'],
  });
});

test.each([
  ['2027-01-15', '2027-01-15T09:00:00.000Z'],
  ['2027-07-15', '2027-07-15T08:00:00.000Z'],
  ['20270115', '2027-01-15T09:00:00.000Z'],
  ['15-Jan-27', '2027-01-15T09:00:00.000Z'],
  ['15. März 2027', '2027-03-15T09:00:00.000Z'],
  ['Friday, January 15, 2027 at 2:30 PM', '2027-01-15T14:30:00.000Z'],
  ['1/15/2027 12:15 am', '2027-01-15T00:15:00.000Z'],
  ['2027-07-15 14:30', '2027-07-15T13:30:00.000Z'],
  ['2027-01-15T15:04:05-06:00', '2027-01-15T21:04:05.000Z'],
  ['2027-07-15T00:00:00+0000', '2027-07-15T00:00:00.000Z'],
])('the follow-up %s is %s', async (cell, nextFollowUpAt) => {
  expect(await readCell('Follow-up', cell)).toMatchObject({ nextFollowUpAt, problems: [] });
});

test('a created date without a time is the start of that local day', async () => {
  expect(await readCell('Created', '2026-07-15')).toMatchObject({
    createdAt: '2026-07-14T23:00:00.000Z',
  });
});

test.each([
  ['Open - Not Contacted', 'new'],
  ['Working - Contacted', 'contacted'],
  ['QUALIFIED', 'interested'],
  ['Closed won', 'converted'],
  ['Closed - Not Converted', 'lost'],
  ['Not interested', 'lost'],
])('the status %s is %s', async (cell, status) => {
  expect(await readCell('Status', cell)).toMatchObject({ status, problems: [] });
});

test.each([
  ['Hot', 'high'],
  ['Normal', 'medium'],
  ['Low priority', 'low'],
])('the priority %s is %s', async (cell, priority) => {
  expect(await readCell('Priority', cell)).toMatchObject({ priority, problems: [] });
});

test.each([
  ['Phone', '4.41E+11'],
  ['Phone', '1-800-FLOWERS'],
  ['Email', 'bo@example'],
  ['Email', 'bo ek@example.com'],
  ['Value', '-5'],
  ['Value', '1000000000'],
  ['Value', '300k-400k'],
  ['Follow-up', '31/02/2027'],
  ['Follow-up', '15 January'],
  ['Follow-up', '46480'],
  ['Follow-up', '2027-01-15 10:00 EST'],
  ['Status', 'Ask Bo'],
  ['Priority', '1'],
  ['Source', 'x'.repeat(41)],
  ['Company', 'x'.repeat(201)],
])('%s "%s" is reported, kept in a note and fills no field', async (header, cell) => {
  expect(await readCell(header, cell)).toEqual({
    firstName: 'Lead',
    lastName: '0',
    priority: 'medium',
    status: 'new',
    notes: [`${header}: ${cell}`],
    problems: [{ rowNumber: 2, message: expect.stringContaining(header) }],
  });
});

test('"N/A" is an empty cell', async () => {
  expect(await readCell('Phone', 'N/A')).toMatchObject({ notes: [], problems: [] });
});

describe('formats of a whole column', () => {
  test('a later date settles the order of an earlier one', async () => {
    const [lead] = await readLeads(
      createColumnFile('Follow-up', ['01/02/2027', '01/23/2027']),
      'GB',
    );

    expect(lead.nextFollowUpAt).toBe('2027-01-02T09:00:00.000Z');
  });

  test('a later amount settles the separator of an earlier one', async () => {
    const [lead] = await readLeads(createColumnFile('Value', ['1.250', '9,50']), 'GB');

    expect(lead.estimatedValue).toBe(1250);
  });

  test.each([
    ['GB', '2027-02-01T09:00:00.000Z'],
    ['US', '2027-01-02T09:00:00.000Z'],
  ])('an unsettled date order starts from the region %s', async (regionCode, timestamp) => {
    const [lead] = await readLeads(createColumnFile('Follow-up', ['01/02/2027']), regionCode);

    expect(lead.nextFollowUpAt).toBe(timestamp);
  });

  test.each([
    ['GB', 1.25],
    ['DE', 1250],
  ])('an unsettled separator starts from the region %s', async (regionCode, amount) => {
    const [lead] = await readLeads(createColumnFile('Value', ['1.250']), regionCode);

    expect(lead.estimatedValue).toBe(amount);
  });

  test('a column that proves both orders is not settled', async () => {
    const cells = ['23/01/2027', '01/23/2027', '01/02/2027'];

    const { problems } = await inspectContent(createColumnFile('Follow-up', cells));

    expect(problems).toEqual([
      { rowNumber: 4, message: expect.stringContaining('day or the month') },
    ]);
  });
});

import * as fc from 'fast-check';
import Papa from 'papaparse';

import type { DataSet } from '@/domain/database';
import { unescapeCell } from '@/formats/csv-cell';
import { serializeCsv } from '@/formats/csv-export';
import { buildDatabase, buildLead, buildNote, buildReminder } from '@test/support/builders';

const HEADER =
  'firstName,lastName,company,phone,email,source,category,priority,status,estimatedValue,nextFollowUpAt,createdAt,notes';

async function exportRows(dataSet: Partial<DataSet>) {
  const text = Buffer.from(await serializeCsv(buildDatabase(dataSet))).toString();
  return Papa.parse<Record<string, string>>(text, { header: true, delimiter: ',' }).data;
}

test('an empty database exports the byte-order mark and the header', async () => {
  expect(Buffer.from(await serializeCsv(buildDatabase())).toString()).toBe(`\ufeff${HEADER}`);
});

test('a lead is one row, quoted where needed', async () => {
  const lead = buildLead({
    lastName: 'Lindqvist',
    company: 'Birch, "Oak" & Co',
    phone: '07700 900123',
    email: 'mara@birch.example',
    sourceId: 'source',
    categoryId: 'category',
    estimatedValue: 5000.5,
    nextFollowUpAt: '2027-01-20T09:00:00.000Z',
  });
  const text = Buffer.from(
    await serializeCsv(
      buildDatabase({
        leads: [lead],
        notes: [buildNote(lead)],
        sources: [{ id: 'source', name: 'Referral' }],
        categories: [{ id: 'category', name: 'Buyers' }],
      }),
    ),
  ).toString();

  expect(text.split('\r\n')[1]).toBe(
    'Mara,Lindqvist,"Birch, ""Oak"" & Co",07700 900123,mara@birch.example,Referral,Buyers,medium,new,5000.5,2027-01-20T09:00:00.000Z,2027-01-08T09:00:00.000Z,Prefers mornings',
  );
});

test('notes are joined oldest first', async () => {
  const lead = buildLead();
  const notes = [
    buildNote(lead, { body: 'Second', createdAt: '2027-01-10T09:00:00.000Z' }),
    buildNote(lead, { body: 'First' }),
  ];

  expect(await exportRows({ leads: [lead], notes })).toMatchObject([{ notes: 'First | Second' }]);
});

test('nextFollowUpAt is the earliest open agenda item', async () => {
  const lead = buildLead({ nextFollowUpAt: '2027-02-01T09:00:00.000Z' });
  const reminders = [
    buildReminder(lead, { dueAt: '2027-01-12T09:00:00.000Z', done: true }),
    buildReminder(lead, { dueAt: '2027-01-18T09:00:00.000Z' }),
  ];

  expect(await exportRows({ leads: [lead], reminders })).toMatchObject([
    { nextFollowUpAt: '2027-01-18T09:00:00.000Z' },
  ]);
});

test('a value of zero differs from no value', async () => {
  const rows = await exportRows({ leads: [buildLead({ estimatedValue: 0 }), buildLead()] });

  expect(rows.map((row) => row.estimatedValue).sort()).toEqual(['', '0']);
});

test('rows are ordered by creation time across batches', async () => {
  const leads = Array.from({ length: 250 }, (_, index) =>
    buildLead({ firstName: `Lead ${index}`, createdAt: new Date(index * 1000).toISOString() }),
  );

  const rows = await exportRows({ leads });

  expect(rows.map((row) => row.firstName)).toEqual(leads.map((lead) => lead.firstName));
});

test.each([
  ['=1+1', "'=1+1"],
  ['+cmd', "'+cmd"],
  ['-2\nlines', "'-2\nlines"],
  ['@home', "'@home"],
  ['\tTab', "'\tTab"],
  ['\rReturn', "'\rReturn"],
  ["'=1+1", "''=1+1"],
  ["'t Hart", "'t Hart"],
])('the company %j is exported as %j', async (company, expectedCell) => {
  expect(await exportRows({ leads: [buildLead({ company })] })).toMatchObject([
    { company: expectedCell },
  ]);
});

test.each([
  ['07700900123', "'07700900123"],
  ['447700900123', "'447700900123"],
  ['+44 7700 900123', "'+44 7700 900123"],
  ['14155550123', '14155550123'],
  ['(020) 7946 0123', '(020) 7946 0123'],
])('the phone %j is exported as %j', async (phone, expectedCell) => {
  expect(await exportRows({ leads: [buildLead({ phone })] })).toMatchObject([
    { phone: expectedCell },
  ]);
});

test('any field text survives export and a standard parser', async () => {
  const unit = fc.oneof(
    fc.constantFrom(...'\'"=+-@,;| 01\t\r\n\ufeff'),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  );
  const property = fc.asyncProperty(fc.string({ unit }), async (text) => {
    const fields = { firstName: text, lastName: text, company: text, phone: text, email: text };
    const lead = buildLead({ ...fields, sourceId: 'label', categoryId: 'label' });
    const labels = [{ id: 'label', name: text }];
    const notes = [buildNote(lead, { body: text })];

    const rows = await exportRows({ leads: [lead], notes, sources: labels, categories: labels });

    expect(rows).toHaveLength(1);
    for (const column of [...Object.keys(fields), 'source', 'category', 'notes']) {
      expect(rows[0][column]).not.toMatch(/^[=+\-@\t\r]/);
      expect(unescapeCell(rows[0][column])).toBe(text);
    }
  });

  await fc.assert(property, { seed: 1, numRuns: 500 });
});

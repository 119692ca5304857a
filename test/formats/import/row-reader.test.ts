import * as fc from 'fast-check';

import { MAX_LABEL_NAME_LENGTH } from '@/domain/label';
import * as rules from '@/domain/lead-rules';
import { MAX_NOTE_LENGTH } from '@/domain/note';
import { applyCommonLabels } from '@/formats/import/common-labels';
import { IMPORT_FIELD_NAMES, type ImportField } from '@/formats/import/import-field';
import { splitNote } from '@/formats/import/note-splitting';
import { readRow } from '@/formats/import/row-reader';
import { createColumnFile, inspectContent, readLeads } from '@test/support/import-files';

test('unmapped columns go into one note, after their headers', async () => {
  const [lead] = await readLeads('Name,City,Position,Notes\nMara,Leeds,Buyer,Call after 5');

  expect(lead.notes).toEqual(['Call after 5', 'City: Leeds\nPosition: Buyer']);
});

test('the first valid phone column fills the field and the others go into a note', async () => {
  const [lead] = await readLeads(
    'Name,Phone,Mobile,Home phone\nMara,12,07700 900123,020 7946 0456',
  );

  expect(lead).toMatchObject({
    phone: '07700 900123',
    notes: ['Phone: 12\nHome phone: 020 7946 0456'],
  });
});

test('Google’s own labels do not become a category', async () => {
  const leads = await readLeads(
    createColumnFile('Labels', ['* myContacts ::: Buyers', '* myContacts']),
  );

  expect(leads.map((lead) => lead.category)).toEqual(['Buyers', undefined]);
});

test.each([
  ['Mara van Dijk', 'Mara', 'van Dijk'],
  ['Dr. Mara Lind', 'Dr. Mara', 'Lind'],
  ['Mara Lind, PhD', 'Mara', 'Lind, PhD'],
])('the full name %s is split into %s and %s', async (fullName, firstName, lastName) => {
  expect(await readLeads(`Name\n"${fullName}"`)).toMatchObject([{ firstName, lastName }]);
});

test.each([
  [',,07700 900123,', '07700 900123'],
  [',,,bo@example.com', 'bo@example.com'],
  ['Lind,,,', 'Lind'],
  [',Oak Ltd,07700 900123,', ''],
])('the row "%s" gets the first name "%s"', async (row, firstName) => {
  expect(await readLeads(`Last name,Company,Phone,Email\n${row}`)).toMatchObject([{ firstName }]);
});

test.each([',,5000', 'Total,,5000', 'Exported by: Mara'])(
  'the row "%s" is reported and skipped',
  async (row) => {
    expect(await inspectContent(`Name,Phone,Value\n${row}`)).toEqual({
      leads: [],
      problems: [{ rowNumber: 2, message: expect.stringMatching(/^Skipped/) }],
    });
  },
);

test('a row with more cells than the header is reported and keeps them', async () => {
  expect(await inspectContent('Name,Company\nMara,Birch, Ltd')).toMatchObject({
    leads: [{ company: 'Birch', notes: ['Column C: Ltd'] }],
    problems: [{ rowNumber: 2, message: expect.stringContaining('more cells') }],
  });
});

test('a long note is split between words and loses no text', async () => {
  const text = 'Prefers mornings. '.repeat(700).trim();

  const [lead] = await readLeads(createColumnFile('Notes', [text]));

  expect(lead.notes).toHaveLength(3);
  expect(lead.notes.join(' ')).toBe(text);
});

test('a long note is never split inside a surrogate pair', () => {
  const text = `a${'🙂'.repeat(MAX_NOTE_LENGTH)}`;

  expect(splitNote(text).every((part) => part.isWellFormed())).toBe(true);
});

test('a source for all replaces a row’s own source, which goes into a note', async () => {
  const [lead] = await readLeads('Name,Source,Category\nMara,Web,Buyers');

  expect(applyCommonLabels(lead, { source: 'Fair' })).toMatchObject({
    source: 'Fair',
    category: 'Buyers',
    notes: ['Source: Web'],
  });
});

test('every lead satisfies the lead rules, whatever the cells and the mapping', () => {
  const fragment = fc.oneof(
    fc.constantFrom('07700 900123', 'bo@example.com', '1,250', '2027-', '01/02/27', ' ::: ', ', '),
    fc.constantFrom('\n', '\u200b', '\0', '9'.repeat(30), 'x'.repeat(250), 'long '.repeat(1100)),
    fc.string({ maxLength: 4 }),
  );
  const cell = fc.oneof(fc.string({ unit: fragment, maxLength: 3 }), fc.double({ noNaN: true }));
  const field = fc.constantFrom(...(Object.keys(IMPORT_FIELD_NAMES) as ImportField[]));
  const format = { amount: 'decimalPoint', date: 'dayFirst' } as const;

  const property = fc.property(fc.array(fc.tuple(field, cell), { minLength: 6 }), (pairs) => {
    const { lead } = readRow(
      { rowNumber: 2, cells: pairs.map(([, value]) => value) },
      pairs.map(([name]) => ({ header: name, field: name, format })),
    );
    if (!lead) return;
    const isWithin =
      (maxLength: number) =>
      (text = '') =>
        text.length <= maxLength;
    expect(rules.hasRequiredName(lead)).toBe(true);
    expect(
      [lead.firstName, lead.lastName, lead.company].every(isWithin(rules.MAX_NAME_LENGTH)),
    ).toBe(true);
    expect([lead.source, lead.category].every(isWithin(MAX_LABEL_NAME_LENGTH))).toBe(true);
    expect(lead.notes.every((body) => body !== '' && body.length <= MAX_NOTE_LENGTH)).toBe(true);
    expect(lead.phone === undefined || rules.isValidPhone(lead.phone)).toBe(true);
    expect(lead.email === undefined || rules.isValidEmail(lead.email)).toBe(true);
    expect(rules.isValidEstimatedValue(lead.estimatedValue ?? 0)).toBe(true);
  });

  fc.assert(property, { seed: 5, numRuns: 500 });
});

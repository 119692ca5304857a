import type { Lead } from '@/domain/lead';
import { DuplicateIndex } from '@/formats/import/duplicate-index';
import { buildLead } from '@test/support/builders';
import { inspectContent } from '@test/support/import-files';

const MARA = {
  firstName: 'Mara',
  lastName: 'Lindén',
  company: 'Birch Ltd',
  phone: '07700 900123',
  email: 'mara@example.com',
};

function findMatchedField(existingFields: Partial<Lead>, rowFields: Partial<Lead>) {
  const index = new DuplicateIndex('GB');
  index.addLead(buildLead(existingFields));
  return index.findMatch(buildLead(rowFields))?.field;
}

test.each([
  ['the same email in another case', { firstName: 'M.', email: 'MARA@example.com' }, 'email'],
  ['the international form of the number', { lastName: 'LINDEN', phone: '+447700900123' }, 'phone'],
  ['the number and the first name alone', { phone: '07700900123' }, 'phone'],
  ['the number and no name', { firstName: '07700900123', phone: '07700900123' }, 'phone'],
  ['the name and company alone', { lastName: 'Lindén', company: 'birch ltd' }, 'name'],
])('a row with %s is a duplicate', (_, rowFields, field) => {
  expect(findMatchedField(MARA, rowFields)).toBe(field);
});

test.each([
  ['another first name on the number', { firstName: 'Bo', lastName: 'Lindén', phone: MARA.phone }],
  ['another last name on the number', { lastName: 'Ek', phone: MARA.phone }],
  ['the same last digits in another area', { lastName: 'Lindén', phone: '01230 900123' }],
  [
    'the name and company, and its own number',
    { ...MARA, phone: '020 7946 0456', email: undefined },
  ],
  ['the name at another company', { lastName: 'Lindén', company: 'Oak Ltd' }],
])('a row with %s is not a duplicate', (_, rowFields) => {
  expect(findMatchedField(MARA, rowFields)).toBeUndefined();
});

test('a named row is a duplicate of a lead that is named by that number', () => {
  expect(findMatchedField({ firstName: MARA.phone, phone: MARA.phone }, MARA)).toBe('phone');
});

test('a duplicate within the file names the earlier row', async () => {
  const report = await inspectContent('Name,Email\nMara,m@example.com\nBo,\nM. Lind,m@example.com');

  expect(report.leads).toHaveLength(2);
  expect(report.problems).toEqual([
    { rowNumber: 4, message: 'Skipped as a duplicate. Same email as row 2.' },
  ]);
});

test('a repeated name is found among many different names on one number', async () => {
  const rows = Array.from({ length: 50 }, (_, index) => `Mara Lind${index},020 7946 0456`);

  const report = await inspectContent(
    ['Name,Phone', ...rows, 'Mara Lind49,+442079460456'].join('\n'),
  );

  expect(report.leads).toHaveLength(50);
});

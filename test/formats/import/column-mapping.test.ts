import { findFieldByHeader } from '@/formats/import/header-aliases';
import { inspectContent, readLeads } from '@test/support/import-files';

test.each([
  ['Given Name', 'firstName'],
  ['Family Name', 'lastName'],
  ['full_name', 'fullName'],
  ['Person - Name', 'fullName'],
  ['Person - Organization', 'company'],
  ['Organization 1 - Name', 'company'],
  ['Company / Account', 'company'],
  ['Associated Company', 'company'],
  ['Account Name', 'company'],
  ['E-mail 1 - Value', 'email'],
  ['E-mail Address', 'email'],
  ['Person - Email - Work', 'email'],
  ['Phone 2 - Value', 'phone'],
  ['Business Phone', 'phone'],
  ['Person - Phone - Mobile', 'phone'],
  ['Group Membership', 'category'],
  ['Lead Source', 'source'],
  ['Lead Status', 'status'],
  ['Rating', 'priority'],
  ['Create Date', 'createdAt'],
  ['Description', 'notes'],
])('the header %s maps to %s', (header, field) => {
  expect(findFieldByHeader(header)).toBe(field);
});

test.each([
  'Title',
  'Phone 1 - Label',
  'Phonetic First Name',
  'Business Fax',
  'ad_name',
  'Lead Owner',
  '',
])('the header "%s" maps to no field', (header) => {
  expect(findFieldByHeader(header)).toBeUndefined();
});

test('"Name" beside a first-name column is the last name', async () => {
  const [lead] = await readLeads('Vorname;Name\nJürgen;von Weiß');

  expect(lead).toMatchObject({ firstName: 'Jürgen', lastName: 'von Weiß', notes: [] });
});

test('"Name" beside a surname column is the first name', async () => {
  const [lead] = await readLeads('Name,Surname\nMary Ann,Evans');

  expect(lead).toMatchObject({ firstName: 'Mary Ann', lastName: 'Evans', notes: [] });
});

test('a full name that repeats the name columns adds no note', async () => {
  const [lead] = await readLeads('Name,Given Name,Family Name\nMary Ann Evans,Mary Ann,Evans');

  expect(lead).toMatchObject({ firstName: 'Mary Ann', lastName: 'Evans', notes: [] });
});

test.each([
  ['2020-01-15', 'createdAt'],
  ['2099-01-15', 'nextFollowUpAt'],
])('a bare "Date" column with %s fills %s', async (date, field) => {
  const [lead] = await readLeads(`Name,Date\nMara,${date}`);

  expect(lead).toHaveProperty(field);
});

test('a file without a header is mapped by content and keeps its first row', async () => {
  const leads = await readLeads('Mara Lind,07700 900123,mara@example.com\nBo Ek,07700 900124,');

  expect(leads).toMatchObject([
    { firstName: 'Mara', phone: '07700 900123', email: 'mara@example.com' },
    { firstName: 'Bo', phone: '07700 900124' },
  ]);
});

test('a header in an unknown language does not become a lead', async () => {
  const leads = await readLeads('Имя,Почта\nОльга,olga@example.com');

  expect(leads).toMatchObject([{ firstName: 'Ольга', email: 'olga@example.com' }]);
});

test('a data cell that reads like a header does not make its row the header', async () => {
  const leads = await readLeads('Mara,mara@example.com,Phone\nBo,bo@example.com,Web');

  expect(leads).toHaveLength(2);
});

test('row numbers count title rows and empty rows, as a spreadsheet does', async () => {
  const { problems } = await inspectContent('Leads\n\nName,Email\n\n"Mara\nLind",\nBo,bo@');

  expect(problems).toMatchObject([{ rowNumber: 6 }]);
});

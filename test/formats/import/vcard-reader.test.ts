import { inspectContent, readLeads } from '@test/support/import-files';

function createCard(version: string, ...lines: string[]) {
  return ['BEGIN:VCARD', `VERSION:${version}`, ...lines, 'END:VCARD', ''].join('\r\n');
}

async function readCard(version: string, ...lines: string[]) {
  const [lead] = await readLeads(createCard(version, ...lines));
  return lead;
}

test('a 3.0 card fills the lead’s fields', async () => {
  const lead = await readCard(
    '3.0',
    'N:Lind;Mara;;;',
    'FN:Mara Lind',
    'ORG:Birch\\, Ltd',
    'TEL;type=CELL:07700 900123',
    'item1.EMAIL;type=INTERNET:mara@example.com',
    'CATEGORIES:myContacts,Buyers',
    'NOTE:Call after 5\\, or text\\;\\nnever on Fri',
    ' days',
  );

  expect(lead).toEqual({
    firstName: 'Mara',
    lastName: 'Lind',
    company: 'Birch, Ltd',
    phone: '07700 900123',
    email: 'mara@example.com',
    category: 'Buyers',
    priority: 'medium',
    status: 'new',
    notes: ['Call after 5, or text;\nnever on Fridays'],
  });
});

test('a 4.0 telephone URI gives the number, and its extension goes into a note', async () => {
  const lead = await readCard('4.0', 'FN:Bo Ek', 'TEL;VALUE=uri:tel:+1-202-555-0142;ext=12');

  expect(lead).toMatchObject({
    phone: '+1-202-555-0142',
    notes: [expect.stringContaining('ext=12')],
  });
});

test('a 2.1 quoted-printable value is decoded across its soft line break', async () => {
  const lead = await readCard(
    '2.1',
    'N;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:M=C3=',
    '=BCller;Zo=C3=AB',
  );

  expect(lead).toMatchObject({ firstName: 'Zoë', lastName: 'Müller' });
});

test('a soft line break may be followed by spaces', async () => {
  const lead = await readCard('2.1', 'FN;ENCODING=QUOTED-PRINTABLE:Zo=  ', '=C3=AB');

  expect(lead.firstName).toBe('Zoë');
});

test('a 2.1 value is decoded in its own charset, with line breaks and backslashes', async () => {
  const lead = await readCard(
    '2.1',
    'FN:Bo',
    'NOTE;CHARSET=Windows-1252;QUOTED-PRINTABLE:=805=0D=0AC:\\new',
  );

  expect(lead.notes).toEqual(['€5\nC:\\new']);
});

test('the preferred number fills the field, and the others keep their kind in a note', async () => {
  const lead = await readCard(
    '2.1',
    'FN:Bo',
    'TEL;HOME:020 7946 0456',
    'TEL;CELL;PREF:07700 900123',
  );

  expect(lead).toMatchObject({
    phone: '07700 900123',
    notes: ['Other phones: 020 7946 0456 (home)'],
  });
});

test('a fax number does not become the phone', async () => {
  const lead = await readCard('3.0', 'FN:Bo', 'TEL;TYPE=FAX:020 7946 0456');

  expect(lead.phone).toBeUndefined();
  expect(lead.notes).toEqual(['Fax: 020 7946 0456']);
});

test('a company card is named by its company', async () => {
  const lead = await readCard('3.0', 'N:;;;;', 'FN:Oak Ltd', 'ORG:Oak Ltd;');

  expect(lead).toMatchObject({ firstName: '', company: 'Oak Ltd', notes: [] });
});

test('other properties and malformed lines go into a note', async () => {
  const lead = await readCard('3.0', 'FN:Bo', 'ADR;TYPE=WORK:;;1 High St;Leeds;;;', 'likes tea');

  expect(lead.notes).toEqual(['Address (work): 1 High St, Leeds\nOther: likes tea']);
});

test('a quoted parameter may hold a list and a colon', async () => {
  const lead = await readCard('4.0', 'FN:Bo', 'ADR;LABEL="To: Bo";TYPE="postal,work":;;1 High St');

  expect(lead.notes).toEqual(['Address (work): 1 High St']);
});

test('an escaped separator stays in its component', async () => {
  const lead = await readCard('3.0', 'FN:Bo', 'ORG:Oak\\; Ash\\\\;Sales');

  expect(lead).toMatchObject({ company: 'Oak; Ash\\', notes: ['Department: Sales'] });
});

test('a 2.1 value may escape a comma', async () => {
  expect((await readCard('2.1', 'FN:Bo', 'ORG:Birch\\, Ltd')).company).toBe('Birch, Ltd');
});

test('a list of first names gets spaces', async () => {
  expect((await readCard('3.0', 'N:Ek;Bo,Erik')).firstName).toBe('Bo, Erik');
});

test('a compact birthday gets hyphens', async () => {
  expect((await readCard('4.0', 'FN:Bo', 'BDAY:19800322')).notes).toEqual(['Birthday: 1980-03-22']);
});

test('a photo is left out', async () => {
  const lead = await readCard(
    '2.1',
    'FN:Bo',
    'PHOTO;ENCODING=BASE64;JPEG:/9j/4AAQ',
    ' SkZJRg==',
    '',
  );

  expect(lead.notes).toEqual([]);
});

test('a folded line is joined across CR CR LF line ends', async () => {
  const file = createCard('3.0', 'FN:Bo', 'NOTE:Fri', ' days').replaceAll('\r', '\r\r');

  expect(await readLeads(file)).toMatchObject([{ notes: ['Fridays'] }]);
});

test('a problem gives the position of its card', async () => {
  const file = createCard('3.0', 'FN:Bo') + createCard('3.0', 'FN:Ek', 'EMAIL:ek@');

  expect((await inspectContent(file)).problems).toMatchObject([{ rowNumber: 2 }]);
});

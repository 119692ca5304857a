import * as fc from 'fast-check';

import { withoutRecords, withRecords } from '@/domain/database';
import type { Lead } from '@/domain/lead';
import { searchLeads } from '@/domain/lead-search';
import { buildDatabase, buildLead, buildNote } from '@test/support/builders';

async function isMatch(fields: Partial<Lead>, query: string, region = 'GB'): Promise<boolean> {
  const lead = buildLead(fields);
  const leadIds = await searchLeads(buildDatabase({ leads: [lead] }), query, region);
  return leadIds.has(lead.id);
}

afterEach(() => jest.restoreAllMocks());

describe('text search', () => {
  test.each(['firstName', 'lastName', 'company', 'email'])('matches %s', async (field) => {
    expect(await isMatch({ [field]: 'Silverbirch' }, 'BIRCH')).toBe(true);
  });

  test('matches the notes of their own lead only', async () => {
    const [mara, jonas] = [buildLead(), buildLead({ firstName: 'Jonas' })];
    const notes = [buildNote(jonas, { body: 'Wants a garden' })];

    const leadIds = await searchLeads(buildDatabase({ leads: [mara, jonas], notes }), 'garden');

    expect([...leadIds]).toEqual([jonas.id]);
  });

  test.each([
    ['Łukasz', 'lukasz'],
    ['Lukasz', 'ŁUKASZ'],
    ['Nguyễn', 'nguyen'],
    ['Οδυσσέας', 'ΟΔΥΣΣΕΑΣ'],
    ['Пётр', 'петр'],
    ['O’Brien', "o'brien"],
    ['田中太郎', '田中'],
  ])('finds %s by %s', async (firstName, query) => {
    expect(await isMatch({ firstName }, query)).toBe(true);
  });

  test('matches words in any order across fields', async () => {
    expect(await isMatch({ firstName: 'Mara', company: 'Birch Ltd' }, ' birch  mara ')).toBe(true);
  });

  test('requires every word', async () => {
    expect(await isMatch({ firstName: 'Mara', company: 'Birch Ltd' }, 'mara cedar')).toBe(false);
  });

  test('does not match one word across two fields', async () => {
    expect(await isMatch({ firstName: 'Mara', lastName: 'Lind' }, 'maralind')).toBe(false);
  });

  test('ignores invisible characters in the query', async () => {
    expect(await isMatch({ firstName: 'Mara' }, '\u202ama\u200bra\u202c')).toBe(true);
  });

  test.each(['.*', 'm.ra', '[a-z]', '(', '\\', '+', '-'])(
    'treats %s as literal text',
    async (query) => {
      expect(await isMatch({ firstName: 'Mara', phone: '07700 900123' }, query)).toBe(false);
    },
  );

  test('finds a lead by any name that it has', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'grapheme-composite' }), async (firstName) => {
        expect(await isMatch({ firstName }, firstName)).toBe(true);
      }),
      { seed: 1, numRuns: 100 },
    );
  });
});

describe('phone search', () => {
  test.each([
    ['07700 900123', '7700900123'],
    ['07700900123', '077 00 90-01-23'],
    ['07700900123', '+44 7700 900123'],
    ['+44 7700 900123', '07700900123'],
    ['+44 (0)7700 900123', '07700 900123'],
    ['07700 900123', '0044 7700 900123'],
    ['+7 912 345 67 89', '8 (912) 345-67-89'],
    ['(415) 555-0100', '415.555.0100'],
    ['+44 7700 900123', '07700 9'],
    ['07700 900123', '+44 77'],
    ['07700 900123', '900 12'],
  ])('finds %s by %s', async (phone, query) => {
    expect(await isMatch({ phone }, query)).toBe(true);
  });

  test.each([
    ['07700 900123', '07700 900124'],
    ['+44 7700 900123', '+33 7700 900123'],
    ['+44 7711 555123', '0555'],
    ['07700 900123', '+33'],
  ])('does not find %s by %s', async (phone, query) => {
    expect(await isMatch({ phone }, query)).toBe(false);
  });

  test('combines a spaced number with a name', async () => {
    expect(await isMatch({ phone: '07700900123' }, '+44 7700 900123 mara')).toBe(true);
  });

  test('matches numbers in text fields too', async () => {
    expect(await isMatch({ company: 'Studio 54 since 1977' }, '1977 54')).toBe(true);
  });
});

describe('search index', () => {
  test('reflects an edited lead', async () => {
    const lead = buildLead({ company: 'Birch' });
    const database = buildDatabase({ leads: [lead] });
    await searchLeads(database, 'mara');

    const edited = withRecords(database, { leads: [{ ...lead, company: 'Cedar' }] });

    expect((await searchLeads(edited, 'birch')).size).toBe(0);
    expect((await searchLeads(edited, 'cedar')).size).toBe(1);
  });

  test('reflects a deleted note', async () => {
    const lead = buildLead();
    const notes = [buildNote(lead, { body: 'Wants a garden' })];
    const database = buildDatabase({ leads: [lead], notes });
    await searchLeads(database, 'mara');

    const leadIds = await searchLeads(withoutRecords(database, { notes }), 'garden');

    expect(leadIds.size).toBe(0);
  });

  test('does not read the text of an indexed note again', async () => {
    const lead = buildLead();
    const readBody = jest.fn(() => 'Wants a garden');
    const note = Object.defineProperty(buildNote(lead), 'body', { get: readBody });
    const database = buildDatabase({ leads: [lead], notes: [note] });

    await searchLeads(database, 'mara');
    await searchLeads(database, 'garden');

    expect(readBody).toHaveBeenCalledTimes(1);
  });

  test('lets timers run during a slow search', async () => {
    let time = 0;
    jest.spyOn(performance, 'now').mockImplementation(() => (time += 5));
    const timerCallback = jest.fn();
    setTimeout(timerCallback, 0);

    await searchLeads(buildDatabase({ leads: [buildLead()] }), 'mara');

    expect(timerCallback).toHaveBeenCalled();
  });
});

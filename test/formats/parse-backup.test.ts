import { readFileSync } from 'node:fs';
import path from 'node:path';

import { listRecords } from '@/domain/collection';
import { getRecordCounts } from '@/domain/record-counts';
import { readBackupFile } from '@/formats/backup/parse-backup';
import { serializeChunks } from '@/storage/chunks';
import { buildBackupText, parseBackup } from '@test/support/backup-files';
import { buildActivity, buildLead, buildNote, buildReminder } from '@test/support/builders';

const VERSION_1_TEXT = readFileSync(path.join(__dirname, '../fixtures/backup-v1.json'), 'utf8');
const lead = buildLead();

async function parseLead(fields: object) {
  const backup = await parseBackup(buildBackupText({ leads: [{ ...lead, ...fields }] }));
  return listRecords(backup.leads)[0];
}

describe('a valid backup', () => {
  test('the frozen version 1 backup opens with all of its records', async () => {
    const document = JSON.parse(VERSION_1_TEXT);
    delete document.reminders[0].notificationId;

    const backup = await parseBackup(VERSION_1_TEXT);

    expect(getRecordCounts(backup)).toEqual({
      leads: 2,
      notes: 1,
      reminders: 2,
      activities: 4,
      sources: 1,
      categories: 1,
    });
    for (const name of ['leads', 'notes', 'reminders', 'activities'] as const) {
      expect(listRecords(backup[name])).toEqual(expect.arrayContaining(document[name]));
    }
    expect(backup.settings).toMatchObject({ currency: 'EUR', defaultOffsetMin: 30 });
  });

  test.each([
    ['a byte-order mark', `\ufeff${VERSION_1_TEXT}`],
    ['Windows line breaks', VERSION_1_TEXT.replaceAll('\n', '\r\n')],
    ['indentation', JSON.stringify(JSON.parse(VERSION_1_TEXT), null, '\t')],
    ['no line break', JSON.stringify(JSON.parse(VERSION_1_TEXT))],
    ['a line break inside a record', VERSION_1_TEXT.replace('"priority"', '\n"priority"')],
  ])('%s makes no difference', async (_, text) => {
    expect(await parseBackup(text)).toEqual(await parseBackup(VERSION_1_TEXT));
  });

  test('null and empty optional fields count as absent', async () => {
    expect(await parseLead({ email: null, estimatedValue: null, sourceId: '' })).toStrictEqual(
      lead,
    );
  });

  test('a lead with only a company gets an empty first name', async () => {
    expect(await parseLead({ firstName: null, company: 'Birch' })).toMatchObject({ firstName: '' });
  });

  test('unknown fields are dropped', async () => {
    expect(await parseLead({ colour: 'green' })).toStrictEqual(lead);
  });

  test.each([
    ['2027-07-01T09:00:00Z', '2027-07-01T09:00:00.000Z'],
    ['2027-07-01T09:00:00+02:00', '2027-07-01T07:00:00.000Z'],
    ['2027-07-01T09:00:00.123456Z', '2027-07-01T09:00:00.123Z'],
    ['2027-07-01 09:00:00.000Z', '2027-07-01T09:00:00.000Z'],
    ['2027-07-01T09:00+0200', '2027-07-01T07:00:00.000Z'],
    ['2027-07-01T09:00:00', '2027-07-01T08:00:00.000Z'],
    ['+010000-01-01T09:00:00.000Z', '9999-12-31T23:59:59.999Z'],
  ])('the timestamp %s is stored as %s', async (createdAt, expectedTimestamp) => {
    expect(await parseLead({ createdAt })).toMatchObject({ createdAt: expectedTimestamp });
  });

  test('the largest valid lead fits one storage chunk', async () => {
    const text = '\u0001'.repeat(5000);
    const fields = { firstName: text, lastName: text, company: text, phone: text, email: text };

    const largestLead = await parseLead({ ...fields, id: text.slice(0, 200) });

    expect(serializeChunks([largestLead])).toHaveLength(1);
  });
});

describe('an invalid backup names the cause', () => {
  test.each([
    ['an empty file', '', 'The file is empty.'],
    ['plain text', 'Call Mara', 'This is a different kind of file.'],
    ['other JSON', '[1, 2]', 'This file wasn’t made by Leadline.'],
    ['another app', buildBackupText({ app: 'notes' }), 'This file wasn’t made by Leadline.'],
    ['a truncated file', VERSION_1_TEXT.slice(0, -200), 'The file is damaged or incomplete.'],
    [
      'Windows-1252 text',
      Buffer.from(VERSION_1_TEXT.replace('Mara', 'Zoë'), 'latin1'),
      'isn’t UTF-8',
    ],
    ['a damaged line', VERSION_1_TEXT.replace('"high",', '"hi'), 'damaged or incomplete'],
  ])('%s', async (_, text, expectedCause) => {
    await expect(parseBackup(text)).rejects.toMatchObject({
      title: 'Not a valid backup',
      message: expect.stringContaining(expectedCause),
    });
  });

  const withLead = (fields: object) => ({ leads: [{ ...lead, ...fields }] });
  const labels = [
    { id: 'first', name: 'Web' },
    { id: 'second', name: ' web' },
  ];

  test.each([
    ['The file has no version number.', { schemaVersion: undefined }],
    ['The file has an invalid version number: “0”.', { schemaVersion: 0 }],
    ['The file has text instead of a number as its version number: “1”.', { schemaVersion: '1' }],
    ['The file has no list of notes.', { notes: undefined }],
    ['The file has an invalid list of leads: “none”.', { leads: 'none' }],
    ['The settings section has an invalid currency: “£”.', { settings: { currency: '£' } }],
    ['Lead 2 is damaged.', { leads: [lead, null] }],
    ['Lead 2 has the same ID as an earlier one.', { leads: [lead, lead] }],
    ['Lead 1 has an invalid status: “won”.', withLead({ status: 'won' })],
    ['Lead 1 has no priority.', withLead({ priority: null })],
    ['Lead 1 has an invalid estimated value: “-1”.', withLead({ estimatedValue: -1 })],
    ['Lead 1 has an invalid creation date: “01/02/2027”.', withLead({ createdAt: '01/02/2027' })],
    [
      'Lead 1 has an invalid follow-up date: “2027-02-30T09:00:00.000Z”.',
      withLead({ nextFollowUpAt: '2027-02-30T09:00:00.000Z' }),
    ],
    ['Lead 1 has neither a first name nor a company.', withLead({ firstName: '' })],
    ['Lead 1 has a source that isn’t in the file.', withLead({ sourceId: 'missing' })],
    ['Lead 1 has a category that isn’t in the file.', withLead({ categoryId: 'missing' })],
    ['Source 2 repeats the name “ web”.', { sources: labels }],
    ['Note 1 belongs to a lead that isn’t in the file.', { notes: [buildNote(lead)] }],
    ['Reminder 1 belongs to a lead that isn’t in the file.', { reminders: [buildReminder(lead)] }],
    ['Activity 1 belongs to a lead that isn’t in the file.', { activities: [buildActivity(lead)] }],
    [
      'Note 1 has more than 5,000 characters in its text.',
      { leads: [lead], notes: [buildNote(lead, { body: 'a'.repeat(5001) })] },
    ],
  ])('%s', async (expectedCause, fields) => {
    await expect(parseBackup(buildBackupText(fields))).rejects.toMatchObject({
      title: 'Not a valid backup',
      message: expectedCause,
    });
  });

  test('a newer version says to update, whatever its shape', async () => {
    const text = JSON.stringify({ app: 'lead-tracker', schemaVersion: 2, contacts: [] });

    await expect(parseBackup(text)).rejects.toThrow('Update the app');
  });

  test('a file above 200 MB is refused without being read', async () => {
    const file = { byteCount: 200 * 1024 * 1024 + 1, readBytes: jest.fn() };

    await expect(readBackupFile(file)).rejects.toThrow('larger than 200 MB');
    expect(file.readBytes).not.toHaveBeenCalled();
  });
});

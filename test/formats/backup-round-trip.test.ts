import * as fc from 'fast-check';

import { createDatabase, getDataSet, type Database } from '@/domain/database';
import { withNotificationId } from '@/domain/notification-schedule';
import { restoreSnapshot } from '@/domain/operations/restore-operations';
import { serializeBackup } from '@/formats/backup/serialize-backup';
import { serializeJsonExport } from '@/formats/json-export';
import { createSampleData } from '@dev/sample-data/sample-data';
import { parseBackup } from '@test/support/backup-files';
import { buildContext, buildDatabase, buildLead, NOW } from '@test/support/builders';

import { dataSetArbitrary } from './data-set-arbitrary';

async function restoreFile(bytes: Uint8Array): Promise<Database> {
  return restoreSnapshot(await parseBackup(bytes))(buildDatabase(), buildContext());
}

test.each([
  ['backup', serializeBackup],
  ['JSON export', serializeJsonExport],
])('any data survives %s then restore', async (_, serialize) => {
  const property = fc.asyncProperty(dataSetArbitrary, async (dataSet) => {
    const reminders = dataSet.reminders.map(withNotificationId);
    const database = createDatabase({ ...dataSet, reminders });
    const bytes = await serialize(database, NOW);

    const restored = await restoreFile(bytes);

    const settings = { ...dataSet.settings, lastBackupAt: new Date(NOW).toISOString() };
    expect(getDataSet(restored)).toEqual({ ...getDataSet(database), settings });
  });

  await fc.assert(property, { seed: 1, numRuns: 100 });
});

test('records keep their order across validation batches', async () => {
  const database = createDatabase(createSampleData({ leadCount: 200, seed: 1, now: NOW }));

  const restored = await restoreFile(await serializeBackup(database, NOW));

  expect(restored.activities).toEqual(database.activities);
});

test('a backup is standard JSON with the documented fields', async () => {
  const lead = buildLead();

  expect(
    JSON.parse(
      Buffer.from(await serializeBackup(buildDatabase({ leads: [lead] }), NOW)).toString(),
    ),
  ).toEqual({
    app: 'lead-tracker',
    schemaVersion: 1,
    exportedAt: '2027-01-14T10:00:00.000Z',
    leads: [lead],
    notes: [],
    reminders: [],
    activities: [],
    sources: [],
    categories: [],
    settings: { currency: 'GBP', defaultOffsetMin: 15, appearance: 'system', schemaVersion: 1 },
  });
});

test('a JSON export names the source and category of a lead', async () => {
  const database = buildDatabase({
    leads: [buildLead({ sourceId: 'source', categoryId: 'category' })],
    sources: [{ id: 'source', name: 'Referral' }],
    categories: [{ id: 'category', name: 'Buyers' }],
  });

  expect(
    JSON.parse(Buffer.from(await serializeJsonExport(database, NOW)).toString()).leads,
  ).toMatchObject([{ source: 'Referral', category: 'Buyers' }]);
});

test('a JSON export is indented by two spaces', async () => {
  const database = buildDatabase({ leads: [buildLead(), buildLead()] });

  const text = Buffer.from(await serializeJsonExport(database, NOW)).toString();

  expect(text).toBe(`${JSON.stringify(JSON.parse(text), null, 2)}\n`);
});

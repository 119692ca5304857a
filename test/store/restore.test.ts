import * as fc from 'fast-check';

import { getDataSet, createDatabase, type DataSet } from '@/domain/database';
import { restoreSnapshot } from '@/domain/operations/restore-operations';
import { AppStore } from '@/store/app-store';
import { FakeCalendar } from '@dev/fakes/fake-calendar';
import { FakeNotifications } from '@dev/fakes/fake-notifications';
import { FakeStorage } from '@dev/fakes/fake-storage';
import { FakeSystem } from '@dev/fakes/fake-system';
import { seedStorage } from '@dev/fakes/seed-storage';
import { dataSetArbitrary } from '@test/formats/data-set-arbitrary';
import { buildBackupText, parseBackup } from '@test/support/backup-files';
import { buildContext, buildDatabase, buildLead, buildReminder } from '@test/support/builders';

async function loadStore(storage: FakeStorage): Promise<AppStore> {
  const store = new AppStore({
    storage,
    notifications: new FakeNotifications({ platform: 'android' }),
    calendar: new FakeCalendar(),
    system: new FakeSystem(),
  });
  await store.load();
  return store;
}

/** Restores while every write after `successCount` fails, then restarts. */
async function restoreWithFailure(oldData: DataSet, newData: DataSet, successCount: number) {
  const storage = new FakeStorage();
  await seedStorage(storage, oldData);
  const store = await loadStore(storage);
  const operation = restoreSnapshot(createDatabase(newData));

  storage.failWrites(successCount);
  const commit = await store.replaceDatabase(operation).catch(() => undefined);
  storage.allowWrites();

  const restartedStore = await loadStore(storage);
  return { commit, storedData: getDataSet(restartedStore.state.getState().database) };
}

test('a failure at each write of a restore leaves the old data or the new', async () => {
  const property = fc.asyncProperty(
    dataSetArbitrary,
    dataSetArbitrary,
    async (oldData, newData) => {
      for (let successCount = 0; ; successCount++) {
        const { commit, storedData } = await restoreWithFailure(oldData, newData, successCount);

        expect(storedData).toEqual(getDataSet(commit?.after ?? createDatabase(oldData)));
        if (commit) return;
      }
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 5 });
});

test('a restore takes no notification, event or calendar id from the file', async () => {
  const lead = buildLead();
  const ids = { notificationId: 'foreign', calendarEventId: 'foreign' };
  const backup = await parseBackup(
    buildBackupText({
      leads: [lead],
      reminders: [buildReminder(lead, ids)],
      settings: { calendarId: 'foreign' },
    }),
  );

  const restored = restoreSnapshot(backup)(buildDatabase(), buildContext());

  expect(JSON.stringify(restored)).not.toContain('foreign');
});

test('settings that the file omits keep their current values', async () => {
  const settings = { currency: 'CHF', defaultOffsetMin: 60, calendarId: 'work', schemaVersion: 1 };
  const backup = await parseBackup(buildBackupText({ settings: {} }));

  const restored = restoreSnapshot(backup)(buildDatabase({ settings }), buildContext());

  expect(restored.settings).toMatchObject(settings);
});

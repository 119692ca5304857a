import { randomUUID } from 'node:crypto';

import * as fc from 'fast-check';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';

import { listRecords } from '@/domain/collection';
import { withoutRecords, withRecords } from '@/domain/database';
import { createDefaultSettings } from '@/domain/settings';
import { DatabaseStorage } from '@/storage/database-storage';
import { FakeStorage } from '@dev/fakes/fake-storage';
import { storeDatabase } from '@dev/fakes/seed-storage';
import { buildDatabase, buildLead, buildNote, NOW } from '@test/support/builders';

const SETTINGS = createDefaultSettings('GBP');
const DAY_MS = 86_400_000;

async function openStorage(storage = new FakeStorage(), now = NOW) {
  const databaseStorage = new DatabaseStorage(storage, randomUUID);
  return { storage, databaseStorage, database: await databaseStorage.load(SETTINGS, now) };
}

async function createStorageWith(dataSet) {
  const storage = new FakeStorage();
  await storeDatabase(storage, buildDatabase(dataSet));
  return storage;
}

function findKey(storage, prefix) {
  return [...storage.values.keys()].find((key) => key.startsWith(prefix));
}

describe('first launch', () => {
  test('writes an empty manifest', async () => {
    const { storage } = await openStorage();

    expect([...storage.values.keys()]).toEqual(['manifest']);
  });

  test('opens although the disk is full', async () => {
    const storage = new FakeStorage();
    storage.failWrites();

    const { database } = await openStorage(storage);

    expect(listRecords(database.leads)).toEqual([]);
  });

  test('stores the default settings with the first commit', async () => {
    const { storage, databaseStorage, database } = await openStorage();
    await databaseStorage.commitChanges(withRecords(database, { leads: [buildLead()] }));

    const reloaded = await new DatabaseStorage(storage, randomUUID).load(
      createDefaultSettings('USD'),
      NOW,
    );

    expect(reloaded.settings.currency).toBe('GBP');
  });
});

describe('chunks', () => {
  test('450 notes of 5,000 characters survive a restart', async () => {
    const lead = buildLead();
    const notes = times(450, (index) => buildNote(lead, { body: `${index}`.padEnd(5000, 'x') }));
    const storage = await createStorageWith({ leads: [lead], notes });

    const { database } = await openStorage(storage);

    expect(listRecords(database.notes)).toEqual(notes);
  });

  test('no value exceeds 256 KB, counted in UTF-8 bytes', async () => {
    const lead = buildLead();
    const notes = times(100, () => buildNote(lead, { body: '語'.repeat(5000) }));

    const storage = await createStorageWith({ leads: [lead], notes });

    const byteCounts = [...storage.values.keys()].map((key) =>
      Buffer.byteLength(storage.values.get(key)),
    );
    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(256 * 1024);
  });

  test('an edit of one lead replaces one chunk', async () => {
    const leads = times(500, () => buildLead());
    const { storage, databaseStorage, database } = await openStorage(
      await createStorageWith({ leads }),
    );
    const previousKeys = await storage.getAllKeys();

    await databaseStorage.commitChanges(
      withRecords(database, { leads: [{ ...leads[0], firstName: 'Noor' }] }),
    );

    const keys = await storage.getAllKeys();
    expect([difference(keys, previousKeys).length, difference(previousKeys, keys).length]).toEqual([
      1, 1,
    ]);
  });

  test('a load removes chunks that nothing references', async () => {
    const storage = await createStorageWith({ leads: [buildLead()] });
    storage.values.set('leads/unreferenced', '[]');

    await openStorage(storage);

    expect(storage.values.get('leads/unreferenced')).toBeUndefined();
  });

  test('a manifest write that rejects after taking effect loses nothing', async () => {
    const { storage, databaseStorage, database } = await openStorage();
    const lead = buildLead();
    jest.spyOn(storage, 'setItem').mockImplementation(async (key, value) => {
      storage.values.set(key, value);
      if (key === 'manifest') throw new Error('Simulated late failure');
    });

    await expect(
      databaseStorage.commitChanges(withRecords(database, { leads: [lead] })),
    ).rejects.toThrow();

    expect(listRecords((await openStorage(storage)).database.leads)).toEqual([lead]);
  });

  test('any sequence of inserts and removals is read back as committed', async () => {
    const step = fc.record({
      leadIndex: fc.nat(5),
      body: fc.string({ unit: 'binary' }),
      isRemoval: fc.boolean(),
    });
    const property = fc.asyncProperty(fc.array(step), async (steps) => {
      const leads = times(6, (index) => buildLead({ id: `lead-${index}` }));
      const opened = await openStorage(await createStorageWith({ leads }));
      let { database } = opened;
      const expectedNotes = [];
      for (const { leadIndex, body, isRemoval } of steps) {
        const note = buildNote(leads[leadIndex], { body });
        if (!isRemoval) expectedNotes.push(note);
        database = isRemoval
          ? withoutRecords(database, { notes: expectedNotes.splice(0, 1) })
          : withRecords(database, { notes: [note] });
        await opened.databaseStorage.commitChanges(database);
      }
      const reloaded = await openStorage(opened.storage);
      expect(sortBy(listRecords(reloaded.database.notes), 'id')).toEqual(
        sortBy(expectedNotes, 'id'),
      );
    });

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

describe('unreadable data', () => {
  test.each([
    ['a missing chunk', (storage) => storage.values.delete(findKey(storage, 'leads/'))],
    ['a truncated chunk', (storage) => storage.values.set(findKey(storage, 'leads/'), '[{"id"')],
    ['chunks without a manifest', (storage) => storage.values.delete('manifest')],
    [
      'a manifest without chunk keys',
      (storage) => storage.values.set('manifest', '{"schemaVersion":1}'),
    ],
    ['a newer schemaVersion', (storage) => storage.values.set('manifest', '{"schemaVersion":2}')],
    ['a read error', (storage) => (storage.areReadsFailing = true)],
  ])('%s rejects the load and writes nothing', async (_, damageStorage) => {
    const storage = await createStorageWith({ leads: [buildLead()] });
    damageStorage(storage);
    const { writeCount } = storage;

    await expect(openStorage(storage)).rejects.toThrow();

    expect(storage.writeCount).toBe(writeCount);
  });
});

describe('replaced data', () => {
  async function replaceOneLead() {
    const lead = buildLead();
    const { storage, databaseStorage } = await openStorage(
      await createStorageWith({ leads: [lead] }),
    );
    await databaseStorage.replaceDatabase(buildDatabase(), NOW);
    return { storage, lead };
  }

  test('is readable after a restart within 7 days', async () => {
    const { storage, lead } = await replaceOneLead();

    const { databaseStorage } = await openStorage(storage, NOW + 7 * DAY_MS);

    expect(listRecords((await databaseStorage.readReplacedDatabase(SETTINGS)).leads)).toEqual([
      lead,
    ]);
  });

  test('is kept when the load failed on a temporary read error', async () => {
    const lead = buildLead();
    const storage = await createStorageWith({ leads: [lead] });
    const databaseStorage = new DatabaseStorage(storage, randomUUID);
    storage.areReadsFailing = true;
    await expect(databaseStorage.load(SETTINGS, NOW)).rejects.toThrow();
    storage.areReadsFailing = false;

    await databaseStorage.replaceDatabase(buildDatabase(), NOW);

    expect(listRecords((await databaseStorage.readReplacedDatabase(SETTINGS)).leads)).toEqual([
      lead,
    ]);
  });

  test('is deleted by the first load after 7 days', async () => {
    const { storage } = await replaceOneLead();

    await openStorage(storage, NOW + 7 * DAY_MS + 1);

    expect(findKey(storage, 'leads/')).toBeUndefined();
  });
});

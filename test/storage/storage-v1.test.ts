import sortBy from 'lodash/sortBy';

import { listRecords } from '@/domain/collection';
import { findLead } from '@/domain/database';
import snapshot from '@test/fixtures/storage-v1.json';
import { startStore } from '@test/support/start-store';

// The fixture is what version 1 wrote to a phone. Never regenerate it: every release must open it.

const { values, expectedData } = snapshot;

function startOnSnapshot() {
  return startStore({
    prepare: ({ storage }) =>
      Object.entries(values).forEach(([key, value]) => storage.values.set(key, value)),
  });
}

test('version 1 storage opens whole', async () => {
  const data = (await startOnSnapshot()).getData();

  expect({
    ...data,
    leads: sortBy(data.leads, 'id'),
    reminders: sortBy(data.reminders, 'id'),
  }).toEqual(expectedData);
});

test('each lead of version 1 storage is in the partition where the app looks for it', async () => {
  const { database } = (await startOnSnapshot()).getState();

  expect(expectedData.leads.map(({ id }) => findLead(database, id))).toEqual(expectedData.leads);
});

test('the replaced data of version 1 storage opens', async () => {
  const replacedDatabase = await (await startOnSnapshot()).store.readReplacedDatabase();

  expect(listRecords(replacedDatabase.leads)).toEqual([expectedData.leads[1]]);
});

import { createDefaultSettings } from '@/domain/settings';
import { salvageDataSet } from '@/storage/salvage';
import { FakeStorage } from '@dev/fakes/fake-storage';
import { storeDatabase } from '@dev/fakes/seed-storage';
import { buildDatabase, buildLead, buildNote, NOW } from '@test/support/builders';

const source = { id: 'source-1', name: 'Referral' };
const lead = buildLead({ sourceId: source.id });
const note = buildNote(lead);

async function salvageWithout(keyPrefix) {
  const storage = new FakeStorage();
  await storeDatabase(storage, buildDatabase({ leads: [lead], notes: [note], sources: [source] }));
  for (const key of await storage.getAllKeys()) {
    if (key.startsWith(keyPrefix)) storage.values.delete(key);
  }
  return salvageDataSet(storage, createDefaultSettings('GBP'), NOW);
}

test('every record is readable when only the manifest is lost', async () => {
  expect(await salvageWithout('manifest')).toMatchObject({
    leads: [lead],
    notes: [note],
    sources: [source],
  });
});

test('the notes of an unreadable lead are kept under a substitute lead', async () => {
  expect(await salvageWithout('leads/')).toMatchObject({
    leads: [{ id: lead.id, firstName: 'Recovered lead 1' }],
    notes: [note],
  });
});

test('a reference to an unreadable source is cleared', async () => {
  const { leads } = await salvageWithout('sources/');

  expect(leads[0].sourceId).toBeUndefined();
});

test('without a manifest, the latest version of a lead is kept', async () => {
  const storage = new FakeStorage();
  const editedLead = buildLead({
    id: lead.id,
    status: 'converted',
    updatedAt: '2027-01-13T09:00:00.000Z',
  });
  storage.values.set('leads/earlier', JSON.stringify([lead]));
  storage.values.set('leads/later', JSON.stringify([editedLead]));

  const { leads } = await salvageDataSet(storage, createDefaultSettings('GBP'), NOW);

  expect(leads).toEqual([editedLead]);
});

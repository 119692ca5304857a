import times from 'lodash/times';

import { deleteLeads, saveLead } from '@/domain/operations/lead-operations';
import { addNote } from '@/domain/operations/note-operations';
import { changeStatus } from '@/domain/operations/status-operations';
import { buildActivity, buildLead, buildNote, buildReminder } from '@test/support/builders';
import { startStore } from '@test/support/start-store';

const lead = buildLead();
const data = {
  leads: [lead],
  notes: [buildNote(lead)],
  reminders: [buildReminder(lead)],
  activities: [buildActivity(lead)],
};

test.each([
  ['deleting a lead', deleteLeads([lead.id])],
  [
    'converting a lead',
    changeStatus({ leadId: lead.id, status: 'converted', shouldCancelReminders: true }),
  ],
  [
    'adding a lead with a new source',
    saveLead({ leadId: 'new', fields: { firstName: 'Noor', sourceName: 'Fair' } }),
  ],
])('a failure at each write of %s leaves the old state or the new one', async (_, operation) => {
  const outcomes = new Set();
  for (let successCount = 0; successCount < 12; successCount++) {
    const app = await startStore({ data });
    const oldState = app.getState().database;
    app.storage.failWrites(successCount);

    const commit = await app.commit(operation).catch(() => undefined);

    const expectedState = commit?.after ?? oldState;
    expect(app.getState().database).toBe(expectedState);
    await app.restart();
    expect(app.getState().database).toEqual(expectedState);
    outcomes.add(commit ? 'new' : 'old');
  }
  expect(outcomes).toEqual(new Set(['old', 'new']));
});

test('concurrent actions lose nothing', async () => {
  const app = await startStore({ data: { leads: [lead] } });
  const bodies = times(25, (index) => `Note ${index}`);

  await Promise.all([
    ...bodies.map((body) => app.store.commit(addNote(lead.id, body))),
    app.store.commit(changeStatus({ leadId: lead.id, status: 'interested' })),
  ]);

  await app.restart();
  expect(app.getData()).toMatchObject({
    leads: [{ status: 'interested' }],
    notes: bodies.map((body) => ({ body })),
  });
});

test('a commit succeeds after a failed one', async () => {
  const app = await startStore({ data: { leads: [lead] } });
  app.storage.failWrites();
  await expect(app.commit(addNote(lead.id, 'Lost'))).rejects.toThrow();
  app.storage.allowWrites();

  await app.commit(addNote(lead.id, 'Kept'));

  await app.restart();
  expect(app.getData().notes).toMatchObject([{ body: 'Kept' }]);
});

test('a commit is refused while the data is unreadable', async () => {
  const app = await startStore({
    data,
    prepare: ({ storage }) => storage.values.delete('manifest'),
  });

  await expect(
    app.commit(saveLead({ leadId: 'new', fields: { firstName: 'Noor' } })),
  ).rejects.toThrow('unreadable');
});

test('changedSinceBackupAt keeps the time of the first change', async () => {
  const app = await startStore({ data });
  await app.commit(addNote(lead.id, 'First'));
  app.setTime('2027-01-20T10:00:00Z');

  await app.commit(addNote(lead.id, 'Second'));

  expect(app.getData().settings.changedSinceBackupAt).toBe('2027-01-14T10:00:00.000Z');
});

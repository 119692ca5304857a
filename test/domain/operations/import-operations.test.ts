import { getDataSet, withRecords, type Database } from '@/domain/database';
import type { ImportedLead } from '@/domain/imported-lead';
import type { Lead } from '@/domain/lead';
import { importLeads } from '@/domain/operations/import-operations';
import { mergeLabel } from '@/domain/operations/label-operations';
import { deleteLeads, saveLead } from '@/domain/operations/lead-operations';
import { addNote, deleteNote } from '@/domain/operations/note-operations';
import type { Operation } from '@/domain/operations/operation';
import { countImportedLeads, undoImport } from '@/domain/operations/undo-import';
import {
  buildActivity,
  buildContext,
  buildDatabase,
  buildLead,
  buildReminder,
  NOW,
} from '@test/support/builders';

function buildImportedLead(fields: Partial<ImportedLead> = {}): ImportedLead {
  return { firstName: 'Bo', priority: 'medium', status: 'new', notes: [], ...fields };
}

async function runImport(leads: ImportedLead[], before = buildDatabase()) {
  return { before, after: await importLeads(leads)(before, buildContext()) };
}

function findLeadByName(database: Database, firstName: string) {
  return getDataSet(database).leads.find((lead) => lead.firstName === firstName);
}

describe('importLeads', () => {
  test('adds each lead with its notes and a created activity', async () => {
    const { after } = await runImport([
      buildImportedLead({ status: 'lost', notes: ['One', 'Two'] }),
    ]);

    const { leads, notes, activities } = getDataSet(after);
    const leadId = leads[0].id;
    expect(notes).toMatchObject([
      { leadId, body: 'One' },
      { leadId, body: 'Two' },
    ]);
    expect(activities).toMatchObject([{ leadId, kind: 'created', toStatus: 'lost' }]);
  });

  test('keeps the created date of the file', async () => {
    const createdAt = '2026-11-02T09:00:00.000Z';

    const { after } = await runImport([buildImportedLead({ createdAt })]);

    expect(findLeadByName(after, 'Bo')).toMatchObject({ createdAt, statusChangedAt: createdAt });
  });

  test('uses the time of the import when the file has no created date', async () => {
    const { after } = await runImport([buildImportedLead()]);

    expect(findLeadByName(after, 'Bo').createdAt).toBe(new Date(NOW).toISOString());
  });

  test('reuses a source whatever its case, and creates a new one once', async () => {
    const before = buildDatabase({ sources: [{ id: 'web', name: 'Web' }] });
    const leads = ['WEB', 'Fair', 'fair'].map((source) =>
      buildImportedLead({ firstName: source, source }),
    );

    const { after } = await runImport(leads, before);

    expect(after.sources.map(({ name }) => name)).toEqual(['Web', 'Fair']);
    expect(findLeadByName(after, 'WEB').sourceId).toBe('web');
    expect(findLeadByName(after, 'fair').sourceId).toBe(after.sources[1].id);
  });
});

describe('undoImport', () => {
  const BO = buildImportedLead({ source: 'Fair', notes: ['Prefers mornings'] });
  const EK = buildImportedLead({ firstName: 'Ek', source: 'Flyer', category: 'Buyers' });

  test('restores the records and labels from before the import', async () => {
    const before = buildDatabase({ leads: [buildLead()], sources: [{ id: 'web', name: 'Web' }] });
    const commit = await runImport([BO, EK], before);

    const undone = await undoImport(commit)(commit.after, buildContext());

    expect(getDataSet(undone)).toEqual(getDataSet(before));
  });

  test.each<[string, (lead: Lead) => Operation]>([
    ['a changed field', (lead) => saveLead({ leadId: lead.id, fields: { company: 'Oak' } })],
    [
      'a changed category',
      (lead) => saveLead({ leadId: lead.id, fields: { categoryName: 'Shops' } }),
    ],
    ['a new note', (lead) => addNote(lead.id, 'Called')],
    [
      'a deleted note',
      () => (database, context) => deleteNote(getDataSet(database).notes[0])(database, context),
    ],
    [
      'a reminder',
      (lead) => (database) => withRecords(database, { reminders: [buildReminder(lead)] }),
    ],
    [
      'an activity',
      (lead) => (database) => withRecords(database, { activities: [buildActivity(lead)] }),
    ],
  ])('keeps a lead with %s, and its source', async (_, createEdit) => {
    const commit = await runImport([BO, EK]);
    const edited = createEdit(findLeadByName(commit.after, 'Bo'))(commit.after, buildContext());

    const undone = await undoImport(commit)(edited, buildContext());

    const { leads, notes, sources } = getDataSet(undone);
    expect(leads).toEqual([findLeadByName(edited, 'Bo')]);
    expect(notes).toEqual(getDataSet(edited).notes);
    expect(sources).toMatchObject([{ name: 'Fair' }]);
  });

  test('keeps a lead that was added by hand after the import', async () => {
    const commit = await runImport([BO]);
    const mara = buildLead();

    const undone = await undoImport(commit)(
      withRecords(commit.after, { leads: [mara] }),
      buildContext(),
    );

    expect(getDataSet(undone).leads).toEqual([mara]);
    expect(countImportedLeads(commit, undone)).toBe(0);
  });

  test('does not bring back a lead that was deleted after the import', async () => {
    const commit = await runImport([BO, EK]);
    const edited = deleteLeads([findLeadByName(commit.after, 'Bo').id])(
      commit.after,
      buildContext(),
    );

    expect(getDataSet(await undoImport(commit)(edited, buildContext())).leads).toEqual([]);
  });

  test('removes a lead whose source was merged', async () => {
    const commit = await runImport([BO, EK]);
    const [fair, flyer] = commit.after.sources;
    const merged = mergeLabel('sources', fair.id, flyer.id)(commit.after, buildContext());

    expect(getDataSet(await undoImport(commit)(merged, buildContext())).leads).toEqual([]);
  });
});

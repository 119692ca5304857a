import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@dev/fakes/fake-services';
import { buildBackupText, getFileText, restoreBackup } from '@test/support/backup-files';
import { buildLead, buildNote } from '@test/support/builders';
import { renderApp } from '@test/support/render-app';

const TITLE = 'Couldn’t open your data';
const mara = buildLead();
const note = buildNote(mara);

function renderDamagedApp(prepare: (services: FakeServices) => unknown) {
  return renderApp({ data: { leads: [mara], notes: [note] }, prepare });
}

function failReads({ storage }: FakeServices) {
  storage.areReadsFailing = true;
}

function removeChunk(collectionName: string) {
  return ({ storage }: FakeServices) =>
    storage.values.delete([...storage.values.keys()].find((key) => key.startsWith(collectionName)));
}

test('Try again opens the app once the data is readable', async () => {
  const app = await renderDamagedApp(failReads);
  app.services.storage.areReadsFailing = false;

  await app.press('Try again');

  await app.openTab('Leads');
  expect(screen.getByText('Mara')).toBeOnTheScreen();
});

test('Try again says when the data is still unreadable', async () => {
  const app = await renderDamagedApp(failReads);

  await app.press('Try again');

  expect(screen.getByText('Still can’t open your data')).toBeOnTheScreen();
});

test.each([
  ['notes', { leads: [mara], notes: [] }],
  ['leads', { leads: [{ firstName: 'Recovered lead 1' }], notes: [note] }],
])('with a chunk of %s missing, the readable data exports and restores', async (name, expected) => {
  const app = await renderDamagedApp(removeChunk(name));

  await app.press('Export what is readable');
  await app.press(/^Save to a folder/);
  await restoreBackup(app, getFileText(app.services.files.savedFiles[0]));

  expect(await app.readStoredData()).toMatchObject(expected);
});

test('exporting writes nothing to the storage', async () => {
  const app = await renderDamagedApp(removeChunk('notes'));
  app.services.storage.writeCount = 0;

  await app.press('Export what is readable');
  await app.press(/^Share/);

  expect(app.services.storage.writeCount).toBe(0);
});

test('with nothing readable, no empty file is offered', async () => {
  const app = await renderDamagedApp(failReads);

  await app.press('Export what is readable');

  expect(screen.getByText('No leads could be read')).toBeOnTheScreen();
});

test('restoring a backup opens the app', async () => {
  const app = await renderDamagedApp(removeChunk('notes'));

  await restoreBackup(app, buildBackupText());

  expect(screen.queryByText(TITLE)).toBeNull();
  expect(screen.getByRole('tab', { name: /^Dashboard/ })).toBeOnTheScreen();
});

test('undoing a restore over unreadable data says that it cannot', async () => {
  const app = await renderDamagedApp(removeChunk('notes'));
  await restoreBackup(app, buildBackupText());

  await app.openTab('Settings');
  await app.press(/^Undo restore/);

  expect(screen.getByText('Couldn’t undo the restore')).toBeOnTheScreen();
});

test('data from a newer version says to update and cannot be replaced', async () => {
  await renderDamagedApp(({ storage }) => storage.setItem('manifest', '{"schemaVersion":2}'));

  expect(screen.getByText('Update Leadline')).toBeOnTheScreen();
  expect(screen.queryByText('Restore backup')).toBeNull();
});

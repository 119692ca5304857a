import type { FakeFile } from '@dev/fakes/fake-files';

import type { renderApp } from './render-app';

type App = Awaited<ReturnType<typeof renderApp>>;

export async function openImport(app: App) {
  await app.openTab('Settings');
  await app.press(/^Import leads/);
}

export async function chooseFile(app: App, file: string | FakeFile) {
  app.services.files.nextPick =
    typeof file === 'string' ? { name: 'clients.csv', text: file } : file;
  await app.press(/^A file/);
}

export async function openPreview(app: App, file: string | FakeFile) {
  await openImport(app);
  await chooseFile(app, file);
  await app.press('Preview leads');
}

export async function readLeadNames(app: App) {
  const { leads } = await app.readStoredData();
  return leads.map((lead) => lead.firstName).sort();
}

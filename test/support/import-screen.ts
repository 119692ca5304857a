import type { FakeFile } from '@dev/fakes/fake-files';

import type { TestApp } from './render-app';

export async function openImport(app: TestApp) {
  await app.openTab('Settings');
  await app.press(/^Import leads/);
}

export async function chooseFile(app: TestApp, file: string | FakeFile) {
  app.services.files.nextPick =
    typeof file === 'string' ? { name: 'clients.csv', text: file } : file;
  await app.press(/^A file/);
}

export async function openPreview(app: TestApp, file: string | FakeFile) {
  await openImport(app);
  await chooseFile(app, file);
  await app.press('Preview leads');
}

export async function readLeadNames(app: TestApp) {
  const { leads } = await app.readStoredData();
  return leads.map((lead) => lead.firstName).sort();
}

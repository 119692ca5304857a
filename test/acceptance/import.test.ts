import { screen } from '@testing-library/react-native';

import { buildLead } from '@test/support/builders';
import { chooseFile, openImport, openPreview, readLeadNames } from '@test/support/import-screen';
import { renderApp } from '@test/support/render-app';

const CLIENT_LIST = `Spring fair
Name;Firm;Mobile;E-mail;Stage;Could bring;City
Zoë Müller;Linden Studio;07700 900701;zoe@example.com;Qualified;1.250,50;Leeds
Bruno Costa;;4,47701E+11;bruno@example.com;Open;;
Mara;Birch Ltd;+44 7700 900123;;;;`;

test('workflow: import a spreadsheet and find its leads in the list', async () => {
  const app = await renderApp({ data: { leads: [buildLead({ phone: '07700 900123' })] } });

  await openImport(app);
  await chooseFile(app, CLIENT_LIST);
  expect(screen.getByText('Linden Studio')).toBeOnTheScreen();
  await app.press('Column Could bring: Keep in a note');
  await app.press('Estimated value');
  await app.press('Preview leads');
  expect(screen.getByText('1 duplicate skipped · 1 row to check')).toBeOnTheScreen();
  await app.press('Source for all: None');
  await app.type('Source for all name', 'Spring fair');
  await app.press('Add “Spring fair”');
  await app.press('Import 2 leads');
  expect(screen.getByText('2 leads imported')).toBeOnTheScreen();
  await app.press('View leads');

  expect(screen.getByText('Zoë Müller')).toBeOnTheScreen();
  const { leads, notes, sources } = await app.readStoredData();
  expect(sources).toMatchObject([{ name: 'Spring fair' }]);
  expect(leads.find((lead) => lead.firstName === 'Zoë')).toMatchObject({
    company: 'Linden Studio',
    status: 'interested',
    estimatedValue: 1250.5,
    sourceId: sources[0].id,
  });
  expect(notes.map(({ body }) => body).sort()).toEqual(['City: Leeds', 'Mobile: 4,47701E+11']);
});

test('workflow: import chosen phone contacts from the empty Dashboard', async () => {
  const app = await renderApp();
  app.services.contacts.contacts = [
    { id: '1', firstName: 'Åsa', phones: ['07700 900701', '020 7946 0456'], emails: [] },
    { id: '2', firstName: 'Bruno', phones: [], emails: ['bruno@example.com'] },
  ];

  await app.press('Import leads');
  await app.press(/^Phone contacts/);
  await app.press(/^Åsa/, 'checkbox');
  await app.press('Continue with 1 contact');
  await app.press('Preview leads');
  await app.press('Import 1 lead');

  expect(await app.readStoredData()).toMatchObject({
    leads: [{ firstName: 'Åsa', phone: '07700 900701' }],
    notes: [{ body: 'Other phones: 020 7946 0456' }],
  });
});

test('workflow: import the same file twice and get no second copy', async () => {
  const app = await renderApp();
  await openPreview(app, CLIENT_LIST);
  await app.press('Import 3 leads');
  await app.press('View leads');

  await openPreview(app, CLIENT_LIST);

  expect(screen.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
  expect(screen.getByRole('radio', { name: 'Duplicates 3' })).toBeChecked();
});

test('workflow: import, edit one lead, then undo the import and keep that lead', async () => {
  const app = await renderApp();
  await openPreview(app, CLIENT_LIST);
  await app.press('Import 3 leads');
  await app.press('View leads');
  await app.press(/^Bruno Costa/);
  await app.type('Add a note', 'Wants a quote');
  await app.press('Save note');
  await app.press('Back');

  await openImport(app);
  await app.press('Undo import');
  await app.press('Remove leads');

  expect(screen.getByText('Import undone · 1 edited lead kept')).toBeOnTheScreen();
  expect(await readLeadNames(app)).toEqual(['Bruno']);
});

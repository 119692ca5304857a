import { screen } from '@testing-library/react-native';

import { buildLead } from '@test/support/builders';
import { renderApp } from '@test/support/render-app';

const referral = { id: 'referral', name: 'Referral' };
const website = { id: 'website', name: 'Website' };

async function openSources() {
  const leads = [buildLead({ sourceId: referral.id }), buildLead({ sourceId: referral.id })];
  const app = await renderApp({ data: { leads, sources: [referral, website] } });
  await app.openTab('Settings');
  await app.press(/^Sources/);
  return app;
}

test('the first category is added from the empty state', async () => {
  const app = await renderApp();
  await app.openTab('Settings');
  await app.press(/^Categories/);

  await app.press('Add category');
  await app.type('Name', '  Buyers ');
  await app.press('Save');

  expect(screen.getByText('Buyers')).toBeOnTheScreen();
  expect((await app.readStoredData()).categories).toMatchObject([{ name: 'Buyers' }]);
});

test.each(['Word of mouth', 'REFERRAL'])('a source is renamed to "%s"', async (name) => {
  const app = await openSources();

  await app.press('Rename Referral');
  await app.type('Name', name);
  await app.press('Save');

  expect((await app.readStoredData()).sources).toEqual([{ id: referral.id, name }, website]);
});

test.each([
  ['   ', 'Enter a name'],
  ['a'.repeat(41), 'Use 40 characters or fewer'],
])('the name "%s" gets the inline error "%s"', async (name, expectedError) => {
  const app = await openSources();

  await app.press('Rename Referral');
  await app.type('Name', name);
  await app.press('Save');

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
  expect((await app.readStoredData()).sources).toEqual([referral, website]);
});

test('a new source cannot take an existing name', async () => {
  const app = await openSources();

  await app.press('Add source');
  await app.type('Name', ' website ');
  await app.press('Save');

  expect(screen.getByText('You already have one with this name')).toBeOnTheScreen();
});

describe('a rename to an existing name', () => {
  async function renameToWebsite() {
    const app = await openSources();
    await app.press('Rename Referral');
    await app.type('Name', ' website ');
    await app.press('Save');
    return app;
  }

  test('merges the two sources once confirmed', async () => {
    const app = await renameToWebsite();

    await app.press('Merge');

    expect(await app.readStoredData()).toMatchObject({
      sources: [website],
      leads: [{ sourceId: website.id }, { sourceId: website.id }],
    });
  });

  test('changes nothing when cancelled', async () => {
    const app = await renameToWebsite();

    await app.press('Cancel');

    expect((await app.readStoredData()).sources).toEqual([referral, website]);
  });
});

test('a failed save keeps the typed name', async () => {
  const app = await openSources();
  await app.press('Add source');
  await app.type('Name', 'Trade show');
  app.services.storage.failWrites();

  await app.press('Save');

  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Trade show')).toBeOnTheScreen();
});

test('the delete question says how many leads use the source', async () => {
  const app = await openSources();

  await app.press('Delete Referral');

  expect(screen.getByText(/^2 leads use this source/)).toBeOnTheScreen();
});

test('deleting a source leaves its leads with none', async () => {
  const app = await openSources();

  await app.press('Delete Referral');
  await app.press('Delete');

  const { sources, leads } = await app.readStoredData();
  expect(sources).toEqual([website]);
  expect(leads.map((lead) => lead.sourceId)).toEqual([undefined, undefined]);
});

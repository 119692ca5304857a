import { screen } from '@testing-library/react-native';

import { buildLead } from '@test/support/builders';
import { renderEditLeadForm, renderNewLeadForm } from '@test/support/lead-screens';

const sources = [{ id: 'web', name: 'Website' }];

test('saves a picked source', async () => {
  const app = await renderNewLeadForm({ data: { sources } });
  await app.type('First name', 'Mara');

  await app.press('Source: None');
  await app.press('Website', 'radio');
  await app.press('Save lead');

  expect(await app.readStoredData()).toMatchObject({ leads: [{ sourceId: 'web' }], sources });
});

test('creates a typed category with the lead', async () => {
  const app = await renderNewLeadForm();
  await app.type('First name', 'Mara');

  await app.press('Category: None');
  await app.type('Category name', ' Landlords ');
  await app.press('Add “Landlords”');
  await app.press('Save lead');

  const { leads, categories } = await app.readStoredData();
  expect(categories).toEqual([{ id: leads[0].categoryId, name: 'Landlords' }]);
});

test('does not create a typed category when the form is discarded', async () => {
  const app = await renderNewLeadForm();
  await app.press('Category: None');
  await app.type('Category name', 'Landlords');
  await app.press('Add “Landlords”');

  await app.press('Cancel');
  await app.press('Discard');

  expect((await app.readStoredData()).categories).toEqual([]);
});

test('offers the existing source for a name that differs only in case', async () => {
  const app = await renderNewLeadForm({ data: { sources } });
  await app.press('Source: None');

  await app.type('Source name', 'WEBSITE');

  expect(screen.getByRole('radio', { name: 'Website' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add “/ })).toBeNull();
});

test('refuses a name of more than 40 characters', async () => {
  const app = await renderNewLeadForm();
  await app.press('Source: None');

  await app.type('Source name', 'a'.repeat(41));

  expect(screen.getByText('1 character too long. The limit is 40.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Add “/ })).toBeNull();
});

test('removes the source of a lead', async () => {
  const app = await renderEditLeadForm({
    data: { leads: [buildLead({ sourceId: 'web' })], sources },
  });

  await app.press('Source: Website');
  await app.press('None', 'radio');
  await app.press('Save lead');

  expect((await app.readStoredData()).leads[0].sourceId).toBeUndefined();
});

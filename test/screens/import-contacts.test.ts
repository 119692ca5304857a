import { screen } from '@testing-library/react-native';

import type { FakeContacts } from '@dev/fakes/fake-contacts';
import { openImport } from '@test/support/import-screen';
import { renderApp } from '@test/support/render-app';

const CONTACTS = [
  { id: '1', firstName: 'Åsa', lastName: 'Ek', phones: ['07700 900701'], emails: [] },
  { id: '2', firstName: 'Bo', lastName: 'Ek', phones: [], emails: ['bo@example.com'] },
  { id: '3', company: 'Oak Ltd', phones: ['020 7946 0456'], emails: [] },
];

async function openContacts(state: Partial<FakeContacts> = {}) {
  const app = await renderApp();
  Object.assign(app.services.contacts, { contacts: CONTACTS, ...state });
  await openImport(app);
  await app.press(/^Phone contacts/);
  return app;
}

test('the permission is asked only when phone contacts are chosen', async () => {
  const app = await renderApp();

  await openImport(app);
  expect(app.services.contacts.promptCount).toBe(0);

  await app.press(/^Phone contacts/);
  expect(app.services.contacts.promptCount).toBe(1);
});

test.each([
  ['asa', 'Åsa Ek'],
  ['79460456', 'Oak Ltd'],
])('the search "%s" leaves only %s', async (query, name) => {
  const app = await openContacts();

  await app.type('Search contacts', query);

  expect(screen.getByRole('checkbox')).toHaveAccessibleName(new RegExp(`^${name}`));
});

test('Select all selects the matches alone', async () => {
  const app = await openContacts();
  await app.type('Search contacts', 'ek');

  await app.press('Select all');
  await app.press('Clear search');

  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
  expect(screen.getByRole('checkbox', { name: /^Oak/ })).not.toBeChecked();
});

test('Back from the columns keeps the selection', async () => {
  const app = await openContacts();
  await app.press(/^Bo Ek/, 'checkbox');
  await app.press('Continue with 1 contact');

  await app.press('Back');

  expect(screen.getByRole('checkbox', { name: /^Bo Ek/ })).toBeChecked();
});

test('a denied permission can be asked for again', async () => {
  const app = await openContacts({ promptResult: 'denied' });
  app.services.contacts.promptResult = 'granted';

  await app.press('Allow access');

  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});

test('the contacts appear after access is granted in the system settings', async () => {
  const app = await openContacts({ permission: 'blocked' });
  await app.press('Open system settings');

  app.services.contacts.permission = 'granted';
  await app.enterForeground();

  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});

test('an empty address book says so', async () => {
  await openContacts({ contacts: [] });

  expect(screen.getByText('No contacts found')).toBeOnTheScreen();
});

test('a failed read can be tried again', async () => {
  const app = await openContacts({ isFailing: true });
  app.services.contacts.isFailing = false;

  await app.press('Try again');

  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
});

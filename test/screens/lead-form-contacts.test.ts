import { screen } from '@testing-library/react-native';

import { renderNewLeadForm } from '@test/support/lead-screens';

const MARA = {
  id: '1',
  firstName: 'Mara',
  lastName: 'Lindqvist',
  company: 'Birch Ltd',
  phones: ['\u202a415.555.0100\u202c'],
  emails: ['mara@birch.example'],
};
const JONAS = { id: '2', firstName: 'Jonas', phones: [], emails: [] };

async function pickContact(app, contact) {
  app.services.contacts.nextPick = contact;
  await app.press('Fill from a contact');
}

test('asks for permission only when the button is pressed', async () => {
  const app = await renderNewLeadForm();
  expect(app.services.contacts.promptCount).toBe(0);

  await pickContact(app, MARA);

  expect(app.services.contacts.promptCount).toBe(1);
});

test('saves the details of the picked contact', async () => {
  const app = await renderNewLeadForm();

  await pickContact(app, MARA);
  await app.press('Save lead');

  expect((await app.readStoredData()).leads[0]).toMatchObject({
    firstName: 'Mara',
    lastName: 'Lindqvist',
    company: 'Birch Ltd',
    phone: '415 555 0100',
    email: 'mara@birch.example',
  });
});

test('keeps a typed field that the contact lacks', async () => {
  const app = await renderNewLeadForm();
  await app.type('Company', 'Alder Homes');

  await pickContact(app, JONAS);

  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Alder Homes');
});

test('does not mix the details of two contacts', async () => {
  const app = await renderNewLeadForm();
  await pickContact(app, MARA);

  await pickContact(app, JONAS);

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Jonas');
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
});

test('keeps the form when the picker is cancelled', async () => {
  const app = await renderNewLeadForm();
  await app.type('First name', 'Noor');

  await pickContact(app, null);

  expect(screen.getByLabelText('First name')).toHaveDisplayValue('Noor');
});

test('leads to the system settings when access is denied', async () => {
  const app = await renderNewLeadForm({
    prepare: ({ contacts }) => (contacts.permission = 'blocked'),
  });

  await pickContact(app, MARA);
  await app.press('Open system settings');

  expect(app.services.links.settingsOpenCount).toBe(1);
});

test('reports a picker failure', async () => {
  const app = await renderNewLeadForm({ prepare: ({ contacts }) => (contacts.isFailing = true) });

  await pickContact(app, MARA);

  expect(screen.getByText('Couldn’t open your contacts — try again')).toBeOnTheScreen();
});

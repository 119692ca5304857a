import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildLead, buildReminder } from '@test/support/builders';
import { renderEditLeadForm, renderNewLeadForm } from '@test/support/lead-screens';
import { advanceTime, waitUntilSettled } from '@test/support/render-app';

async function saveAndReadLead(app) {
  await app.press('Save lead');
  const { leads } = await app.readStoredData();
  expect(leads).toHaveLength(1);
  return leads[0];
}

describe('saving a new lead', () => {
  test('stores every field', async () => {
    const app = await renderNewLeadForm();
    await app.type('First name', '\u200bMara ');
    await app.type('Last name', 'Lindqvist');
    await app.type('Company', 'Birch Ltd');
    await app.type('Phone', '07700 900123');
    await app.type('Email', 'mara@birch.example');
    await app.press('High', 'radio');
    await app.type('Estimated value', '5,000.50');
    await app.press('Status: New');
    await app.press('Contacted', 'radio');
    await app.press('Tomorrow');

    expect(await saveAndReadLead(app)).toMatchObject({
      firstName: 'Mara',
      lastName: 'Lindqvist',
      company: 'Birch Ltd',
      phone: '07700 900123',
      email: 'mara@birch.example',
      priority: 'high',
      estimatedValue: 5000.5,
      status: 'contacted',
      nextFollowUpAt: '2027-01-15T09:00:00.000Z',
    });
  });

  test('reads the value with the decimal separator of the phone', async () => {
    const app = await renderNewLeadForm({
      prepare: ({ system }) => (system.locale = { ...system.locale, decimalSeparator: ',' }),
    });
    await app.type('Company', 'Birch Ltd');
    await app.type('Estimated value', '1,12');

    expect((await saveAndReadLead(app)).estimatedValue).toBe(1.12);
  });

  test('makes one lead from a double tap', async () => {
    const app = await renderNewLeadForm();
    await app.type('First name', 'Mara');
    const saveButton = screen.getByRole('button', { name: 'Save lead' });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await waitUntilSettled();

    expect((await app.readStoredData()).leads).toHaveLength(1);
  });

  test('keeps the form after a failed write, so that the save can be retried', async () => {
    const app = await renderNewLeadForm();
    await app.type('First name', 'Mara');
    app.services.storage.failWrites();

    await app.press('Save lead');
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    app.services.storage.allowWrites();

    expect((await saveAndReadLead(app)).firstName).toBe('Mara');
  });
});

describe('errors', () => {
  test('refuses a lead with no name', async () => {
    const app = await renderNewLeadForm();

    await app.press('Save lead');

    expect(screen.getByText('Enter a first name or a company')).toBeOnTheScreen();
    expect((await app.readStoredData()).leads).toEqual([]);
  });

  test('removes the name error once a company is typed', async () => {
    const app = await renderNewLeadForm();
    await app.press('Save lead');

    await app.type('Company', 'Birch Ltd');

    expect(screen.queryByText('Enter a first name or a company')).toBeNull();
  });

  test('does not ask for a name when the empty first name loses focus', async () => {
    const app = await renderNewLeadForm();

    await app.type('First name', '');

    expect(screen.queryByText('Enter a first name or a company')).toBeNull();
  });

  test.each([
    ['Email', 'mara@birch', 'Enter an email like name@company.com'],
    ['Phone', '0770', 'Enter 5 to 20 digits, with only spaces and + ( ) -'],
    ['Estimated value', '1,12', 'Enter a number like 1250.50'],
  ])('explains an invalid %s when the field loses focus', async (label, text, expectedMessage) => {
    const app = await renderNewLeadForm();

    await app.type(label, text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('follow-up', () => {
  test('warns about a past date and still saves it', async () => {
    const app = await renderNewLeadForm();
    await app.type('First name', 'Mara');
    await app.press('Tomorrow');

    await app.pick('Date', '2027-01-12');

    expect(screen.getByText(/in the past/)).toBeOnTheScreen();
    expect((await saveAndReadLead(app)).nextFollowUpAt).toBe('2027-01-12T09:00:00.000Z');
  });

  test('warns about a time that passed while the form was open', async () => {
    const app = await renderNewLeadForm();
    await app.press('Pick a date');
    await advanceTime(10 * 60_000);

    await app.pick('Time', '10:05');

    expect(screen.getByText(/in the past/)).toBeOnTheScreen();
  });

  test('can be cleared', async () => {
    const lead = buildLead({ nextFollowUpAt: '2027-01-20T09:00:00.000Z' });
    const app = await renderEditLeadForm({ data: { leads: [lead] } });

    await app.press('Clear');

    expect((await saveAndReadLead(app)).nextFollowUpAt).toBeUndefined();
  });
});

describe('editing', () => {
  test('leaves untouched fields exactly as stored', async () => {
    const lead = buildLead({
      company: 'Birch  Ltd ',
      phone: '07700.900123 x4',
      estimatedValue: 12.345,
      sourceId: 'web',
      nextFollowUpAt: '2027-01-20T09:00:31.250Z',
    });
    const sources = [{ id: 'web', name: 'Website' }];
    const app = await renderEditLeadForm({ data: { leads: [lead], sources } });

    await app.type('Last name', 'Lindqvist');

    const savedLead = await saveAndReadLead(app);
    expect(savedLead).toEqual({ ...lead, lastName: 'Lindqvist', updatedAt: savedLead.updatedAt });
  });

  test('does not report the lead as its own duplicate', async () => {
    const app = await renderEditLeadForm({
      data: { leads: [buildLead({ phone: '07700 900123' })] },
    });

    await app.type('Phone', '+44 7700 900123');

    expect(screen.queryByText(/this number/)).toBeNull();
  });

  test('cannot save a lead that was deleted from a notification', async () => {
    const lead = buildLead();
    const app = await renderEditLeadForm({
      data: { leads: [lead], reminders: [buildReminder(lead)] },
      prepare: ({ notifications }) => (notifications.permission = 'granted'),
    });
    const { notifications } = app.services;
    await act(() => notifications.respond(notifications.pending[0]));
    await waitUntilSettled();

    await app.press('Delete lead');
    await app.press('Delete');

    expect(screen.getByText('This lead was deleted')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Save lead' })).toBeNull();
  });
});

describe('closing a lead that has an open reminder', () => {
  const lead = buildLead();
  const data = { leads: [lead], reminders: [buildReminder(lead)] };

  test.each([
    ['Cancel reminders', 'lost', 0],
    ['Keep reminders', 'lost', 1],
    ['Go back', 'new', 1],
  ])('after "%s" stores status %s and %d reminders', async (answer, status, reminderCount) => {
    const app = await renderEditLeadForm({ data });
    await app.press('Status: New');
    await app.press('Lost', 'radio');
    await app.press('Save lead');

    await app.press(answer);

    const { leads, reminders } = await app.readStoredData();
    expect(leads[0].status).toBe(status);
    expect(reminders).toHaveLength(reminderCount);
  });

  test('does not ask when the same save clears the only follow-up', async () => {
    const leads = [buildLead({ nextFollowUpAt: '2027-01-20T09:00:00.000Z' })];
    const app = await renderEditLeadForm({ data: { leads } });
    await app.press('Status: New');
    await app.press('Converted', 'radio');
    await app.press('Clear');

    expect((await saveAndReadLead(app)).status).toBe('converted');
  });
});

describe('leaving', () => {
  test('closes an unchanged form without a question', async () => {
    const app = await renderNewLeadForm();

    await app.press('Cancel');

    expect(screen.getByText('No leads yet')).toBeOnTheScreen();
  });

  test('keeps the text when the user keeps editing', async () => {
    const app = await renderNewLeadForm();
    await app.type('First name', 'Mara');

    await app.press('Cancel');
    await app.press('Keep editing');

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Mara');
  });

  test('stores nothing when the user discards', async () => {
    const app = await renderNewLeadForm();
    await app.type('First name', 'Mara');

    await app.press('Cancel');
    await app.press('Discard');

    expect(screen.getByText('No leads yet')).toBeOnTheScreen();
  });

  test('asks before the back button discards changes', async () => {
    const app = await renderNewLeadForm();
    await app.press('High', 'radio');

    await app.pressBackButton();

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('a lead that has a reminder', () => {
  test('names the reminder under the follow-up', async () => {
    const lead = buildLead();

    await renderEditLeadForm({ data: { leads: [lead], reminders: [buildReminder(lead)] } });

    expect(screen.getByText('Already planned: call reminder · Tomorrow 09:00')).toBeOnTheScreen();
  });

  test('warns that clearing a shared follow-up deletes the reminder', async () => {
    const lead = buildLead({ nextFollowUpAt: '2027-01-15T09:00:00.000Z' });
    const reminders = [buildReminder(lead, { type: 'meeting', repeat: 'weekly' })];
    const app = await renderEditLeadForm({ data: { leads: [lead], reminders } });

    await app.press('Clear');

    expect(screen.getByText('Saving also deletes the weekly meeting reminder.')).toBeOnTheScreen();
  });
});

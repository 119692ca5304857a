import { screen } from '@testing-library/react-native';
import times from 'lodash/times';

import { buildActivity, buildLead, buildNote, buildReminder } from '@test/support/builders';
import { openLeadDetail } from '@test/support/reminder-screens';
import { renderApp } from '@test/support/render-app';

const lead = buildLead({ phone: '+44 (0)20 7946 0018', email: 'mara@birch.example' });

async function openLeadWith(data = {}) {
  const app = await renderApp({ data: { leads: [lead], ...data } });
  await openLeadDetail(app);
  return app;
}

describe('contact buttons', () => {
  test.each([
    ['Call', 'tel:+442079460018'],
    ['SMS', 'sms:+442079460018'],
    ['Email', 'mailto:mara@birch.example'],
  ])('%s opens %s', async (label, expectedUrl) => {
    const app = await openLeadWith();

    await app.press(label);

    expect(app.services.links.openedUrls).toEqual([expectedUrl]);
  });

  test('show a message when no app can open them', async () => {
    const app = await openLeadWith();
    app.services.links.hasHandler = false;

    await app.press('Email');

    expect(screen.getByText('No app opened to send the email')).toBeOnTheScreen();
  });

  test('are disabled without a phone', async () => {
    await openLeadWith({ leads: [{ ...lead, phone: undefined }] });

    expect(screen.getByRole('button', { name: 'Call' })).toBeDisabled();
  });
});

describe('the status stepper', () => {
  const data = {
    leads: [{ ...lead, nextFollowUpAt: '2027-01-20T09:00:00.000Z' }],
    reminders: [buildReminder(lead)],
  };

  test('plays a haptic confirmation', async () => {
    const app = await openLeadWith();

    await app.press('Contacted', 'radio');

    expect(app.services.haptics.confirmationCount).toBe(1);
  });

  test.each([
    ['Cancel reminders', 'converted', 0, undefined],
    ['Keep reminders', 'converted', 1, '2027-01-20T09:00:00.000Z'],
    ['Go back', 'new', 1, '2027-01-20T09:00:00.000Z'],
  ])(
    'on Converted, "%s" leaves the status %s with %i reminders',
    async (answer, ...expectedValues) => {
      const app = await openLeadWith(data);
      await app.press('Converted', 'radio');

      await app.press(answer);

      const { leads, reminders } = await app.readStoredData();
      expect([leads[0].status, reminders.length, leads[0].nextFollowUpAt]).toEqual(expectedValues);
    },
  );

  test('asks nothing when the lead has no open item', async () => {
    const app = await openLeadWith();

    await app.press('Lost', 'radio');

    expect(screen.getByLabelText('Status: Lost')).toBeOnTheScreen();
  });

  test('plays a haptic on a change', async () => {
    const app = await openLeadWith();
    const playConfirmation = jest.spyOn(app.services.haptics, 'playConfirmation');

    await app.press('Contacted', 'radio');

    expect(playConfirmation).toHaveBeenCalledTimes(1);
  });
});

describe('notes', () => {
  test('an added note survives a restart', async () => {
    const app = await openLeadWith();
    await app.type('Add a note', 'Wants two options');
    await app.press('Save note');

    await app.restart();
    await openLeadDetail(app);

    expect(screen.getByText('Wants two options')).toBeOnTheScreen();
  });

  test('a failed write keeps the typed text', async () => {
    const app = await openLeadWith();
    await app.type('Add a note', 'Wants two options');
    app.services.storage.failWrites();

    await app.press('Save note');

    expect(screen.getByLabelText('Add a note')).toHaveDisplayValue('Wants two options');
  });

  test('text past the limit gets an error and is not cut', async () => {
    const app = await openLeadWith();

    await app.type('Add a note', 'x'.repeat(5002));

    expect(screen.getByText('2 characters too long. The limit is 5,000.')).toBeOnTheScreen();
  });

  test('leaving with an unsaved note asks first', async () => {
    const app = await openLeadWith();
    await app.type('Add a note', 'Unsaved');

    await app.press('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  test('a note can be edited', async () => {
    const app = await openLeadWith({ notes: [buildNote(lead)] });
    await app.press(/^Prefers mornings/);

    await app.type('Note', 'Prefers evenings');
    await app.press('Save changes');

    expect((await app.readStoredData()).notes).toMatchObject([{ body: 'Prefers evenings' }]);
  });

  test('a deleted note returns on Undo', async () => {
    const app = await openLeadWith({ notes: [buildNote(lead)] });
    await app.press(/^Prefers mornings/);
    await app.press('Delete note');
    expect(screen.queryByText('Prefers mornings')).toBeNull();

    await app.press('Undo');

    expect(screen.getByText('Prefers mornings')).toBeOnTheScreen();
  });

  test('older notes appear on request', async () => {
    const app = await openLeadWith({
      notes: times(8, (index) => buildNote(lead, { body: `Entry ${index}` })),
    });
    expect(screen.getAllByText(/^Entry/)).toHaveLength(5);

    await app.press('Show older notes');

    expect(screen.getAllByText(/^Entry/)).toHaveLength(8);
  });
});

test('the timeline lists the newest activity first', async () => {
  const activities = [
    buildActivity(lead, { detail: 'Entry B', at: '2027-01-12T09:00:00.000Z' }),
    buildActivity(lead, { detail: 'Entry A', at: '2027-01-10T09:00:00.000Z' }),
    buildActivity(lead, { detail: 'Entry C', at: '2027-01-13T09:00:00.000Z' }),
  ];

  await openLeadWith({ activities });

  expect(screen.getAllByText(/^Entry/).map((text) => text.props.children)).toEqual([
    'Entry C',
    'Entry B',
    'Entry A',
  ]);
});

describe('deleting the lead', () => {
  const data = {
    notes: [buildNote(lead)],
    reminders: [buildReminder(lead)],
    activities: [buildActivity(lead)],
  };

  test('removes everything that belongs to it', async () => {
    const app = await openLeadWith(data);
    await app.press('Delete lead');

    await app.press('Delete');

    expect(await app.readStoredData()).toMatchObject({
      leads: [],
      notes: [],
      reminders: [],
      activities: [],
    });
  });

  test('returns to the list even with an unsaved note', async () => {
    const app = await openLeadWith(data);
    await app.type('Add a note', 'Unsaved');
    await app.press('Delete lead');

    await app.press('Delete');

    expect(screen.getByRole('heading', { name: 'Leads' })).toBeOnTheScreen();
  });

  test('is abandoned by the back button', async () => {
    const app = await openLeadWith(data);
    await app.press('Delete lead');

    await app.pressBackButton();

    expect(screen.getByRole('heading', { name: 'Mara' })).toBeOnTheScreen();
  });
});

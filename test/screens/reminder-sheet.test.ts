import { screen } from '@testing-library/react-native';

import { buildLead, buildReminder } from '@test/support/builders';
import {
  allowNotifications,
  listFireTimes,
  openLeadDetail,
  setSwitch,
} from '@test/support/reminder-screens';
import { renderApp } from '@test/support/render-app';

const FOLLOW_UP_AT = '2027-01-20T14:00:00.000Z';
const lead = buildLead();
const leadWithFollowUp = { ...lead, nextFollowUpAt: FOLLOW_UP_AT };

async function openSheet(controlName: string | RegExp = 'Set reminder', data = {}) {
  const app = await renderApp({ data: { leads: [lead], ...data }, prepare: allowNotifications });
  await openLeadDetail(app);
  await app.press(controlName);
  return app;
}

test('saves every field', async () => {
  const app = await openSheet();
  await app.press('Meeting', 'radio');
  await app.press('In 3 days');
  await app.press(/^Alert:/);
  await app.press('1 hour before', 'radio');
  await app.press(/^Repeat:/);
  await app.press('Weekly', 'radio');
  await app.type('Message (optional)', 'Site visit');

  await app.press('Save reminder');

  expect((await app.readStoredData()).reminders).toMatchObject([
    {
      type: 'meeting',
      dueAt: '2027-01-17T09:00:00.000Z',
      offsetMin: 60,
      repeat: 'weekly',
      message: 'Site visit',
    },
  ]);
});

test("starts from the lead's future follow-up, and the two become one item", async () => {
  const app = await openSheet('Set reminder', { leads: [leadWithFollowUp] });

  await app.press('Save reminder');

  expect(listFireTimes(app)).toEqual(['2027-01-20T13:45:00.000Z']);
});

test('editing a reminder replaces its notification', async () => {
  const app = await openSheet(/^Call, Tomorrow/, { reminders: [buildReminder(lead)] });

  await app.pick('Time', '15:30');
  await app.press('Save reminder');

  expect(listFireTimes(app)).toEqual(['2027-01-15T15:30:00.000Z']);
});

test('editing a follow-up moves it', async () => {
  const app = await openSheet(/^Follow-up, Wed 20 Jan/, { leads: [leadWithFollowUp] });

  await app.press('Tomorrow');
  await app.press('Save reminder');

  expect(listFireTimes(app)).toEqual(['2027-01-15T09:00:00.000Z']);
});

test.each([
  ['09:30', 'This time is in the past'],
  ['10:10', 'Too soon for an early alert. It will ring at this time.'],
])('today at %s warns "%s"', async (time, expectedWarning) => {
  const app = await openSheet();

  await app.pick('Date', '2027-01-14');
  await app.pick('Time', time);

  expect(screen.getByText(expectedWarning)).toBeOnTheScreen();
});

test('a failed write keeps the sheet and its data', async () => {
  const app = await openSheet();
  await app.type('Message (optional)', 'Site visit');
  app.services.storage.failWrites();

  await app.press('Save reminder');

  expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Message (optional)')).toHaveDisplayValue('Site visit');
});

test('the back button closes the sheet and not the screen', async () => {
  const app = await openSheet();

  await app.pressBackButton();

  expect(screen.getByRole('heading', { name: 'Mara' })).toBeOnTheScreen();
});

test('closing with a typed message asks first', async () => {
  const app = await openSheet();
  await app.type('Message (optional)', 'Site visit');

  await app.press('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

describe('Add to calendar', () => {
  test('is the only thing that asks for calendar permission', async () => {
    const app = await openSheet();

    await app.press('Save reminder');

    expect(app.services.calendar.promptCount).toBe(0);
  });

  test('is turned on by a press on its label', async () => {
    const app = await openSheet();

    await app.user.press(screen.getByText('Add to calendar', { includeHiddenElements: true }));
    await app.press('Save reminder');

    expect(app.services.calendar.events.size).toBe(1);
  });

  test('places a follow-up in the calendar', async () => {
    const app = await openSheet(/^Follow-up, Wed 20 Jan/, { leads: [leadWithFollowUp] });

    await setSwitch('Add to calendar', true);
    await app.press('Save reminder');

    expect([...app.services.calendar.events.values()]).toMatchObject([
      { title: 'Follow up with Mara', startTime: Date.parse(FOLLOW_UP_AT) },
    ]);
  });

  test('with permission denied saves the reminder and says why there is no event', async () => {
    const app = await openSheet();
    app.services.calendar.promptResult = 'blocked';

    await setSwitch('Add to calendar', true);
    await app.press('Save reminder');

    expect(screen.getByText(/isn’t allowed to use your calendar/)).toBeOnTheScreen();
    expect((await app.readStoredData()).reminders).toHaveLength(1);
  });
});

import { screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { buildLead, buildReminder } from '@test/support/builders';
import { openLeadDetail, setSwitch } from '@test/support/reminder-screens';
import { renderApp } from '@test/support/render-app';

const lead = buildLead({ phone: '07700 900123', email: 'mara@birch.example' });
const dueCall = buildReminder(lead, { dueAt: '2027-01-14T11:00:00.000Z' });

afterEach(() => jest.restoreAllMocks());

async function returnFromContact(buttonName = 'Call', reminders = []) {
  const app = await renderApp({ data: { leads: [lead], reminders } });
  await openLeadDetail(app);
  await app.press(buttonName);
  await app.enterForeground();
  return app;
}

test('the defaults mark a new lead Contacted and follow up in 3 days', async () => {
  const app = await returnFromContact();

  await app.press('Save');

  expect((await app.readStoredData()).leads).toMatchObject([
    { status: 'contacted', nextFollowUpAt: '2027-01-17T09:00:00.000Z' },
  ]);
});

test('no answer keeps the lead New and follows up tomorrow', async () => {
  const app = await returnFromContact();

  await app.press('No answer');
  await app.press('Save');

  expect((await app.readStoredData()).leads).toMatchObject([
    { status: 'new', nextFollowUpAt: '2027-01-15T09:00:00.000Z' },
  ]);
});

test('a lead with a planned meeting gets no second follow-up by default', async () => {
  const app = await returnFromContact('Call', [buildReminder(lead, { type: 'meeting' })]);

  await app.press('Save');

  expect((await app.readStoredData()).leads[0].nextFollowUpAt).toBeUndefined();
});

test('the note, the status and the due item are one commit', async () => {
  const app = await returnFromContact('Call', [dueCall]);
  await app.type('Note (optional)', 'Happy with the quote');
  await app.press('Interested', 'radio');
  const setItem = jest.spyOn(app.services.storage, 'setItem');

  await app.press('Save');

  expect(setItem.mock.calls.filter(([key]) => key === 'manifest')).toHaveLength(1);
  expect(await app.readStoredData()).toMatchObject({
    leads: [{ status: 'interested' }],
    notes: [{ body: 'Happy with the quote' }],
    reminders: [{ done: true }],
  });
});

test('a narrow window offers the status in a picker', async () => {
  const window = { width: 320, height: 568, scale: 2, fontScale: 1 };
  jest.spyOn(Dimensions, 'get').mockReturnValue(window);
  const app = await returnFromContact();

  await app.press('Status: Contacted');
  await app.press('Interested', 'radio');
  await app.press('Save');

  expect((await app.readStoredData()).leads).toMatchObject([{ status: 'interested' }]);
});

test('the due item stays open when its switch is off', async () => {
  const app = await returnFromContact('Call', [dueCall]);

  await setSwitch(/^Call done/, false);
  await app.press('Save');

  expect((await app.readStoredData()).reminders).toMatchObject([{ done: false }]);
});

test('an overdue follow-up keeps its time when its switch is off', async () => {
  const nextFollowUpAt = '2027-01-13T09:00:00.000Z';
  const app = await renderApp({ data: { leads: [{ ...lead, nextFollowUpAt }] } });
  await openLeadDetail(app);
  await app.press('Log contact');

  await setSwitch(/^Follow-up done/, false);
  await app.press('Save');

  expect((await app.readStoredData()).leads).toMatchObject([{ nextFollowUpAt }]);
});

test('a text does not complete a due call', async () => {
  const app = await returnFromContact('SMS', [dueCall]);

  await app.press('Save');

  expect((await app.readStoredData()).reminders).toMatchObject([{ done: false }]);
});

test('Converted asks about the reminders that stay open', async () => {
  const app = await returnFromContact('Call', [buildReminder(lead)]);
  await app.press('Converted', 'radio');
  await app.press('Save');

  await app.press('Cancel reminders');

  expect(await app.readStoredData()).toMatchObject({
    leads: [{ status: 'converted' }],
    reminders: [],
  });
});

test('"I didn’t call" records nothing', async () => {
  const app = await returnFromContact('Call', [dueCall]);
  const { writeCount } = app.services.storage;

  await app.press('I didn’t call');

  expect(app.services.storage.writeCount).toBe(writeCount);
});

test('"I didn’t call" asks before it discards a typed note', async () => {
  const app = await returnFromContact();
  await app.type('Note (optional)', 'Happy with the quote');

  await app.press('I didn’t call');
  await app.press('Keep editing');

  expect(screen.getByDisplayValue('Happy with the quote')).toBeOnTheScreen();
});

test('the sheet opens once for one call', async () => {
  const app = await returnFromContact();
  await app.press('I didn’t call');

  await app.enterForeground();

  expect(screen.queryByText('How did the call go?')).toBeNull();
});

test('a call that is marked done becomes the last contact', async () => {
  const app = await renderApp({ data: { leads: [lead], reminders: [dueCall] } });
  await openLeadDetail(app);

  await app.press('Mark Call done');

  expect(screen.getByText('Today 10:00')).toBeOnTheScreen();
});

test('a manual entry becomes the last contact', async () => {
  const app = await renderApp({ data: { leads: [lead] } });
  await openLeadDetail(app);
  await app.press('Log contact');
  await app.press('Meeting', 'radio');

  await app.press('Save');

  expect(screen.getByText('Meeting · Spoke')).toBeOnTheScreen();
  expect(screen.getByText('Today 10:00')).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';

import { getFileText } from '@test/support/backup-files';
import { buildLead, buildReminder } from '@test/support/builders';
import { openLeadDetail } from '@test/support/reminder-screens';
import { renderApp } from '@test/support/render-app';

afterEach(() => jest.restoreAllMocks());

test.each([
  ['readable', false],
  ['unreadable', true],
])('the splash screen is hidden when the data is %s', async (_, areReadsFailing) => {
  const app = await renderApp({
    prepare: ({ storage }) => Object.assign(storage, { areReadsFailing }),
  });

  expect(app.services.system.isSplashScreenVisible).toBe(false);
});

async function causeRenderError() {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const lead = buildLead();
  const FailingInput = () => {
    throw new Error('Simulated render error');
  };
  const app = await renderApp({
    data: { leads: [lead], reminders: [buildReminder(lead)] },
    prepare: (services) => (services.DateTimeInput = FailingInput),
  });
  await openLeadDetail(app);
  await app.press('Set reminder');
  return app;
}

test('a render error shows the error screen, and Try again returns to the app', async () => {
  const app = await causeRenderError();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  await app.press('Try again');

  expect(screen.getByRole('heading', { name: 'Dashboard' })).toBeOnTheScreen();
});

test('the error screen creates a backup', async () => {
  const app = await causeRenderError();

  await app.press('Create backup');
  await app.press(/^Save to a folder/);

  const backup = JSON.parse(getFileText(app.services.files.savedFiles[0]));
  expect(backup.leads).toMatchObject([{ firstName: 'Mara' }]);
});

import { screen } from '@testing-library/react-native';

import type { FakeServices } from '@dev/fakes/fake-services';
import { renderApp } from '@test/support/render-app';

async function openSettings(prepare?: (services: FakeServices) => unknown) {
  const app = await renderApp({ prepare });
  await app.openTab('Settings');
  return app;
}

function getRow(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

test('the default alert is stored', async () => {
  const app = await openSettings();

  await app.press('Default alert, 15 min before');
  await app.press('1 hour before', 'radio');

  expect((await app.readStoredData()).settings.defaultOffsetMin).toBe(60);
});

test('the chosen appearance is applied again after a restart', async () => {
  const app = await openSettings();
  await app.press('Appearance, System');
  await app.press('Dark', 'radio');
  app.services.system.appearance = 'system';

  await app.restart();

  expect(app.services.system.appearance).toBe('dark');
});

test('the version is shown', async () => {
  await openSettings(({ system }) => (system.appVersion = '2.4.1'));

  expect(screen.getByText('2.4.1')).toBeOnTheScreen();
});

describe('currency', () => {
  test.each(['chf', 'swiss franc', 'Liechtenstein'])(
    '"%s" finds the Swiss franc',
    async (query) => {
      const app = await openSettings();
      await app.press('Currency, GBP');

      await app.type('Search currencies', query);
      await app.press('CHF, Swiss Franc', 'radio');

      expect(getRow('Currency, CHF')).toBeOnTheScreen();
    },
  );

  test('a search with no result says so', async () => {
    const app = await openSettings();
    await app.press('Currency, GBP');

    await app.type('Search currencies', '.*');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

describe('calendar', () => {
  test('choosing a calendar asks for permission first', async () => {
    const app = await openSettings();

    await app.press('Calendar, Not set up');
    await app.press(/^Work/, 'radio');

    expect(app.services.calendar.promptCount).toBe(1);
    expect(getRow('Calendar, Work')).toBeOnTheScreen();
    expect((await app.readStoredData()).settings.calendarId).toBe('calendar-work');
  });

  test('refused permission leads to the system settings', async () => {
    const app = await openSettings(({ calendar }) => (calendar.promptResult = 'blocked'));

    await app.press('Calendar, Not set up');
    await app.press('Open system settings');

    expect(app.services.links.settingsOpenCount).toBe(1);
  });

  test('a phone with no writable calendar says so', async () => {
    const app = await openSettings(({ calendar }) => (calendar.calendars = []));

    await app.press('Calendar, Not set up');

    expect(screen.getByText('No calendar to add to')).toBeOnTheScreen();
  });

  test('a calendar error is reported', async () => {
    const app = await openSettings(({ calendar }) => (calendar.isFailing = true));

    await app.press('Calendar, Not set up');

    expect(screen.getByText('Couldn’t read your calendars')).toBeOnTheScreen();
  });
});

describe('permissions', () => {
  test.each([
    ['notifications', /^Notifications.*Off$/, 'Notifications, On'],
    ['calendar', 'Calendar access, Off', 'Calendar access, On'],
  ] as const)('the %s status is read again on return to the app', async (name, offRow, onRow) => {
    const app = await openSettings((services) => (services[name].permission = 'blocked'));
    expect(getRow(offRow)).toBeOnTheScreen();

    app.services[name].permission = 'granted';
    await app.enterForeground();

    expect(getRow(onRow)).toBeOnTheScreen();
  });

  test('the notifications row asks for permission that was never requested', async () => {
    const app = await openSettings();

    await app.press('Notifications, Not asked');

    expect(getRow('Notifications, On')).toBeOnTheScreen();
  });

  test('denied exact alarms are shown with their effect', async () => {
    await openSettings(({ notifications }) =>
      jest.spyOn(notifications, 'getExactAlarmStatus').mockResolvedValue('denied'),
    );

    expect(getRow('Exact alarms, Alerts may be up to an hour late, Off')).toBeOnTheScreen();
  });
});

import { act, render, screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { App } from '@/App';
import type { DataSet } from '@/domain/database';
import { createFakeServices, type FakeServices } from '@dev/fakes/fake-services';
import { storeDatabase } from '@dev/fakes/seed-storage';

import { buildDatabase, NOW } from './builders';
import { readStoredData } from './stored-data';

/** Long enough for the search debounce and for a sheet to close. */
const SETTLE_DURATION_MS = 300;

interface RenderOptions {
  data?: Partial<DataSet>;
  /** Changes the fakes before the app starts. */
  prepare?: (services: FakeServices) => unknown;
  now?: number;
}

export function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets pending commits, synchronization and animations finish. */
export function waitUntilSettled() {
  return advanceTime(SETTLE_DURATION_MS);
}

function trackBackHandlers() {
  const handlers = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, handler) => {
    handlers.unshift(handler);
    return { remove: () => handlers.splice(handlers.indexOf(handler), 1) };
  });
  return handlers;
}

export type TestApp = Awaited<ReturnType<typeof renderApp>>;

/** Starts the real app on the fakes, with a fake clock at `NOW`. */
export async function renderApp({ data, prepare, now = NOW }: RenderOptions = {}) {
  jest.useFakeTimers({ now });
  const backHandlers = trackBackHandlers();
  const services = createFakeServices({ platform: Platform.OS === 'ios' ? 'ios' : 'android' });
  if (data) await storeDatabase(services.storage, buildDatabase(data));
  await prepare?.(services);
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });

  const app = {
    services,
    user,
    /** Counts the presses made through `press`, `openTab` and `type`. */
    tapCount: 0,

    async launch() {
      await render(<App services={services} />);
      await waitUntilSettled();
    },

    async kill() {
      await screen.unmount();
    },

    async restart() {
      await app.kill();
      await app.launch();
    },

    /** Presses the control that has the accessibility label `name`. */
    async press(name: string | RegExp, role = 'button') {
      app.tapCount++;
      await user.press(await screen.findByRole(role, { name }));
      await waitUntilSettled();
    },

    openTab(name: string) {
      return app.press(new RegExp(`^${name}`), 'tab');
    },

    /** Focuses the field `label` and replaces its text. */
    async type(label: string, text: string) {
      app.tapCount++;
      await user.paste(await screen.findByLabelText(label), text);
      await waitUntilSettled();
    },

    /** Enters "2027-01-15" into the Date picker, or "09:00" into the Time picker. */
    async pick(label: 'Date' | 'Time', text: string) {
      await app.press(label);
      await app.type(`${label} value`, text);
    },

    async pressBackButton() {
      await act(() => [...backHandlers].some((handler) => handler()));
      await waitUntilSettled();
    },

    async enterForeground() {
      await act(() => services.system.enterForeground());
      await waitUntilSettled();
    },

    readStoredData: () => readStoredData(services.storage),
  };
  await app.launch();
  return app;
}

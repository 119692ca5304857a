import { getAgenda } from '@/domain/agenda';
import { getDataSet, type DataSet } from '@/domain/database';
import { AppStore } from '@/store/app-store';
import { FakeCalendar } from '@dev/fakes/fake-calendar';
import { FakeNotifications, type FakePlatform } from '@dev/fakes/fake-notifications';
import { FakeStorage } from '@dev/fakes/fake-storage';
import { FakeSystem } from '@dev/fakes/fake-system';
import { storeDatabase } from '@dev/fakes/seed-storage';

import { buildDatabase, NOW } from './builders';

interface StoreOptions {
  data?: Partial<DataSet>;
  platform?: FakePlatform;
  now?: number;
  /** Changes the fakes before the store starts. */
  prepare?: (services) => unknown;
}

/** Starts the real store on the fakes, with notifications allowed and a fake clock. */
export async function startStore({
  data,
  platform = 'ios',
  now = NOW,
  prepare,
}: StoreOptions = {}) {
  jest.useFakeTimers({ now });
  const services = {
    storage: new FakeStorage(),
    notifications: new FakeNotifications({ platform, permission: 'granted' }),
    calendar: new FakeCalendar(),
    system: new FakeSystem(),
  };
  if (data) await storeDatabase(services.storage, buildDatabase(data));
  await prepare?.(services);
  let stopStore = () => {};

  const app = {
    ...services,
    store: new AppStore(services),
    getState: () => app.store.state.getState(),
    getData: () => getDataSet(app.getState().database),
    getAgenda: () => getAgenda(app.getState().database),
    getFireTimes: () =>
      app.notifications.pending.map(({ fireTime }) => new Date(fireTime).toISOString()),

    /** Commits and waits for the synchronization that follows. */
    async commit(operation) {
      const commit = await app.store.commit(operation);
      await app.store.waitUntilIdle();
      return commit;
    },

    async restart() {
      stopStore();
      app.store = new AppStore(services);
      stopStore = app.store.start();
      await app.store.waitUntilIdle();
    },

    async enterForeground() {
      services.system.enterForeground();
      await app.store.waitUntilIdle();
    },

    /** Moves the clock and delivers the notifications that are then due. */
    setTime(time: string | number) {
      jest.setSystemTime(new Date(time));
      services.notifications.deliverDue();
    },
  };
  await app.restart();
  return app;
}

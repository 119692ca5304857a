import range from 'lodash/range';

import type { NotificationRequest } from '@/services/notifications';
import { FakeNotifications, type FakePlatform } from '@dev/fakes/fake-notifications';

const MINUTE_MS = 60_000;

function buildRequest(delayMin: number): NotificationRequest {
  const fireTime = Date.now() + delayMin * MINUTE_MS;
  return { identifier: `in-${delayMin}`, title: 'Call Mara', body: '', fireTime };
}

async function createWithRequests(
  platform: FakePlatform,
  delaysMin: number[],
): Promise<FakeNotifications> {
  const notifications = new FakeNotifications({ platform, permission: 'granted' });
  for (const delayMin of delaysMin) await notifications.schedule(buildRequest(delayMin));
  return notifications;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('iOS keeps only the 64 earliest requests', async () => {
  const notifications = await createWithRequests('ios', range(65, 0));

  expect(notifications.pending).toEqual(range(1, 65).map(buildRequest));
});

test('iOS rejects a past fireTime', async () => {
  await expect(createWithRequests('ios', [-1])).rejects.toThrow('not in the future');
});

test('Android rejects the 501st alarm', async () => {
  const notifications = await createWithRequests('android', range(1, 501));

  await expect(notifications.schedule(buildRequest(501))).rejects.toThrow('500');
});

test('Android drops a past fireTime', async () => {
  expect((await createWithRequests('android', [-1])).pending).toEqual([]);
});

test('deliverDue shows only the requests that are due', async () => {
  const notifications = await createWithRequests('ios', [1, 2]);
  jest.advanceTimersByTime(MINUTE_MS);

  notifications.deliverDue();

  expect(notifications.delivered.map(({ identifier }) => identifier)).toEqual(['in-1']);
});

test('revoking exact alarms leaves a request listed but never fires it', async () => {
  const notifications = await createWithRequests('android', [1]);

  notifications.revokeExactAlarms();
  jest.advanceTimersByTime(MINUTE_MS);
  notifications.deliverDue();

  expect(notifications.pending).toHaveLength(1);
  expect(notifications.delivered).toEqual([]);
});

test('a response to a killed app reaches only the first subscriber', () => {
  const notifications = new FakeNotifications({ platform: 'ios' });
  const listener = jest.fn();
  notifications.respond(buildRequest(1), 'done');

  notifications.subscribeToResponses(listener)();
  notifications.subscribeToResponses(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

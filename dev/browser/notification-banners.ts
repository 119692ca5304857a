import type { FakeNotifications } from '@dev/fakes/fake-notifications';

import { showSystemBanner } from './system-banner';

const DELIVERY_INTERVAL_MS = 1000;
const BANNER_DURATION_MS = 30_000;

/** Delivers each pending notification at its time, as a banner with the notification's buttons. */
export function startNotificationBanners(notifications: FakeNotifications): void {
  setInterval(() => {
    const shownCount = notifications.delivered.length;
    notifications.deliverDue();
    for (const request of notifications.delivered.slice(shownCount)) {
      const body = {
        label: `${request.title}\n${request.body}`,
        onPress: () => notifications.respond(request, 'open'),
      };
      const actions = [
        { label: 'Done', onPress: () => notifications.respond(request, 'done') },
        { label: 'Snooze', onPress: () => notifications.respond(request, 'snooze') },
      ];
      const buttons = [body, ...(request.occurrence ? actions : []), { label: 'Dismiss' }];
      showSystemBanner(buttons, BANNER_DURATION_MS);
    }
  }, DELIVERY_INTERVAL_MS);
}

import type { PermissionStatus } from '@/services/permission';
import { createFakeServices, type FakeServices } from '@dev/fakes/fake-services';
import { createSampleContacts } from '@dev/sample-data/sample-contacts';

import { BrowserFiles } from './browser-files';
import { BrowserLinks } from './browser-links';
import { openBrowserStorage } from './browser-storage';
import { startNotificationBanners } from './notification-banners';
import type { PreviewOptions } from './preview-options';

type Permissions = Pick<PreviewOptions, 'notifications' | 'calendar' | 'contacts'>;

const GRANTED_PERMISSIONS: Permissions = {
  notifications: 'granted',
  calendar: 'granted',
  contacts: 'granted',
};

/** A denied permission can be changed only in the system settings. */
const PERMISSION_STATUSES = {
  granted: 'granted',
  undetermined: 'undetermined',
  denied: 'blocked',
} satisfies Record<string, PermissionStatus>;

function setPermissions(services: FakeServices, permissions: Permissions): void {
  services.notifications.permission = PERMISSION_STATUSES[permissions.notifications];
  services.calendar.permission = PERMISSION_STATUSES[permissions.calendar];
  services.contacts.permission = PERMISSION_STATUSES[permissions.contacts];
}

/** Returns the fakes, set up as `options` describes and connected to the browser. */
export async function createPreviewServices(options: PreviewOptions): Promise<FakeServices> {
  const services: FakeServices = createFakeServices({
    // Only Android has an exact-alarm permission.
    platform: options.exactAlarms ? 'android' : 'ios',
    storage: await openBrowserStorage(options),
    files: new BrowserFiles(),
    links: new BrowserLinks({
      onSettingsOpened: () => setPermissions(services, GRANTED_PERMISSIONS),
      onReturn: () => services.system.enterForeground(),
    }),
  });
  setPermissions(services, options);
  if (options.exactAlarms === 'denied') services.notifications.revokeExactAlarms();
  services.contacts.contacts = createSampleContacts();
  services.contacts.nextPick = services.contacts.contacts[0] ?? null;

  startNotificationBanners(services.notifications);
  document.addEventListener('visibilitychange', () => {
    if (!document.hidden) services.system.enterForeground();
  });
  return services;
}

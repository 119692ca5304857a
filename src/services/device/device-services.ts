import type { Services } from '@/services/services';

import { createDeviceCalendar } from './device-calendar';
import { createDeviceContacts } from './device-contacts';
import { DeviceDateTimeInput } from './device-date-time-input';
import { createDeviceFiles } from './device-files';
import { createDeviceHaptics } from './device-haptics';
import { createDeviceLinks } from './device-links';
import { createDeviceNotifications } from './device-notifications';
import { createDeviceStorage } from './device-storage';
import { createDeviceSystem } from './device-system';

/** Call once, before the first render. */
export function createDeviceServices(): Services {
  const storage = createDeviceStorage();
  return {
    storage,
    notifications: createDeviceNotifications(storage),
    calendar: createDeviceCalendar(),
    files: createDeviceFiles(),
    links: createDeviceLinks(),
    contacts: createDeviceContacts(),
    haptics: createDeviceHaptics(),
    system: createDeviceSystem(),
    DateTimeInput: DeviceDateTimeInput,
  };
}

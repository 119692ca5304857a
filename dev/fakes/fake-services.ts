import type { Services } from '@/services/services';

import { FakeCalendar } from './fake-calendar';
import { FakeContacts } from './fake-contacts';
import { FakeDateTimeInput } from './fake-date-time-input';
import { FakeFiles } from './fake-files';
import { FakeHaptics } from './fake-haptics';
import { FakeLinks } from './fake-links';
import { FakeNotifications, type FakePlatform } from './fake-notifications';
import { FakeStorage } from './fake-storage';
import { FakeSystem } from './fake-system';

export interface FakeServices extends Services {
  storage: FakeStorage;
  notifications: FakeNotifications;
  calendar: FakeCalendar;
  files: FakeFiles;
  links: FakeLinks;
  contacts: FakeContacts;
  haptics: FakeHaptics;
  system: FakeSystem;
}

type FakeServicesOptions = { platform: FakePlatform } & Partial<FakeServices>;

/** Returns the services of a fresh install: no data, and no permission requested yet. */
export function createFakeServices({ platform, ...overrides }: FakeServicesOptions): FakeServices {
  return {
    storage: new FakeStorage(),
    notifications: new FakeNotifications({ platform }),
    calendar: new FakeCalendar(),
    files: new FakeFiles(),
    links: new FakeLinks(),
    contacts: new FakeContacts(),
    haptics: new FakeHaptics(),
    system: new FakeSystem(),
    DateTimeInput: FakeDateTimeInput,
    ...overrides,
  };
}

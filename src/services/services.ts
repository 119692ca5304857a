import type { CalendarService } from './calendar';
import type { ContactsService } from './contacts';
import type { DateTimeInputComponent } from './date-time-input';
import type { FileService } from './files';
import type { HapticsService } from './haptics';
import type { KeyValueStorage } from './key-value-storage';
import type { LinkService } from './links';
import type { NotificationService } from './notifications';
import type { SystemService } from './system';

/** Every device capability that the app uses. The entry point supplies the implementations. */
export interface Services {
  storage: KeyValueStorage;
  notifications: NotificationService;
  calendar: CalendarService;
  files: FileService;
  links: LinkService;
  contacts: ContactsService;
  haptics: HapticsService;
  system: SystemService;
  DateTimeInput: DateTimeInputComponent;
}

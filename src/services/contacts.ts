import type { PermissionService } from './permission';

export interface DeviceContact {
  id: string;
  firstName?: string;
  lastName?: string;
  company?: string;
  jobTitle?: string;
  phones: string[];
  emails: string[];
}

export interface ContactsService extends PermissionService {
  /** Rejects without permission. */
  listContacts(): Promise<DeviceContact[]>;
  /** Opens the system picker. Returns null if the user cancels; rejects without permission. */
  pickContact(): Promise<DeviceContact | null>;
}

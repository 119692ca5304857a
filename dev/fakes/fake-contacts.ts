import type { ContactsService, DeviceContact } from '@/services/contacts';

import { FakePermission } from './fake-permission';

export class FakeContacts extends FakePermission implements ContactsService {
  contacts: DeviceContact[] = [];
  /** The contact that `pickContact` returns. Null simulates a cancelled picker. */
  nextPick: DeviceContact | null = null;
  /** While true, `listContacts` and `pickContact` reject. */
  isFailing = false;

  async listContacts(): Promise<DeviceContact[]> {
    this.assertAvailable();
    return [...this.contacts];
  }

  async pickContact(): Promise<DeviceContact | null> {
    this.assertAvailable();
    return this.nextPick;
  }

  private assertAvailable(): void {
    this.assertPermission();
    if (this.isFailing) throw new Error('Simulated contacts failure');
  }
}

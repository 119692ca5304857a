import type { PermissionService, PermissionStatus } from '@/services/permission';

/** The permission state that the notification, calendar and contacts fakes have in common. */
export class FakePermission implements PermissionService {
  /** The status that the system prompt results in. */
  promptResult: PermissionStatus = 'granted';
  promptCount = 0;

  constructor(public permission: PermissionStatus = 'undetermined') {}

  async getPermission(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permission === 'undetermined' || this.permission === 'denied') {
      this.promptCount++;
      this.permission = this.promptResult;
    }
    return this.permission;
  }

  protected assertPermission(): void {
    if (this.permission !== 'granted') {
      throw new Error(`Expected permission to be granted, but it is ${this.permission}`);
    }
  }
}

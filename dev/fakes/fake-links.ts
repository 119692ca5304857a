import type { LinkService } from '@/services/links';

export class FakeLinks implements LinkService {
  readonly openedUrls: string[] = [];
  /** False simulates a device with no app for the URL, such as a tablet with no dialer. */
  hasHandler = true;
  settingsOpenCount = 0;

  async openUrl(url: string): Promise<void> {
    if (!this.hasHandler) throw new Error(`No app handles url ${url}`);
    this.openedUrls.push(url);
  }

  async openSystemSettings(): Promise<void> {
    this.settingsOpenCount++;
  }
}

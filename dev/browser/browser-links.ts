import { FakeLinks } from '@dev/fakes/fake-links';

import { showSystemBanner } from './system-banner';

const BACKGROUND_DURATION_MS = 1200;

interface BrowserLinksOptions {
  onSettingsOpened: () => void;
  onReturn: () => void;
}

/** Names the app that a phone would open, then simulates the return from it. */
export class BrowserLinks extends FakeLinks {
  constructor(private readonly options: BrowserLinksOptions) {
    super();
  }

  override async openUrl(url: string): Promise<void> {
    await super.openUrl(url);
    this.simulateOtherApp(`A phone would open\n${url}`);
  }

  override async openSystemSettings(): Promise<void> {
    await super.openSystemSettings();
    this.options.onSettingsOpened();
    this.simulateOtherApp('A phone would open its settings\nThe preview allows every permission.');
  }

  private simulateOtherApp(label: string): void {
    showSystemBanner([{ label }], BACKGROUND_DURATION_MS);
    setTimeout(this.options.onReturn, BACKGROUND_DURATION_MS);
  }
}

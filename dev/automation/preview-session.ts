import type { Browser } from 'playwright-core';

import { launchChromium } from './chromium';
import { startPreviewServer } from './preview-server';

/** Runs `task` with Chromium and a preview server, and stops both afterwards. */
export async function runWithPreview(
  task: (browser: Browser, serverUrl: string) => Promise<void>,
): Promise<void> {
  // Chromium starts first, so that its absence is reported before the slow export.
  const browser = await launchChromium();
  try {
    const server = await startPreviewServer();
    await task(browser, server.url).finally(() => server.stop());
  } finally {
    await browser.close();
  }
}

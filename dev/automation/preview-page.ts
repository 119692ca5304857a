import type { Browser, Page } from 'playwright-core';

import type { PreviewParameters } from '@dev/browser/preview-options';

/** Thursday 14 January 2027, 10:00 in Europe/London. */
export const FIXED_START_TIME = Date.parse('2027-01-14T10:00:00Z');

/** A development server bundles the app during the first navigation. */
const NAVIGATION_TIMEOUT_MS = 180_000;
const ACTION_TIMEOUT_MS = 20_000;

interface PageOptions {
  width?: number;
  height?: number;
  colorScheme?: 'light' | 'dark';
  deviceScaleFactor?: number;
  /** The clock starts at this time and keeps running. The default is the real time. */
  startTime?: number;
}

/** Returns a blank, phone-sized page with empty storage. Closing it closes its context. */
export async function createPhonePage(browser: Browser, options: PageOptions): Promise<Page> {
  const { width = 390, height = 844, startTime, ...contextOptions } = options;
  const page = await browser.newPage({
    viewport: { width, height },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    ...contextOptions,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  // With no connection to a development server, a source edit cannot reload the page.
  await page.routeWebSocket(/./, () => undefined);
  if (startTime !== undefined) await page.clock.setSystemTime(startTime);
  return page;
}

/** Resolves when the app has hidden its splash screen. */
export async function waitForApp(page: Page): Promise<void> {
  await page.waitForFunction('window.services?.system.isSplashScreenVisible === false');
}

export async function loadPreview(
  page: Page,
  serverUrl: string,
  parameters: PreviewParameters = {},
): Promise<void> {
  const url = new URL(serverUrl);
  for (const [name, value] of Object.entries(parameters)) url.searchParams.set(name, String(value));
  await page.goto(url.href);
  await waitForApp(page);
}

/** Returns a list that receives the page's console errors and uncaught exceptions. */
export function collectErrors(page: Page): string[] {
  const errors: string[] = [];
  page.on('pageerror', (error) => errors.push(error.message));
  page.on('console', (message) => {
    if (message.type() === 'error') errors.push(message.text());
  });
  return errors;
}

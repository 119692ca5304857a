import type { Page } from 'playwright-core';

import type { PreviewParameters } from '@dev/browser/preview-options';

/** One state of one screen. */
export interface Scene {
  /** The start of the file name, in kebab case. */
  name: string;
  parameters?: PreviewParameters;
  /** Leads from the app's first screen to the state. */
  prepare?: (page: Page) => Promise<void>;
}

import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser, Page } from 'playwright-core';

import {
  collectErrors,
  createPhonePage,
  FIXED_START_TIME,
  loadPreview,
} from '@dev/automation/preview-page';
import { runWithPreview } from '@dev/automation/preview-session';
import { DATA_SCENES } from '@dev/screenshots/data-scenes';
import { IMPORT_SCENES } from '@dev/screenshots/import-scenes';
import { INSIGHTS_SCENES } from '@dev/screenshots/insights-scenes';
import { LEADS_SCENES } from '@dev/screenshots/leads-scenes';
import { REMINDERS_SCENES } from '@dev/screenshots/reminders-scenes';
import type { Scene } from '@dev/screenshots/scene';

const SCENES = [
  ...INSIGHTS_SCENES,
  ...LEADS_SCENES,
  ...REMINDERS_SCENES,
  ...DATA_SCENES,
  ...IMPORT_SCENES,
];
const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DURATION_MS = 600;

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    narrow: { type: 'boolean' },
    'large-text': { type: 'boolean' },
    'long-values': { type: 'boolean' },
    tall: { type: 'boolean' },
  },
});

async function saveScreenshot(page: Page, scene: Scene, suffix: string): Promise<void> {
  const fileName = `${[scene.name, ...Object.keys(options).sort(), suffix].join('.')}.png`;
  const filePath = path.join(OUTPUT_DIRECTORY, fileName);
  await page.screenshot({ path: filePath });
  console.log(filePath);
}

/** Returns the errors that the page logged and the error of a failed step. */
async function captureScene(browser: Browser, serverUrl: string, scene: Scene): Promise<string[]> {
  const page = await createPhonePage(browser, {
    width: options.narrow ? 320 : undefined,
    height: options.tall ? 1800 : undefined,
    deviceScaleFactor: 2,
    startTime: FIXED_START_TIME,
  });
  const errors = collectErrors(page);
  try {
    await loadPreview(page, serverUrl, {
      fontScale: options['large-text'] ? 2 : 1,
      values: options['long-values'] ? 'long' : 'normal',
      ...scene.parameters,
    });
    await scene.prepare?.(page);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await saveScreenshot(page, scene, colorScheme);
    }
  } catch (error) {
    errors.push(String(error));
    await saveScreenshot(page, scene, 'failed');
  }
  await page.close();
  return errors;
}

async function takeScreenshots(namePattern: RegExp): Promise<void> {
  const scenes = SCENES.filter(({ name }) => namePattern.test(name));
  if (scenes.length === 0) throw new Error(`No scene name matches ${namePattern}`);
  await runWithPreview(async (browser, serverUrl) => {
    for (const scene of scenes) {
      for (const error of new Set(await captureScene(browser, serverUrl, scene))) {
        console.error(`${scene.name}: ${error}`);
        process.exitCode = 1;
      }
    }
  });
}

void takeScreenshots(new RegExp(positionals.join('|')));

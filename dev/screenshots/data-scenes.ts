import type { Page } from 'playwright-core';

import { createDatabase } from '@/domain/database';
import { serializeBackup } from '@/formats/backup/serialize-backup';
import {
  fillField,
  findText,
  openLead,
  openTab,
  pickFile,
  pressControl,
  scrollToText,
} from '@dev/automation/user-actions';
import { createSampleData } from '@dev/sample-data/sample-data';

import type { Scene } from './scene';

const BACKUP_TIME = Date.parse('2027-01-11T17:30:00.000Z');

async function pressInSettings(page: Page, ...controlNames: (string | RegExp)[]): Promise<void> {
  await openTab(page, 'Settings');
  for (const name of controlNames) await pressControl(page, name);
}

async function pickBackup(page: Page): Promise<void> {
  const database = createDatabase(createSampleData({ leadCount: 96, seed: 2, now: BACKUP_TIME }));
  const content = Buffer.from(await serializeBackup(database, BACKUP_TIME)).toString();
  await pickFile(page, 'Restore backup', { name: 'backup.json', content });
  await findText(page, 'Replace all data?').waitFor();
}

function createSettingsScene(name: string, ...controlNames: (string | RegExp)[]): Scene {
  return { name, prepare: (page) => pressInSettings(page, ...controlNames) };
}

/** Makes the date picker throw, and then opens a sheet that renders it. */
async function causeRenderError(page: Page): Promise<void> {
  // React logs a caught render error, and a console error fails the scene.
  await page.evaluate('void (console.error = () => {})');
  await page.evaluate(
    'void (window.services.DateTimeInput = () => { throw new Error("Simulated render error"); })',
  );
  await openLead(page, 'Mara Lindqvist');
  await pressControl(page, 'Set reminder');
  await findText(page, 'Something went wrong').waitFor();
}

export const DATA_SCENES: Scene[] = [
  createSettingsScene('settings'),
  {
    name: 'settings-permissions-denied',
    parameters: { notifications: 'denied', calendar: 'denied', exactAlarms: 'denied' },
    prepare: async (page) => {
      await openTab(page, 'Settings');
      await scrollToText(page, 'Version');
    },
  },
  createSettingsScene('settings-default-alert', /^Default alert/),
  createSettingsScene('settings-calendar', /^Calendar,/),
  createSettingsScene('settings-appearance', /^Appearance/),
  createSettingsScene('labels', /^Sources/),
  createSettingsScene('labels-delete', /^Sources/, /^Delete /),
  { ...createSettingsScene('labels-empty', /^Categories/), parameters: { leadCount: 0 } },
  {
    name: 'labels-duplicate',
    prepare: async (page) => {
      await pressInSettings(page, /^Sources/, 'Add source');
      await page.locator('input:focus').waitFor();
      await fillField(page, 'Name', 'referral');
      await pressControl(page, 'Save');
    },
  },
  {
    name: 'labels-merge',
    prepare: async (page) => {
      await pressInSettings(page, /^Sources/, /^Rename LinkedIn/);
      await page.locator('input:focus').waitFor();
      await fillField(page, 'Name', 'Website');
      await pressControl(page, 'Save');
    },
  },
  createSettingsScene('currency', /^Currency/),
  {
    name: 'currency-no-matches',
    prepare: async (page) => {
      await pressInSettings(page, /^Currency/);
      await fillField(page, 'Search currencies', 'doubloon');
    },
  },
  createSettingsScene('backup-destination', 'Create backup'),
  {
    name: 'backup-progress',
    prepare: async (page) => {
      await page.evaluate('window.services.files.saveFile = () => new Promise(() => {})');
      await pressInSettings(page, 'Create backup', /^Save to a folder/);
    },
  },
  {
    name: 'backup-suggestion',
    // With alerts on, the skipped days would cover the screen with notifications.
    parameters: { notifications: 'denied' },
    prepare: async (page) => {
      await pressInSettings(page, /^Sources/, /^Delete /, 'Delete', 'Back');
      await page.clock.fastForward(15 * 24 * 60 * 60 * 1000);
      await openTab(page, 'Dashboard');
      await scrollToText(page, 'Time for a backup');
    },
  },
  {
    name: 'restore-question',
    prepare: async (page) => {
      await openTab(page, 'Settings');
      await pickBackup(page);
    },
  },
  {
    name: 'restore-done',
    prepare: async (page) => {
      await openTab(page, 'Settings');
      await pickBackup(page);
      await pressControl(page, 'Replace');
      await findText(page, 'Restored 96 leads').waitFor();
    },
  },
  {
    name: 'restore-invalid',
    prepare: async (page) => {
      await openTab(page, 'Settings');
      await pickFile(page, 'Restore backup', { name: 'shopping.txt', content: 'Milk, eggs' });
      await findText(page, 'Not a valid backup').waitFor();
    },
  },
  { name: 'recovery', parameters: { storage: 'damaged' } },
  {
    name: 'recovery-export',
    parameters: { storage: 'damaged' },
    prepare: async (page) => {
      await pressControl(page, 'Export what is readable');
      await findText(page, 'Save to a folder').waitFor();
    },
  },
  { name: 'recovery-restore', parameters: { storage: 'damaged' }, prepare: pickBackup },
  { name: 'render-error', prepare: causeRenderError },
];

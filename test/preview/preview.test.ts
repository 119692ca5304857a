import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, afterEach, before, beforeEach, test } from 'node:test';

import type { Browser, Page } from 'playwright-core';

import { launchChromium } from '@dev/automation/chromium';
import {
  collectErrors,
  createPhonePage,
  FIXED_START_TIME,
  loadPreview,
  waitForApp,
} from '@dev/automation/preview-page';
import { startPreviewServer, type PreviewServer } from '@dev/automation/preview-server';
import {
  fillField,
  findControl,
  findText,
  openLead,
  openTab,
  pickFile,
  pressControl,
  swipeElement,
} from '@dev/automation/user-actions';

const SWIPE_DISTANCE = 140;
const MINUTE_MS = 60_000;

let server: PreviewServer;
let browser: Browser;
let page: Page;
let consoleErrors: string[];
let requestedOrigins: Set<string>;

before(async () => {
  server = await startPreviewServer();
  browser = await launchChromium();
});

after(async () => {
  await browser?.close();
  await server?.stop();
});

beforeEach(async () => {
  page = await createPhonePage(browser, { startTime: FIXED_START_TIME });
  consoleErrors = collectErrors(page);
  requestedOrigins = new Set();
  page.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
});

// Every test also proves that the app logs no error and contacts no other host.
afterEach(async () => {
  await page.close();
  assert.deepEqual(consoleErrors, []);
  assert.deepEqual([...requestedOrigins], [new URL(server.url).origin]);
});

async function addLead(firstName: string, company: string): Promise<void> {
  await pressControl(page, 'Add lead');
  await fillField(page, 'First name', firstName);
  await fillField(page, 'Company', company);
  await pressControl(page, 'Save lead');
  await findText(page, 'Lead created').waitFor();
  await pressControl(page, 'Back');
}

async function setReminderForToday(time: string): Promise<void> {
  await pressControl(page, 'Set reminder');
  await pressControl(page, 'Date');
  await fillField(page, 'Date value', '2027-01-14');
  await pressControl(page, 'Time');
  await fillField(page, 'Time value', time);
  await pressControl(page, 'Save reminder');
  await findControl(page, 'Save reminder').waitFor({ state: 'detached' });
}

function listPendingFireTimes(): Promise<string[]> {
  return page.evaluate(() =>
    window.services.notifications.pending.map(({ fireTime }) => new Date(fireTime).toISOString()),
  );
}

test('a lead is added, found, advanced and scheduled, and all of it survives a reload', async () => {
  await loadPreview(page, server.url, { leadCount: 0 });
  await addLead('Mara', 'Birch Ltd');
  await openTab(page, 'Leads');
  await addLead('Jonas', 'Alder Homes');
  await fillField(page, 'Search leads', 'birch');
  await findText(page, /^1 of 2 leads/).waitFor();
  await pressControl(page, /^Mara, Birch Ltd/);
  await pressControl(page, 'Contacted');
  await fillField(page, 'Add a note', 'Prefers mornings');
  await pressControl(page, 'Save note');
  await findText(page, 'Note added').waitFor();
  await setReminderForToday('15:00');
  assert.deepEqual(await listPendingFireTimes(), ['2027-01-14T14:45:00.000Z']);

  await page.reload();
  await waitForApp(page);

  await findControl(page, /^Mara, 15:00/).waitFor();
  await openTab(page, 'Reminders');
  await findText(page, '1 today').waitFor();
  await pressControl(page, /^Mara, 15:00/);
  await findText(page, 'Prefers mornings').waitFor();
  await findText(page, 'New → Contacted').waitFor();
  assert.deepEqual(await listPendingFireTimes(), ['2027-01-14T14:45:00.000Z']);
});

test('a swipe to the right marks a reminder done', async () => {
  await loadPreview(page, server.url);
  await openTab(page, 'Reminders');

  await swipeElement(findControl(page, /^Jonas Okafor, overdue/), SWIPE_DISTANCE);

  await findText(page, 'Marked done').waitFor();
  await findText(page, '1 overdue · 3 today').waitFor();
});

test('a swipe to the left deletes a reminder', async () => {
  await loadPreview(page, server.url);
  await openTab(page, 'Reminders');

  await swipeElement(findControl(page, /^Mara Lindqvist, 11:00/), -SWIPE_DISTANCE);

  await findText(page, 'Reminder deleted').waitFor();
  await findText(page, '2 overdue · 2 today').waitFor();
});

test('a press on a due notification opens its lead', async () => {
  await loadPreview(page, server.url);
  await page.waitForFunction(() => window.services.notifications.pending.length > 0);
  await page.clock.setSystemTime(FIXED_START_TIME + 45 * MINUTE_MS);

  await pressControl(page, /^Meeting with Mara Lindqvist/);

  await page.getByRole('heading', { name: 'Mara Lindqvist' }).waitFor();
});

test('the return from a call asks how it went', async () => {
  await loadPreview(page, server.url);
  await openLead(page, 'Mara Lindqvist');

  await pressControl(page, 'Call');

  await findText(page, 'How did the call go?').waitFor();
});

test('a downloaded backup restores into a fresh install', async () => {
  await loadPreview(page, server.url);
  await openTab(page, 'Settings');
  await pressControl(page, 'Create backup');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressControl(page, /^Save to a folder/),
  ]);
  const content = await readFile(await download.path());

  await loadPreview(page, server.url, { leadCount: 0 });
  await pickFile(page, 'Restore backup', { name: download.suggestedFilename(), content });
  await pressControl(page, 'Replace');

  await findText(page, 'Restored 128 leads').waitFor();
});

test('a list of 10,000 leads stays virtualized while another screen covers it', async () => {
  await loadPreview(page, server.url, { leadCount: 10_000 });

  await openLead(page, 'Elena Moretti');
  await findControl(page, 'Edit lead').waitFor();

  const rowCount = await page.locator('[aria-label*=" priority"]').count();
  assert.ok(rowCount > 0 && rowCount < 100, `Expected 1 to 99 rendered rows, found ${rowCount}`);
});

test('a press on the open tab scrolls its list to the top', async () => {
  await loadPreview(page, server.url);
  await openTab(page, 'Leads');
  const firstRow = findControl(page, /^Elena Moretti/);
  await firstRow.hover();
  await page.mouse.wheel(0, 5000);
  await firstRow.waitFor({ state: 'detached' });

  await openTab(page, 'Leads');

  await firstRow.waitFor();
});

test('a contact search starts at the top of its matches', async () => {
  await loadPreview(page, server.url, { leadCount: 0 });
  await pressControl(page, 'Import leads');
  await pressControl(page, /^Phone contacts/);
  const firstRow = findControl(page, /^Meera Singh/);
  await firstRow.hover();
  await page.mouse.wheel(0, 5000);
  await firstRow.waitFor({ state: 'detached' });

  await fillField(page, 'Search contacts', 'a');

  await firstRow.waitFor();
});

test('a toast on the Leads tab does not cover the plus button', async () => {
  await loadPreview(page, server.url);
  await openLead(page, 'Elena Moretti');
  await pressControl(page, 'Delete lead');
  await pressControl(page, 'Delete');
  // A hover waits for the end of the toast's animation.
  await findText(page, 'Lead deleted').hover();

  const toastBox = await findText(page, 'Lead deleted').boundingBox();
  const buttonBox = await findControl(page, 'Add lead').boundingBox();

  assert.ok(toastBox.y + toastBox.height < buttonBox.y);
});

test('?notifications=denied shows the alerts-off banner', async () => {
  await loadPreview(page, server.url, { notifications: 'denied' });

  await openTab(page, 'Reminders');

  await findText(page, 'Alerts are off').waitFor();
});

test('?storage=failing reports a failed save', async () => {
  await loadPreview(page, server.url, { leadCount: 0, storage: 'failing' });
  await pressControl(page, 'Add lead');
  await fillField(page, 'First name', 'Mara');

  await pressControl(page, 'Save lead');

  await findText(page, /^Couldn.t save — try again$/).waitFor();
});

test('a refused save focuses the first invalid field', async () => {
  await loadPreview(page, server.url, { leadCount: 0 });
  await pressControl(page, 'Add lead');
  await fillField(page, 'Email', 'mara@birch');
  await fillField(page, 'First name', 'Mara');

  await pressControl(page, 'Save lead');

  await page.locator('input:focus[aria-label="Email"]').waitFor();
});

import type { Locator, Page } from 'playwright-core';

/** A string matches the whole accessible name. */
type Name = string | RegExp;

const PRESSABLE_ROLES = [
  'button',
  'tab',
  'radio',
  'checkbox',
  'switch',
  'link',
  'menuitem',
] as const;

/** Returns the last match, since sheets and dialogs follow the screen that they cover. */
export function findControl(page: Page, name: Name): Locator {
  return PRESSABLE_ROLES.map((role) => page.getByRole(role, { name, exact: true }))
    .reduce((controls, next) => controls.or(next))
    .last();
}

export function findText(page: Page, text: Name): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true }).last();
}

export async function pressControl(page: Page, name: Name): Promise<void> {
  await findControl(page, name).click();
}

export async function fillField(page: Page, label: Name, text: string): Promise<void> {
  const options = { name: label, exact: true };
  const fields = page.getByRole('textbox', options).or(page.getByRole('searchbox', options));
  await fields.last().fill(text);
}

export async function openTab(
  page: Page,
  name: 'Dashboard' | 'Leads' | 'Reminders' | 'Settings',
): Promise<void> {
  await page
    .getByRole('tab', { name: new RegExp(`^${name}`) })
    .last()
    .click();
}

/** Opens the lead's details from the Leads tab. The lead must be among the first rows. */
export async function openLead(page: Page, leadName: string): Promise<void> {
  await openTab(page, 'Leads');
  await pressControl(page, new RegExp(`^${leadName}`));
}

/** Scrolls the element with `text` to the middle of the screen. */
export async function scrollToText(page: Page, text: Name): Promise<void> {
  await findText(page, text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Presses the control that opens the file picker, and picks a file with `content`. */
export async function pickFile(
  page: Page,
  controlName: Name,
  file: { name: string; content: string | Uint8Array },
): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressControl(page, controlName),
  ]);
  const buffer = Buffer.from(file.content);
  await chooser.setFiles({ name: file.name, mimeType: 'application/octet-stream', buffer });
}

/** Drags `target` horizontally from its centre. A negative `distance` drags to the left. */
export async function swipeElement(target: Locator, distance: number): Promise<void> {
  await target.hover();
  const box = await target.boundingBox();
  if (!box) throw new Error('The swipe target is not visible');
  const { mouse } = target.page();
  await mouse.down();
  await mouse.move(box.x + box.width / 2 + distance, box.y + box.height / 2, { steps: 12 });
  await mouse.up();
}

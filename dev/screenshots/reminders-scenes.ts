import type { Page } from 'playwright-core';

import {
  fillField,
  findControl,
  openLead,
  openTab,
  pressControl,
  scrollToText,
} from '@dev/automation/user-actions';

import type { Scene } from './scene';

function openMara(page: Page): Promise<void> {
  return openLead(page, 'Mara Lindqvist');
}

/** Returns a step that opens a screen and then presses each control in turn. */
function pressAfter(
  openScreen: (page: Page) => Promise<void>,
  ...names: (string | RegExp)[]
): Scene['prepare'] {
  return async (page) => {
    await openScreen(page);
    for (const name of names) await pressControl(page, name);
  };
}

function openReminders(page: Page): Promise<void> {
  return openTab(page, 'Reminders');
}

export const REMINDERS_SCENES: Scene[] = [
  { name: 'reminders', prepare: openReminders },
  { name: 'reminders-empty', parameters: { leadCount: 0 }, prepare: openReminders },
  { name: 'reminders-alerts-off', parameters: { notifications: 'denied' }, prepare: openReminders },
  { name: 'reminders-alerts-late', parameters: { exactAlarms: 'denied' }, prepare: openReminders },
  { name: 'reminders-snooze', prepare: pressAfter(openReminders, /^Snooze Jonas/) },
  { name: 'reminders-snooze-upcoming', prepare: pressAfter(openReminders, /^Snooze Tomás/) },
  {
    name: 'reminders-snooze-picked',
    prepare: pressAfter(openReminders, /^Snooze Jonas/, 'Pick a time'),
  },
  { name: 'reminders-move-all', prepare: pressAfter(openReminders, 'Move all') },
  { name: 'reminders-undo', prepare: pressAfter(openReminders, /^Mark Jonas/) },
  {
    name: 'reminders-save-failed',
    parameters: { storage: 'failing' },
    prepare: pressAfter(openReminders, /^Mark Jonas/),
  },
  {
    name: 'contact-log-call',
    prepare: async (page) => {
      await openReminders(page);
      await pressControl(page, /^Call Jonas/);
      await fillField(page, 'Note (optional)', 'Happy with the quote, asking his partner');
    },
  },
  {
    name: 'contact-log-new-lead',
    prepare: pressAfter((page) => openLead(page, 'Priya Raman'), 'Log contact'),
  },
  { name: 'contact-log-manual', prepare: pressAfter(openMara, 'Log contact', 'Pick a date') },
  { name: 'lead-detail', prepare: openMara },
  { name: 'lead-detail-overdue', prepare: (page) => openLead(page, 'Jonas Okafor') },
  {
    name: 'lead-detail-history',
    prepare: async (page) => {
      await openMara(page);
      await scrollToText(page, 'Activity');
    },
  },
  {
    name: 'lead-detail-new',
    parameters: { leadCount: 0 },
    prepare: async (page) => {
      await pressControl(page, 'Add lead');
      await fillField(page, 'First name', 'Noor');
      await pressControl(page, 'Save lead');
      await findControl(page, 'Set reminder').waitFor();
    },
  },
  { name: 'lead-detail-note', prepare: pressAfter(openMara, /^Prefers mornings/) },
  { name: 'lead-detail-converted', prepare: pressAfter(openMara, 'Converted') },
  { name: 'lead-detail-delete', prepare: pressAfter(openMara, 'Delete lead') },
  { name: 'reminder-sheet', prepare: pressAfter(openMara, 'Set reminder') },
  { name: 'reminder-sheet-alert', prepare: pressAfter(openMara, 'Set reminder', /^Alert:/) },
  { name: 'reminder-sheet-edit', prepare: pressAfter(openMara, /^Meeting, Today/) },
];

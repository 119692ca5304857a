import type { Page } from 'playwright-core';

import {
  fillField,
  findText,
  openLead,
  openTab,
  pressControl,
  scrollToText,
} from '@dev/automation/user-actions';

import type { Scene } from './scene';

/** Playwright would scroll to a control in a sheet that is still sliding in. */
const SHEET_OPENING_MS = 600;

/** Opens the Leads tab, then presses each control in turn. */
async function pressFromLeads(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  await openTab(page, 'Leads');
  for (const name of names) {
    await pressControl(page, name);
    await page.waitForTimeout(SHEET_OPENING_MS);
  }
}

async function searchLeads(page: Page, query: string): Promise<void> {
  await openTab(page, 'Leads');
  await fillField(page, 'Search leads', query);
  await findText(page, /^[\d,]+ of [\d,]+ leads$/).waitFor();
}

async function fillLeadForm(page: Page, values: Record<string, string>): Promise<void> {
  await pressFromLeads(page, 'Add lead');
  for (const [label, text] of Object.entries(values)) await fillField(page, label, text);
}

const LIST_SCENES: Scene[] = [
  { name: 'leads', prepare: (page) => pressFromLeads(page) },
  { name: 'leads-empty', parameters: { leadCount: 0 }, prepare: (page) => pressFromLeads(page) },
  { name: 'leads-search', prepare: (page) => searchLeads(page, 'birch') },
  { name: 'leads-no-matches', prepare: (page) => searchLeads(page, 'zeppelin') },
  { name: 'leads-grouped', prepare: (page) => pressFromLeads(page, 'Group by category') },
  { name: 'leads-sort-sheet', prepare: (page) => pressFromLeads(page, 'Sort leads') },
  {
    name: 'leads-filter-sheet',
    prepare: (page) => pressFromLeads(page, /^Status filter/, 'Contacted', 'Interested'),
  },
  {
    name: 'leads-filtered',
    prepare: (page) => pressFromLeads(page, /^Status filter/, 'Converted', 'Done'),
  },
  {
    name: 'leads-toast',
    prepare: (page) => pressFromLeads(page, /^Elena Moretti/, 'Delete lead', 'Delete'),
  },
  {
    name: 'leads-attention',
    prepare: (page) => pressControl(page, /no follow-up/i),
  },
];

const FORM_SCENES: Scene[] = [
  { name: 'lead-form', prepare: (page) => pressFromLeads(page, 'Add lead') },
  {
    name: 'lead-form-edit',
    prepare: async (page) => {
      await openLead(page, 'Priya Raman');
      await pressControl(page, 'Edit lead');
    },
  },
  {
    name: 'lead-form-errors',
    prepare: async (page) => {
      await fillLeadForm(page, { Phone: '0770', Email: 'mara@birch', 'Estimated value': '1,12' });
      await pressControl(page, 'Save lead');
    },
  },
  {
    name: 'lead-form-duplicate',
    prepare: (page) => fillLeadForm(page, { 'First name': 'Mara', Phone: '+44 7700 900123' }),
  },
  {
    name: 'lead-form-follow-up',
    prepare: async (page) => {
      await pressFromLeads(page, 'Add lead', 'Tomorrow', 'Date');
      await page.getByLabel('Date value').fill('2027-01-12');
      await scrollToText(page, /in the past/);
    },
  },
  {
    name: 'lead-form-linked-reminder',
    prepare: async (page) => {
      await pressFromLeads(page, /^Mara Lindqvist/, 'Edit lead');
      await scrollToText(page, /^Already planned/);
    },
  },
  {
    name: 'lead-form-linked-reminder-moved',
    prepare: async (page) => {
      await pressFromLeads(page, /^Priya Raman/, 'Set reminder', 'Save reminder', 'Edit lead');
      await findText(page, 'Reminder saved').waitFor({ state: 'hidden' });
      await pressControl(page, 'Next week');
      await scrollToText(page, /^Saving also moves/);
    },
  },
  {
    name: 'lead-form-source-sheet',
    prepare: (page) => pressFromLeads(page, 'Add lead', 'Source: None'),
  },
  {
    name: 'lead-form-new-source',
    prepare: async (page) => {
      await pressFromLeads(page, 'Add lead', 'Source: None');
      await fillField(page, 'Source name', 'Web');
    },
  },
  {
    name: 'lead-form-discard',
    prepare: async (page) => {
      await fillLeadForm(page, { 'First name': 'Noor' });
      await pressControl(page, 'Cancel');
    },
  },
  {
    name: 'lead-form-save-failed',
    parameters: { storage: 'failing' },
    prepare: async (page) => {
      await fillLeadForm(page, { 'First name': 'Noor' });
      await pressControl(page, 'Save lead');
    },
  },
  {
    name: 'lead-form-contacts-denied',
    parameters: { contacts: 'denied' },
    prepare: (page) => pressFromLeads(page, 'Add lead', 'Fill from a contact'),
  },
];

export const LEADS_SCENES: Scene[] = [...LIST_SCENES, ...FORM_SCENES];

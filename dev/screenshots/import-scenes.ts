import type { Page } from 'playwright-core';

import {
  fillField,
  findControl,
  findText,
  openTab,
  pickFile,
  pressControl,
} from '@dev/automation/user-actions';

import type { Scene } from './scene';

const VALID_CSV = `Contact,Organisation,Mobile,E-mail,Stage,Deal value,City
Amara Nwosu,Linden Studio,07700 900701,amara@linden.example,Qualified,12500,Leeds
Bruno Costa,Costa & Sons,07700 900702,bruno@costa.example,Open,4800,York
Chloé Martin,Yew Dental,07700 900703,chloe@yew.example,Working,900,Hull
Dev Malhotra,,07700 900704,,Closed won,21000,Leeds
Eilidh Fraser,Fraser Lettings,,eilidh@fraser.example,Open,,Ripon`;

const CSV_WITH_PROBLEMS = `Trade fair, January
Name,Company,Phone,Email,Value,Follow-up
Amara Nwosu,Linden Studio,07700 900701,amara@linden.example,12500,03/04/2027
Maximiliana Featherstonehaugh-Cholmondeley de la Torre y Vega,Consolidated Intercontinental Property Holdings Limited,07700 900705,,999999999.99,
Bruno Costa,Costa & Sons,4.47701E+11,bruno@costa,4800,05/02/2027
Mara Lindqvist,Birch Ltd,+44 7700 900123,,5000,
Amara Nwosu,,,amara@linden.example,,
,,,,300,`;

async function openImport(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await pressControl(page, /^Import leads/);
}

async function chooseFile(page: Page, content: string): Promise<void> {
  await openImport(page);
  await pickFile(page, /^A file/, { name: 'Trade fair 2027.csv', content });
}

async function openPreview(page: Page, content: string): Promise<void> {
  await chooseFile(page, content);
  await pressControl(page, 'Preview leads');
  await findText(page, 'Source for all').waitFor();
}

async function importList(page: Page): Promise<void> {
  await openPreview(page, CSV_WITH_PROBLEMS);
  await pressControl(page, /^Import \d+ leads$/);
  await findText(page, /leads imported$/).waitFor();
}

async function openContacts(page: Page): Promise<void> {
  await openImport(page);
  await pressControl(page, /^Phone contacts/);
}

export const IMPORT_SCENES: Scene[] = [
  { name: 'import', prepare: openImport },
  {
    name: 'import-refused',
    prepare: async (page) => {
      await chooseFile(page, 'Date,Amount\n2027-01-04,12.50');
      await findText(page, 'Can’t import this file').waitFor();
    },
  },
  {
    name: 'import-contacts',
    prepare: async (page) => {
      await openContacts(page);
      await page.getByRole('checkbox').nth(1).click();
      await page.getByRole('checkbox').nth(2).click();
    },
  },
  {
    name: 'import-contacts-no-matches',
    prepare: async (page) => {
      await openContacts(page);
      await fillField(page, 'Search contacts', 'zzz');
    },
  },
  { name: 'import-contacts-denied', parameters: { contacts: 'denied' }, prepare: openContacts },
  {
    name: 'import-columns',
    prepare: async (page) => {
      await chooseFile(page, VALID_CSV);
      await findControl(page, 'Preview leads').waitFor();
    },
  },
  {
    name: 'import-column-choice',
    prepare: async (page) => {
      await chooseFile(page, VALID_CSV);
      await pressControl(page, /^Column Organisation/);
    },
  },
  { name: 'import-preview', prepare: (page) => openPreview(page, VALID_CSV) },
  { name: 'import-preview-question', prepare: (page) => openPreview(page, CSV_WITH_PROBLEMS) },
  {
    name: 'import-preview-duplicates',
    prepare: async (page) => {
      await openPreview(page, CSV_WITH_PROBLEMS);
      await pressControl(page, /^Duplicates/);
    },
  },
  {
    name: 'import-preview-problems',
    prepare: async (page) => {
      await openPreview(page, CSV_WITH_PROBLEMS);
      await pressControl(page, /^Problems/);
    },
  },
  { name: 'import-summary', prepare: importList },
  {
    name: 'import-last-import',
    prepare: async (page) => {
      await importList(page);
      await pressControl(page, 'View leads');
      await openImport(page);
    },
  },
];

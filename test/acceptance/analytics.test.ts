import { screen } from '@testing-library/react-native';

import type { Lead, LeadStatus } from '@/domain/lead';
import { buildActivity, buildLead } from '@test/support/builders';
import { readChartColumns } from '@test/support/charts';
import { listLeadNames } from '@test/support/lead-screens';
import { renderApp } from '@test/support/render-app';

function buildDatedLead(
  firstName: string,
  status: LeadStatus,
  dates: string[],
  fields: Partial<Lead>,
) {
  const [createdAt, statusChangedAt = createdAt] = dates.map((date) => `${date}T09:00:00.000Z`);
  return buildLead({ firstName, status, createdAt, statusChangedAt, ...fields });
}

function buildContact(lead: Lead, date: string) {
  return buildActivity(lead, { kind: 'contact_logged', at: `${date}T12:00:00.000Z` });
}

const REFERRAL = { sourceId: 'referral' };
const WEBSITE = { sourceId: 'website' };
const BUYERS = { categoryId: 'buyers' };

// Today is 14 January 2027, so 30 days start on 16 December.
// Days to convert: Ada 10, Ben 40, Cleo 4.
const ada = buildDatedLead('Ada', 'converted', ['2026-11-02', '2026-11-12'], {
  ...REFERRAL,
  ...BUYERS,
  estimatedValue: 1000,
});
const ben = buildDatedLead('Ben', 'converted', ['2026-11-10', '2026-12-20'], {
  ...WEBSITE,
  estimatedValue: 2000.5,
});
const cleo = buildDatedLead('Cleo', 'converted', ['2027-01-04', '2027-01-08'], {
  ...REFERRAL,
  estimatedValue: 4000,
});
const dev = buildDatedLead('Dev', 'lost', ['2026-12-18', '2027-01-05'], {
  ...REFERRAL,
  ...BUYERS,
  estimatedValue: 8000,
});
const eve = buildDatedLead('Eve', 'contacted', ['2027-01-11', '2027-01-12'], WEBSITE);
const finn = buildDatedLead('Finn', 'new', ['2027-01-13'], { estimatedValue: 500 });

const DATA = {
  leads: [ada, ben, cleo, dev, eve, finn],
  sources: [
    { id: 'referral', name: 'Referral' },
    { id: 'website', name: 'Website' },
  ],
  categories: [{ id: 'buyers', name: 'Buyers' }],
  activities: [
    buildActivity(dev, { kind: 'status_changed', detail: 'Interested → Lost' }),
    buildContact(ben, '2026-12-15'),
    buildContact(ben, '2026-12-19'),
    buildContact(cleo, '2027-01-05'),
    buildContact(dev, '2027-01-05'),
    buildContact(eve, '2027-01-12'),
  ],
};

async function openAnalytics(periodName: string) {
  const app = await renderApp({ data: DATA });
  await app.press('Analytics');
  await app.press(periodName, 'radio');
  return app;
}

function listLabels(pattern: RegExp) {
  return screen
    .getAllByLabelText(pattern)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

const TILE_PATTERN = /^(Win rate|Conversion rate|Time to convert|Converted value),/;

test('workflow: analytics shows the all-time rates, time to convert and value', async () => {
  await openAnalytics('All time');

  expect(listLabels(TILE_PATTERN)).toEqual([
    'Win rate, 75%, 3 won · 1 lost',
    'Conversion rate, 50%, 3 of 6 added',
    'Time to convert, 10 days, median',
    'Converted value, £7,000.50, 3 leads won',
  ]);
});

test('workflow: analytics for 30 days counts the leads closed or added in them', async () => {
  await openAnalytics('30 days');

  expect(listLabels(TILE_PATTERN)).toEqual([
    'Win rate, 67%, 2 won · 1 lost',
    'Conversion rate, 25%, 1 of 4 added',
    'Time to convert, 22 days, median',
    'Converted value, £6,000.50, 2 leads won',
  ]);
});

test('workflow: analytics counts the leads that reached each stage', async () => {
  await openAnalytics('All time');

  expect(listLabels(/^\w+, \d leads$/)).toEqual([
    'New, 6 leads',
    'Contacted, 5 leads',
    'Interested, 4 leads',
    'Converted, 3 leads',
  ]);
});

test('workflow: analytics shows conversion and value by source and by category', async () => {
  await openAnalytics('12 months');

  expect(listLabels(/%, \d of \d leads?,/)).toEqual([
    'Referral, 67%, 2 of 3 leads, £5,000 won',
    'Website, 50%, 1 of 2 leads, £2,000.50 won',
    'No source, 0%, 0 of 1 lead, £0 won',
    'Buyers, 50%, 1 of 2 leads, £1,000 won',
    'No category, 50%, 2 of 4 leads, £6,000.50 won',
  ]);
});

test('workflow: analytics charts the converted value by month', async () => {
  await openAnalytics('90 days');

  expect(await readChartColumns('Converted value by month')).toEqual([
    '17 Oct 2026 – 31 Oct 2026: £0',
    'Nov 2026: £1,000',
    'Dec 2026: £2,000.50',
    'Jan 2027: £4,000',
  ]);
});

test('workflow: analytics charts the contacts per week', async () => {
  await openAnalytics('30 days');

  expect(await readChartColumns('Contacts per week')).toEqual([
    '16 Dec 2026 – 20 Dec 2026: 1 contact',
    '21 Dec 2026 – 27 Dec 2026: 0 contacts',
    '28 Dec 2026 – 3 Jan 2027: 0 contacts',
    'Mon 4 Jan – Sun 10 Jan: 2 contacts',
    'This week: 1 contact',
  ]);
});

test.each([
  ['All time', 'Referral', ['Ada', 'Cleo', 'Dev']],
  ['30 days', 'Referral', ['Cleo', 'Dev']],
  ['30 days', 'No category', ['Cleo', 'Eve', 'Finn']],
])(
  'workflow: for %s, the row %s opens the leads that it counts',
  async (periodName, rowName, expectedNames) => {
    const app = await openAnalytics(periodName);

    await app.press(new RegExp(`^${rowName}, `));

    expect(listLeadNames().sort()).toEqual(expectedNames);
  },
);

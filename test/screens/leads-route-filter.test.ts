import { screen } from '@testing-library/react-native';

import { buildLead } from '@test/support/builders';
import { listLeadNames } from '@test/support/lead-screens';
import { renderApp } from '@test/support/render-app';

const data = {
  leads: [
    buildLead({ firstName: 'Mara', nextFollowUpAt: '2027-01-20T09:00:00.000Z' }),
    buildLead({ firstName: 'Jonas', priority: 'high', sourceId: 'web' }),
  ],
  sources: [{ id: 'web', name: 'Website' }],
};

async function openLeadsWithNoFollowUp(app) {
  await app.openTab('Dashboard');
  await app.press('No follow-up, 1 lead');
}

test('applies the filter that the Dashboard sends', async () => {
  const app = await renderApp({ data });

  await openLeadsWithNoFollowUp(app);

  expect(listLeadNames()).toEqual(['Jonas']);
});

test('removes that filter with its chip', async () => {
  const app = await renderApp({ data });
  await openLeadsWithNoFollowUp(app);

  await app.press('Remove filter: No follow-up');

  expect(listLeadNames()).toEqual(['Mara', 'Jonas']);
});

test('replaces the filter and the search when the same filter arrives again', async () => {
  const app = await renderApp({ data });
  await openLeadsWithNoFollowUp(app);
  await app.press(/^Priority filter/);
  await app.press('Low', 'checkbox');
  await app.press('Done');
  await app.type('Search leads', 'mara');

  await openLeadsWithNoFollowUp(app);

  expect(listLeadNames()).toEqual(['Jonas']);
  expect(screen.getByLabelText('Search leads')).toHaveDisplayValue('');
});

test('does not reapply a cleared filter when the tab is opened again', async () => {
  const app = await renderApp({ data });
  await openLeadsWithNoFollowUp(app);
  await app.press('Clear all');

  await app.openTab('Settings');
  await app.openTab('Leads');

  expect(listLeadNames()).toEqual(['Mara', 'Jonas']);
});

test('shows the period that Analytics sends as a removable chip', async () => {
  const app = await renderApp({ data });
  await app.press(/analytics/i);
  await app.press('30 days', 'radio');

  await app.press(/^Website/);

  expect(listLeadNames()).toEqual(['Jonas']);
  expect(screen.getByRole('button', { name: /^Remove filter: Added since/ })).toBeOnTheScreen();
});

describe('the leads of an Analytics row', () => {
  async function openWebsiteLeads() {
    const app = await renderApp({ data });
    await app.press('Analytics');
    await app.press(/^Website/);
    return app;
  }

  test('go back to Analytics', async () => {
    const app = await openWebsiteLeads();

    await app.press('Back');

    expect(screen.getByRole('heading', { name: 'Sales analytics' })).toBeVisible();
  });

  test('leave the Leads tab unfiltered', async () => {
    const app = await openWebsiteLeads();
    await app.press('Back');
    await app.press('Back');

    await app.openTab('Leads');

    expect(listLeadNames()).toEqual(['Mara', 'Jonas']);
  });
});

test('stops filtering by a source that was deleted', async () => {
  const app = await renderApp({ data });
  await app.openTab('Leads');
  await app.press(/^Source filter/);
  await app.press('Website', 'checkbox');
  await app.press('Done');

  await app.openTab('Settings');
  await app.press(/^Sources/);
  await app.press('Delete Website');
  await app.press('Delete');
  await app.press('Back');
  await app.openTab('Leads');

  expect(listLeadNames()).toEqual(['Mara', 'Jonas']);
});

import { act, screen } from '@testing-library/react-native';

import type { DataSet } from '@/domain/database';
import { buildLead } from '@test/support/builders';
import { renderApp } from '@test/support/render-app';

async function openAnalytics(data: Partial<DataSet>) {
  const app = await renderApp({ data });
  await app.press('Analytics');
  return app;
}

test('shows "–" for the figures that need a closed lead', async () => {
  await openAnalytics({ leads: [buildLead()] });

  expect(screen.getByLabelText(/^Win rate, –/)).toBeVisible();
  expect(screen.getByLabelText(/^Time to convert, –/)).toBeVisible();
});

test('replaces each chart that has no data with what to do next', async () => {
  await openAnalytics({ leads: [buildLead()] });

  expect(screen.getByText('Convert a lead that has a value.')).toBeVisible();
  expect(screen.getByText('Log a call or a message on a lead.')).toBeVisible();
});

test('suggests a longer period when no lead was added in the selected one', async () => {
  const app = await openAnalytics({
    leads: [buildLead({ createdAt: '2026-06-01T09:00:00.000Z' })],
  });

  await app.press('90 days', 'radio');

  expect(screen.getByText('No leads were added in this period. Try a longer one.')).toBeVisible();
});

test('names the first day of the selected period', async () => {
  const app = await openAnalytics({ leads: [buildLead()] });

  await app.press('12 months', 'radio');

  expect(screen.getByText(/closed since 1 Feb 2026/)).toBeVisible();
});

test('shows the rest of a long source list on request', async () => {
  const sources = [...'ABCDEFGHI'].map((letter) => ({ id: letter, name: `Fair ${letter}` }));
  const leads = sources.map((source) => buildLead({ sourceId: source.id }));
  const app = await openAnalytics({ leads, sources });
  expect(screen.getAllByText(/^Fair /)).toHaveLength(7);

  await app.press('Show 2 more');

  expect(screen.getAllByText(/^Fair /)).toHaveLength(9);
});

test('shows the empty state after the last lead is deleted from a notification', async () => {
  const app = await renderApp({
    data: { leads: [buildLead({ nextFollowUpAt: '2027-01-14T11:00:00.000Z' })] },
    prepare: ({ notifications }) => notifications.requestPermission(),
  });
  await app.press('Analytics');
  const [request] = await app.services.notifications.listPending();
  await act(() => app.services.notifications.respond(request));

  await app.press('Delete lead');
  await app.press('Delete');

  expect(screen.getByRole('heading', { name: 'Sales analytics' })).toBeVisible();
  expect(screen.getByText('No leads yet')).toBeVisible();
});

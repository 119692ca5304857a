import { fireEvent, screen } from '@testing-library/react-native';

import type { Lead } from '@/domain/lead';
import { COLORS } from '@/theme/colors';
import { buildLead } from '@test/support/builders';
import { getChart, readChartColumns } from '@test/support/charts';
import { listLeadNames } from '@test/support/lead-screens';
import { renderApp } from '@test/support/render-app';

function renderDashboard(leadFields: Partial<Lead>[]) {
  return renderApp({ data: { leads: leadFields.map((fields) => buildLead(fields)) } });
}

describe('empty state', () => {
  test('opens the lead form', async () => {
    const app = await renderApp();

    await app.press('Add lead');

    expect(screen.getByLabelText('First name')).toBeVisible();
  });

  test('opens the import screen', async () => {
    const app = await renderApp();

    await app.press('Import leads');

    expect(screen.getByRole('heading', { name: 'Import leads' })).toBeVisible();
  });
});

describe('figures', () => {
  test('shows the open and the converted value', async () => {
    await renderDashboard([
      { estimatedValue: 1200.1 },
      { status: 'interested', estimatedValue: 300.2 },
      { status: 'converted', estimatedValue: 5000 },
    ]);

    expect(screen.getByLabelText('Open value, £1,500.30')).toBeVisible();
    expect(screen.getByLabelText('Converted value, £5,000')).toBeVisible();
  });

  test('opens the leads of a status from its bar', async () => {
    const app = await renderDashboard([{ firstName: 'Jonas' }, { status: 'interested' }]);

    await app.press('Interested, 1 lead');

    expect(listLeadNames()).toEqual(['Mara']);
  });

  test('shows a status change that was made on another screen', async () => {
    const app = await renderDashboard([{}]);
    await app.openTab('Leads');
    await app.press(/^Mara, /);
    await app.press('Converted', 'radio');

    await app.press('Back');
    await app.openTab('Dashboard');

    expect(screen.getByLabelText('Conversion rate, 100%, 1 of 1 lead')).toBeVisible();
  });
});

describe('due today', () => {
  const YESTERDAY = { firstName: 'Jonas', nextFollowUpAt: '2027-01-13T16:30:00.000Z' };
  const TODAY = { firstName: 'Mara', nextFollowUpAt: '2027-01-14T11:00:00.000Z' };
  const TOMORROW = { firstName: 'Priya', nextFollowUpAt: '2027-01-15T09:00:00.000Z' };

  function listRowNames() {
    return screen.queryAllByText(/^(Jonas|Mara|Priya)$/).map((text) => text.props.children);
  }

  test('lists overdue items before those of today, and no later ones', async () => {
    await renderDashboard([TOMORROW, TODAY, YESTERDAY]);

    expect(listRowNames()).toEqual(['Jonas', 'Mara']);
  });

  test('shows an overdue time in red', async () => {
    await renderDashboard([YESTERDAY]);

    expect(screen.getByText(/Yesterday 16:30$/)).toHaveStyle({ color: COLORS.light.error });
  });

  test('lists five items and counts the rest', async () => {
    await renderDashboard(Array(7).fill(TODAY));

    expect(listRowNames()).toHaveLength(5);
    expect(screen.getByRole('button', { name: '2 more' })).toBeVisible();
  });

  test("keeps room for today's item after a backlog", async () => {
    await renderDashboard([...Array(6).fill(YESTERDAY), TODAY]);

    expect(listRowNames()).toEqual(['Jonas', 'Jonas', 'Jonas', 'Jonas', 'Mara']);
  });

  test('opens the Reminders tab from "See all"', async () => {
    const app = await renderDashboard([TODAY]);

    await app.press('See all');

    expect(screen.getByRole('tab', { name: 'Reminders' })).toBeSelected();
  });

  test('names the next item when nothing is due', async () => {
    await renderDashboard([TOMORROW]);

    expect(screen.getByText('You’re all caught up')).toBeVisible();
    expect(screen.getByText('Next: Priya · Tomorrow 09:00')).toBeVisible();
  });

  test('moves to the new day on return to the app', async () => {
    const app = await renderDashboard([TOMORROW]);

    jest.setSystemTime(Date.parse('2027-01-15T07:00:00.000Z'));
    await app.enterForeground();

    expect(listRowNames()).toEqual(['Priya']);
  });
});

describe('new leads per week', () => {
  const TITLE = 'New leads per week';
  const SUNDAY_LEAD = { createdAt: '2027-01-10T12:00:00.000Z' };

  test('summarizes the highest week for a screen reader', async () => {
    await renderDashboard([SUNDAY_LEAD]);

    expect(getChart(TITLE)).toHaveAccessibleName(
      `${TITLE}. Highest: 1 lead, Mon 4 Jan – Sun 10 Jan`,
    );
  });

  test('starts weeks on the first weekday of the phone', async () => {
    await renderApp({
      data: { leads: [buildLead(SUNDAY_LEAD)] },
      prepare: ({ system }) => (system.locale.firstWeekday = 0),
    });

    expect((await readChartColumns(TITLE)).slice(-2)).toEqual([
      'Sun 3 Jan – Sat 9 Jan: 0 leads',
      'This week: 1 lead',
    ]);
  });

  test('selects the column that is tapped', async () => {
    await renderDashboard([SUNDAY_LEAD]);
    await fireEvent(getChart(TITLE), 'layout', { nativeEvent: { layout: { width: 320 } } });

    await fireEvent(getChart(TITLE), 'responderRelease', { nativeEvent: { locationX: 260 } });

    expect(getChart(TITLE)).toHaveAccessibilityValue({ text: 'Mon 4 Jan – Sun 10 Jan: 1 lead' });
  });
});

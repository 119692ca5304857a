import { fireEvent, screen } from '@testing-library/react-native';

import { buildLead, buildReminder } from '@test/support/builders';
import { listLeadNames, renderLeadsTab } from '@test/support/lead-screens';
import { advanceTime } from '@test/support/render-app';

const mara = buildLead({
  firstName: 'Mara',
  company: 'Birch Ltd',
  status: 'interested',
  priority: 'high',
  estimatedValue: 5000,
  categoryId: 'sellers',
  nextFollowUpAt: '2027-01-13T16:30:00.000Z',
  updatedAt: '2027-01-11T09:00:00.000Z',
});
const jonas = buildLead({
  firstName: 'Jonas',
  estimatedValue: 900,
  sourceId: 'web',
  categoryId: 'buyers',
  updatedAt: '2027-01-13T09:00:00.000Z',
});
const priya = buildLead({ firstName: 'Priya', status: 'contacted', estimatedValue: 18_000 });
const data = {
  leads: [mara, jonas, priya],
  reminders: [buildReminder(priya, { dueAt: '2027-01-18T09:00:00.000Z' })],
  sources: [{ id: 'web', name: 'Website' }],
  categories: [
    { id: 'sellers', name: 'Sellers' },
    { id: 'buyers', name: 'Buyers' },
  ],
};

async function applyFilter(app, title: string, ...optionLabels: string[]) {
  await app.press(new RegExp(`^${title} filter`));
  for (const label of optionLabels) await app.press(label, 'checkbox');
  await app.press('Done');
}

describe('rows', () => {
  test.each([
    'Mara, Birch Ltd, Interested, High priority, £5,000, Overdue Yesterday 16:30',
    'Priya, Contacted, Medium priority, £18,000, Follow-up Mon 18 Jan',
    'Jonas, New, Medium priority, £900, No follow-up',
  ])('announces "%s"', async (name) => {
    await renderLeadsTab({ data });

    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  });

  test('shows an edit after returning to the list', async () => {
    const app = await renderLeadsTab({ data: { leads: [mara] } });
    await app.press(/^Mara/);
    await app.press('Edit lead');
    await app.type('First name', 'Maria');
    await app.press('Save lead');

    await app.press('Back');

    expect(listLeadNames()).toEqual(['Maria']);
  });
});

describe('order', () => {
  test('starts with the next follow-up', async () => {
    await renderLeadsTab({ data });

    expect(listLeadNames()).toEqual(['Mara', 'Priya', 'Jonas']);
  });

  test.each([
    ['Last update', ['Jonas', 'Mara', 'Priya']],
    ['Value', ['Priya', 'Mara', 'Jonas']],
    ['Name', ['Jonas', 'Mara', 'Priya']],
  ])('sorts by %s', async (label, expectedNames) => {
    const app = await renderLeadsTab({ data });

    await app.press('Sort leads');
    await app.press(new RegExp(`^${label}`), 'radio');

    expect(listLeadNames()).toEqual(expectedNames);
  });

  test('groups by category under counted headings', async () => {
    const app = await renderLeadsTab({ data });

    await app.press('Group by category');

    expect(listLeadNames()).toEqual(['Jonas', 'Mara', 'Priya']);
    for (const name of ['Buyers · 1', 'Sellers · 1', 'No category · 1']) {
      expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
    }
  });
});

describe('search', () => {
  test('updates 200 ms after typing stops', async () => {
    await renderLeadsTab({ data });
    await fireEvent.changeText(screen.getByLabelText('Search leads'), 'bi');
    await advanceTime(150);
    await fireEvent.changeText(screen.getByLabelText('Search leads'), 'birch');

    await advanceTime(199);
    expect(listLeadNames()).toHaveLength(3);
    await advanceTime(1);
    expect(listLeadNames()).toEqual(['Mara']);
  });

  test('lists every lead as soon as the search is cleared', async () => {
    const app = await renderLeadsTab({ data });
    await app.type('Search leads', 'birch');

    await fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

    expect(listLeadNames()).toHaveLength(3);
  });

  test('drops a lead that an edit stops from matching', async () => {
    const app = await renderLeadsTab({ data });
    await app.type('Search leads', 'birch');
    await app.press(/^Mara/);
    await app.press('Edit lead');
    await app.type('Company', 'Cedar Foods');
    await app.press('Save lead');

    await app.press('Back');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('lists leads with any of the checked statuses', async () => {
    const app = await renderLeadsTab({ data });

    await applyFilter(app, 'Status', 'New', 'Contacted');

    expect(listLeadNames()).toEqual(['Priya', 'Jonas']);
    expect(screen.getByText('2 of 3 leads')).toBeOnTheScreen();
  });

  test.each([
    ['Source', 'Website', ['Jonas']],
    ['Source', 'No source', ['Mara', 'Priya']],
    ['Category', 'Sellers', ['Mara']],
  ])('filters by %s %s', async (title, label, expectedNames) => {
    const app = await renderLeadsTab({ data });

    await applyFilter(app, title, label);

    expect(listLeadNames()).toEqual(expectedNames);
  });

  test('clears one chip from its sheet and keeps the others', async () => {
    const app = await renderLeadsTab({ data });
    await applyFilter(app, 'Status', 'New');
    await applyFilter(app, 'Priority', 'Medium');

    await app.press(/^Status filter/);
    await app.press('Clear');
    await app.press('Done');

    expect(listLeadNames()).toEqual(['Priya', 'Jonas']);
  });

  test('finds a source beyond the listed ones by its name', async () => {
    const sources = Array.from({ length: 60 }, (_, index) => ({
      id: `${index}`,
      name: `Fair ${index}`,
    }));
    const app = await renderLeadsTab({ data: { ...data, sources: [...sources, ...data.sources] } });
    await app.press(/^Source filter/);

    await app.type('Search names', 'web');

    expect(screen.getAllByRole('checkbox')).toEqual([
      screen.getByRole('checkbox', { name: 'Website' }),
    ]);
  });
});

describe('empty states', () => {
  test('offers to add or import when there are no leads', async () => {
    await renderLeadsTab();

    expect(screen.getByText('No leads yet')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Add lead' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import leads' })).toBeOnTheScreen();
  });

  test('clears the filters and the search from "No matches"', async () => {
    const app = await renderLeadsTab({ data });
    await applyFilter(app, 'Status', 'New');
    await app.type('Search leads', 'birch');

    await app.press('Clear filters');

    expect(listLeadNames()).toHaveLength(3);
  });
});

test('remembers the grouping across a restart', async () => {
  const app = await renderLeadsTab({ data: { leads: [buildLead()] } });
  await app.press('Group by category');

  await app.restart();
  await app.openTab('Leads');

  expect(screen.getByRole('button', { name: 'Group by category' })).toBeSelected();
});

import { screen, within } from '@testing-library/react-native';

import { buildLead } from '@test/support/builders';
import { listLeadNames, renderLeadsTab, renderNewLeadForm } from '@test/support/lead-screens';

const originalNetworkApis = {
  fetch: globalThis.fetch,
  XMLHttpRequest: globalThis.XMLHttpRequest,
  WebSocket: globalThis.WebSocket,
};

afterEach(() => {
  Object.assign(globalThis, originalNetworkApis);
});

/** Makes every network API throw. Returns the mock that records the attempts. */
function disableNetwork() {
  const connect = jest.fn(() => {
    throw new TypeError('Network request failed');
  });
  Object.assign(globalThis, { fetch: connect, XMLHttpRequest: connect, WebSocket: connect });
  return connect;
}

test('acceptance 2: an added lead is listed as New and its timeline shows its creation', async () => {
  const app = await renderNewLeadForm();

  await app.type('First name', 'Mara');
  await app.type('Company', 'Birch Ltd');
  await app.type('Estimated value', '5000');
  await app.press('Save lead');

  expect(screen.getByText('Lead created')).toBeOnTheScreen();
  await app.press('Back');
  const row = within(screen.getByRole('button', { name: /^Mara, Birch Ltd/ }));
  expect(row.getByText('New')).toBeOnTheScreen();
  expect(row.getByText('£5,000')).toBeOnTheScreen();
});

test('acceptance 3: searching for "birch" lists only Mara', async () => {
  const leads = [
    buildLead({ firstName: 'Mara', company: 'Birch Ltd' }),
    buildLead({ firstName: 'Jonas', company: 'Alder Homes' }),
  ];
  const app = await renderLeadsTab({ data: { leads } });

  await app.type('Search leads', 'birch');

  expect(listLeadNames()).toEqual(['Mara']);
});

test('acceptance 4: filtering by High and Interested lists only leads that match both', async () => {
  const leads = [
    buildLead({ firstName: 'Mara', priority: 'high', status: 'interested' }),
    buildLead({ firstName: 'Jonas', priority: 'high', status: 'new' }),
    buildLead({ firstName: 'Priya', priority: 'low', status: 'interested' }),
  ];
  const app = await renderLeadsTab({ data: { leads } });

  await app.press(/^Priority filter/);
  await app.press('High', 'checkbox');
  await app.press('Done');
  await app.press(/^Status filter/);
  await app.press('Interested', 'checkbox');
  await app.press('Done');

  expect(listLeadNames()).toEqual(['Mara']);
});

test('acceptance 11: a lead is added, edited and deleted with no network', async () => {
  const connect = disableNetwork();
  const app = await renderNewLeadForm();

  await app.type('First name', 'Mara');
  await app.press('Save lead');
  expect((await app.readStoredData()).leads).toMatchObject([{ firstName: 'Mara' }]);

  await app.press('Edit lead');
  await app.type('Company', 'Birch Ltd');
  await app.press('Save lead');
  expect((await app.readStoredData()).leads).toMatchObject([{ company: 'Birch Ltd' }]);

  await app.press('Delete lead');
  await app.press('Delete');
  expect((await app.readStoredData()).leads).toEqual([]);
  expect(connect).not.toHaveBeenCalled();
});

test('workflow: a named lead is added in 3 taps from the Leads tab', async () => {
  const app = await renderLeadsTab({ data: { leads: [buildLead()] } });
  app.tapCount = 0;

  await app.press('Add lead');
  await app.type('First name', 'Noor');
  await app.press('Save lead');

  expect(app.tapCount).toBe(3);
  const { leads } = await app.readStoredData();
  expect(leads.map((lead) => lead.firstName).sort()).toEqual(['Mara', 'Noor']);
});

describe('duplicates', () => {
  const data = {
    leads: [
      buildLead({ lastName: 'Lindqvist', phone: '07700900123', email: 'mara@birch.example' }),
    ],
  };

  test.each([
    ['Phone', '+44 7700 900123', 'already has this number'],
    ['Email', 'Mara@Birch.example', 'already has this email'],
  ])('workflow: typing a known %s names the lead that has it', async (label, text, notice) => {
    const app = await renderNewLeadForm({ data });

    await app.type(label, text);

    expect(screen.getByText('Mara Lindqvist')).toBeOnTheScreen();
    expect(screen.getByText(notice)).toBeOnTheScreen();
  });

  test('workflow: viewing the duplicate keeps the typed form', async () => {
    const app = await renderNewLeadForm({ data });
    await app.type('First name', 'Noor');
    await app.type('Phone', '+44 7700 900123');

    await app.press('View lead');
    expect(screen.getByText(/mara@birch.example/)).toBeOnTheScreen();
    await app.press('Back');

    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Noor');
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('+44 7700 900123');
  });

  test('workflow: a duplicate can still be saved', async () => {
    const app = await renderNewLeadForm({ data });
    await app.type('First name', 'Noor');
    await app.type('Phone', '+44 7700 900123');

    await app.press('Save lead');

    expect((await app.readStoredData()).leads).toHaveLength(2);
  });

  test('workflow: search finds a national number by its international form', async () => {
    const leads = [...data.leads, buildLead({ firstName: 'Jonas', phone: '07700 900456' })];
    const app = await renderLeadsTab({ data: { leads } });

    await app.type('Search leads', '+44 7700 900123');

    expect(listLeadNames()).toEqual(['Mara Lindqvist']);
  });
});

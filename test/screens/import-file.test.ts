import { fireEvent, screen } from '@testing-library/react-native';

import { createWorkbook } from '@dev/sample-data/workbook';
import { buildLead } from '@test/support/builders';
import { chooseFile, openImport, openPreview, readLeadNames } from '@test/support/import-screen';
import { renderApp, waitUntilSettled } from '@test/support/render-app';

const LIST = 'Name,Email,City\nBo Ek,bo@example.com,Leeds\nZoë,zoe@example.com,York';

describe('choosing a file', () => {
  test('a refused file shows the reason and its copy is deleted', async () => {
    const app = await renderApp();
    await openImport(app);

    await chooseFile(app, 'Date,Amount\n2027-01-04,950');

    expect(screen.getByText(/doesn’t look like a contact list/)).toBeOnTheScreen();
    expect(app.services.files.cachedFileNames.size).toBe(0);
  });

  test('a file that cannot be opened shows an error', async () => {
    const app = await renderApp();
    app.services.files.areReadsFailing = true;
    await openImport(app);

    await chooseFile(app, LIST);

    expect(screen.getByText(/couldn’t be opened/)).toBeOnTheScreen();
  });

  test('a cancelled picker shows no error', async () => {
    const app = await renderApp();
    await openImport(app);

    await app.press(/^A file/);

    expect(screen.getByLabelText('Step 1 of 3: Choose')).toBeOnTheScreen();
    expect(screen.queryByText('Can’t import this file')).toBeNull();
  });
});

describe('columns', () => {
  test('a column set to "Don’t import" leaves no note', async () => {
    const app = await renderApp();
    await openImport(app);
    await chooseFile(app, LIST);

    await app.press('Column City: Keep in a note');
    await app.press('Don’t import');
    await app.press('Preview leads');
    await app.press('Import 2 leads');

    expect((await app.readStoredData()).notes).toEqual([]);
  });

  test('the preview needs a column that can name a lead', async () => {
    const app = await renderApp();
    await openImport(app);
    await chooseFile(app, 'Name\nBo');

    await app.press('Column Name: Full name');
    await app.press('Notes');

    expect(screen.getByText(/^Choose a column for the name/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Preview leads' })).toBeDisabled();
  });

  test('another sheet of a workbook can be chosen', async () => {
    const app = await renderApp();
    const bytes = createWorkbook({ North: [['Name'], ['Bo']], South: [['Name'], ['Zoë']] });
    await openImport(app);
    await chooseFile(app, { name: 'clients.xlsx', bytes });

    await app.press('Sheet: North');
    await app.press(/^South/, 'radio');
    await app.press('Preview leads');
    await app.press('Import 1 lead');

    expect(await readLeadNames(app)).toEqual(['Zoë']);
  });
});

describe('preview', () => {
  test('a problem shows its row number and cause', async () => {
    const app = await renderApp();
    await openPreview(app, 'Name,Email\nBo,bo@');

    await app.press('Problems 1', 'radio');

    expect(screen.getByText('Row 2 · Bo')).toBeOnTheScreen();
    expect(screen.getByText('Email “bo@” isn’t an email address.')).toBeOnTheScreen();
  });

  test('the chosen date order applies to the whole column', async () => {
    const app = await renderApp();
    await openPreview(app, 'Name,Follow-up\nBo,01/02/2027\nZoë,03/02/2027');
    expect(screen.getByRole('radio', { name: /1 Feb/ })).toBeChecked();

    await app.press(/2 Jan/, 'radio');
    await app.press('Import 2 leads');

    const { leads } = await app.readStoredData();
    expect(leads.map((lead) => lead.nextFollowUpAt).sort()).toEqual([
      '2027-01-02T09:00:00.000Z',
      '2027-03-02T09:00:00.000Z',
    ]);
  });

  test('the chosen decimal separator applies to the amount', async () => {
    const app = await renderApp();
    await openPreview(app, 'Name,Value\nBo,1.250');

    await app.press('£1,250', 'radio');
    await app.press('Import 1 lead');

    expect((await app.readStoredData()).leads).toMatchObject([{ estimatedValue: 1250 }]);
  });

  test('duplicates can be included', async () => {
    const app = await renderApp({ data: { leads: [buildLead({ email: 'bo@example.com' })] } });
    await openPreview(app, LIST);

    await fireEvent(screen.getByLabelText('Include duplicates'), 'valueChange', true);
    await app.press('Import 2 leads');

    expect(await readLeadNames(app)).toEqual(['Bo', 'Mara', 'Zoë']);
  });

  test('Back goes through the previous steps before it leaves the screen', async () => {
    const app = await renderApp();
    await openPreview(app, LIST);

    await app.press('Back');
    expect(screen.getByLabelText('Step 2 of 3: Columns')).toBeOnTheScreen();
    await app.pressBackButton();
    expect(screen.getByLabelText('Step 1 of 3: Choose')).toBeOnTheScreen();
    await app.press('Back');
    expect(screen.queryByLabelText(/^Step/)).toBeNull();
  });
});

describe('saving', () => {
  test('a failed write stores nothing and keeps the preview for another try', async () => {
    const app = await renderApp();
    await openPreview(app, LIST);
    app.services.storage.failWrites(1);

    await app.press('Import 2 leads');
    expect(screen.getByText("Couldn't save — try again")).toBeOnTheScreen();
    expect(await readLeadNames(app)).toEqual([]);

    app.services.storage.allowWrites();
    await app.press('Import 2 leads');
    expect(await readLeadNames(app)).toEqual(['Bo', 'Zoë']);
  });

  test('a double tap imports once', async () => {
    const app = await renderApp();
    await openPreview(app, LIST);
    const button = screen.getByRole('button', { name: 'Import 2 leads' });

    await fireEvent.press(button);
    await fireEvent.press(button);
    await waitUntilSettled();

    expect(await readLeadNames(app)).toEqual(['Bo', 'Zoë']);
  });

  test('Undo import on the summary removes the leads and returns to the first step', async () => {
    const app = await renderApp({ data: { leads: [buildLead()] } });
    await openPreview(app, LIST);
    await app.press('Import 2 leads');

    await app.press('Undo import');
    await app.press('Remove leads');

    expect(await readLeadNames(app)).toEqual(['Mara']);
    expect(screen.getByLabelText('Step 1 of 3: Choose')).toBeOnTheScreen();
  });

  test('a failed undo can be tried again', async () => {
    const app = await renderApp();
    await openPreview(app, LIST);
    await app.press('Import 2 leads');
    app.services.storage.failWrites();

    await app.press('Undo import');
    await app.press('Remove leads');

    expect(await readLeadNames(app)).toEqual(['Bo', 'Zoë']);
    expect(screen.getByRole('button', { name: 'Undo import' })).toBeOnTheScreen();
  });
});

import { screen } from '@testing-library/react-native';

import { createDefaultSettings } from '@/domain/settings';
import { createBackup, getFileText } from '@test/support/backup-files';
import { buildLead, NOW } from '@test/support/builders';
import { renderApp } from '@test/support/render-app';

const DAY_MS = 86_400_000;

async function openSettings() {
  const app = await renderApp({ data: { leads: [buildLead()] } });
  await app.openTab('Settings');
  return app;
}

describe('delivering a file', () => {
  test.each([
    ['Create backup', 'leadline-backup-2027-01-14-1000.json', 'application/json'],
    ['Export CSV', 'leadline-leads-2027-01-14-1000.csv', 'text/csv'],
    ['Export JSON', 'leadline-export-2027-01-14-1000.json', 'application/json'],
  ])('%s saves %s', async (action, name, mimeType) => {
    const app = await openSettings();

    await app.press(action);
    await app.press(/^Save to a folder/);

    expect(app.services.files.savedFiles).toMatchObject([{ name, mimeType }]);
    expect(getFileText(app.services.files.savedFiles[0])).toContain('Mara');
    expect(screen.getByText(`Saved ${name}`)).toBeOnTheScreen();
  });

  test('sharing never claims that the file was saved', async () => {
    const app = await openSettings();

    await app.press('Export JSON');
    await app.press(/^Share/);

    expect(app.services.files.sharedFiles).toHaveLength(1);
    expect(screen.queryByText(/saved/i)).toBeNull();
  });

  test('sharing removes earlier copies from the cache', async () => {
    const app = await openSettings();
    app.services.files.cachedFileNames.add('earlier.csv');

    await app.press('Export CSV');
    await app.press(/^Share/);

    expect([...app.services.files.cachedFileNames]).toEqual(['leadline-leads-2027-01-14-1000.csv']);
  });

  test('a file error is reported', async () => {
    const app = await openSettings();
    app.services.files.isFailing = true;

    await app.press('Create backup');
    await app.press(/^Save to a folder/);

    expect(screen.getByText('Couldn’t create the file')).toBeOnTheScreen();
  });
});

describe('the last backup', () => {
  test('a saved backup counts', async () => {
    await createBackup(await openSettings());

    expect(screen.getByText('1 lead · last backup today')).toBeOnTheScreen();
  });

  test('a cancelled directory picker does not count', async () => {
    const app = await openSettings();
    app.services.files.isSaveCancelled = true;

    await app.press('Create backup');
    await app.press(/^Save to a folder/);

    expect(screen.getByText('1 lead · no backup yet')).toBeOnTheScreen();
  });

  test.each([
    ['Yes, I have it', '1 lead · last backup today'],
    ['Not yet', '1 lead · no backup yet'],
  ])('after sharing, the answer "%s" shows "%s"', async (answer, expectedText) => {
    const app = await openSettings();

    await app.press('Create backup');
    await app.press(/^Share/);
    await app.press(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});

describe('the suggestion on the Dashboard', () => {
  function renderWithChange(dayCount: number) {
    const changedSinceBackupAt = new Date(NOW - dayCount * DAY_MS).toISOString();
    const settings = { ...createDefaultSettings('GBP'), changedSinceBackupAt };
    return renderApp({ data: { leads: [buildLead()], settings } });
  }

  test('it is absent while the changes are recent', async () => {
    await renderWithChange(13);

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('creating a backup from it removes it', async () => {
    const app = await renderWithChange(14);

    await app.press('Create backup');
    await app.press(/^Save to a folder/);

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });

  test('a dismissal survives a restart', async () => {
    const app = await renderWithChange(14);

    await app.press('Dismiss');
    await app.restart();

    expect(screen.queryByText('Time for a backup')).toBeNull();
  });
});

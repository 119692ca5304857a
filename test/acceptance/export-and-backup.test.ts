import { screen } from '@testing-library/react-native';

import { createBackup, getFileText, restoreBackup } from '@test/support/backup-files';
import { buildLead, buildNote, buildReminder } from '@test/support/builders';
import { renderApp } from '@test/support/render-app';

const mara = buildLead({ company: 'Birch, Oak & Co' });
const jonas = buildLead({ firstName: 'Jonas', createdAt: '2027-01-09T09:00:00.000Z' });

test('acceptance 9: the CSV export has a header and two rows, and quotes a company with a comma', async () => {
  const app = await renderApp({ data: { leads: [mara, jonas] } });

  await app.openTab('Settings');
  await app.press('Export CSV');
  await app.press(/^Share/);

  expect(getFileText(app.services.files.sharedFiles[0]).split('\r\n')).toEqual([
    '\ufefffirstName,lastName,company,phone,email,source,category,priority,status,estimatedValue,nextFollowUpAt,createdAt,notes',
    'Mara,,"Birch, Oak & Co",,,,,medium,new,,,2027-01-08T09:00:00.000Z,',
    'Jonas,,,,,,,medium,new,,,2027-01-09T09:00:00.000Z,',
  ]);
});

test('acceptance 10: a restore brings back deleted leads, notes and future reminders', async () => {
  const reminder = buildReminder(mara, { message: 'Renewal quote' });
  const app = await renderApp({
    data: { leads: [mara, jonas], notes: [buildNote(mara)], reminders: [reminder] },
    prepare: ({ notifications }) => notifications.requestPermission(),
  });
  const backupText = await createBackup(app);
  await app.openTab('Leads');
  for (const name of [/^Mara/, /^Jonas/]) {
    await app.press(name);
    await app.press('Delete lead');
    await app.press('Delete');
  }
  expect(await app.readStoredData()).toMatchObject({ leads: [], notes: [], reminders: [] });
  expect(await app.services.notifications.listPending()).toEqual([]);

  await app.openTab('Settings');
  await restoreBackup(app, backupText);

  expect(await app.services.notifications.listPending()).toMatchObject([
    { fireTime: Date.parse(reminder.dueAt) },
  ]);
  await app.openTab('Reminders');
  expect(screen.getByText(/Renewal quote/)).toBeOnTheScreen();
  await app.openTab('Leads');
  expect(screen.getByText('Jonas')).toBeOnTheScreen();
  await app.press(/^Mara/);
  expect(screen.getByText('Prefers mornings')).toBeOnTheScreen();
});

test('acceptance 12: a text file shows "Not a valid backup" and changes nothing', async () => {
  const app = await renderApp({ data: { leads: [mara] } });
  const storedValues = new Map(app.services.storage.values as Map<string, string>);
  app.services.files.nextPick = { name: 'shopping.txt', text: 'Milk, eggs, bread' };

  await app.openTab('Settings');
  await app.press('Restore backup');

  expect(screen.getByText('Not a valid backup')).toBeOnTheScreen();
  expect(app.services.storage.values).toEqual(storedValues);
});

import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const BACKUP_PATH = 'test/fixtures/backup-v1.json';
const directory = mkdtempSync(path.join(tmpdir(), 'leadline-'));

afterAll(() => rmSync(directory, { recursive: true }));

function runScript(scriptName, ...scriptArguments) {
  const npmArguments = ['run', '--silent', scriptName, '--', ...scriptArguments];
  return spawnSync('npm', npmArguments, { encoding: 'utf8' });
}

function createFile(name, text) {
  const filePath = path.join(directory, name);
  writeFileSync(filePath, text);
  return filePath;
}

describe('inspect:backup', () => {
  test('prints the counts', () => {
    expect(JSON.parse(runScript('inspect:backup', BACKUP_PATH).stdout)).toMatchObject({
      leads: 2,
      notes: 1,
    });
  });

  test('prints the CSV export with --csv', () => {
    expect(runScript('inspect:backup', BACKUP_PATH, '--csv').stdout).toMatch(
      /^\ufefffirstName,lastName,/,
    );
  });

  test('prints the message for an invalid file and exits with 1', () => {
    expect(runScript('inspect:backup', createFile('notes.txt', 'Buy milk'))).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('Not a valid backup'),
    });
  });
});

describe('inspect:import', () => {
  test('reads dates in the order of --region', () => {
    const filePath = createFile('leads.csv', 'Name,Follow-up\nMara,03/04/2027\n');

    const { leads } = JSON.parse(runScript('inspect:import', filePath, '--region', 'US').stdout);

    expect(leads).toMatchObject([
      { firstName: 'Mara', nextFollowUpAt: '2027-03-04T09:00:00.000Z' },
    ]);
  });

  test('prints a refusal and exits with 1', () => {
    expect(runScript('inspect:import', createFile('empty.csv', ''))).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('empty'),
    });
  });
});

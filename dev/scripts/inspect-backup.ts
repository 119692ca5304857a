import { readFile, stat } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { getRecordCounts } from '@/domain/record-counts';
import { BackupError } from '@/formats/backup/backup-error';
import { readBackupFile } from '@/formats/backup/parse-backup';
import { serializeCsv } from '@/formats/csv-export';

async function inspectBackup(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { csv: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) {
    throw new Error('Usage: npm run --silent inspect:backup -- FILE [--csv]');
  }

  const backup = await readBackupFile({
    byteCount: (await stat(filePath)).size,
    readText: () => readFile(filePath, 'utf8'),
  });
  process.stdout.write(
    values.csv ? await serializeCsv(backup) : `${JSON.stringify(getRecordCounts(backup))}\n`,
  );
}

inspectBackup().catch((error: Error) => {
  console.error(error instanceof BackupError ? `${error.title}. ${error.message}` : error.message);
  process.exitCode = 1;
});

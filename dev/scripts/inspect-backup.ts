import { parseArgs } from 'node:util';

import { getRecordCounts } from '@/domain/record-counts';
import { BackupError } from '@/formats/backup/backup-error';
import { readBackupFile } from '@/formats/backup/parse-backup';
import { serializeCsv } from '@/formats/csv-export';
import { openInputFile } from '@dev/inspection/input-file';

async function inspectBackup(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { csv: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [fileName] = positionals;
  if (!fileName || positionals.length > 1) {
    throw new Error('Usage: npm run --silent inspect:backup -- FILE [--csv]');
  }

  const backup = await readBackupFile(await openInputFile(fileName));
  process.stdout.write(
    values.csv ? await serializeCsv(backup) : `${JSON.stringify(getRecordCounts(backup))}\n`,
  );
}

inspectBackup().catch((error: Error) => {
  console.error(error instanceof BackupError ? `${error.title}. ${error.message}` : error.message);
  process.exitCode = 1;
});

import { parseArgs } from 'node:util';

import { inspectImport } from '@dev/inspection/import-report';
import { openInputFile } from '@dev/inspection/input-file';

const USAGE = 'Usage: npm run --silent inspect:import -- FILE [--region GB]';

async function printImportReport(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { region: { type: 'string', default: 'GB' } },
  });
  const [fileName, ...otherArguments] = positionals;
  if (!fileName || otherArguments.length > 0) throw new Error(USAGE);
  if (!/^[a-z]{2}$/i.test(values.region)) {
    throw new Error(`--region must be a two-letter code such as GB, not "${values.region}"`);
  }

  const file = await openInputFile(fileName);
  console.log(JSON.stringify(await inspectImport(file, values.region.toUpperCase()), null, 2));
}

printImportReport().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

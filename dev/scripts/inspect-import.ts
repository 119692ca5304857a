import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { inspectImport } from '@dev/inspection/import-report';

const USAGE = 'Usage: npm run --silent inspect:import -- FILE [--region GB]';

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { region: { type: 'string', default: 'GB' } },
  });
  const [fileName, ...otherArguments] = positionals;
  if (!fileName || otherArguments.length > 0) throw new Error(USAGE);
  if (!/^[a-z]{2}$/i.test(values.region)) {
    throw new Error(`--region must be a two-letter code such as GB, not "${values.region}"`);
  }

  // npm runs scripts in the project root, and sets INIT_CWD to the caller's directory.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileName);
  const file = { byteCount: (await stat(filePath)).size, readBytes: () => readFile(filePath) };
  console.log(JSON.stringify(await inspectImport(file, values.region.toUpperCase()), null, 2));
}

main().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});

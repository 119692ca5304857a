import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import type { InputFile } from '@/formats/input-file';

/** `fileName` is a command-line argument, relative to the directory in which npm was called. */
export async function openInputFile(fileName: string): Promise<InputFile> {
  const filePath = path.resolve(process.env.INIT_CWD ?? '', fileName);
  return { byteCount: (await stat(filePath)).size, readBytes: () => readFile(filePath) };
}

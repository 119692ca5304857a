import { existsSync } from 'node:fs';
import path from 'node:path';

import { chromium, type Browser } from 'playwright-core';

import { ENVIRONMENT } from './environment';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromiumPath(): string {
  const directories = (ENVIRONMENT.PATH ?? '').split(path.delimiter);
  const executablePath =
    ENVIRONMENT.CHROMIUM_PATH ||
    EXECUTABLE_NAMES.flatMap((name) => directories.map((entry) => path.join(entry, name))).find(
      (candidatePath) => existsSync(candidatePath),
    );
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({ executablePath: findChromiumPath(), args: ['--disable-gpu'] });
}

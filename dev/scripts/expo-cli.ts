import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { createServer } from 'node:net';
import path from 'node:path';

export const PHONE_PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const PREVIEW_PROJECT_DIRECTORY = path.resolve(__dirname, '..');

interface ExpoOptions {
  projectDirectory: string;
  stdio: StdioOptions;
}

/** Runs the Expo CLI in offline mode, since the project uses no Expo account or service. */
export function spawnExpo(args: string[], { projectDirectory, stdio }: ExpoOptions): ChildProcess {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    // Headless mode skips the download of React Native DevTools, which a browser does not use.
    ...(projectDirectory === PREVIEW_PROJECT_DIRECTORY && { EXPO_UNSTABLE_HEADLESS: '1' }),
  };
  const cliPath = require.resolve('expo/bin/cli');
  return spawn(process.execPath, [cliPath, ...args], { cwd: projectDirectory, env, stdio });
}

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

export async function findFreePort(firstPort: number): Promise<number> {
  let port = firstPort;
  while (!(await isPortFree(port))) port++;
  return port;
}

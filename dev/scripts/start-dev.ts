import type { ChildProcess } from 'node:child_process';
import { createServer } from 'node:net';

import { PHONE_PROJECT_DIRECTORY, PREVIEW_PROJECT_DIRECTORY, spawnExpo } from './expo-cli';

const FIRST_PHONE_PORT = 8081;
const FIRST_PREVIEW_PORT = 8082;

function isPortFree(port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer();
    server.once('error', () => resolve(false));
    server.listen(port, () => server.close(() => resolve(true)));
  });
}

async function findFreePort(firstPort: number): Promise<number> {
  let port = firstPort;
  while (!(await isPortFree(port))) port++;
  return port;
}

/** The Expo CLI prints its QR code and reads keys only when it has the terminal. */
function startPhoneServer(port: number): ChildProcess {
  console.log(`Phone app:        http://localhost:${port} (scan the QR code with Expo Go)`);
  return spawnExpo(['start', '--go', '--port', String(port)], {
    projectDirectory: PHONE_PROJECT_DIRECTORY,
    stdio: 'inherit',
  });
}

function startPreviewServer(port: number): ChildProcess {
  console.log(`Browser preview:  http://localhost:${port}`);
  const server = spawnExpo(['start', '--port', String(port)], {
    projectDirectory: PREVIEW_PROJECT_DIRECTORY,
    stdio: ['ignore', 'pipe', 'inherit'],
    // Skips the download of React Native DevTools, which a browser does not use.
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
  });
  server.stdout?.pipe(process.stdout);
  return server;
}

/** Stops every server when one of them exits or when this process receives a termination signal. */
function stopServersTogether(servers: readonly ChildProcess[]): void {
  const stopServers = (): void => servers.forEach((server) => server.kill());
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, stopServers);
  for (const server of servers) {
    server.once('exit', (exitCode) => {
      process.exitCode ||= exitCode ?? 0;
      stopServers();
    });
  }
}

async function startServers(target: string | undefined): Promise<void> {
  if (target !== undefined && target !== 'phone' && target !== 'preview') {
    throw new Error(`Expected target "phone", "preview" or none, but received "${target}"`);
  }
  const phonePort = await findFreePort(FIRST_PHONE_PORT);
  const previewPort = await findFreePort(Math.max(FIRST_PREVIEW_PORT, phonePort + 1));
  stopServersTogether([
    ...(target === 'phone' ? [] : [startPreviewServer(previewPort)]),
    ...(target === 'preview' ? [] : [startPhoneServer(phonePort)]),
  ]);
}

void startServers(process.argv[2]);

import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import path from 'node:path';

export const PHONE_PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
export const PREVIEW_PROJECT_DIRECTORY = path.resolve(__dirname, '..');

interface ExpoOptions {
  projectDirectory: string;
  stdio: StdioOptions;
  env?: Record<string, string>;
}

/** Runs the Expo CLI in offline mode, since the project uses no Expo account or service. */
export function spawnExpo(
  args: string[],
  { projectDirectory, stdio, env }: ExpoOptions,
): ChildProcess {
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: projectDirectory,
    env: { ...process.env, EXPO_OFFLINE: '1', ...env },
    stdio,
  });
}

import { once } from 'node:events';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PREVIEW_PROJECT_DIRECTORY, spawnExpo } from '@dev/scripts/expo-cli';

import { ENVIRONMENT } from './environment';

const CONTENT_TYPES: Partial<Record<string, string>> = {
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
};

export interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

/** Returns the temporary directory that holds the export. */
async function exportPreview(): Promise<string> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'leadline-preview-'));
  const expo = spawnExpo(['export', '--platform', 'web', '--output-dir', outputDirectory], {
    projectDirectory: PREVIEW_PROJECT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(expo, 'exit');
  if (expo.exitCode === 0) return outputDirectory;
  await rm(outputDirectory, { recursive: true, force: true });
  throw new Error(`expo export exited with code ${expo.exitCode}`);
}

function createStaticServer(rootDirectory: string): Server {
  return createServer((request, response) => {
    // URL parsing resolves ".." segments, so the path cannot leave rootDirectory.
    const { pathname } = new URL(request.url ?? '/', 'http://localhost');
    const filePath = path.join(rootDirectory, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    readFile(filePath).then(
      (content) => response.writeHead(200, { 'content-type': contentType }).end(content),
      () => response.writeHead(404).end(),
    );
  });
}

/** Serves a production export of the preview on loopback, unless PREVIEW_URL names a server. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const { PREVIEW_URL } = ENVIRONMENT;
  if (PREVIEW_URL) return { url: PREVIEW_URL, stop: async () => undefined };

  const outputDirectory = await exportPreview();
  const server = createStaticServer(outputDirectory).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: async () => {
      server.close();
      server.closeAllConnections();
      await rm(outputDirectory, { recursive: true });
    },
  };
}

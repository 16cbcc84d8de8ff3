import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { expect } from '@playwright/test';
import getPort from 'get-port';
import sirv from 'sirv';

import { DEV_SERVER_PATH } from '../../scripts/devServer.mjs';

const START_TIMEOUT_MS = 60_000;

interface RunningServer {
  url: string;
  stop: () => Promise<void>;
}

/** Names a new database on the PostgreSQL server of DATABASE_URL. */
export function buildDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgres://localhost');
  url.pathname = `/shopbell_e2e_${randomUUID().replaceAll('-', '')}`;
  return url.href;
}

/** Stops a server that does not start in time. */
export async function waitForServer(url: string, stopServer: () => Promise<void>) {
  try {
    await expect(() => fetch(`${url}/health`)).toPass({
      intervals: [50],
      timeout: START_TIMEOUT_MS,
    });
  } catch (error) {
    await stopServer();
    throw error;
  }
}

/** Starts `shopbell-dev` with its own ports, database and storage directory. */
export async function startDevServer(hasDemoData: boolean): Promise<RunningServer> {
  const port = await getPort();
  const url = `http://127.0.0.1:${port}`;
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'shopbell-e2e-'));
  const env = {
    RUST_LOG: 'warn',
    ...process.env,
    DATABASE_URL: buildDatabaseUrl(),
    HOST: '127.0.0.1',
    PORT: String(port),
    MEDIA_PORT: '0',
    STORAGE_URL: storageDirectory,
    SEED_DEMO: String(hasDemoData),
  };
  const server = spawn(DEV_SERVER_PATH, { env, stdio: ['ignore', 'pipe', 'inherit'] });
  const exitPromise = once(server, 'exit');
  let output = '';
  server.stdout.on('data', (chunk) => (output += chunk));

  async function stopServer() {
    server.kill('SIGKILL');
    await exitPromise;
    execFileSync(DEV_SERVER_PATH, ['drop-database'], { env });
    await rm(storageDirectory, { recursive: true });
  }

  await waitForServer(url, stopServer);
  // The server answers while it seeds the demo, and prints this line afterwards.
  await expect.poll(() => output, { timeout: START_TIMEOUT_MS }).toContain('Listening on');
  return { url, stop: stopServer };
}

/** Serves the output of `npm run build:preview`. */
export async function startPreviewServer(): Promise<RunningServer> {
  const server = createServer(sirv('dev/preview/dist'));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}`,
    stop: async () => void server.close(),
  };
}

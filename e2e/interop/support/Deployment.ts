import { execFile, execFileSync, spawn, type ChildProcess } from 'node:child_process';
import { randomInt, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import getPort from 'get-port';

import { DEV_SERVER_PATH } from '../../../scripts/devServer.mjs';
import { buildDatabaseUrl, waitForServer } from '../../support/servers';

const SERVER_PATH = path.join(path.dirname(DEV_SERVER_PATH), 'shopbell');

async function buildSettings(pushGateway: Server) {
  const [port, sipPort] = [await getPort(), await getPort()];
  // baresip also binds the next port, so its port is even and below the ephemeral range.
  const trunkPort = await getPort({ port: 2 * randomInt(6000, 9000) });
  const url = `http://127.0.0.1:${port}`;
  return {
    DATABASE_URL: buildDatabaseUrl(),
    DATABASE_POOL_SIZE: '8',
    PORT: String(port),
    PUBLIC_URL: url,
    TRUSTED_PROXY_COUNT: '1',
    SECRET_KEY: randomUUID(),
    STORAGE_URL: await mkdtemp(path.join(tmpdir(), 'shopbell-interop-')),
    BILLING_URL: `${url}/billing`,
    BILLING_SECRET: randomUUID(),
    SUBSCRIPTION_PRICE: '$14.99/month',
    TERMS_URL: `${url}/terms`,
    PRIVACY_URL: `${url}/privacy`,
    MEDIA_PUBLIC_IP: '127.0.0.1',
    MEDIA_BIND_IP: '127.0.0.1',
    MEDIA_PORT: '0',
    SIP_TRUNK_HOST: `127.0.0.1:${trunkPort}`,
    SIP_TRUNK_NETWORKS: '127.0.0.1',
    SIP_PUBLIC_IP: '127.0.0.1',
    SIP_LISTEN_ADDRESS: `127.0.0.1:${sipPort}`,
    PUSH_GATEWAY_URL: `http://127.0.0.1:${(pushGateway.address() as AddressInfo).port}`,
    PUSH_IOS_BUNDLE_ID: 'com.example.shopbell',
  };
}

type Settings = Awaited<ReturnType<typeof buildSettings>>;

/** The production binary on loopback, with its own database and storage directory. */
export class Deployment {
  /** Everything that the server has logged. */
  log = '';
  private server!: ChildProcess;
  private exitPromise!: Promise<unknown>;

  private constructor(
    readonly settings: Settings,
    private readonly pushGateway: Server,
  ) {
    execFileSync(DEV_SERVER_PATH, ['create-database'], { env: this.buildEnvironment() });
    this.spawnServer();
  }

  static async start(peerSettings: Record<string, string>): Promise<Deployment> {
    const pushGateway = createServer((_request, response) =>
      response.end('{"counts":1,"logs":[]}'),
    );
    await once(pushGateway.listen(0, '127.0.0.1'), 'listening');
    const deployment = new Deployment(
      { ...(await buildSettings(pushGateway)), ...peerSettings },
      pushGateway,
    );
    await waitForServer(deployment.url, () => deployment.stop());
    return deployment;
  }

  get url() {
    return this.settings.PUBLIC_URL;
  }

  /** Runs an operator command and returns its output. Rejects when it fails. */
  async runCommand(commandArguments: string[], overrides: Partial<Settings> = {}): Promise<string> {
    const env = { ...this.buildEnvironment(), ...overrides };
    return (await promisify(execFile)(SERVER_PATH, commandArguments, { env })).stdout;
  }

  /** Sends SIGTERM, starts a new process after the exit, and returns the exit code. */
  async terminateAndRestart(): Promise<number | null> {
    this.server.kill('SIGTERM');
    await this.exitPromise;
    const { exitCode } = this.server;
    this.spawnServer();
    await waitForServer(this.url, () => this.stop());
    return exitCode;
  }

  async stop() {
    this.server.kill('SIGKILL');
    await this.exitPromise;
    this.pushGateway.close();
    execFileSync(DEV_SERVER_PATH, ['drop-database'], { env: this.buildEnvironment() });
    await rm(this.settings.STORAGE_URL, { recursive: true });
  }

  private spawnServer() {
    this.server = spawn(SERVER_PATH, ['serve'], {
      env: this.buildEnvironment(),
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    this.server.stdout?.on('data', (chunk) => (this.log += chunk));
    this.exitPromise = once(this.server, 'exit');
  }

  private buildEnvironment() {
    return { ...process.env, ...this.settings };
  }
}

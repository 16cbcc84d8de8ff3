// Starts the dev server, then Metro for the browser preview or, with --phone, for a phone.
import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import getPort, { portNumbers } from 'get-port';

import { buildServerBinaries, DEV_SERVER_PATH } from './devServer.mjs';

const POLL_INTERVAL_MS = 100;

const { values: options } = parseArgs({ options: { phone: { type: 'boolean' } } });
const serverPort = process.env.PORT ?? '8080';
const serverHost = process.env.HOST ?? (options.phone ? findNetworkAddress() : '127.0.0.1');
const serverUrl = `http://${serverHost}:${serverPort}`;
const children = [];

function findNetworkAddress() {
  const networkInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!networkInterface) {
    console.error('This machine has no network address that a phone can reach. Set HOST.');
    process.exit(1);
  }
  return networkInterface.address;
}

function stopProcesses(exitCode) {
  children.forEach((child) => child.kill());
  process.exit(exitCode);
}

function startProcess(command, args, defaultEnvironment, stdout = 'inherit') {
  const child = spawn(command, args, {
    stdio: ['inherit', stdout, 'inherit'],
    env: { ...defaultEnvironment, ...process.env },
  });
  child.on('exit', (exitCode) => stopProcesses(exitCode ?? 0));
  children.push(child);
  return child;
}

/** The server answers requests while it seeds the demo, and prints "Listening on" afterwards. */
function startDevServer() {
  const { stdout } = startProcess(DEV_SERVER_PATH, [], { HOST: serverHost }, 'pipe');
  return new Promise((resolve) => {
    createInterface({ input: stdout }).on('line', (line) => {
      console.log(line);
      if (line.startsWith('Listening on')) {
        resolve();
      }
    });
  });
}

async function waitUntilReachable(url) {
  while (!(await fetch(url).catch(() => null))?.ok) {
    await sleep(POLL_INTERVAL_MS);
  }
}

buildServerBinaries();
process.on('SIGINT', () => stopProcesses(0));
process.on('SIGTERM', () => stopProcesses(0));

await startDevServer();

const metroPort = await getPort({ port: portNumbers(8081, 8089) });
const metroUrl = `http://localhost:${metroPort}`;
const projectArgs = options.phone ? ['dev', '--dev-client'] : ['dev/preview', '--localhost'];
startProcess(
  process.execPath,
  ['node_modules/expo/bin/cli', 'start', ...projectArgs, '--port', String(metroPort)],
  {
    EXPO_PUBLIC_API_URL: serverUrl,
    // Without these, Expo contacts its own servers and downloads its debugger.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: options.phone ? '0' : '1',
  },
);
await waitUntilReachable(`${metroUrl}/status`);

console.log(`
  App         ${options.phone ? 'open the development build on your phone' : `${metroUrl} (use Chromium)`}
  Server      ${serverUrl}
  Simulator   ${serverUrl}/dev (use Chromium)
  Demo login  sam@example.com; its code appears here and in the simulator

  Press Ctrl-C to stop.
`);

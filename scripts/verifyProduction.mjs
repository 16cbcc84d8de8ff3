// Fails if the iOS bundle, the Android bundle or the server's binary contains development code.
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { buildServerBinaries, DEV_SERVER_PATH } from './devServer.mjs';

const TEST_LOGIN_ROUTE = '/dev/sessions';
const PLATFORMS = ['ios', 'android'];

function exportBundles() {
  // Metro caches the inlined API address in TMPDIR, from where a release build could reuse it.
  const cacheDirectory = path.resolve('node_modules/.cache/verify-production');
  mkdirSync(cacheDirectory, { recursive: true });
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'expo',
    ['export', ...platformArgs, '--source-maps', '--no-bytecode', '--no-minify'],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        TMPDIR: cacheDirectory,
        EXPO_PUBLIC_API_URL: 'https://api.example.com',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
      },
    },
  );
}

/** Lists the modules of a bundle by their paths from the repository's root. */
function listBundledModules(platform) {
  const directory = path.join('dist/_expo/static/js', platform);
  const sourceMapName = readdirSync(directory).find((name) => name.endsWith('.map'));
  return JSON.parse(readFileSync(path.join(directory, sourceMapName), 'utf8')).sources;
}

function verifyBundle(platform) {
  const modules = listBundledModules(platform);
  assert(modules.includes('/src/App.tsx'), `the ${platform} source map does not list /src/App.tsx`);
  const devModules = modules.filter((modulePath) => modulePath.startsWith('/dev/'));
  assert(devModules.length === 0, `the ${platform} bundle contains ${devModules.join(', ')}`);
}

function verifyServerBinary() {
  const productionPath = path.join(path.dirname(DEV_SERVER_PATH), 'shopbell');
  const hasTestLogin = (binaryPath) => readFileSync(binaryPath).includes(TEST_LOGIN_ROUTE);
  assert(hasTestLogin(DEV_SERVER_PATH), `${DEV_SERVER_PATH} lacks ${TEST_LOGIN_ROUTE}`);
  assert(!hasTestLogin(productionPath), `${productionPath} contains ${TEST_LOGIN_ROUTE}`);
}

exportBundles();
PLATFORMS.forEach(verifyBundle);
buildServerBinaries();
verifyServerBinary();

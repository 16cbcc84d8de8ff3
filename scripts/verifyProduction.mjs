// Exports the production entry for iOS and Android, and fails if it contains a module from dev/.
import assert from 'node:assert';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'];

function exportBundles() {
  const platformArgs = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  execFileSync(
    'expo',
    ['export', ...platformArgs, '--source-maps', '--no-bytecode', '--no-minify'],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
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

exportBundles();
for (const platform of PLATFORMS) {
  const modules = listBundledModules(platform);
  assert(modules.includes('/src/App.tsx'), `the ${platform} source map does not list /src/App.tsx`);
  const devModules = modules.filter((modulePath) => modulePath.startsWith('/dev/'));
  assert(devModules.length === 0, `the ${platform} bundle contains ${devModules.join(', ')}`);
}

import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import type { TestOptions, WorkerOptions } from './e2e/support/fixtures';

const PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 50, bottom: 34 } };
const SMALL_PHONE = {
  viewport: { width: 320, height: 568 },
  safeAreaInsets: { top: 20, bottom: 0 },
};

const SCREENSHOT_VARIANTS = {
  light: { ...PHONE, colorScheme: 'light' },
  dark: { ...PHONE, colorScheme: 'dark' },
  small: { ...SMALL_PHONE, colorScheme: 'light' },
} as const;

const LAUNCH_OPTIONS = {
  executablePath: findChromium(),
  args: [
    '--use-fake-device-for-media-stream',
    '--allow-loopback-in-peer-connection',
    '--autoplay-policy=no-user-gesture-required',
    '--font-render-hinting=none',
    '--disable-gpu',
  ],
};

export default defineConfig<TestOptions, WorkerOptions>({
  fullyParallel: true,
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    locale: 'en-US',
    timezoneId: 'America/Los_Angeles',
    permissions: ['microphone', 'clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: LAUNCH_OPTIONS,
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['interop/**', 'screenshots/**'] },
    {
      name: 'interop',
      testDir: 'e2e/interop',
      // The production server sends no CORS headers, because a phone needs none.
      use: {
        launchOptions: {
          ...LAUNCH_OPTIONS,
          args: [...LAUNCH_OPTIONS.args, '--disable-web-security'],
        },
      },
    },
    ...Object.entries(SCREENSHOT_VARIANTS).map(([name, variant]) => ({
      name,
      testDir: 'e2e/screenshots',
      use: { ...variant, deviceScaleFactor: 2, hasDemoData: true },
    })),
  ],
});

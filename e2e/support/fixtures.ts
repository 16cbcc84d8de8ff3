import { test as base, expect, type Page } from '@playwright/test';
import createClient, { type Client } from 'openapi-fetch';

import type { AddressBookOptions } from '../../dev/preview/addressBook';
import {
  ADDRESS_BOOK_KEY,
  API_URL_KEY,
  PUSH_DENIED_KEY,
  SESSION_KEY,
} from '../../dev/preview/storageKeys';
import type { paths } from '../../src/api/schema';
import type { Session } from '../../src/services/tokenStorage';
import { startDevServer, startPreviewServer } from './servers';
import { Simulator, type Owner } from './Simulator';

export interface TestOptions {
  safeAreaInsets: { top: number; bottom: number };
}

export interface WorkerOptions {
  hasDemoData: boolean;
}

interface OpenAppOptions {
  /** Defaults to `owner`; null opens the app signed out. */
  session?: Session | null;
  /** Defaults to the test's page. A page of another browser context is a second phone. */
  page?: Page;
  isPushDenied?: boolean;
  addressBook?: AddressBookOptions;
}

interface TestFixtures {
  simulator: Simulator;
  /** A new owner with an active number, a trial and no history. */
  owner: Owner;
  /** The API as `owner`. */
  api: Client<paths>;
  openApp: (options?: OpenAppOptions) => Promise<void>;
}

interface WorkerFixtures {
  serverUrl: string;
  previewUrl: string;
}

/** Returns a typed client whose requests reject unless the status is 2xx. */
export function createApi(serverUrl: string, token: string): Client<paths> {
  const api = createClient<paths>({
    baseUrl: serverUrl,
    headers: { Authorization: `Bearer ${token}` },
  });
  api.use({
    async onResponse({ request, response }) {
      if (!response.ok) {
        throw new Error(`${request.method} ${request.url} failed: ${await response.text()}`);
      }
    },
  });
  return api;
}

export const test = base.extend<TestOptions & TestFixtures, WorkerOptions & WorkerFixtures>({
  safeAreaInsets: [{ top: 0, bottom: 0 }, { option: true }],
  hasDemoData: [false, { option: true, scope: 'worker' }],

  serverUrl: [
    async ({ hasDemoData }, use) => {
      const server = await startDevServer(hasDemoData);
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({}, use) => {
      const server = await startPreviewServer();
      await use(server.url);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  page: async ({ page, safeAreaInsets }, use) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: safeAreaInsets });
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await use(page);
    expect(uncaughtErrors).toEqual([]);
  },

  simulator: async ({ request, serverUrl }, use) => {
    const simulator = new Simulator(request, serverUrl);
    await use(simulator);
    await simulator.resetClockAndFaults();
  },

  owner: async ({ simulator }, use) => use(await simulator.createOwner()),

  api: ({ serverUrl, owner }, use) => use(createApi(serverUrl, owner.token)),

  openApp: ({ page: testPage, owner, serverUrl, previewUrl }, use) =>
    use(
      async ({ session = owner, page = testPage, isPushDenied = false, addressBook = {} } = {}) => {
        const localStorage = [
          { name: API_URL_KEY, value: serverUrl },
          { name: SESSION_KEY, value: JSON.stringify(session) },
          { name: PUSH_DENIED_KEY, value: String(isPushDenied) },
          { name: ADDRESS_BOOK_KEY, value: JSON.stringify(addressBook) },
        ];
        await page
          .context()
          .setStorageState({ cookies: [], origins: [{ origin: previewUrl, localStorage }] });
        await page.goto(previewUrl);
      },
    ),
});

export { expect };

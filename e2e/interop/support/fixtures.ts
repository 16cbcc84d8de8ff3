import { randomInt, randomUUID } from 'node:crypto';
import path from 'node:path';

import { test as base, createApi } from '../../support/fixtures';
import type { Owner } from '../../support/Simulator';
import { Deployment } from './Deployment';
import { MailServer } from './MailServer';
import { MessageCenter } from './MessageCenter';

export const INVENTORY_PATH = path.join(__dirname, 'numbers.csv');

interface WorkerFixtures {
  mailServer: MailServer;
  messageCenter: MessageCenter;
  deployment: Deployment;
}

/** Signs up as a real owner does, because the production binary has no test login. */
async function signUpOwner(serverUrl: string, mailServer: MailServer): Promise<Owner> {
  const email = `${randomUUID()}@example.com`;
  // Each owner is another client behind the proxy, so the sign-up limit is never reached.
  const headers = { 'X-Forwarded-For': `127.0.${randomInt(256)}.${randomInt(256)}` };
  const publicApi = createApi(serverUrl, '');
  await publicApi.POST('/auth/code', { headers, body: { email } });
  const code = /^Subject: (\d{6})/m.exec(mailServer.getLatestMail(email))![1]!;
  const session = (await publicApi.POST('/auth/verify', { headers, body: { email, code } })).data!;

  const api = createApi(serverUrl, session.token);
  await api.PUT('/business', {
    body: {
      legalName: 'Harbor Plumbing LLC',
      type: 'llc',
      country: 'US',
      region: 'California',
      taxId: '12-3454821',
    },
  });
  const { data: numbers } = await api.GET('/numbers', { params: { query: { area: '415' } } });
  const { e164 } = numbers!.items[0]!;
  await api.POST('/numbers/reserve', { body: { e164 } });
  await api.POST('/subscription/trial');
  return { ...session, email, e164 };
}

export const test = base.extend<object, WorkerFixtures>({
  mailServer: [
    async ({}, use) => {
      const mailServer = await MailServer.start();
      await use(mailServer);
      mailServer.stop();
    },
    { scope: 'worker' },
  ],

  messageCenter: [
    async ({}, use) => {
      const messageCenter = await MessageCenter.start();
      await use(messageCenter);
      await messageCenter.stop();
    },
    { scope: 'worker' },
  ],

  deployment: [
    async ({ mailServer, messageCenter }, use) => {
      const deployment = await Deployment.start({
        ...mailServer.settings,
        ...messageCenter.settings,
      });
      await use(deployment);
      await deployment.stop();
    },
    { scope: 'worker' },
  ],

  serverUrl: [
    async ({ deployment }, use) => {
      await deployment.runCommand(['numbers', 'import', INVENTORY_PATH]);
      await use(deployment.url);
    },
    { scope: 'worker' },
  ],

  owner: async ({ serverUrl, mailServer }, use) => use(await signUpOwner(serverUrl, mailServer)),
});

export { expect } from '@playwright/test';

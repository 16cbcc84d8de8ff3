import { randomUUID } from 'node:crypto';

import { expect, INVENTORY_PATH, test } from './support/fixtures';

test('sign-in mail arrives at the SMTP server', async ({ owner, mailServer }) => {
  const mail = mailServer.getLatestMail(owner.email);

  expect(mail).toMatch(/^From: Shopbell <hello@example.com>/m);
  expect(mail).toMatch(/Your Shopbell sign-in code is \d{6}/);
});

test('the production binary has no /dev route', async ({ request, serverUrl }) => {
  const response = await request.post(`${serverUrl}/dev/accounts`, { data: {} });

  expect(response.status()).toBe(404);
});

test('a missing secret stops the server with the name of its variable', async ({ deployment }) => {
  await expect(deployment.runCommand(['serve'], { SECRET_KEY: undefined })).rejects.toThrow(
    'SECRET_KEY',
  );
});

test('an invalid setting stops the server with the name of its variable', async ({
  deployment,
}) => {
  await expect(deployment.runCommand(['serve'], { SIP_TRUNK_NETWORKS: 'trunk' })).rejects.toThrow(
    'SIP_TRUNK_NETWORKS',
  );
});

test('migrate succeeds on a current database', async ({ deployment }) => {
  await expect(deployment.runCommand(['migrate'])).resolves.toBe('');
});

test('imported numbers are found by city', async ({ api }) => {
  const { data } = await api.GET('/numbers', { params: { query: { area: 'austin' } } });

  expect(data?.items).toEqual([{ e164: '+15125552000', locality: 'Austin, TX' }]);
});

test('importing the inventory again keeps each number with its owner', async ({
  deployment,
  owner,
}) => {
  await deployment.runCommand(['numbers', 'import', INVENTORY_PATH]);

  expect(await deployment.runCommand(['numbers', 'list'])).toContain(
    `${owner.e164}\tSan Francisco, CA\t${owner.email}`,
  );
});

test('a pending registration is listed with its tax ID', async ({ deployment, owner }) => {
  const lines = (await deployment.runCommand(['registrations', 'list'])).trim().split('\n');

  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ email: owner.email, taxId: '123454821' }),
  );
});

test('an approval reaches the account', async ({ api, deployment, owner }) => {
  await deployment.runCommand(['registrations', 'approve', owner.email]);

  expect((await api.GET('/account')).data?.business?.registrationStatus).toBe('approved');
});

test('a rejection reaches the account with its reason', async ({ api, deployment, owner }) => {
  await deployment.runCommand([
    'registrations',
    'reject',
    owner.email,
    '--reason',
    'Unknown tax ID.',
    '--field',
    'tax-id',
  ]);

  expect((await api.GET('/account')).data?.business).toMatchObject({
    registrationStatus: 'rejected',
    rejectionReason: 'Unknown tax ID.',
    rejectedField: 'taxId',
  });
});

test('a suspended account cannot text until it is resumed', async ({ api, deployment, owner }) => {
  const body = { id: randomUUID(), remoteNumber: '+14155550101', body: 'Hello' };

  await deployment.runCommand(['accounts', 'suspend', owner.email]);
  await expect(api.POST('/messages', { body })).rejects.toThrow('account_suspended');

  await deployment.runCommand(['accounts', 'resume', owner.email]);
  await api.POST('/messages', { body });
  await expect
    .poll(
      async () =>
        (await api.GET('/messages/{id}', { params: { path: { id: body.id } } })).data?.status,
    )
    .toBe('delivered');
});

import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '../../../dev/fakes/api/InMemoryServer';
import { pressButton } from '../../../dev/testing/press';
import { renderApp } from '../../../dev/testing/render';
import { rejectStalledResponses, stallResponse } from '../../../dev/testing/stallResponse';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';

const CUSTOMER = { externalId: 'CUST1', name: 'Ana Ruiz', phones: ['+14155550100'] };
const FIRST_PAGE = { items: [CUSTOMER], nextCursor: 'second-page' };

function createSquareApp({ isConnected }: { isConnected: boolean }): TestApp {
  const app = createTestApp();
  Object.assign(app.records.square, { isConnected, customers: [CUSTOMER] });
  return app;
}

function renderSquareImport(app: TestApp) {
  return renderApp(app, 'ImportContacts', { source: 'square' });
}

test('connecting submits the code and state of the redirect', async () => {
  const app = createSquareApp({ isConnected: false });
  await renderSquareImport(app);

  await pressButton('Connect Square');

  await screen.findByText('Ana Ruiz');
  expect(app.server.getRequests('put', '/square/connection')).toMatchObject([
    { body: { code: 'test-code', state: 'test-state' } },
  ]);
});

test('closing the consent page leaves Connect Square available', async () => {
  const app = createSquareApp({ isConnected: false });
  app.services.system.openAuthorizationPage.mockResolvedValue(null);
  await renderSquareImport(app);

  await pressButton('Connect Square');

  await screen.findByRole('button', { name: 'Connect Square', disabled: false });
  expect(app.server.getRequests('put', '/square/connection')).toEqual([]);
});

test('customers start selected', async () => {
  await renderSquareImport(createSquareApp({ isConnected: true }));

  expect(await screen.findByRole('checkbox', { name: /Ana Ruiz/ })).toBeChecked();
});

test('the customers found so far are counted while pages load', async () => {
  const app = createSquareApp({ isConnected: true });
  app.server.handle('get', '/square/customers', ({ query }) =>
    query.cursor ? stallResponse() : FIRST_PAGE,
  );

  await renderSquareImport(app);

  expect(await screen.findByText('Found 1 customer…')).toBeOnTheScreen();
});

test('a failure on a later page shows Retry instead of a partial list', async () => {
  const app = createSquareApp({ isConnected: true });
  app.server.handle('get', '/square/customers', ({ query }) =>
    query.cursor ? buildErrorResponse(503, 'service_unavailable') : FIRST_PAGE,
  );

  await renderSquareImport(app);

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Ana Ruiz')).toBeNull();
});

test('an account without customers says so', async () => {
  const app = createSquareApp({ isConnected: true });
  app.records.square.customers = [];

  await renderSquareImport(app);

  expect(await screen.findByText('No customers in Square')).toBeOnTheScreen();
});

test('a disconnection that fails after the owner left is reported', async () => {
  const app = createSquareApp({ isConnected: true });
  app.server.handle('delete', '/square/connection', stallResponse);
  await renderSquareImport(app);
  await pressButton('Disconnect');
  await pressButton('Disconnect Square');
  await pressButton('Cancel');

  rejectStalledResponses();

  expect(await screen.findByText(/still connected/)).toBeOnTheScreen();
});

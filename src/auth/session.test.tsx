import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildBusiness, TEST_SESSION } from '../../dev/fakes/api/account';
import { pressButton } from '../../dev/testing/press';
import { renderApp, renderTab } from '../../dev/testing/render';
import { createTestApp, type TestApp } from '../../dev/testing/testApp';
import { App } from '../App';
import { activeAccountStorage, createAccountStore } from '../lib/accountStore';
import { endSession, expireSession, startSession, useSessionStore } from './sessionStore';

const useQueueStore = createAccountStore('queue', { texts: [] as string[] });

async function revokeSession({ server }: TestApp) {
  server.rejectRoute('get', '/account', 401, 'unauthorized');
  await act(async () => server.emitEvent({ type: 'account_changed' }));
}

async function waitUntilCachePersisted() {
  await waitFor(async () =>
    expect(await activeAccountStorage.getItem('queries')).toContain('Harbor Plumbing'),
  );
}

test('a 401 returns to Sign in', async () => {
  const app = createTestApp();
  await renderApp(app);

  await revokeSession(app);

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
  expect(app.services.tokenStorage.session).toBeNull();
});

test('a 401 returns to Sign in after the app was mounted again', async () => {
  const app = createTestApp();
  // The keychain returns a new object on each read.
  jest
    .spyOn(app.services.tokenStorage, 'readSession')
    .mockImplementation(async () => ({ ...TEST_SESSION }));
  await renderApp(app);
  screen.unmount();
  render(<App services={app.services} />);
  await screen.findByRole('tab', { name: 'Business' });

  await revokeSession(app);

  expect(await screen.findByText('Please sign in again')).toBeOnTheScreen();
});

test('a 401 removes the account’s delivered notifications', async () => {
  const app = createTestApp();
  await renderApp(app);
  app.services.push.deliveredMessages.push({
    title: null,
    body: null,
    data: { type: 'subscription' },
  });

  await revokeSession(app);

  await waitFor(() => expect(app.services.push.deliveredMessages).toEqual([]));
});

test('account stores survive a 401', async () => {
  const app = createTestApp();
  await renderApp(app);
  await useQueueStore.setState({ texts: ['On my way'] });
  await revokeSession(app);
  await screen.findByText('Please sign in again');

  app.server.handle('get', '/account', () => buildAccount());
  await act(() => startSession(app.services.tokenStorage, { ...TEST_SESSION, token: 'new' }));

  expect(useQueueStore.getState().texts).toEqual(['On my way']);
});

test('a late 401 of an earlier session keeps the current one', async () => {
  const { services } = createTestApp();
  await startSession(services.tokenStorage, TEST_SESSION);

  await expireSession(services, { ...TEST_SESSION, token: 'earlier' });

  expect(useSessionStore.getState().status).toBe('signedIn');
});

test('an unreadable keychain offers a retry instead of signing out', async () => {
  const app = createTestApp();
  jest.spyOn(app.services.tokenStorage, 'readSession').mockRejectedValueOnce(new Error('locked'));
  useSessionStore.setState({ status: 'restoring' }, true);
  render(<App services={app.services} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('tab', { name: 'Business' })).toBeOnTheScreen();
});

test('a launch without the server shows the last known account', async () => {
  const app = createTestApp();
  await renderApp(app);
  await waitUntilCachePersisted();
  screen.unmount();

  app.server.isReachable = false;
  await renderTab(app, 'Business');

  expect(await screen.findByText('Can’t reach Shopbell')).toBeOnTheScreen();
  expect(screen.getByText('7 days left')).toBeOnTheScreen();
});

test('a reconnection fetches what changed while the socket was down', async () => {
  const app = createTestApp();
  await renderTab(app, 'Business');

  app.records.account.business = buildBusiness({ displayName: 'Harbor Heating' });
  await act(async () => app.server.emitEvent({ type: 'ready' }));

  expect(await screen.findByText('Harbor Heating')).toBeOnTheScreen();
});

test('ending a session leaves nothing of the account in storage', async () => {
  const app = createTestApp();
  await renderApp(app);
  await useQueueStore.setState({ texts: ['On my way'] });
  await waitUntilCachePersisted();

  await act(() => endSession(app.services, TEST_SESSION.userId));

  const keys = await AsyncStorage.getAllKeys();
  expect(keys.filter((key) => key.includes(TEST_SESSION.userId))).toEqual([]);
  expect(app.services.files.deleteAccountFiles).toHaveBeenCalled();
});

test('signing out of an already revoked session erases the account', async () => {
  const app = createTestApp();
  app.server.rejectRoute('post', '/auth/sign-out', 401, 'unauthorized');
  await renderApp(app, 'Settings');

  await pressButton('Sign out');
  await screen.findByText('Sign out?');
  await pressButton('Sign out');

  await waitFor(() => expect(app.services.files.deleteAccountFiles).toHaveBeenCalled());
});

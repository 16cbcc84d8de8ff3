import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { TEST_SIGN_IN_CODE } from '../../../dev/fakes/api/account';
import { pressButton } from '../../../dev/testing/press';
import { renderApp } from '../../../dev/testing/render';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';

let app: TestApp;

beforeEach(() => {
  app = createTestApp({ isSignedIn: false });
});

async function continueWithApple() {
  await renderApp(app);
  await pressButton('Continue with Apple');
}

function requireCode(email: string | null) {
  app.server.handle('post', '/auth/platform', () => ({
    status: 'code_required',
    linkToken: 'link',
    email,
  }));
}

/** Enters the correct code and returns the body of the request that verified it. */
async function verifyCode() {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), TEST_SIGN_IN_CODE);
  await screen.findByRole('tab', { name: 'Business' });
  return app.server.getRequests('post', '/auth/verify')[0]?.body;
}

test('an ID token with the server’s nonce signs in', async () => {
  await continueWithApple();

  await screen.findByRole('tab', { name: 'Business' });
  expect(app.services.identity.requestCredential).toHaveBeenCalledWith(
    'apple',
    'test-nonce',
    expect.anything(),
  );
});

test('Apple’s authorization code is sent with the token', async () => {
  const credential = { idToken: 'token', authorizationCode: 'code' };
  app.services.identity.requestCredential.mockResolvedValue(credential);

  await continueWithApple();

  await screen.findByRole('tab', { name: 'Business' });
  expect(app.server.getRequests('post', '/auth/platform')[0]?.body).toMatchObject(credential);
});

test('a provider that is not offered has no button', async () => {
  app.services.identity.listProviders.mockReturnValue(['google']);

  await renderApp(app);

  await screen.findByRole('button', { name: 'Continue with Google' });
  expect(screen.queryByRole('button', { name: 'Continue with Apple' })).toBeNull();
});

test('a cancelled sign-in sends no token', async () => {
  app.services.identity.requestCredential.mockResolvedValue(null);

  await continueWithApple();

  await waitFor(() => expect(app.services.identity.requestCredential).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Continue with Apple', disabled: false });
  expect(app.server.getRequests('post', '/auth/platform')).toEqual([]);
});

test('a refused token is explained', async () => {
  app.server.rejectRoute('post', '/auth/platform', 400, 'invalid_identity_token');

  await continueWithApple();

  expect(await screen.findByText(/couldn’t confirm that sign-in/)).toBeOnTheScreen();
});

test('linking to an existing account takes that address’s code', async () => {
  requireCode('sam@example.com');

  await continueWithApple();

  expect(await verifyCode()).toMatchObject({ email: 'sam@example.com', linkToken: 'link' });
});

test('an identity without an address asks for one', async () => {
  requireCode(null);

  await continueWithApple();
  fireEvent.changeText(await screen.findByLabelText('E-mail'), 'ana@example.com');
  await pressButton('Send code');

  expect(await verifyCode()).toMatchObject({ email: 'ana@example.com', linkToken: 'link' });
});

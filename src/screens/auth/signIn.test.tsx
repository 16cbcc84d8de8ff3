import { fireEvent, screen } from '@testing-library/react-native';

import { TEST_SESSION, TEST_SIGN_IN_CODE } from '../../../dev/fakes/api/account';
import { renderApp } from '../../../dev/testing/render';
import { createTestApp, type TestApp } from '../../../dev/testing/testApp';

async function submitEmail(app: TestApp, email: string) {
  await renderApp(app);
  fireEvent.press(screen.getByRole('button', { name: 'Continue with e-mail' }));
  fireEvent.changeText(screen.getByLabelText('E-mail'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterCode(app: TestApp, code: string) {
  await submitEmail(app, 'sam@example.com');
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), code);
}

test('an address is trimmed and lowercased before the code is requested', async () => {
  const app = createTestApp({ isSignedIn: false });

  await submitEmail(app, ' Sam@Example.com\u200b ');

  await screen.findByText('Check your e-mail');
  expect(app.server.getRequests('post', '/auth/code')).toMatchObject([
    { body: { email: 'sam@example.com' } },
  ]);
});

test('an incomplete address shows an error beside the field', async () => {
  await submitEmail(createTestApp({ isSignedIn: false }), 'sam@example');

  expect(await screen.findByText('Enter a valid e-mail address')).toBeOnTheScreen();
});

test('a refused code request is explained and keeps the address', async () => {
  const app = createTestApp({ isSignedIn: false });
  app.server.rejectRoute('post', '/auth/code', 429, 'rate_limited');

  await submitEmail(app, 'sam@example.com');

  expect(await screen.findByText(/Too many tries/)).toBeOnTheScreen();
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('sam@example.com');
});

test('the sixth digit signs in and stores the session', async () => {
  const app = createTestApp({ isSignedIn: false });

  await enterCode(app, TEST_SIGN_IN_CODE);

  await screen.findByRole('tab', { name: 'Business' });
  expect(app.services.tokenStorage.session).toEqual(TEST_SESSION);
});

test('a pasted code with spaces signs in', async () => {
  await enterCode(createTestApp({ isSignedIn: false }), ' 482 913 ');

  expect(await screen.findByRole('tab', { name: 'Business' })).toBeOnTheScreen();
});

test('a wrong code is cleared and explained', async () => {
  await enterCode(createTestApp({ isSignedIn: false }), '000000');

  expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
});

test('an account without a number starts onboarding', async () => {
  const app = createTestApp({
    isSignedIn: false,
    account: { business: null, phoneNumber: null, subscription: { state: 'none' } },
  });

  await enterCode(app, TEST_SIGN_IN_CODE);

  expect(await screen.findByText('Register your business')).toBeOnTheScreen();
});

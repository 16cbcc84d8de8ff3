import * as AppleAuthentication from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync, TokenResponse } from 'expo-auth-session';
import { Platform } from 'react-native';

import { nativeIdentity } from './identity';

jest.mock('expo-apple-authentication');
jest.mock('expo-auth-session', () => ({
  ...jest.requireActual('expo-auth-session'),
  exchangeCodeAsync: jest.fn(),
}));

const settings = { apple: true, google: { iosClientId: 'ios-id', androidClientId: 'android-id' } };

afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', ['apple', 'google']],
  ['android', ['google']],
] as const)('%s offers %j', (platform, expectedProviders) => {
  jest.replaceProperty(Platform, 'OS', platform);

  expect(nativeIdentity.listProviders(settings)).toEqual(expectedProviders);
});

test('providers that the operator has not configured are not offered', () => {
  expect(nativeIdentity.listProviders({ apple: false, google: null })).toEqual([]);
});

describe('Apple', () => {
  const signInAsync = jest.mocked(AppleAuthentication.signInAsync);

  test('a request with the nonce gives the token and its authorization code', async () => {
    signInAsync.mockImplementation(async (options) => ({
      identityToken: `token-with-${options?.nonce}`,
      user: 'apple-user',
      state: null,
      fullName: null,
      email: null,
      authorizationCode: 'code',
      realUserStatus: AppleAuthentication.AppleAuthenticationUserDetectionStatus.UNKNOWN,
    }));

    expect(await nativeIdentity.requestCredential('apple', 'nonce', settings)).toEqual({
      idToken: 'token-with-nonce',
      authorizationCode: 'code',
    });
  });

  test('cancelling gives no token', async () => {
    signInAsync.mockRejectedValue(Object.assign(new Error(), { code: 'ERR_REQUEST_CANCELED' }));

    expect(await nativeIdentity.requestCredential('apple', 'nonce', settings)).toBeNull();
  });

  test('any other failure is passed on', async () => {
    signInAsync.mockRejectedValue(new Error('not handled'));

    await expect(nativeIdentity.requestCredential('apple', 'nonce', settings)).rejects.toThrow(
      'not handled',
    );
  });
});

describe('Google', () => {
  test('the code of a request with the nonce is exchanged for the token', async () => {
    const promptAsync = jest.spyOn(AuthRequest.prototype, 'promptAsync').mockResolvedValue({
      type: 'success',
      params: { code: 'code' },
      url: '',
      errorCode: null,
      authentication: null,
    });
    jest
      .mocked(exchangeCodeAsync)
      .mockImplementation(
        async ({ code }) => new TokenResponse({ accessToken: '', idToken: `token-for-${code}` }),
      );

    expect(await nativeIdentity.requestCredential('google', 'nonce', settings)).toEqual({
      idToken: 'token-for-code',
    });
    expect(promptAsync.mock.contexts[0]).toMatchObject({ extraParams: { nonce: 'nonce' } });
  });

  test('closing the browser gives no token', async () => {
    jest.spyOn(AuthRequest.prototype, 'promptAsync').mockResolvedValue({ type: 'cancel' });

    expect(await nativeIdentity.requestCredential('google', 'nonce', settings)).toBeNull();
  });
});

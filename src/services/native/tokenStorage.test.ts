import * as SecureStore from 'expo-secure-store';

import { nativeTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => ({
  ...jest.createMockFromModule<object>('expo-secure-store'),
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
}));

const session = { token: 'secret', userId: 'user-1' };

test('the session stays readable while the phone is locked', async () => {
  await nativeTokenStorage.writeSession(session);

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', JSON.stringify(session), {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('a stored session is parsed', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(JSON.stringify(session));

  expect(await nativeTokenStorage.readSession()).toEqual(session);
});

test('an empty keychain has no session', async () => {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(null);

  expect(await nativeTokenStorage.readSession()).toBeNull();
});

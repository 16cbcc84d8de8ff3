import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../tokenStorage';

const SESSION_KEY = 'session';

// The default, WHEN_UNLOCKED, would keep a locked iPhone from answering a call.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStorage: TokenStorage = {
  async readSession() {
    const json = await SecureStore.getItemAsync(SESSION_KEY, OPTIONS);
    return json === null ? null : JSON.parse(json);
  },
  writeSession: (session) =>
    SecureStore.setItemAsync(SESSION_KEY, JSON.stringify(session), OPTIONS),
  deleteSession: () => SecureStore.deleteItemAsync(SESSION_KEY, OPTIONS),
};

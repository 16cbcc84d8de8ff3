import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist, type PersistOptions } from 'zustand/middleware';

const registeredStores: { reset: () => void; rehydrate: () => Promise<void> | void }[] = [];
let activeUserId: string | null = null;

function getAccountStorageKey(userId: string, name: string): string {
  return `accounts/${userId}/${name}`;
}

/** Reads and writes the active account's keys, and does nothing while nobody is signed in. */
export const activeAccountStorage = {
  async getItem(name: string) {
    return activeUserId && AsyncStorage.getItem(getAccountStorageKey(activeUserId, name));
  },
  async setItem(name: string, value: string) {
    if (activeUserId) {
      await AsyncStorage.setItem(getAccountStorageKey(activeUserId, name), value);
    }
  },
  async removeItem(name: string) {
    if (activeUserId) {
      await AsyncStorage.removeItem(getAccountStorageKey(activeUserId, name));
    }
  },
};

/**
 * Creates a Zustand store that is persisted separately for each account. It is loaded before any
 * signed-in screen renders, survives a 401, and is erased at sign-out.
 * `await store.setState(...)` resolves once the new state is on disk.
 */
export function createAccountStore<State extends object>(
  name: string,
  initialState: State,
  options?: Pick<PersistOptions<State>, 'version' | 'migrate'>,
) {
  const store = create<State>()(
    persist(() => initialState, {
      ...options,
      name,
      storage: createJSONStorage(() => activeAccountStorage),
    }),
  );
  registeredStores.push({
    reset: () => store.setState(initialState, true),
    rehydrate: store.persist.rehydrate,
  });
  return store;
}

/** Replaces the state of every account store with that of `userId`, or empties them for null. */
export async function loadAccountStores(userId: string | null): Promise<void> {
  // Storage is detached first, so that the reset does not overwrite the previous account's keys.
  activeUserId = null;
  registeredStores.forEach((store) => store.reset());
  activeUserId = userId;
  await Promise.all(registeredStores.map((store) => store.rehydrate()));
}

/** Removes the stores and the query cache of `userId` from the phone. */
export async function eraseAccountStorage(userId: string): Promise<void> {
  const keyPrefix = getAccountStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
}

import type { TokenStorage } from '../../src/services/tokenStorage';
import { SESSION_KEY } from './storageKeys';

export const previewTokenStorage: TokenStorage = {
  readSession: async () => JSON.parse(localStorage.getItem(SESSION_KEY) ?? 'null'),
  writeSession: async (session) => localStorage.setItem(SESSION_KEY, JSON.stringify(session)),
  deleteSession: async () => localStorage.removeItem(SESSION_KEY),
};

import type { Schemas } from '../../../src/api/types';
import type { InMemoryServer } from './InMemoryServer';

/** Every query finds `searchResults`. */
export function installSearchRoutes(server: InMemoryServer) {
  const searchResults: Schemas['SearchResults'] = { contacts: [], messages: [], voicemails: [] };
  server.handle('get', '/search', () => searchResults);
  return { searchResults };
}

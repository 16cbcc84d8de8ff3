import type { Schemas } from '../../../src/api/types';
import { buildErrorResponse, buildPage, type InMemoryServer } from './InMemoryServer';

export function installSquareRoutes(server: InMemoryServer) {
  const square = { isConnected: false, customers: [] as Schemas['ImportRecord'][] };

  server.handle('post', '/square/authorizations', () => ({
    url: 'https://square.example/oauth2/authorize',
    returnUrl: 'shopbell://square',
  }));
  server.handle('put', '/square/connection', () => {
    square.isConnected = true;
  });
  server.handle('delete', '/square/connection', () => {
    square.isConnected = false;
  });
  server.handle('get', '/square/customers', () =>
    square.isConnected
      ? buildPage(square.customers)
      : buildErrorResponse(409, 'square_not_connected'),
  );

  return { square };
}

import { createTestApp } from '../../dev/testing/testApp';
import { createApiClient } from '../api/client';
import { createServerSubscriptionService } from './serverSubscription';

test('manage returns the state after the billing page has closed', async () => {
  const { server, services } = createTestApp();
  server.handle('get', '/subscription/billing-link', () => ({ url: 'https://example.com/pay' }));
  server.handle('get', '/subscription', () => ({ state: 'expired' }));
  services.system.openUrl.mockImplementation(async () =>
    server.handle('get', '/subscription', () => ({ state: 'active' })),
  );
  const service = createServerSubscriptionService(createApiClient(server), services.system);

  expect(await service.manage()).toEqual({ state: 'active' });
  expect(services.system.openUrl).toHaveBeenCalledWith('https://example.com/pay');
});

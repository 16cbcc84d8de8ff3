import { getData, type ApiClient } from '../api/client';
import type { SubscriptionService } from './subscription';
import type { SystemService } from './system';

/** The server records each purchase through its billing webhook, so restoring one is a read. */
export function createServerSubscriptionService(
  api: ApiClient,
  system: SystemService,
): SubscriptionService {
  const getState = () => getData(api.GET('/subscription'));
  return {
    startTrial: () => getData(api.POST('/subscription/trial')),
    getState,
    restore: getState,
    async manage() {
      const { url } = await getData(api.GET('/subscription/billing-link'));
      await system.openUrl(url);
      return getState();
    },
  };
}

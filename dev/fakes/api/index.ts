import type { Schemas } from '../../../src/api/types';
import { installAccountRoutes } from './account';
import { installAvailabilityRoutes } from './availability';
import { installCallRoutes } from './calls';
import { installCampaignRoutes } from './campaigns';
import { installContactRoutes } from './contacts';
import { InMemoryServer } from './InMemoryServer';
import { installMessagingRoutes } from './messaging';
import { installSearchRoutes } from './search';
import { installSquareRoutes } from './square';
import { installVoicemailRoutes } from './voicemails';

/**
 * Creates the in-memory API. Each area installs its routes and returns the records that they
 * serve, which a test changes in place. The routes store records and apply no business rules.
 */
export function createInMemoryApi(account: Schemas['Account']) {
  const server = new InMemoryServer();
  const records = {
    ...installAccountRoutes(server, account),
    ...installCallRoutes(server),
    ...installContactRoutes(server),
    ...installSquareRoutes(server),
    ...installAvailabilityRoutes(server),
    ...installMessagingRoutes(server),
    ...installVoicemailRoutes(server),
    ...installSearchRoutes(server),
    ...installCampaignRoutes(server),
  };
  server.handle('post', '/devices', () => {});
  return { server, records };
}

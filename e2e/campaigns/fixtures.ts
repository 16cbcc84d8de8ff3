import { test as base, expect } from '../support/fixtures';
import { CampaignsPage } from './CampaignsPage';
import { getBusinessTime } from './records';

export const test = base.extend<{ campaignsPage: CampaignsPage }>({
  /** Also sets the server's clock to noon, outside quiet hours. */
  campaignsPage: async ({ page, simulator }, use) => {
    await simulator.setClock(getBusinessTime(12));
    await use(new CampaignsPage(page));
  },
});

export { expect };

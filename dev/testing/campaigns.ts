import type { BusinessClock } from '../../src/campaigns/useBusinessClock';
import { buildLabel } from '../fakes/api/contacts';
import { buildLoadedAvailability } from './availability';
import { createTestApp } from './testApp';

const { now, timezone } = buildLoadedAvailability();

/** Tuesday, March 9, 2027, at 2:41 PM Pacific Time. Daylight time starts on Sunday. */
export const TEST_CLOCK: BusinessClock = { now, timeZone: timezone };

/** An app whose owner has the label "Clients". */
export function createCampaignApp(options?: Parameters<typeof createTestApp>[0]) {
  const app = createTestApp(options);
  app.records.labels.push(buildLabel());
  return app;
}

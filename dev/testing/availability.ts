import type { Schemas } from '../../src/api/types';
import type { Availability } from '../../src/availability/useAvailability';
import { toZonedTime } from '../../src/lib/timeZone';
import { buildAvailability } from '../fakes/api/availability';
import type { TestApp } from './testApp';

/** The result of `buildAvailability` as `useAvailability` returns it. */
export function buildLoadedAvailability(
  overrides?: Partial<Schemas['Availability']>,
): Availability {
  const availability = buildAvailability(overrides);
  return {
    ...availability,
    now: toZonedTime(availability.lineStatus.evaluatedAt, availability.timezone),
  };
}

export function listAvailabilityUpdates({ server }: TestApp): unknown[] {
  return server.getRequests('put', '/availability').map(({ body }) => body);
}

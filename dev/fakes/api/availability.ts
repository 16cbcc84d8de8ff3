import type { Schemas } from '../../../src/api/types';
import type { InMemoryServer } from './InMemoryServer';

/** Open from Monday to Friday, 8 AM to 6 PM. It is Tuesday, March 9, at 2:41 PM Pacific Time. */
export function buildAvailability(
  overrides?: Partial<Schemas['Availability']>,
): Schemas['Availability'] {
  return {
    officeHoursEnabled: true,
    weekly: [1, 2, 3, 4, 5].map((day) => ({ day, start: '08:00', end: '18:00' })),
    timezone: 'America/Los_Angeles',
    offHoursAction: 'auto_reply',
    offHoursReply: 'We are closed right now.',
    dndOn: false,
    dndUntil: null,
    dndReply: 'I am on a job right now.',
    missedCallReplyOn: false,
    missedCallReply: 'Sorry I missed your call.',
    screening: 'off',
    spamBlock: true,
    lineStatus: buildLineStatus(),
    ...overrides,
  };
}

export function buildLineStatus(overrides?: Partial<Schemas['LineStatus']>): Schemas['LineStatus'] {
  return {
    state: 'open',
    changesAt: '2027-03-10T02:00:00Z',
    closesAt: '2027-03-10T02:00:00Z',
    evaluatedAt: '2027-03-09T22:41:00Z',
    ...overrides,
  };
}

export function buildRoutingEvaluation(
  overrides?: Partial<Schemas['RoutingEvaluation']>,
): Schemas['RoutingEvaluation'] {
  return {
    action: 'ring',
    reason: 'available',
    steps: [{ rule: 'default', result: 'decides' }],
    autoReply: null,
    replySuppression: null,
    missedCallReply: null,
    ...overrides,
  };
}

export function installAvailabilityRoutes(server: InMemoryServer) {
  const availability = buildAvailability();
  const routingEvaluation = buildRoutingEvaluation();

  server.handle('get', '/availability', () => availability);
  server.handle('put', '/availability', ({ body }) => Object.assign(availability, body));
  server.handle('post', '/routing/evaluate', () => routingEvaluation);

  return { availability, routingEvaluation };
}

import type { Schemas } from '../../../src/api/types';
import { buildErrorResponse, buildPage, type InMemoryServer } from './InMemoryServer';

type Call = Schemas['Call'];

const SDP_ANSWER = 'fake answer';

/** An answered inbound call from an unsaved number. */
export function buildCall(overrides?: Partial<Call>): Call {
  const at = new Date().toISOString();
  return {
    id: 'call-1',
    threadId: 'thread-1',
    remoteNumber: '+14155550118',
    contact: null,
    direction: 'in',
    state: 'ended',
    outcome: 'answered',
    routingReason: 'available',
    endReason: 'remote_hung_up',
    isSilent: false,
    spamScore: 0,
    ringRemainingMs: null,
    connectedAt: at,
    durationSec: 158,
    screening: null,
    voicemail: null,
    read: true,
    at,
    ...overrides,
  };
}

export function buildRingingCall(overrides?: Partial<Call>): Call {
  return buildCall({
    state: 'ringing',
    outcome: null,
    endReason: null,
    ringRemainingMs: 25_000,
    connectedAt: null,
    durationSec: 0,
    ...overrides,
  });
}

export function installCallRoutes(server: InMemoryServer) {
  const calls: Call[] = [];
  const findCall = (id: string) => calls.find((call) => call.id === id);

  function connectCall(id: string, changes?: Partial<Call>) {
    const call = findCall(id);
    return call
      ? { call: Object.assign(call, changes), answer: SDP_ANSWER }
      : buildErrorResponse(404, 'not_found');
  }

  server.handle('get', '/calls', () => buildPage(calls));
  server.handle('get', '/calls/live', () =>
    buildPage(calls.filter(({ state }) => state !== 'ended')),
  );
  server.handle('get', '/calls/ice-servers', () => ({ iceServers: [] }));
  server.handle(
    'get',
    '/calls/{id}',
    ({ path }) => findCall(path.id) ?? buildErrorResponse(404, 'not_found'),
  );
  server.handle('post', '/calls/read', () => calls.forEach((call) => (call.read = true)));

  server.handle('post', '/calls', ({ body: { id, remoteNumber } }) => {
    calls.unshift(
      buildRingingCall({
        id,
        remoteNumber,
        direction: 'out',
        routingReason: null,
        ringRemainingMs: null,
      }),
    );
    return connectCall(id, { state: 'connecting' });
  });
  server.handle('post', '/calls/{id}/answer', ({ path }) =>
    connectCall(path.id, { state: 'connecting' }),
  );
  server.handle('post', '/calls/{id}/reconnect', ({ path }) => connectCall(path.id));
  server.handle('post', '/calls/{id}/decline', () => {});
  server.handle('post', '/calls/{id}/hang-up', () => {});
  server.handle('post', '/calls/{id}/digits', () => {});

  return { calls };
}

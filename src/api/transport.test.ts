import { createNetworkTransport } from './transport';

const sockets: FakeWebSocket[] = [];

class FakeWebSocket extends EventTarget {
  constructor(
    readonly url: string,
    readonly protocols: string[],
  ) {
    super();
    sockets.push(this);
  }

  receiveEvent(event: object) {
    this.dispatchEvent(new MessageEvent('message', { data: JSON.stringify(event) }));
  }

  close() {
    this.dispatchEvent(new Event('close'));
  }
}

function connectEvents() {
  const listeners = { onEvent: jest.fn(), onDisconnect: jest.fn() };
  const disconnect = createNetworkTransport('https://example.com/').connectEvents(
    'secret',
    listeners,
  );
  sockets[0]?.receiveEvent({ type: 'ready' });
  return { ...listeners, disconnect };
}

beforeEach(() => {
  jest.useFakeTimers();
  sockets.length = 0;
  Object.assign(globalThis, { WebSocket: FakeWebSocket });
});
afterEach(() => jest.useRealTimers());

test('the token travels as a subprotocol, not in the URL', () => {
  connectEvents();

  expect(sockets).toMatchObject([
    { url: 'wss://example.com/events', protocols: ['bearer', 'secret'] },
  ]);
});

test('a frame is delivered as an event', () => {
  expect(connectEvents().onEvent).toHaveBeenCalledWith({ type: 'ready' });
});

test('a dropped socket reconnects', () => {
  connectEvents();

  sockets[0]?.close();
  jest.advanceTimersByTime(1000);

  expect(sockets).toHaveLength(2);
});

test('an outage is reported once, however many reconnections fail', () => {
  const { onDisconnect } = connectEvents();

  sockets[0]?.close();
  jest.advanceTimersByTime(1000);
  sockets[1]?.close();

  expect(onDisconnect).toHaveBeenCalledTimes(1);
});

test('a socket that misses two heartbeats is replaced', () => {
  connectEvents();

  jest.advanceTimersByTime(60_000);

  expect(sockets).toHaveLength(2);
});

test('a heartbeat keeps the socket', () => {
  connectEvents();

  jest.advanceTimersByTime(25_000);
  sockets[0]?.receiveEvent({ type: 'heartbeat' });
  jest.advanceTimersByTime(35_000);

  expect(sockets).toHaveLength(1);
});

test('a disconnected socket stays closed', () => {
  connectEvents().disconnect();

  jest.advanceTimersByTime(120_000);

  expect(sockets).toHaveLength(1);
});

import { ExponentialBackoff, WebsocketBuilder, type Websocket } from 'websocket-ts';

import type { ServerEvent } from './types';

/** The server sends a heartbeat every 25 s. A socket that misses two is replaced. */
const HEARTBEAT_TIMEOUT_MS = 55_000;
const RECONNECT_BASE_DELAY_MS = 250;
const RECONNECT_MAX_EXPONENT = 5;

export interface EventListeners {
  onEvent(event: ServerEvent): void;
  /** Called when an established connection drops. */
  onDisconnect?(): void;
}

/** How the app reaches its server. */
export interface ServerTransport {
  /** The API address, without a trailing slash. */
  url: string;
  fetch(request: Request, init: { signal: AbortSignal }): Promise<Response>;
  /** Keeps an event connection open until the returned function is called. */
  connectEvents(token: string, listeners: EventListeners): () => void;
}

function connectEventSocket(url: string, token: string, listeners: EventListeners) {
  let socket: Websocket;
  let heartbeatTimer: ReturnType<typeof setTimeout>;
  let isConnected = false;

  function restartHeartbeatTimer() {
    clearTimeout(heartbeatTimer);
    heartbeatTimer = setTimeout(() => {
      socket.close();
      openSocket();
    }, HEARTBEAT_TIMEOUT_MS);
  }

  function openSocket() {
    restartHeartbeatTimer();
    socket = new WebsocketBuilder(url)
      .withProtocols(['bearer', token])
      .withBackoff(new ExponentialBackoff(RECONNECT_BASE_DELAY_MS, RECONNECT_MAX_EXPONENT))
      .onMessage((_socket, message) => {
        isConnected = true;
        restartHeartbeatTimer();
        listeners.onEvent(JSON.parse(message.data));
      })
      .onClose(({ closedByUser }) => {
        if (isConnected && !closedByUser) {
          isConnected = false;
          listeners.onDisconnect?.();
        }
      })
      .build();
  }

  openSocket();
  return () => {
    clearTimeout(heartbeatTimer);
    socket.close();
  };
}

export function createNetworkTransport(apiUrl: string): ServerTransport {
  const url = apiUrl.replace(/\/+$/, '');
  return {
    url,
    fetch: (request, init) => fetch(request, init),
    connectEvents: (token, listeners) =>
      connectEventSocket(`${url.replace(/^http/, 'ws')}/events`, token, listeners),
  };
}

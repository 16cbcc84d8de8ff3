import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../services/useServices';
import { subscribeToNetworkChanges, useIsOnline } from './connection';
import type { EventListeners, ServerTransport } from './transport';
import type { ServerEvent } from './types';

const eventListeners = new Set<(event: ServerEvent) => void>();

type EventOfType<Type> = Extract<ServerEvent, { type: Type }>;

function isEventOfType<Type>(event: ServerEvent, type: Type): event is EventOfType<Type> {
  return event.type === type;
}

/** Calls `handler` for each event of `type` while mounted. `ready` marks every (re)connection. */
export function useServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  handler: (event: EventOfType<Type>) => void,
): void {
  const handleEvent = useEffectEvent((event: ServerEvent) => {
    if (isEventOfType(event, type)) {
      handler(event);
    }
  });

  useEffect(() => {
    const listener = (event: ServerEvent) => handleEvent(event);
    eventListeners.add(listener);
    return () => {
      eventListeners.delete(listener);
    };
  }, []);
}

/** Keeps an event connection open across network changes until the returned function is called. */
export function keepEventConnection(
  transport: ServerTransport,
  token: string,
  listeners: EventListeners,
): () => void {
  let disconnectEvents = transport.connectEvents(token, listeners);
  // A socket on the previous network goes silent without closing.
  const unsubscribe = subscribeToNetworkChanges(() => {
    disconnectEvents();
    disconnectEvents = transport.connectEvents(token, listeners);
  });
  return () => {
    unsubscribe();
    disconnectEvents();
  };
}

/**
 * Keeps the event connection open while the phone is online. Events are not replayed, so every
 * query is refetched after each connection.
 */
export function useEventConnection(token: string, onDisconnect: () => void): void {
  const { transport } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const handleDisconnect = useEffectEvent(onDisconnect);

  useServerEvent('ready', () => queryClient.invalidateQueries());

  useEffect(() => {
    if (!isOnline) {
      return;
    }
    return keepEventConnection(transport, token, {
      onEvent: (event) => eventListeners.forEach((listener) => listener(event)),
      onDisconnect: () => handleDisconnect(),
    });
  }, [transport, token, isOnline]);
}

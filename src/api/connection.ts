import NetInfo, { type NetInfoStateType } from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

const SLOW_RESPONSE_MS = 4000;

/** `offline`: the phone has no network. `unreachable`: it has, but the server did not answer. */
export type ConnectionStatus = 'online' | 'slow' | 'unreachable' | 'offline';

const useServerHealth = create(() => ({ slowRequestCount: 0, isReachable: true }));

// The server's responses tell whether it is reachable, so NetInfo need not probe a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

onlineManager.setEventListener((setOnline) =>
  NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
);

focusManager.setEventListener((setFocused) => {
  const subscription = AppState.addEventListener('change', (state) =>
    setFocused(state === 'active'),
  );
  return () => subscription.remove();
});

/** Calls `handler` when the network's type changes, as from Wi-Fi to cellular. Returns the unsubscriber. */
export function subscribeToNetworkChanges(handler: () => void): () => void {
  let networkType: NetInfoStateType | undefined;
  return NetInfo.addEventListener(({ type }) => {
    if (networkType && networkType !== type) {
      handler();
    }
    networkType = type;
  });
}

function addSlowRequests(count: number) {
  useServerHealth.setState((health) => ({ slowRequestCount: health.slowRequestCount + count }));
}

export function setServerReachable(isReachable: boolean) {
  useServerHealth.setState({ isReachable });
}

/** Reports the connection as slow while `response` is pending for more than 4 seconds. */
export async function trackResponseTime(response: Promise<Response>): Promise<Response> {
  let isSlow = false;
  const timer = setTimeout(() => {
    isSlow = true;
    addSlowRequests(1);
  }, SLOW_RESPONSE_MS);
  try {
    return await response;
  } finally {
    clearTimeout(timer);
    if (isSlow) {
      addSlowRequests(-1);
    }
  }
}

/** True while the phone has a network connection. */
export function useIsOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());
}

export function useConnectionStatus(): ConnectionStatus {
  const isOnline = useIsOnline();
  const isReachable = useServerHealth((health) => health.isReachable);
  const isSlow = useServerHealth((health) => health.slowRequestCount > 0);
  if (!isOnline) {
    return 'offline';
  }
  if (!isReachable) {
    return 'unreachable';
  }
  return isSlow ? 'slow' : 'online';
}

import { subscribeToNetworkChanges } from '../api/connection';
import { keepEventConnection } from '../api/events';
import type { ServerTransport } from '../api/transport';
import { useSessionStore } from '../auth/sessionStore';
import type { CallController } from './CallController';

// Kept outside React, because Android unmounts the tree when it destroys the activity, as on removal
// from the recent apps. The call must continue.
let runningController: CallController | null = null;
let closeCallConnection: (() => void) | null = null;

export function getRunningController(): CallController | null {
  return runningController;
}

/** Starts `controller` and stops it at sign-out. One that is already running only syncs its calls. */
export function runControllerUntilSignOut(controller: CallController): void {
  closeCallConnection?.();
  if (controller === runningController) {
    controller.syncLiveCalls();
    return;
  }
  runningController = controller;
  const stopController = controller.start();
  const unsubscribeFromNetwork = subscribeToNetworkChanges(() =>
    controller.session?.handleNetworkChange(),
  );
  const unsubscribeFromSession = useSessionStore.subscribe(({ status }) => {
    if (status === 'signedIn') return;
    unsubscribeFromSession();
    unsubscribeFromNetwork();
    runningController = null;
    stopController();
  });
}

/** Replaces the event connection of an unmounted tree until the call ends or a tree mounts. */
export function openCallConnection(controller: CallController, transport: ServerTransport): void {
  const sessionState = useSessionStore.getState();
  if (sessionState.status !== 'signedIn' || !controller.isInCall()) return;
  const disconnect = keepEventConnection(transport, sessionState.session.token, {
    onEvent(event) {
      if (event.type === 'ready') controller.syncLiveCalls();
      if (event.type === 'call_changed') controller.syncCall(event.callId);
    },
  });
  const unsubscribe = controller.store.subscribe(({ call }) => {
    if (!call || call.end) closeCallConnection?.();
  });
  closeCallConnection = () => {
    closeCallConnection = null;
    unsubscribe();
    disconnect();
  };
}

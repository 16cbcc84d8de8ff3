import { useSessionStore } from '../auth/sessionStore';
import type { CallController } from './CallController';

// Kept outside React, because Android unmounts the tree when it destroys the activity, as on removal
// from the recent apps. The call must continue.
let runningController: CallController | null = null;

export function getRunningController(): CallController | null {
  return runningController;
}

/** Starts `controller` and stops it at sign-out. One that is already running only catches up. */
export function runControllerUntilSignOut(controller: CallController): void {
  if (controller === runningController) {
    controller.syncLiveCalls();
    return;
  }
  runningController = controller;
  const stopController = controller.start();
  const unsubscribe = useSessionStore.subscribe(({ status }) => {
    if (status === 'signedIn') return;
    unsubscribe();
    runningController = null;
    stopController();
  });
}

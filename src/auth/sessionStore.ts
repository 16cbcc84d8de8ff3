import { create } from 'zustand';

import { eraseAccountStorage, loadAccountStores } from '../lib/accountStore';
import type { Services } from '../services/services';
import type { Session, TokenStorage } from '../services/tokenStorage';

/** Why a session ended, when the owner did not sign out. */
type EndReason = 'expired' | 'accountDeleted';

type SessionState =
  | { status: 'restoring' }
  /** The keychain could not be read. That is not a sign-out, so nothing is erased. */
  | { status: 'unreadable' }
  | { status: 'signedOut'; endReason?: EndReason }
  | { status: 'signedIn'; session: Session };

export const useSessionStore = create<SessionState>(() => ({ status: 'restoring' }));

function setSessionState(state: SessionState) {
  useSessionStore.setState(state, true);
}

export function showSignIn(): void {
  setSessionState({ status: 'signedOut' });
}

async function activateSession(session: Session) {
  await loadAccountStores(session.userId);
  setSessionState({ status: 'signedIn', session });
}

export async function restoreSession(tokenStorage: TokenStorage): Promise<void> {
  // Android mounts the app again in the same JavaScript runtime when it recreates the activity.
  if (useSessionStore.getState().status === 'signedIn') {
    return;
  }
  try {
    const session = await tokenStorage.readSession();
    if (session) {
      await activateSession(session);
    } else {
      showSignIn();
    }
  } catch {
    setSessionState({ status: 'unreadable' });
  }
}

export async function startSession(tokenStorage: TokenStorage, session: Session): Promise<void> {
  await tokenStorage.writeSession(session);
  await activateSession(session);
}

/** Returns to Sign in after a 401. The account's outbox stays on the phone for its next session. */
export async function expireSession(services: Services, session: Session): Promise<void> {
  const state = useSessionStore.getState();
  // A late response can belong to a session that has already ended.
  if (state.status !== 'signedIn' || state.session !== session) {
    return;
  }
  setSessionState({ status: 'signedOut', endReason: 'expired' });
  await Promise.all([
    loadAccountStores(null),
    services.tokenStorage.deleteSession(),
    services.push.clearNotifications(),
  ]);
}

/** Returns to Sign in and removes everything of the account from the phone. */
export async function endSession(
  services: Services,
  userId: string,
  endReason?: EndReason,
): Promise<void> {
  setSessionState({ status: 'signedOut', endReason });
  await loadAccountStores(null);
  await Promise.all([
    services.tokenStorage.deleteSession(),
    eraseAccountStorage(userId),
    services.files.deleteAccountFiles(userId),
    services.push.clearNotifications(),
  ]);
}

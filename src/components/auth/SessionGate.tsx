import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type PropsWithChildren } from 'react';

import { SignedInProvider, SignedOutProvider } from '../../auth/SessionProviders';
import { restoreSession, showSignIn, useSessionStore } from '../../auth/sessionStore';
import { useServices } from '../../services/useServices';
import { useAppFonts } from '../../theme';
import { AccountGate } from '../account/AccountGate';
import { Button, ErrorState, Screen } from '../ui';

/** Holds the splash screen until the stored session is read, then provides that session. */
export function SessionGate({ children }: PropsWithChildren) {
  const { tokenStorage } = useServices();
  const state = useSessionStore();
  const isReady = useAppFonts() && state.status !== 'restoring';

  useEffect(() => {
    restoreSession(tokenStorage);
  }, [tokenStorage]);

  useEffect(() => {
    if (isReady) {
      SplashScreen.hide();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  switch (state.status) {
    case 'signedOut':
      return <SignedOutProvider>{children}</SignedOutProvider>;
    case 'signedIn':
      return (
        <SignedInProvider key={state.session.token} session={state.session}>
          <AccountGate session={state.session}>{children}</AccountGate>
        </SignedInProvider>
      );
    case 'unreadable':
      return (
        <Screen>
          <ErrorState
            icon="lock-closed"
            title="Couldn’t open your account"
            message="Unlock your phone, then try again."
            onRetry={() => restoreSession(tokenStorage)}
          >
            <Button variant="text" label="Sign in again" onPress={showSignIn} />
          </ErrorState>
        </Screen>
      );
  }
}

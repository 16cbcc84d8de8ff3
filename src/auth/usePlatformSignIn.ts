import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';

import { getData } from '../api/client';
import { useApi } from '../api/useApi';
import type { IdentityProvider, SignInProviders } from '../services/identity';
import { useServices } from '../services/useServices';
import { startSession } from './sessionStore';

/** Signs in with a provider. Linking it to an existing account continues with an e-mail code. */
export function usePlatformSignIn(settings: SignInProviders) {
  const api = useApi();
  const navigation = useNavigation();
  const { identity, tokenStorage } = useServices();

  return useMutation({
    async mutationFn(provider: IdentityProvider) {
      const { nonce } = await getData(api.POST('/auth/nonce'));
      const credential = await identity.requestCredential(provider, nonce, settings);
      if (credential === null) {
        return;
      }

      const result = await getData(
        api.POST('/auth/platform', { body: { provider, ...credential } }),
      );
      if (result.status === 'signed_in') {
        await startSession(tokenStorage, { token: result.token, userId: result.userId });
      } else if (result.email) {
        navigation.navigate('CodeEntry', { email: result.email, linkToken: result.linkToken });
      } else {
        navigation.navigate('EmailEntry', { linkToken: result.linkToken });
      }
    },
  });
}

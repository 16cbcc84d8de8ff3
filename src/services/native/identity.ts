import * as AppleAuthentication from 'expo-apple-authentication';
import { AuthRequest, exchangeCodeAsync, Prompt } from 'expo-auth-session';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import type {
  IdentityCredential,
  IdentityProvider,
  IdentityService,
  SignInProviders,
} from '../identity';

const GOOGLE_ENDPOINTS = {
  authorizationEndpoint: 'https://accounts.google.com/o/oauth2/v2/auth',
  tokenEndpoint: 'https://oauth2.googleapis.com/token',
};

function getGoogleClientId({ google }: SignInProviders) {
  return Platform.OS === 'ios' ? google?.iosClientId : google?.androidClientId;
}

async function requestAppleCredential(nonce: string): Promise<IdentityCredential | null> {
  try {
    const requestedScopes = [AppleAuthentication.AppleAuthenticationScope.EMAIL];
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      nonce,
      requestedScopes,
    });
    return identityToken ? { idToken: identityToken, authorizationCode } : null;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ERR_REQUEST_CANCELED') {
      return null;
    }
    throw error;
  }
}

/** Runs the authorization code flow with PKCE, which needs no client secret. */
async function requestGoogleCredential(
  nonce: string,
  settings: SignInProviders,
): Promise<IdentityCredential | null> {
  const clientId = getGoogleClientId(settings);
  if (!clientId) {
    throw new Error(`signInProviders has no Google client ID for ${Platform.OS}`);
  }
  // Both platforms have the same application ID.
  const redirectUri = `${Constants.expoConfig?.android?.package}:/oauthredirect`;
  const request = new AuthRequest({
    clientId,
    redirectUri,
    scopes: ['openid', 'email'],
    prompt: Prompt.SelectAccount,
    extraParams: { nonce },
  });

  const result = await request.promptAsync(GOOGLE_ENDPOINTS);
  if (result.type === 'error' && result.error?.code !== 'access_denied') {
    throw result.error;
  }
  if (result.type !== 'success') {
    return null;
  }
  const { idToken } = await exchangeCodeAsync(
    {
      clientId,
      redirectUri,
      code: result.params.code ?? '',
      extraParams: { code_verifier: request.codeVerifier ?? '' },
    },
    GOOGLE_ENDPOINTS,
  );
  return idToken ? { idToken } : null;
}

export const nativeIdentity: IdentityService = {
  listProviders(settings) {
    const providers: IdentityProvider[] = [];
    if (settings.apple && Platform.OS === 'ios') {
      providers.push('apple');
    }
    if (getGoogleClientId(settings)) {
      providers.push('google');
    }
    return providers;
  },

  requestCredential: (provider, nonce, settings) =>
    provider === 'apple' ? requestAppleCredential(nonce) : requestGoogleCredential(nonce, settings),
};

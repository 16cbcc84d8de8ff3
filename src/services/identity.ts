import type { Schemas } from '../api/types';

export type IdentityProvider = 'apple' | 'google';

export type SignInProviders = Schemas['AppConfig']['signInProviders'];

export interface IdentityCredential {
  idToken: string;
  /** Apple only. The server needs it to revoke the grant when the account is deleted. */
  authorizationCode?: string | null;
}

/** Sign in with Apple or Google. */
export interface IdentityService {
  /** Lists the providers that the operator has configured and that work on this phone. */
  listProviders(settings: SignInProviders): IdentityProvider[];
  /** The ID token contains `nonce`. Resolves to null when the owner cancels. */
  requestCredential(
    provider: IdentityProvider,
    nonce: string,
    settings: SignInProviders,
  ): Promise<IdentityCredential | null>;
}

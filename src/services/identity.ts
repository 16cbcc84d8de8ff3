import type { Schemas } from '../api/types';

export type IdentityProvider = 'apple' | 'google';

export type SignInProviders = Schemas['AppConfig']['signInProviders'];

/** Sign in with Apple or Google. */
export interface IdentityService {
  /** Lists the providers that the operator has configured and that work on this phone. */
  listProviders(settings: SignInProviders): IdentityProvider[];
  /** Resolves to an ID token that contains `nonce`, or to null when the owner cancels. */
  requestIdToken(
    provider: IdentityProvider,
    nonce: string,
    settings: SignInProviders,
  ): Promise<string | null>;
}

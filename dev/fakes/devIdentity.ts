import type { IdentityService } from '../../src/services/identity';

export const DEMO_EMAIL = 'sam@example.com';

/**
 * Gets credentials from the dev server's stand-in issuer. `selectEmail` replaces the provider's
 * account picker, and returns null to cancel.
 */
export function createDevIdentityService(
  apiUrl: string,
  selectEmail: () => string | null,
): IdentityService {
  return {
    listProviders: () => ['apple', 'google'],

    async requestCredential(provider, nonce) {
      const email = selectEmail();
      if (email === null) {
        return null;
      }
      const response = await fetch(`${apiUrl}/dev/identity/tokens`, {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify({ provider, nonce, email }),
      });
      return response.json();
    },
  };
}

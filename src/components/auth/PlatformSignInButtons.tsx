import { usePlatformSignIn } from '../../auth/usePlatformSignIn';
import type { SignInProviders } from '../../services/identity';
import { useServices } from '../../services/useServices';
import { showRequestError } from '../system/showRequestError';
import { Button } from '../ui';

const BUTTONS = {
  apple: { variant: 'inverse', icon: 'logo-apple', label: 'Continue with Apple' },
  google: { variant: 'outline', icon: 'logo-google', label: 'Continue with Google' },
} as const;

export function PlatformSignInButtons({ settings }: { settings: SignInProviders }) {
  const { identity } = useServices();
  const signIn = usePlatformSignIn(settings);
  const pendingProvider = signIn.isPending ? signIn.variables : null;

  return identity
    .listProviders(settings)
    .map((provider) => (
      <Button
        key={provider}
        {...BUTTONS[provider]}
        isLoading={provider === pendingProvider}
        isDisabled={signIn.isPending && provider !== pendingProvider}
        onPress={() => signIn.mutate(provider, { onError: showRequestError })}
      />
    ));
}

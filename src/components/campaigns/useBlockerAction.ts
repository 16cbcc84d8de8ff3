import { useNavigation } from '@react-navigation/native';

import { useOutboundGuard } from '../../account/useOutboundGuard';
import type { SendBlocker, WaitReason } from '../../campaigns/models';
import type { Action } from '../ui';

/** The link to the screen on which the owner can remove `blocker`, if there is one. */
export function useBlockerAction(
  blocker: SendBlocker | WaitReason | null | undefined,
): Action | undefined {
  const navigation = useNavigation();
  const guardOutbound = useOutboundGuard();
  switch (blocker) {
    case 'registration_not_approved':
      return { label: 'View registration', onPress: () => navigation.navigate('Registration') };
    case 'subscription_required':
      return {
        label: 'Renew subscription',
        onPress: () => guardOutbound(() => navigation.navigate('Subscription')),
      };
    default:
      return undefined;
  }
}

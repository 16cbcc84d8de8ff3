import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

import { useAccount } from './useAccount';

/** Returns a function that runs `action`, or opens the paywall when the subscription is expired. */
export function useOutboundGuard(): (action: () => void) => void {
  const navigation = useNavigation();
  const isExpired = useAccount().subscription.state === 'expired';
  return useCallback(
    (action) => (isExpired ? navigation.navigate('Paywall') : action()),
    [isExpired, navigation],
  );
}

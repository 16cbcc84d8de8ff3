import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useAppStage } from './appStage';
import { ACCOUNT_QUERY_KEY, type Account } from './useAccount';

/** Opens "Your number is ready" above the tabs when onboarding ends with an active number. */
export function useOpenNumberReady(): void {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const stage = useAppStage();
  const previousStage = useRef(stage);

  useEffect(() => {
    const account = queryClient.getQueryData<Account>(ACCOUNT_QUERY_KEY);
    if (previousStage.current === 'onboarding' && account?.phoneNumber?.status === 'active') {
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'NumberReady' }] });
    }
    previousStage.current = stage;
  }, [navigation, queryClient, stage]);
}

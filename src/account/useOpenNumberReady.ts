import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { useAppStage } from './appStage';

/** Opens "Your number is ready" above the tabs when onboarding ends. */
export function useOpenNumberReady(): void {
  const navigation = useNavigation();
  const stage = useAppStage();
  const previousStage = useRef(stage);

  useEffect(() => {
    if (previousStage.current === 'onboarding' && stage === 'main') {
      navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, { name: 'NumberReady' }] });
    }
    previousStage.current = stage;
  }, [navigation, stage]);
}

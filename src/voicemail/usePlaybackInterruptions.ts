import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useActiveCall } from '../calling/useCall';
import { pausePlayback, stopPlayback } from './playback';

/** Pauses playback when its controls leave the screen, and stops it for a call and at sign-out. */
export function usePlaybackInterruptions(): void {
  const navigation = useNavigation();
  const callPhase = useActiveCall()?.phase;

  useEffect(() => navigation.addListener('state', pausePlayback), [navigation]);

  useEffect(() => {
    // The system would otherwise resume the clip aloud when the app is next opened.
    const subscription = AppState.addEventListener('change', pausePlayback);
    return () => subscription.remove();
  }, []);

  // The cleanup runs when a call starts or is answered, and at sign-out.
  useEffect(() => stopPlayback, [callPhase]);
}

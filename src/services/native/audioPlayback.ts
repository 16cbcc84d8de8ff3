import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

import type { AudioPlaybackService } from '../audioPlayback';

const PROGRESS_INTERVAL_MS = 100;

export const nativeAudioPlayback: AudioPlaybackService = {
  selectOutput(output) {
    const usesEarpiece = output === 'earpiece';
    return setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
      // iOS reaches the earpiece only in recording mode, and plays very quietly in it otherwise.
      allowsRecording: usesEarpiece,
      shouldRouteThroughEarpiece: usesEarpiece,
    });
  },

  createPlayer({ uri, headers }, { onProgress, onEnd, onError }) {
    const player = createAudioPlayer({ uri, headers }, { updateInterval: PROGRESS_INTERVAL_MS });
    const subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) {
        onError(new Error(status.error));
      } else if (status.didJustFinish) {
        onEnd();
      } else {
        // While buffering, iOS reports `playing` as false and Android reports `paused` as true.
        onProgress({
          isPlaying: status.playing || !player.paused,
          positionSec: status.currentTime,
        });
      }
    });

    return {
      play: () => player.play(),
      pause: () => player.pause(),
      seekTo: (positionSec) => player.seekTo(positionSec, 0, 0),
      setRate: (rate) => player.setPlaybackRate(rate, 'high'),
      release() {
        subscription.remove();
        player.remove();
        player.release();
      },
    };
  },
};

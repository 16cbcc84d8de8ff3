import { useServices } from '../services/useServices';
import {
  DEFAULT_PLAYBACK_OPTIONS,
  pausePlayback,
  playClip,
  seekClip,
  usePlaybackStore,
  type AudioClip,
} from './playback';

/** Returns the playback state and controls of `clip`. Only the loaded clip's users re-render. */
export function useAudioClip(clip: AudioClip) {
  const { audioPlayback } = useServices();
  const isPlaying = usePlaybackStore((state) => state.clipId === clip.id && state.isPlaying);
  const positionSec = usePlaybackStore((state) =>
    state.clipId === clip.id ? state.positionSec : 0,
  );

  return {
    isPlaying,
    positionSec,
    play: (options = DEFAULT_PLAYBACK_OPTIONS) => playClip(audioPlayback, clip, options),
    pause: pausePlayback,
    seekTo: (targetSec: number) => seekClip(audioPlayback, clip, targetSec),
  };
}

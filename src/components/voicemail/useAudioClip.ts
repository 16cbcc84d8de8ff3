import { useIsOnline } from '../../api/connection';
import { useIsInCall } from '../../calling/useCall';
import type { AudioSource } from '../../services/audioPlayback';
import { useServices } from '../../services/useServices';
import {
  DEFAULT_PLAYBACK_OPTIONS,
  pausePlayback,
  playClip,
  seekClip,
  usePlaybackStore,
} from '../../voicemail/playback';
import { showCallInProgressToast } from '../calling/callToasts';
import { showErrorToast, showToast } from '../ui';

function showPlaybackError() {
  showErrorToast('Couldn’t play the recording', {
    message: 'Check your connection and try again.',
  });
}

/** Returns the playback state and controls of the clip `id`. Other clips cause no re-render. */
export function useAudioClip(id: string) {
  const { audioPlayback } = useServices();
  const isInCall = useIsInCall();
  const isOnline = useIsOnline();
  const isPlaying = usePlaybackStore((state) => state.clipId === id && state.isPlaying);
  const positionSec = usePlaybackStore((state) => (state.clipId === id ? state.positionSec : 0));

  /** Returns false, and says why, when `source` cannot be played now. */
  function checkPlayable(source: AudioSource, { output } = DEFAULT_PLAYBACK_OPTIONS): boolean {
    if (isInCall && output) {
      showCallInProgressToast();
      return false;
    }
    if (!isOnline && source.uri.startsWith('http')) {
      showToast('No connection', {
        icon: 'cloud-offline-outline',
        message: 'Reconnect to listen.',
      });
      return false;
    }
    return true;
  }

  function startPlayback(source: AudioSource, options = DEFAULT_PLAYBACK_OPTIONS) {
    if (checkPlayable(source, options)) {
      playClip(audioPlayback, { id, source, onError: showPlaybackError }, options);
    }
  }

  function seekTo(source: AudioSource, targetSec: number) {
    if (checkPlayable(source)) {
      seekClip(audioPlayback, { id, source, onError: showPlaybackError }, targetSec);
    }
  }

  const togglePlayback: typeof startPlayback = isPlaying ? pausePlayback : startPlayback;
  return { isPlaying, positionSec, startPlayback, togglePlayback, seekTo };
}

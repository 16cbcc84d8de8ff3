import { useMediaSource } from '../../auth/useMediaSource';
import { isClipLoaded, type PlaybackOptions } from '../../voicemail/playback';
import { useVoicemailPlaybackOptions } from '../../voicemail/playbackOptions';
import { useSetVoicemailRead } from '../../voicemail/useVoicemails';
import type { VoicemailSummary } from '../../voicemail/voicemailCache';
import { useAudioClip } from './useAudioClip';

/** The playback of one voicemail, shared by its tile and its detail screen. Playing marks it as read. */
export function useVoicemailAudio({ id, audioUrl, durationSec, read }: VoicemailSummary) {
  const source = useMediaSource()(audioUrl);
  const options = useVoicemailPlaybackOptions();
  const setRead = useSetVoicemailRead();
  const clip = useAudioClip(id);

  function togglePlayback() {
    clip.togglePlayback(source, options);
    if (!read && isClipLoaded(id)) {
      setRead.mutate({ id, read: true });
    }
  }

  function changeOptions(changes: Partial<PlaybackOptions>) {
    useVoicemailPlaybackOptions.setState(changes);
    if (clip.isPlaying) {
      clip.startPlayback(source, { ...options, ...changes });
    }
  }

  return {
    isPlaying: clip.isPlaying,
    // `durationSec` is rounded, so the player can run slightly past it.
    positionSec: Math.min(clip.positionSec, durationSec),
    options,
    togglePlayback,
    changeOptions,
    seekTo: (targetSec: number) =>
      clip.seekTo(source, Math.min(Math.max(0, targetSec), durationSec)),
  };
}

import { create } from 'zustand';

import type {
  AudioOutput,
  AudioPlaybackService,
  AudioPlayer,
  AudioSource,
} from '../services/audioPlayback';

export interface AudioClip {
  /** Identifies the audio across screens, also when its signed URL changes. */
  id: string;
  source: AudioSource;
  onError: (error: unknown) => void;
}

export interface PlaybackOptions {
  rate: number;
  /** Null keeps the audio session as it is. */
  output: AudioOutput | null;
}

interface PlaybackState {
  clipId: string | null;
  isPlaying: boolean;
  positionSec: number;
}

interface LoadedClip {
  player: AudioPlayer;
  service: AudioPlaybackService;
  output: PlaybackOptions['output'];
  onError: AudioClip['onError'];
}

export const DEFAULT_PLAYBACK_OPTIONS: PlaybackOptions = { rate: 1, output: 'speaker' };
/** A ringing call has already configured the audio session, which it needs once answered. */
export const IN_CALL_PLAYBACK_OPTIONS: PlaybackOptions = { rate: 1, output: null };

const IDLE_STATE: PlaybackState = { clipId: null, isPlaying: false, positionSec: 0 };

/** The app plays one clip at a time. */
export const usePlaybackStore = create(() => IDLE_STATE);

let loadedClip: LoadedClip | null = null;

export function isClipLoaded(clipId: string): boolean {
  return usePlaybackStore.getState().clipId === clipId;
}

function loadClip(service: AudioPlaybackService, { id, source, onError }: AudioClip): LoadedClip {
  if (loadedClip && isClipLoaded(id)) {
    return loadedClip;
  }
  stopPlayback();
  const player = service.createPlayer(source, {
    onProgress: (progress) => usePlaybackStore.setState(progress),
    onEnd: finishPlayback,
    onError: failPlayback,
  });
  usePlaybackStore.setState({ clipId: id });
  loadedClip = { player, service, output: 'speaker', onError };
  return loadedClip;
}

/** Android otherwise keeps routing the whole phone's audio as it does in a call. */
function releaseEarpiece() {
  if (loadedClip?.output === 'earpiece') {
    loadedClip.output = 'speaker';
    loadedClip.service.selectOutput('speaker').catch(loadedClip.onError);
  }
}

function finishPlayback() {
  releaseEarpiece();
  stopPlayback();
}

function failPlayback(error: unknown) {
  loadedClip?.onError(error);
  finishPlayback();
}

/** Starts or resumes `clip`. For a clip that is playing, it applies `options`. */
export async function playClip(
  service: AudioPlaybackService,
  clip: AudioClip,
  options: PlaybackOptions,
) {
  const startedClip = loadClip(service, clip);
  try {
    if (options.output) {
      await service.selectOutput(options.output);
    }
    // Another clip or a call may have taken over while the output was being selected.
    if (loadedClip === startedClip) {
      startedClip.output = options.output;
      startedClip.player.setRate(options.rate);
      startedClip.player.play();
      usePlaybackStore.setState({ isPlaying: true });
    }
  } catch (error) {
    failPlayback(error);
  }
}

export function seekClip(service: AudioPlaybackService, clip: AudioClip, positionSec: number) {
  loadClip(service, clip).player.seekTo(positionSec).catch(failPlayback);
  usePlaybackStore.setState({ positionSec });
}

/** Keeps the position, so that the clip can resume on any screen. */
export function pausePlayback() {
  if (usePlaybackStore.getState().isPlaying) {
    loadedClip?.player.pause();
    releaseEarpiece();
    usePlaybackStore.setState({ isPlaying: false });
  }
}

/** Unloads the clip without touching the audio session, so it is safe while a call starts. */
export function stopPlayback() {
  loadedClip?.player.release();
  loadedClip = null;
  usePlaybackStore.setState(IDLE_STATE);
}

export interface AudioSource {
  uri: string;
  headers?: Record<string, string>;
}

/** Connected headphones take precedence over either output. */
export type AudioOutput = 'speaker' | 'earpiece';

export interface AudioPlayerListeners {
  /** Also called when the system pauses or resumes the player, as when headphones are unplugged. */
  onProgress: (progress: { isPlaying: boolean; positionSec: number }) => void;
  onEnd: () => void;
  onError: (error: Error) => void;
}

export interface AudioPlayer {
  play(): void;
  pause(): void;
  seekTo(positionSec: number): Promise<void>;
  setRate(rate: number): void;
  /** Stops and frees the player. Unlike `pause`, it leaves the phone's audio session alone. */
  release(): void;
}

export interface AudioPlaybackService {
  /** Configures the phone's audio session for playback. During a call, that would cut the call's audio. */
  selectOutput(output: AudioOutput): Promise<void>;
  createPlayer(source: AudioSource, listeners: AudioPlayerListeners): AudioPlayer;
}

import type {
  AudioOutput,
  AudioPlaybackService,
  AudioPlayer,
  AudioPlayerListeners,
  AudioSource,
} from '../../src/services/audioPlayback';

class FakeAudioPlayer implements AudioPlayer {
  state: 'paused' | 'playing' | 'released' = 'paused';
  positionSec = 0;
  rate = 1;

  constructor(
    readonly source: AudioSource,
    /** A test calls these to report progress, the end or a failure. */
    readonly listeners: AudioPlayerListeners,
  ) {}

  play() {
    this.state = 'playing';
  }

  pause() {
    this.state = 'paused';
  }

  async seekTo(positionSec: number) {
    this.positionSec = positionSec;
  }

  setRate(rate: number) {
    this.rate = rate;
  }

  release() {
    this.state = 'released';
  }
}

export class FakeAudioPlayback implements AudioPlaybackService {
  output: AudioOutput | null = null;
  /** Every player that was created, oldest first. */
  readonly players: FakeAudioPlayer[] = [];

  async selectOutput(output: AudioOutput) {
    this.output = output;
  }

  createPlayer(source: AudioSource, listeners: AudioPlayerListeners) {
    const player = new FakeAudioPlayer(source, listeners);
    this.players.push(player);
    return player;
  }
}

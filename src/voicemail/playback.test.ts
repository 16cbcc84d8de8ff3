import { FakeAudioPlayback } from '../../dev/fakes/FakeAudioPlayback';
import {
  DEFAULT_PLAYBACK_OPTIONS,
  IN_CALL_PLAYBACK_OPTIONS,
  pausePlayback,
  playClip,
  stopPlayback,
  usePlaybackStore,
  type AudioClip,
  type PlaybackOptions,
} from './playback';

const CLIP: AudioClip = { id: 'first', source: { uri: 'first.wav' }, onError: jest.fn() };
const EARPIECE_OPTIONS: PlaybackOptions = { rate: 1, output: 'earpiece' };

let service: FakeAudioPlayback;

beforeEach(() => {
  service = new FakeAudioPlayback();
});

afterEach(stopPlayback);

test('a second clip replaces the first', async () => {
  await playClip(service, CLIP, DEFAULT_PLAYBACK_OPTIONS);

  await playClip(service, { ...CLIP, id: 'second' }, DEFAULT_PLAYBACK_OPTIONS);

  expect(service.players).toMatchObject([{ state: 'released' }, { state: 'playing' }]);
});

test('a paused clip resumes in its player although its URL has changed', async () => {
  await playClip(service, CLIP, DEFAULT_PLAYBACK_OPTIONS);
  pausePlayback();

  await playClip(
    service,
    { ...CLIP, source: { uri: 'first.wav?signature=2' } },
    DEFAULT_PLAYBACK_OPTIONS,
  );

  expect(service.players).toMatchObject([{ state: 'playing' }]);
});

test('a clip that has ended returns to its start', async () => {
  await playClip(service, CLIP, DEFAULT_PLAYBACK_OPTIONS);
  service.players[0]?.listeners.onProgress({ isPlaying: true, positionSec: 9 });

  service.players[0]?.listeners.onEnd();

  expect(usePlaybackStore.getState()).toMatchObject({ isPlaying: false, positionSec: 0 });
});

test('a failed clip reports its error and is unloaded', async () => {
  const error = new Error('source is unreachable');
  await playClip(service, CLIP, DEFAULT_PLAYBACK_OPTIONS);

  service.players[0]?.listeners.onError(error);

  expect(CLIP.onError).toHaveBeenCalledWith(error);
  expect(service.players).toMatchObject([{ state: 'released' }]);
});

test('a clip that is stopped while its output is being selected never plays', async () => {
  const pendingStart = playClip(service, CLIP, DEFAULT_PLAYBACK_OPTIONS);

  stopPlayback();
  await pendingStart;

  expect(service.players).toMatchObject([{ state: 'released' }]);
});

test('a ringing call’s own clip plays without selecting an output', async () => {
  await playClip(service, CLIP, IN_CALL_PLAYBACK_OPTIONS);

  expect(service).toMatchObject({ output: null, players: [{ state: 'playing' }] });
});

test('pausing releases the earpiece', async () => {
  await playClip(service, CLIP, EARPIECE_OPTIONS);

  pausePlayback();

  expect(service.output).toBe('speaker');
});

test('stopping leaves the audio session to a starting call', async () => {
  await playClip(service, CLIP, EARPIECE_OPTIONS);

  stopPlayback();

  expect(service.output).toBe('earpiece');
});

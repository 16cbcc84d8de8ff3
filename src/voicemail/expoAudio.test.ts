import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioRecorder,
  type AudioStatus,
} from 'expo-audio';
import { deactivateKeepAwake } from 'expo-keep-awake';

import { nativeAudioPlayback } from '../services/native/audioPlayback';
import { nativeAudioRecorder } from '../services/native/audioRecorder';
import { DEFAULT_PLAYBACK_OPTIONS, playClip, stopPlayback, usePlaybackStore } from './playback';

const mockPlayer = {
  paused: false as boolean,
  addListener: jest.fn(),
  play: jest.fn(),
  pause: jest.fn(),
  setPlaybackRate: jest.fn(),
  remove: jest.fn(),
  release: jest.fn(),
} satisfies Partial<AudioPlayer>;

const mockRecorder = {
  uri: 'file:///cache/recording.m4a',
  prepareToRecordAsync: jest.fn(),
  record: jest.fn(),
  stop: jest.fn(),
  release: jest.fn(),
} satisfies Partial<AudioRecorder>;

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn(() => mockRecorder) },
  AudioQuality: {},
  IOSOutputFormat: { MPEG4AAC: 'aac ' },
  createAudioPlayer: jest.fn(() => mockPlayer),
  setAudioModeAsync: jest.fn(async () => {}),
}));
jest.mock('expo-keep-awake');

const CLIP = {
  id: 'voicemail-1',
  source: {
    uri: 'https://api.example.com/media/1.wav',
    headers: { Authorization: 'Bearer token' },
  },
  onError: jest.fn(),
};

function getAudioMode() {
  return jest.mocked(setAudioModeAsync).mock.lastCall?.[0];
}

function playVoicemail(options = DEFAULT_PLAYBACK_OPTIONS) {
  return playClip(nativeAudioPlayback, CLIP, options);
}

function emitStatus(status: Partial<AudioStatus>) {
  mockPlayer.addListener.mock.lastCall[1](status);
}

beforeEach(() => {
  mockPlayer.paused = false;
  mockPlayer.addListener.mockReturnValue({ remove: jest.fn() });
  // Each returns the audio mode that is in effect when it is called.
  mockPlayer.play.mockImplementation(getAudioMode);
  mockRecorder.record.mockImplementation(getAudioMode);
});

afterEach(stopPlayback);

test('recording mode is off before a voicemail plays after a greeting was recorded', async () => {
  await (await nativeAudioRecorder.startRecording()).stop();

  await playVoicemail();

  expect(mockRecorder.record).toHaveReturnedWith(
    expect.objectContaining({ allowsRecording: true }),
  );
  expect(mockPlayer.play).toHaveReturnedWith(expect.objectContaining({ allowsRecording: false }));
});

test('a voicemail plays although the phone is in silent mode', async () => {
  await playVoicemail();

  expect(getAudioMode()).toMatchObject({ playsInSilentMode: true });
});

test('the earpiece is selected with the recording mode that iOS requires for it', async () => {
  await playVoicemail({ rate: 1, output: 'earpiece' });

  expect(getAudioMode()).toMatchObject({ shouldRouteThroughEarpiece: true, allowsRecording: true });
});

test('the player sends the session’s header', async () => {
  await playVoicemail();

  expect(createAudioPlayer).toHaveBeenCalledWith(CLIP.source, expect.anything());
});

test('a buffering player still counts as playing', async () => {
  await playVoicemail();

  emitStatus({ playing: false, isBuffering: true, currentTime: 3 });

  expect(usePlaybackStore.getState()).toMatchObject({ isPlaying: true, positionSec: 3 });
});

test('a pause by the system is reported', async () => {
  await playVoicemail();

  mockPlayer.paused = true;
  emitStatus({ playing: false, currentTime: 3 });

  expect(usePlaybackStore.getState().isPlaying).toBe(false);
});

test('a player error reaches the clip', async () => {
  await playVoicemail();

  emitStatus({ error: 'HTTP 404' });

  expect(CLIP.onError).toHaveBeenCalledWith(new Error('HTTP 404'));
});

test('stopping frees the player without the pause that deactivates the audio session', async () => {
  await playVoicemail();

  stopPlayback();

  expect(mockPlayer.release).toHaveBeenCalled();
  expect(mockPlayer.pause).not.toHaveBeenCalled();
});

test('a greeting is recorded as MPEG-4 AAC on both platforms', async () => {
  await nativeAudioRecorder.startRecording();

  expect(mockRecorder.prepareToRecordAsync.mock.lastCall[0]).toMatchObject({
    android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
    ios: { outputFormat: 'aac ' },
  });
});

test('a failed stop still frees the recorder and lets the screen lock', async () => {
  const recording = await nativeAudioRecorder.startRecording();
  mockRecorder.stop.mockRejectedValueOnce(new Error('stop failed'));

  await expect(recording.stop()).rejects.toThrow('stop failed');

  expect(mockRecorder.release).toHaveBeenCalled();
  expect(deactivateKeepAwake).toHaveBeenCalled();
});

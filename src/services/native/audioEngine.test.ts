import { AudioDeviceModule, audioDeviceModuleEvents } from '@livekit/react-native-webrtc';
import * as Calls from 'expo-callkit-telecom';
import { Platform } from 'react-native';

import { configureAudioEngine } from './audioEngine';

const mockAudioSession = { isActive: false };

jest.mock('@livekit/react-native-webrtc', () => ({
  AudioDeviceModule: { setEngineAvailability: jest.fn() },
  audioDeviceModuleEvents: { setupListeners: jest.fn() },
  AudioEngineAvailability: { default: 'default', none: 'none' },
}));
jest.mock('expo-callkit-telecom', () => ({
  getAudioSession: () => mockAudioSession,
  addAudioSessionActivatedListener: jest.fn(),
  addAudioSessionDeactivatedListener: jest.fn(),
}));

const AUDIO_SESSION_EVENT = {
  calls: [],
  meta: { flushed: false, timestamp: '2027-03-09T22:41:00Z' },
};

const calls = jest.mocked(Calls);

function launchApp({ isActive }: Pick<Calls.AudioSession, 'isActive'>) {
  mockAudioSession.isActive = isActive;
  configureAudioEngine();
}

test('the engine callbacks get their listeners', () => {
  launchApp({ isActive: false });

  expect(audioDeviceModuleEvents.setupListeners).toHaveBeenCalled();
});

test('the engine is unavailable until CallKit activates the audio session', () => {
  launchApp({ isActive: false });

  mockAudioSession.isActive = true;
  calls.addAudioSessionActivatedListener.mock.lastCall?.[0](AUDIO_SESSION_EVENT);

  expect(jest.mocked(AudioDeviceModule.setEngineAvailability).mock.calls).toEqual([
    ['none'],
    ['default'],
  ]);
});

test('the engine is unavailable after CallKit deactivates the audio session', () => {
  launchApp({ isActive: true });

  mockAudioSession.isActive = false;
  calls.addAudioSessionDeactivatedListener.mock.lastCall?.[0](AUDIO_SESSION_EVENT);

  expect(AudioDeviceModule.setEngineAvailability).toHaveBeenLastCalledWith('none');
});

test('Android has no engine to configure', () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');

  launchApp({ isActive: false });

  expect(AudioDeviceModule.setEngineAvailability).not.toHaveBeenCalled();
  platform.restore();
});

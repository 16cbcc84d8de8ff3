import {
  AudioDeviceModule,
  audioDeviceModuleEvents,
  AudioEngineAvailability,
} from '@livekit/react-native-webrtc';
import * as Calls from 'expo-callkit-telecom';
import { Platform } from 'react-native';

/** Reads the current state, because events that were queued during the launch can be out of order. */
async function syncEngineAvailability() {
  await AudioDeviceModule.setEngineAvailability(
    Calls.getAudioSession().isActive
      ? AudioEngineAvailability.default
      : AudioEngineAvailability.none,
  );
}

/**
 * Lets WebRTC's iOS audio engine run only while CallKit has activated the audio session. An answered
 * call connects before that, and iOS refuses an earlier start on a locked phone. Call it once.
 */
export function configureAudioEngine(): void {
  if (Platform.OS !== 'ios') return;

  // Without this, each step of starting or stopping the engine blocks for 2 s on JavaScript.
  audioDeviceModuleEvents.setupListeners();
  Calls.addAudioSessionActivatedListener(syncEngineAvailability);
  Calls.addAudioSessionDeactivatedListener(syncEngineAvailability);
  syncEngineAvailability();
}

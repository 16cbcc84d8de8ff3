import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  setAudioModeAsync,
  type RecordingOptions,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { AudioRecorderService } from '../audioRecorder';

const KEEP_AWAKE_TAG = 'audio-recorder';

const MPEG4_AAC_OPTIONS: RecordingOptions = {
  extension: '.m4a',
  sampleRate: 44_100,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
  ios: { outputFormat: IOSOutputFormat.MPEG4AAC, audioQuality: AudioQuality.HIGH },
  web: {},
};

export const nativeAudioRecorder: AudioRecorderService = {
  async startRecording() {
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
      allowsRecording: true,
    });
    const recorder = new AudioModule.AudioRecorder(MPEG4_AAC_OPTIONS);
    await recorder.prepareToRecordAsync(MPEG4_AAC_OPTIONS);
    // The screen's automatic lock would end the recording.
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
    recorder.record();

    return {
      getProgress() {
        const { durationMillis, metering = -Infinity } = recorder.getStatus();
        return { durationSec: durationMillis / 1000, level: metering };
      },
      async stop() {
        try {
          await recorder.stop();
          if (!recorder.uri) {
            throw new Error('recorder.uri is null after stop');
          }
          return recorder.uri;
        } finally {
          recorder.release();
          await deactivateKeepAwake(KEEP_AWAKE_TAG);
        }
      },
    };
  },
};

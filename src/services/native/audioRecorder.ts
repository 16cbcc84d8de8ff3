import {
  AudioModule,
  AudioQuality,
  IOSOutputFormat,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type RecordingOptions,
} from 'expo-audio';

import type { AudioRecorderService } from '../audioRecorder';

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
    if (!(await requestRecordingPermissionsAsync()).granted) {
      return null;
    }
    await setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'doNotMix',
      allowsRecording: true,
    });
    const recorder = new AudioModule.AudioRecorder(MPEG4_AAC_OPTIONS);
    await recorder.prepareToRecordAsync(MPEG4_AAC_OPTIONS);
    recorder.record();

    return {
      getLevel: () => recorder.getStatus().metering ?? -Infinity,
      async stop() {
        try {
          await recorder.stop();
          if (!recorder.uri) {
            throw new Error('recorder.uri is null after stop');
          }
          return recorder.uri;
        } finally {
          recorder.release();
        }
      },
    };
  },
};

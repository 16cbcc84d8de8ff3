import type { ActiveRecording, AudioRecorderService } from '../../src/services/audioRecorder';

export const FAKE_RECORDING_URI = 'file:///cache/recording.m4a';

export class FakeAudioRecorder implements AudioRecorderService {
  durationSec = 0;
  isRecording = false;

  async startRecording(): Promise<ActiveRecording> {
    this.isRecording = true;
    return {
      getProgress: () => ({ durationSec: this.durationSec, level: -20 }),
      stop: async () => {
        this.isRecording = false;
        return FAKE_RECORDING_URI;
      },
    };
  }
}

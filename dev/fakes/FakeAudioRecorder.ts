import type { ActiveRecording, AudioRecorderService } from '../../src/services/audioRecorder';

export const FAKE_RECORDING_URI = 'file:///cache/recording.m4a';

export class FakeAudioRecorder implements AudioRecorderService {
  isPermissionGranted = true;
  isRecording = false;

  async startRecording(): Promise<ActiveRecording | null> {
    if (!this.isPermissionGranted) {
      return null;
    }
    this.isRecording = true;
    return {
      getLevel: () => -20,
      stop: async () => {
        this.isRecording = false;
        return FAKE_RECORDING_URI;
      },
    };
  }
}

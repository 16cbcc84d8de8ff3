export interface ActiveRecording {
  /** `level` is the current input level in dBFS: 0 at full scale, negative below it. */
  getProgress(): { durationSec: number; level: number };
  /** Releases the microphone, and resolves to the URI of an MPEG-4 AAC or WAV file. */
  stop(): Promise<string>;
}

export interface AudioRecorderService {
  /** Requires the microphone permission. */
  startRecording(): Promise<ActiveRecording>;
}

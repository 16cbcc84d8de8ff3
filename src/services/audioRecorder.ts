export interface ActiveRecording {
  /** The current input level in dBFS: 0 at full scale, negative below it. */
  getLevel(): number;
  /** Releases the microphone, and resolves to the URI of an MPEG-4 AAC or WAV file. */
  stop(): Promise<string>;
}

export interface AudioRecorderService {
  /** Resolves to null when the microphone permission is denied. */
  startRecording(): Promise<ActiveRecording | null>;
}

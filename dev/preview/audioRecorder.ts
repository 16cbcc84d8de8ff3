import encodeWav from 'audiobuffer-to-wav';

import type { AudioRecorderService } from '../../src/services/audioRecorder';

const SAMPLE_RATE = 16_000;

function measureLevel(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(Math.hypot(...samples) / Math.sqrt(samples.length));
}

/** A browser records WebM with Opus, which the server does not accept, so this converts it to WAV. */
export const previewAudioRecorder: AudioRecorderService = {
  async startRecording() {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true });
    const context = new AudioContext({ sampleRate: SAMPLE_RATE });
    const analyser = context.createAnalyser();
    context.createMediaStreamSource(stream).connect(analyser);
    const recorder = new MediaRecorder(stream);
    const recordedBlob = new Promise<Blob>((resolve) => {
      recorder.ondataavailable = (event) => resolve(event.data);
    });
    recorder.start();

    return {
      getProgress: () => ({ durationSec: context.currentTime, level: measureLevel(analyser) }),
      async stop() {
        recorder.stop();
        stream.getTracks().forEach((track) => track.stop());
        await context.close();
        const audio = await context.decodeAudioData(await (await recordedBlob).arrayBuffer());
        return URL.createObjectURL(new Blob([encodeWav(audio)], { type: 'audio/wav' }));
      },
    };
  },
};

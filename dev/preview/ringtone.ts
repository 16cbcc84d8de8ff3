const NOTE_FREQUENCIES_HZ = [1319, 1047, 1319, 1047];
const NOTE_INTERVAL_SEC = 0.18;
const NOTE_DURATION_SEC = 0.7;
const REPEAT_INTERVAL_MS = 2400;

let playback: { context: AudioContext; timer: ReturnType<typeof setInterval> } | null = null;

function playChime(context: AudioContext) {
  NOTE_FREQUENCIES_HZ.forEach((frequency, index) => {
    const startTime = context.currentTime + index * NOTE_INTERVAL_SEC;
    const envelope = new GainNode(context);
    envelope.gain.setValueAtTime(0.08, startTime);
    envelope.gain.exponentialRampToValueAtTime(0.001, startTime + NOTE_DURATION_SEC);
    const oscillator = new OscillatorNode(context, { frequency });
    oscillator.connect(envelope).connect(context.destination);
    oscillator.start(startTime);
    oscillator.stop(startTime + NOTE_DURATION_SEC);
  });
}

/** Replaces the phone's ringtone with a chime, and sets `data-ringing` for browser tests. */
export function setRingtonePlaying(isPlaying: boolean) {
  document.documentElement.toggleAttribute('data-ringing', isPlaying);
  if (isPlaying && !playback) {
    const context = new AudioContext();
    playChime(context);
    playback = { context, timer: setInterval(() => playChime(context), REPEAT_INTERVAL_MS) };
  } else if (!isPlaying && playback) {
    clearInterval(playback.timer);
    playback.context.close();
    playback = null;
  }
}

// Tones in WAV files of 16-bit mono PCM at 8 kHz.

const SAMPLE_RATE = 8000;
const BYTES_PER_SECOND = SAMPLE_RATE * 2;
const HEADER_SIZE = 44;
/** The fields of a `fmt ` chunk for this format, with the chunk's size. */
const FORMAT_CHUNK = Buffer.from('1000000001000100401f0000803e000002001000', 'hex');

export function buildToneWav(frequencyHz: number, durationSeconds: number): Buffer {
  const wav = Buffer.alloc(HEADER_SIZE + durationSeconds * BYTES_PER_SECOND);
  wav.write('RIFF', 0);
  wav.writeUInt32LE(wav.length - 8, 4);
  wav.write('WAVEfmt ', 8);
  FORMAT_CHUNK.copy(wav, 16);
  wav.write('data', 36);
  wav.writeUInt32LE(wav.length - HEADER_SIZE, 40);
  for (let index = 0; index < durationSeconds * SAMPLE_RATE; index += 1) {
    const sample = 10_000 * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE);
    wav.writeInt16LE(Math.round(sample), HEADER_SIZE + index * 2);
  }
  return wav;
}

export function getDurationSeconds(wav: Buffer): number {
  return (wav.length - HEADER_SIZE) / BYTES_PER_SECOND;
}

/** Counts the cycles in the last second, rounded to 20 Hz. */
export function measureFrequency(wav: Buffer): number {
  const samples = wav.subarray(HEADER_SIZE).subarray(-BYTES_PER_SECOND);
  let cycleCount = 0;
  for (let offset = 2; offset + 2 <= samples.length; offset += 2) {
    if (samples.readInt16LE(offset - 2) < 0 && samples.readInt16LE(offset) >= 0) cycleCount += 1;
  }
  return Math.round(cycleCount / 20) * 20;
}

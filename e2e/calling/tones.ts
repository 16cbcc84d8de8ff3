import type { Page } from '@playwright/test';

import { expect } from '../support/fixtures';
import type { Simulator } from '../support/Simulator';

const SILENCE_THRESHOLD_DB = -70;
const FREQUENCY_RESOLUTION_HZ = 20;

/** Makes the microphone of every page that `page` loads produce a sine tone. */
export async function replaceMicrophone(page: Page, frequencyHz: number) {
  await page.addInitScript((frequency) => {
    MediaDevices.prototype.getUserMedia = async () => {
      const context = new AudioContext();
      const oscillator = new OscillatorNode(context, { frequency });
      const destination = context.createMediaStreamDestination();
      oscillator.connect(new GainNode(context, { gain: 0.3 })).connect(destination);
      oscillator.start();
      return destination.stream;
    };
  }, frequencyHz);
}

/** Makes `page` the microphone and speaker of the customer's call `id`. */
export async function attachCustomerAudio(page: Page, simulator: Simulator, id: string) {
  const connection = await page.evaluateHandle(async () => {
    const peer = new RTCPeerConnection();
    const microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
    microphone.getTracks().forEach((track) => peer.addTrack(track));
    peer.ontrack = ({ track }) => {
      const properties = { id: 'call-audio', autoplay: true, srcObject: new MediaStream([track]) };
      document.body.append(Object.assign(new Audio(), properties));
    };
    await peer.setLocalDescription();
    return peer;
  });
  const offer = await connection.evaluate((peer) => peer.localDescription?.sdp);
  const { answer } = await simulator.sendRequest<{ answer: string }>('POST', `/calls/${id}/audio`, {
    offer,
  });
  await connection.evaluate(
    (peer, sdp) => peer.setRemoteDescription({ type: 'answer', sdp }),
    answer,
  );
}

/** Returns the dominant frequency of the call audio that `page` plays, or null for silence. */
async function measureFrequency(page: Page): Promise<number | null> {
  const peak = await page.locator('#call-audio').evaluate(async (audio: HTMLAudioElement) => {
    const context = new AudioContext();
    const analyser = new AnalyserNode(context, { fftSize: 16384, smoothingTimeConstant: 0 });
    context.createMediaStreamSource(audio.srcObject as MediaStream).connect(analyser);
    while (context.currentTime < analyser.fftSize / context.sampleRate) {
      await new Promise(requestAnimationFrame);
    }
    const levels = new Float32Array(analyser.frequencyBinCount);
    analyser.getFloatFrequencyData(levels);
    const levelDb = Math.max(...levels);
    const frequencyHz = (levels.indexOf(levelDb) * context.sampleRate) / analyser.fftSize;
    await context.close();
    return { levelDb, frequencyHz };
  });
  if (peak.levelDb < SILENCE_THRESHOLD_DB) return null;
  return Math.round(peak.frequencyHz / FREQUENCY_RESOLUTION_HZ) * FREQUENCY_RESOLUTION_HZ;
}

/** Polls the frequency that `page` plays, rounded to 20 Hz. Silence is null. */
export function expectFrequency(page: Page) {
  return expect.poll(() => measureFrequency(page), { intervals: [50] });
}

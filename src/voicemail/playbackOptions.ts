import { create } from 'zustand';

import { DEFAULT_PLAYBACK_OPTIONS } from './playback';

const PLAYBACK_RATES = [1, 1.5, 2, 0.75];

/** The speed and output of every voicemail, until the app restarts. */
export const useVoicemailPlaybackOptions = create(() => DEFAULT_PLAYBACK_OPTIONS);

export function getNextRate(rate: number): number {
  return PLAYBACK_RATES[PLAYBACK_RATES.indexOf(rate) + 1] ?? DEFAULT_PLAYBACK_OPTIONS.rate;
}

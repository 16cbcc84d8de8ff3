import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useIsInCall } from '../calling/useCall';
import type { ActiveRecording } from '../services/audioRecorder';
import { useServices } from '../services/useServices';
import { stopPlayback } from './playback';

const MAX_RECORDING_SECONDS = 60;

const SAMPLE_INTERVAL_MS = 100;
/** The level, in dBFS, that is drawn as silence. */
const SILENCE_LEVEL = -55;

interface RecorderState {
  status: 'idle' | 'recording' | 'recorded';
  durationSec: number;
  /** From 0 to 1, one per sample interval. */
  levels: number[];
  /** Set in the status `recorded`. */
  uri?: string;
}

const IDLE_STATE: RecorderState = { status: 'idle', durationSec: 0, levels: [] };

export type GreetingRecorder = ReturnType<typeof useGreetingRecorder>;

/** Records until `stopRecording`, the time limit, a call or the app's move to the background. */
export function useGreetingRecorder(onError: (error: unknown) => void) {
  const { audioRecorder } = useServices();
  const isInCall = useIsInCall();
  const [state, setState] = useState(IDLE_STATE);
  const stopController = useRef<AbortController>(null);
  const updateState = (changes: Partial<RecorderState>) =>
    setState((previous) => ({ ...previous, ...changes }));
  const stopRecording = useCallback(() => stopController.current?.abort(), []);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'background') {
        stopRecording();
      }
    });
    return () => subscription.remove();
  }, [stopRecording]);

  // The cleanup runs when a call starts and when the screen closes.
  useEffect(() => stopRecording, [stopRecording, isInCall]);

  async function sampleUntilStopped(recording: ActiveRecording, signal: AbortSignal) {
    const levels: number[] = [];
    while (!signal.aborted) {
      const { durationSec, level } = recording.getProgress();
      levels.push(Math.max(0, 1 - level / SILENCE_LEVEL));
      updateState({ durationSec, levels: [...levels] });
      if (durationSec >= MAX_RECORDING_SECONDS) {
        return;
      }
      await new Promise((resolve) => setTimeout(resolve, SAMPLE_INTERVAL_MS));
    }
  }

  async function startRecording() {
    // A second tap can arrive while the first still awaits the microphone permission.
    if (stopController.current) {
      return;
    }
    stopController.current = new AbortController();
    const { signal } = stopController.current;
    stopPlayback();
    setState({ ...IDLE_STATE, status: 'recording' });
    try {
      const recording = await audioRecorder.startRecording();
      await sampleUntilStopped(recording, signal);
      updateState({ status: 'recorded', uri: await recording.stop() });
    } catch (error) {
      setState(IDLE_STATE);
      onError(error);
    } finally {
      stopController.current = null;
    }
  }

  return { ...state, startRecording, stopRecording, discardRecording: () => setState(IDLE_STATE) };
}

import type { VoiceDraft } from '@Services/Api/ApiClient';
import { getAvailableApi } from '@Services/Api/getAvailableApi';
import type { Recording } from '@Services/AudioRecorder/AudioRecorder';
import type { ReadonlyStore } from '@Stores/Database/storeTypes';
import type { StoreDependencies } from '@Stores/storeDependencies';
import { createStore } from 'zustand/vanilla';

export const MAX_RECORDING_MS = 30_000;

type VoiceCaptureState =
  { phase: 'idle' } | { phase: 'recording'; recording: Recording } | { phase: 'processing' };

export interface VoiceCaptureStore extends ReadonlyStore<VoiceCaptureState> {
  /**
   * Records until `stop` or `MAX_RECORDING_MS`, then resolves to the server's draft. Resolves to
   * null after `cancel`, when the app is left, and when a capture is already in progress.
   * The audio is deleted on every path.
   */
  capture(): Promise<VoiceDraft | null>;
  stop(): void;
  cancel(): void;
}

export function createVoiceCaptureStore({ services, clock }: StoreDependencies): VoiceCaptureStore {
  const { setState, ...store } = createStore<VoiceCaptureState>(() => ({ phase: 'idle' }));
  let activeCapture: AbortController | null = null;
  let stopRecording: (() => void) | undefined;

  function cancel(): void {
    activeCapture?.abort();
    stopRecording?.();
  }

  function waitUntilStopped(): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, MAX_RECORDING_MS);
      stopRecording = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  async function recordAndParse(signal: AbortSignal): Promise<VoiceDraft | null> {
    const recording = await services.audioRecorder.start(MAX_RECORDING_MS);
    try {
      if (!signal.aborted) {
        setState({ phase: 'recording', recording }, true);
        await waitUntilStopped();
      }
      if (signal.aborted) {
        return null;
      }
      setState({ phase: 'processing' }, true);
      const audio = await recording.stop();
      return await getAvailableApi(services).parseVoiceTask(audio, clock.getState(), signal);
    } finally {
      setState({ phase: 'idle' }, true);
      recording.discard();
    }
  }

  async function capture(): Promise<VoiceDraft | null> {
    if (activeCapture !== null) {
      return null;
    }
    activeCapture = new AbortController();
    const { signal } = activeCapture;
    const unsubscribe = services.lifecycle.onPause(cancel);
    try {
      return await recordAndParse(signal);
    } catch (error) {
      if (signal.aborted) {
        return null;
      }
      throw error;
    } finally {
      unsubscribe();
      activeCapture = null;
    }
  }

  return { ...store, capture, cancel, stop: () => stopRecording?.() };
}

import { MS_PER_SECOND } from '@Domain/Time/units';
import { AudioModule, type RecordingOptions, RecordingPresets } from 'expo-audio';
import { Directory, File, Paths } from 'expo-file-system';

import type { AudioRecorder, Recording } from './AudioRecorder';

/** The directory in the cache to which expo-audio writes recordings on Android. */
const RECORDING_DIRECTORY_NAME = 'Audio';
const SILENCE_DBFS = -50;

const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  extension: '.m4a',
  sampleRate: 16_000,
  numberOfChannels: 1,
  bitRate: 32_000,
  isMeteringEnabled: true,
  android: { outputFormat: 'mpeg4', audioEncoder: 'aac' },
};

function deleteRecordings(): void {
  try {
    const directory = new Directory(Paths.cache, RECORDING_DIRECTORY_NAME);
    if (directory.exists) {
      directory.delete();
    }
  } catch (error) {
    console.warn('Deleting recordings failed', error);
  }
}

async function startRecording(maxDurationMs: number): Promise<Recording> {
  const recorder = new AudioModule.AudioRecorder(RECORDING_OPTIONS);
  let isReleased = false;
  let durationMs = 0;
  const discard = (): void => {
    isReleased = true;
    recorder.release();
    deleteRecordings();
  };

  try {
    // Only this call applies the `android` options; the constructor ignores them.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record({ forDuration: maxDurationMs / MS_PER_SECOND });
  } catch (error) {
    discard();
    throw error;
  }

  return {
    getStatus: () => {
      // The meter can sample once more before it unmounts, and a released recorder throws.
      if (isReleased) {
        return { durationMs, level: 0 };
      }
      const { durationMillis, metering = SILENCE_DBFS } = recorder.getStatus();
      // A recorder that has stopped by itself reports a duration of 0.
      durationMs = Math.max(durationMs, durationMillis);
      return { durationMs, level: Math.max(0, 1 - metering / SILENCE_DBFS) };
    },
    stop: async () => {
      await recorder.stop();
      if (!recorder.uri) {
        throw new Error('recorder.uri is empty after stop');
      }
      // Expo's fetch uploads a File through `bytes()`. It rejects React Native's `{ uri }` parts.
      return new File(recorder.uri);
    },
    discard,
  };
}

export function createDeviceAudioRecorder(): AudioRecorder {
  // A process that was killed while recording has left its file behind.
  deleteRecordings();
  return { start: startRecording };
}

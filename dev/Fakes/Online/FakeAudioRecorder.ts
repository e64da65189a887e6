import { createRandom } from '@dev/createRandom';
import type { AudioRecorder, Recording } from '@Services/AudioRecorder/AudioRecorder';

import type { FakePermissionService } from '../FakePermissionService';

const LEVEL_SEED = 30;
/** A valid WAV file of 16 samples. The development server gives a fixed transcript for it. */
const WAV_BASE64 =
  'UklGRjQAAABXQVZFZm10IBAAAAABAAEAQB8AAEAfAAABAAgAZGF0YRAAAACAgICAgICAgICAgICAgICA';

export class FakeAudioRecorder implements AudioRecorder {
  isRecording = false;
  /** The number of audio files on the device. */
  fileCount = 0;
  /** Makes `start` fail, as it does while another app holds the microphone. */
  startError: Error | null = null;

  constructor(private readonly permissions: FakePermissionService) {}

  start = (): Promise<Recording> => {
    if (!this.permissions.isGranted('microphone')) {
      return Promise.reject(new Error('The microphone permission is not granted'));
    }
    return this.startError ? Promise.reject(this.startError) : Promise.resolve(this.record());
  };

  private record(): Recording {
    const random = createRandom(LEVEL_SEED);
    // The device clock can be frozen, while a recording follows JavaScript's timers.
    const startMs = Date.now();
    this.isRecording = true;
    this.fileCount += 1;

    return {
      getStatus: () => ({ durationMs: Date.now() - startMs, level: random.nextFloat() }),
      stop: () => {
        this.isRecording = false;
        const bytes = Uint8Array.from(atob(WAV_BASE64), (character) => character.charCodeAt(0));
        return Promise.resolve(new Blob([bytes], { type: 'audio/wav' }));
      },
      discard: () => {
        this.isRecording = false;
        this.fileCount -= 1;
      },
    };
  }
}

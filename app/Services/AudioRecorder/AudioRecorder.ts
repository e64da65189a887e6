interface RecordingStatus {
  /** Never decreases. */
  durationMs: number;
  /** The loudness since the previous call, from 0 to 1. */
  level: number;
}

export interface Recording {
  getStatus(): RecordingStatus;
  /** Stops the microphone. The audio is readable until `discard`. */
  stop(): Promise<Blob>;
  /** Stops the microphone and deletes the audio. Every recording ends with this call. */
  discard(): void;
}

export interface AudioRecorder {
  /** Needs the microphone permission. The microphone stops by itself after `maxDurationMs`. */
  start(maxDurationMs: number): Promise<Recording>;
}

import type { TemporaryFile } from '../domain/types';

export interface RecordingProgress {
  elapsedMs: number;
  /** Input level from 0 (silence) to 1. */
  level: number;
}

/** Has no length limit and requests no permission; the caller does both. */
export interface AudioRecorder {
  start(onProgress: (progress: RecordingProgress) => void): Promise<void>;
  /** Ends the recording. The caller moves or removes the returned file. */
  stop(): Promise<TemporaryFile & { durationMs: number }>;
}

import type { Unsubscribe } from './lifecycle';

/** Mono 16-bit PCM. */
export interface AudioClip {
  samples: Int16Array;
  sampleRateHz: number;
}

interface RecordingListener {
  onChunk(chunk: AudioClip): void;
  onError(error: unknown): void;
}

export interface MicrophonePort {
  /** Delivers about ten chunks a second until the returned function is called. Writes no file. */
  record(listener: RecordingListener): Unsubscribe;
}

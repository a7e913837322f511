import type { Unsubscribe } from './lifecycle';

export interface PlaybackListener {
  onProgress(elapsedSeconds: number): void;
  /** `interrupted`: the system paused the playback, for example for a call or an alarm. */
  onEnd(reason: 'finished' | 'interrupted'): void;
  onError(error: unknown): void;
}

export interface EarpieceListener {
  /** Called repeatedly once the system reports the output that it actually uses. */
  onRoute(isEarpiece: boolean): void;
  onError(error: unknown): void;
}

export interface SpeakerPort {
  /**
   * Plays on the media stream. The caller always calls the returned function, also after `onEnd`:
   * it stops the sound for good and deletes the temporary file.
   */
  play(wavBytes: Uint8Array, listener: PlaybackListener): Unsubscribe;
  /** Loops until the returned function is called, which also restores normal routing. */
  playThroughEarpiece(wavBytes: Uint8Array, listener: EarpieceListener): Unsubscribe;
  /** True for any wired, USB or Bluetooth output. */
  isExternalOutputConnected(): boolean;
  /** Called when an output is connected or disconnected, and sometimes without a change. */
  addOutputListener(listener: () => void): Unsubscribe;
  /** True while a phone or internet call rings or is in progress. */
  isCallActive(): boolean;
  /** Android stores one media volume per output. This is the volume of the current output. */
  getMediaVolume(): { index: number; maxIndex: number };
  /** Under Do Not Disturb this can throw, or return without any effect. */
  setMediaVolume(index: number): void;
  /** Has `index` set when the app is closed, which can stop JavaScript first. Null cancels it. */
  setExitVolume(index: number | null): void;
}

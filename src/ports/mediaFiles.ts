/** Reads any file, but writes and deletes only in the app's cache. */
export interface MediaFilesPort {
  readFile(path: string): Promise<Uint8Array>;
  /** Resolves to fewer than `lengthBytes` bytes if the file ends first. */
  readRange(path: string, offsetBytes: number, lengthBytes: number): Promise<Uint8Array>;
  /** Overwrites and, if needed, extends a file. Rejects if `temporaryPath` is outside the cache. */
  writeRange(temporaryPath: string, offsetBytes: number, bytes: Uint8Array): Promise<void>;
  /** Deletes all that `MediaCodecPort` has written, partial output included. */
  deleteEncoderFiles(): Promise<void>;
  /** Deletes the picker's copies, other than `keptPaths`. */
  deletePickedFiles(keptPaths: string[]): Promise<void>;
  /**
   * Deletes the temporary files of every tool, so it may run only at launch. It leaves the picker's
   * copies, which a stored job can still need.
   */
  deleteAllTemporaryFiles(): Promise<void>;
}

export type MediaReader = Pick<MediaFilesPort, 'readFile' | 'readRange'>;

import type { MediaFilesPort } from '../../src/ports/mediaFiles';

/** Files have no content, and the cache is empty. See also nodeMedia.ts. */
export function createFakeMediaFiles(): MediaFilesPort {
  return {
    readFile: async () => new Uint8Array(),
    readRange: async () => new Uint8Array(),
    writeRange: async () => undefined,
    deleteEncoderFiles: async () => undefined,
    deletePickedFiles: async () => undefined,
    deleteAllTemporaryFiles: async () => undefined,
  };
}

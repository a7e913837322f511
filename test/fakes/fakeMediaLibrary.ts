import { createCodedError } from './codedError';
import type { MediaLibraryPort } from '../../src/ports/mediaLibrary';

/** The user cancels the picker. See also nodeMedia.ts. */
export function createFakeMediaLibrary(): MediaLibraryPort {
  return {
    pickMedia: async () => [],
    requestLocationAccess: async () => true,
    hasLocationAccess: async () => true,
    saveToAlbum: (temporaryPath) => Promise.reject(createCodedError('ENOENT', temporaryPath)),
  };
}

import type { MediaLibraryPort } from '../../src/ports/mediaLibrary';

export function createFakeMediaLibrary(): MediaLibraryPort {
  return {};
}

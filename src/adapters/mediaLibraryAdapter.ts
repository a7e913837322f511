import type { MediaLibraryPort } from '../ports/mediaLibrary';

export function createMediaLibraryAdapter(): MediaLibraryPort {
  return {};
}

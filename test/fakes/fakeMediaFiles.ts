import type { MediaFilesPort } from '../../src/ports/mediaFiles';

export function createFakeMediaFiles(): MediaFilesPort {
  return {};
}

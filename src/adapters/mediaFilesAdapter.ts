import type { MediaFilesPort } from '../ports/mediaFiles';

export function createMediaFilesAdapter(): MediaFilesPort {
  return {};
}

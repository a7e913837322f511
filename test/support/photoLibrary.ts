import { getRelativePath } from '../../src/utils/paths';
import { MB } from '../../src/utils/units';
import { createFakeFileSystem } from '../fakes/fakeFileSystem';
import { createFakePhotoPixels } from '../fakes/fakePhotoPixels';
import { createFileEntry, ROOT_PATH } from '../fakes/fileTree';

/**
 * Returns the ports of a phone with `photosByPath`. Each key is a relative path, and each value a
 * `FakePhoto` that may also have the file's `ageDays`, `sizeBytes` and `contentId`.
 */
export function createPhotoLibrary(photosByPath) {
  const entries = Object.entries(photosByPath).map(([path, photo], photoIndex) => {
    const { ageDays, sizeBytes = 2 * MB + photoIndex, contentId = path } = photo;
    return createFileEntry({ path, ageDays, sizeBytes, contentId });
  });
  return {
    fileSystem: createFakeFileSystem(entries),
    photoPixels: createFakePhotoPixels(
      async (path) => photosByPath[getRelativePath(ROOT_PATH, path)],
    ),
  };
}

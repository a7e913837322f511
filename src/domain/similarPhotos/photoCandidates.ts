import type { StorageEntry } from '../../ports/fileSystem';
import { RAW_EXTENSIONS } from '../../utils/fileCategories';
import { memoize } from '../../utils/memoize';
import { getExtension, getRelativePath } from '../../utils/paths';
import { sortInSlices } from '../../utils/sortInSlices';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { createScopeResolver } from '../junk/directoryScope';
import { forEachUnprotectedFile, isSuggestableName } from '../junk/suggestableFiles';
import type { IndexedFile } from '../storage/indexQueries';
import type { IndexedDirectory, StorageIndex } from '../storage/storageIndex';

const PHOTO_NAME_PATTERN = /\.(jpe?g|jpe|jfif|hei[cf]|hif|avif|webp|png)$/i;
/** Matches a file's name or a directory's relative path. */
const NOT_A_PHOTO_PATTERN = /screen[ _-]?(shot|capture)|stickers/i;
/** A Pixel names a pair `PXL_1.RAW-01.COVER.jpg` and `PXL_1.RAW-02.ORIGINAL.dng`. */
const PAIR_SUFFIX_PATTERN = /\.(raw-\d.*|[^.]+)$/;

function getPairName({ name }: IndexedFile): string {
  return name.toLowerCase().replace(PAIR_SUFFIX_PATTERN, '');
}

/** Equal times are in path order, which keeps the frames of a burst together. */
function compareNewestFirst(left: StorageEntry, right: StorageEntry): number {
  return right.modifiedMs - left.modifiedMs || (left.path < right.path ? 1 : -1);
}

/**
 * Returns the photos that may be read, newest first. A JPEG is left out if a RAW file in any
 * directory has its name, because some cameras store the two apart.
 */
export async function listPhotoCandidates(
  index: StorageIndex,
  excludedPaths: readonly string[],
  signal?: AbortSignal,
): Promise<StorageEntry[]> {
  const getScope = createScopeResolver();
  const isPhotoDirectory = memoize((directory: IndexedDirectory) => {
    const { isInTemp, isInThumbnails } = getScope(directory);
    const relativePath = getRelativePath(index.root.path, directory.path);
    return !isInTemp && !isInThumbnails && !NOT_A_PHOTO_PATTERN.test(relativePath);
  });
  const rawPairNames = new Set<string>();
  const photoFiles: IndexedFile[] = [];

  function addFile(file: IndexedFile, directory: IndexedDirectory): void {
    const { name, category } = file;
    if (category !== 'images' || !isPhotoDirectory(directory)) {
      return;
    }
    if (PHOTO_NAME_PATTERN.test(name)) {
      if (isSuggestableName(name) && !NOT_A_PHOTO_PATTERN.test(name)) {
        photoFiles.push(file);
      }
    } else if (RAW_EXTENSIONS.includes(getExtension(name))) {
      rawPairNames.add(getPairName(file));
    }
  }
  await forEachUnprotectedFile(index, excludedPaths, addFile, signal);

  const slicer = createTimeSlicer(signal);
  const candidates: StorageEntry[] = [];
  await slicer.forEach(photoFiles, (file) => {
    if (!rawPairNames.has(getPairName(file))) {
      candidates.push(file);
    }
  });
  return sortInSlices(candidates, compareNewestFirst, slicer);
}

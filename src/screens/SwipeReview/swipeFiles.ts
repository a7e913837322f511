import { forEachUnprotectedFile } from '../../domain/junk/suggestableFiles';
import { forEachListedEntry, type IndexedFile } from '../../domain/storage/indexQueries';
import type { IndexedDirectory, StorageIndex } from '../../domain/storage/storageIndex';
import type { DirectoryListing, StorageEntry } from '../../ports/fileSystem';
import type { SwipeSource } from '../../routes';
import { type FileCategory, getFileCategory, isVisualCategory } from '../../utils/fileCategories';
import { memoize } from '../../utils/memoize';
import { getRelativePath } from '../../utils/paths';

const CAMERA_PATH_PATTERN = /^dcim(\/|$)/i;

function isReviewable(name: string, category: FileCategory): boolean {
  return isVisualCategory(category) && !name.startsWith('.');
}

/** Returns the photos and videos that are directly in a directory. */
export async function findListedMedia(
  directoryPath: string,
  listing: DirectoryListing,
  signal?: AbortSignal,
): Promise<StorageEntry[]> {
  const files: StorageEntry[] = [];
  function visitEntry(entry: StorageEntry, name: string): void {
    if (entry.type === 'file' && isReviewable(name, getFileCategory(name))) {
      files.push(entry);
    }
  }
  await forEachListedEntry(directoryPath, listing, visitEntry, signal);
  return files;
}

/** The user has not opened these directories, so hidden, protected and excluded paths are left out. */
export async function findIndexedMedia(
  source: Exclude<SwipeSource, { kind: 'directory' }>,
  index: StorageIndex,
  excludedPaths: readonly string[],
  signal?: AbortSignal,
): Promise<StorageEntry[]> {
  const files: StorageEntry[] = [];
  const isSourceDirectory = memoize(({ path }: IndexedDirectory) => {
    const isCamera = CAMERA_PATH_PATTERN.test(getRelativePath(index.root.path, path));
    return !path.includes('/.') && (isCamera || source.kind === 'category');
  });

  function visitFile(file: IndexedFile, directory: IndexedDirectory): void {
    const hasCategory = source.kind === 'camera' || file.category === source.category;
    if (hasCategory && isSourceDirectory(directory) && isReviewable(file.name, file.category)) {
      files.push(file);
    }
  }
  await forEachUnprotectedFile(index, excludedPaths, visitFile, signal);
  return files;
}

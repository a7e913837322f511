import { applyPathUpdates, matchesListing, setListing } from './directoryUpdates';
import {
  getTrashedBytes,
  listPathUpdates,
  type PathUpdate,
  type StorageChange,
} from './storageChange';
import { getBaseIndex, type IndexedDirectory, type StorageIndex } from './storageIndex';
import { walkStorage } from './walkStorage';
import type { FileSystemPort } from '../../ports/fileSystem';
import { joinPath } from '../../utils/paths';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { getTrashRootPath } from '../trash/trashLayout';

const CHANGES_PER_STEP = 2000;

/**
 * Makes `index` follow those `changes` that concern its volume, and walks the directories that they
 * add to it. Resolves to false if the index stays as it was.
 */
export async function updateIndex(
  fileSystem: Pick<FileSystemPort, 'listDirectory'>,
  index: StorageIndex,
  changes: readonly StorageChange[],
): Promise<boolean> {
  const slicer = createTimeSlicer();
  const rootPrefix = joinPath(index.root.path, '');
  const trashPrefix = joinPath(getTrashRootPath(index.root.path), '');
  const newDirectoriesByStep: IndexedDirectory[][] = [];

  for (let startIndex = 0; startIndex < changes.length; startIndex += CHANGES_PER_STEP) {
    await slicer.yieldIfExpired();
    const updates: PathUpdate[] = [];
    for (const change of changes.slice(startIndex, startIndex + CHANGES_PER_STEP)) {
      for (const update of listPathUpdates(change)) {
        const [path] = update;
        if (path.startsWith(trashPrefix)) {
          index.trashedBytes += getTrashedBytes(change) ?? 0;
        } else if (path.startsWith(rootPrefix)) {
          updates.push(update);
        }
      }
    }
    if (updates.length > 0) {
      newDirectoriesByStep.push(applyPathUpdates(index, updates));
    }
  }

  for (const { path, listing } of changes.filter((change) => change.type === 'listed')) {
    const directory = index.directoriesByPath.get(path);
    if (directory?.status === 'listed' && !matchesListing(directory, listing)) {
      newDirectoriesByStep.push(setListing(index, directory, listing));
    }
  }

  await walkStorage(fileSystem, index, newDirectoriesByStep.flat());
  return newDirectoriesByStep.length > 0;
}

/** Returns the one file or empty directory that `change` takes from `index`, if it does no more. */
function getRemovedPath(index: StorageIndex, change: StorageChange): string | null {
  if (change.type === 'trashed' || change.type === 'transferred') {
    return change.sourcePath.startsWith(joinPath(index.root.path, '')) ? change.sourcePath : null;
  }
  return change.type === 'deleted' ? change.entry.path : null;
}

/** Returns the object to publish once `updateIndex` has applied `changes` to `index`. */
export function createNextVersion(
  index: StorageIndex,
  changes: readonly StorageChange[],
): StorageIndex {
  const removedPaths = changes.map((change) => getRemovedPath(index, change));
  if (!removedPaths.every((path) => path !== null)) {
    return { ...index, removals: undefined };
  }
  const paths = (index.removals?.paths ?? []).concat(removedPaths);
  return { ...index, removals: { baseIndex: getBaseIndex(index), paths } };
}

import type { GrowthFilter } from '../../routes';
import { DAY_MS } from '../../utils/units';
import { forEachFile, type IndexedFile } from '../storage/indexQueries';
import type { IndexedDirectory, StorageIndex, Totals } from '../storage/storageIndex';

/** Deeper directories count toward their ancestor, so that a sharded cache is one row. */
const GROUP_DEPTH = 2;
/** The depth of `Android/media/<package>/<name>`. */
const APP_MEDIA_GROUP_DEPTH = 4;
const APP_MEDIA_PATTERN = /\/android\/media\//i;

export interface DirectoryGrowth extends Totals {
  filter: GrowthFilter;
}

function getGroupPath(directory: IndexedDirectory): string {
  const maxDepth = APP_MEDIA_PATTERN.test(directory.path) ? APP_MEDIA_GROUP_DEPTH : GROUP_DEPTH;
  let ancestor = directory;
  while (ancestor.parent && ancestor.depth > maxDepth) {
    ancestor = ancestor.parent;
  }
  return ancestor.path;
}

function isInPeriod(
  { modifiedMs }: IndexedFile,
  { dayCount, endMs }: Omit<GrowthFilter, 'directoryPath'>,
): boolean {
  return modifiedMs > endMs - dayCount * DAY_MS && modifiedMs <= endMs;
}

/** `directory` is the one that holds `file`. */
export function matchesGrowthFilter(
  filter: GrowthFilter,
  file: IndexedFile,
  directory: IndexedDirectory,
): boolean {
  return isInPeriod(file, filter) && getGroupPath(directory) === filter.directoryPath;
}

/** Totals the files modified in the last `dayCount` days by directory, largest total first. */
export async function findDirectoryGrowth(
  index: StorageIndex,
  dayCount: number,
  signal?: AbortSignal,
): Promise<DirectoryGrowth[]> {
  const period = { dayCount, endMs: Date.now() };
  const growthByPath = new Map<string, DirectoryGrowth>();

  function addFile(file: IndexedFile, directory: IndexedDirectory): void {
    if (!isInPeriod(file, period)) {
      return;
    }
    const directoryPath = getGroupPath(directory);
    const growth = growthByPath.get(directoryPath) ?? {
      filter: { ...period, directoryPath },
      count: 0,
      sizeBytes: 0,
    };
    growth.count += 1;
    growth.sizeBytes += file.sizeBytes;
    growthByPath.set(directoryPath, growth);
  }

  await forEachFile([...index.directoriesByPath.values()], addFile, signal);
  return [...growthByPath.values()]
    .filter(({ sizeBytes }) => sizeBytes > 0)
    .sort((left, right) => right.sizeBytes - left.sizeBytes);
}

import { createJunkCollector, type PackageSource } from './junkFiles';
import { listSuggestableDirectories } from './suggestableFiles';
import type { StorageEntry } from '../../ports/fileSystem';
import { createTimeSlicer } from '../../utils/timeSlicer';
import type { StorageIndex } from '../storage/storageIndex';

export interface CheckedJunk {
  files: StorageEntry[];
  paths: Set<string>;
}

/** Finds, in an existing index, the junk files that a junk scan would check by default. */
export async function findCheckedJunk(
  index: StorageIndex,
  packages: PackageSource,
  { excludedPaths, signal }: { excludedPaths: readonly string[]; signal?: AbortSignal },
): Promise<CheckedJunk> {
  const slicer = createTimeSlicer(signal);
  const collector = createJunkCollector();
  const directories = await listSuggestableDirectories(index, excludedPaths, slicer);
  for (const { directory, scope } of directories) {
    await collector.addDirectory(directory, scope);
    await slicer.yieldIfExpired();
  }

  const junk: CheckedJunk = { files: [], paths: new Set() };
  for (const items of Object.values(await collector.finishCollection(packages, signal))) {
    await slicer.forEach(items, (item) => {
      if (item.selected) {
        junk.files.push(item);
        junk.paths.add(item.path);
      }
    });
  }
  return junk;
}

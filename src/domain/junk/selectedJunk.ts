import { createScopeResolver } from './directoryScope';
import { createJunkCollector, type PackageSource } from './junkFiles';
import { createProtection } from './protection';
import type { StorageEntry } from '../../ports/fileSystem';
import { createTimeSlicer } from '../../utils/timeSlicer';
import { forEachDirectory } from '../storage/indexQueries';
import type { StorageIndex } from '../storage/storageIndex';

export interface SelectedJunk {
  files: StorageEntry[];
  paths: Set<string>;
}

/** Finds, in an existing index, the junk files that a junk scan would select by default. */
export async function findSelectedJunk(
  index: StorageIndex,
  packages: PackageSource,
  { excludedPaths, signal }: { excludedPaths: readonly string[]; signal?: AbortSignal },
): Promise<SelectedJunk> {
  const collector = createJunkCollector(createScopeResolver(), createProtection(excludedPaths));
  await forEachDirectory(index, collector.addDirectory, signal);
  const itemsByGroup = await collector.finishCollection(packages, signal);

  const junk: SelectedJunk = { files: [], paths: new Set() };
  await createTimeSlicer(signal).forEach(Object.values(itemsByGroup).flat(), (item) => {
    if (item.selected) {
      junk.files.push(item);
      junk.paths.add(item.path);
    }
  });
  return junk;
}

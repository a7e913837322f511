import { hasOutput } from './job';
import { readJobs } from './jobTable';
import type { StorageEntry } from '../../ports/fileSystem';
import { appendToGroup } from '../../utils/grouping';
import { isDescendantPath } from '../../utils/paths';
import { createTimeSlicer } from '../../utils/timeSlicer';
import type { Database } from '../database/database';
import { findFilesWithSizes } from '../storage/indexQueries';
import { getAttributesKey, type StorageIndex } from '../storage/storageIndex';

/**
 * Returns the paths in `index` that no suggestion may offer: each compressed copy, and each original
 * whose copy still exists. Files are matched by size and modification time, which a rename, a move
 * and a restore from the trash leave unchanged. Rejects if the database is unreadable.
 */
export async function findCompressedPaths(
  database: Database,
  index: StorageIndex,
  signal?: AbortSignal,
): Promise<Set<string>> {
  const jobs = (await readJobs(database)).filter(hasOutput);
  const compressedPaths = new Set<string>();
  if (jobs.length === 0) {
    return compressedPaths;
  }

  const slicer = createTimeSlicer(signal);
  const sizes = new Set<number>();
  await slicer.forEach(jobs, (job) => sizes.add(job.source.sizeBytes).add(job.output.sizeBytes));

  const pathsByAttributes = new Map<string, string[]>();
  await slicer.forEach(await findFilesWithSizes(index, sizes, signal), (file) =>
    appendToGroup(pathsByAttributes, getAttributesKey(file), file.path),
  );

  const locateFile = (file: StorageEntry) => pathsByAttributes.get(getAttributesKey(file)) ?? [];
  await slicer.forEach(jobs, ({ source, output }) => {
    const outputPaths = locateFile(output);
    const isOnOtherVolume = !isDescendantPath(index.root.path, output.path);
    if (outputPaths.length > 0 || isOnOtherVolume) {
      [...outputPaths, ...locateFile(source)].forEach((path) => compressedPaths.add(path));
    }
  });
  return compressedPaths;
}

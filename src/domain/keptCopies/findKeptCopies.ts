import { type KeptCopyRow, readKeptCopyRows } from './keptCopyTable';
import type { StorageEntry } from '../../ports/fileSystem';
import { appendToGroup } from '../../utils/grouping';
import { getParentPath } from '../../utils/paths';
import { createTimeSlicer } from '../../utils/timeSlicer';
import type { Database } from '../database/database';
import { filterDirectories, findFilesWithSizes, forEachFile } from '../storage/indexQueries';
import { getAttributesKey, type StorageIndex } from '../storage/storageIndex';

/** The files that no suggestion may offer. Each path is spelled as in the index. */
export interface KeptCopies {
  paths: ReadonlySet<string>;
  /** The subset of `paths` that the user chose. */
  chosenPaths: ReadonlySet<string>;
}

export const NO_KEPT_COPIES: KeptCopies = { paths: new Set(), chosenPaths: new Set() };

/**
 * Locates the stored kept copies in `index`. A row matches the file at its path, in any letter case.
 * Unless that file has the row's size and modification time, another app may have moved the copy,
 * so the row also matches every file that has them. Rejects if the database is unreadable.
 */
export async function findKeptCopies(
  database: Database,
  index: StorageIndex,
  signal?: AbortSignal,
): Promise<KeptCopies> {
  const rows = await readKeptCopyRows(database, signal);
  const slicer = createTimeSlicer(signal);
  const paths = new Set<string>();
  const chosenPaths = new Set<string>();
  function addMatch({ path }: StorageEntry, row: KeptCopyRow | undefined): void {
    if (row) {
      paths.add(path);
    }
    if (row?.isChosen) {
      chosenPaths.add(path);
    }
  }

  const storedSizes = new Set<number>();
  await slicer.forEach(rows, (row) => storedSizes.add(row.sizeBytes));
  const filesByLowercasePath = new Map<string, StorageEntry>();
  const filesByAttributes = new Map<string, StorageEntry[]>();
  await slicer.forEach(await findFilesWithSizes(index, storedSizes, signal), (file) => {
    filesByLowercasePath.set(file.path.toLowerCase(), file);
    appendToGroup(filesByAttributes, getAttributesKey(file), file);
  });

  const changedRowsByPath = new Map<string, KeptCopyRow>();
  const changedParentPaths = new Set<string>();
  await slicer.forEach(rows, (row) => {
    const lowercasePath = row.path.toLowerCase();
    const fileAtPath = filesByLowercasePath.get(lowercasePath);
    if (fileAtPath && getAttributesKey(fileAtPath) === getAttributesKey(row)) {
      addMatch(fileAtPath, row);
    } else {
      filesByAttributes.get(getAttributesKey(row))?.forEach((file) => addMatch(file, row));
      changedRowsByPath.set(lowercasePath, row);
      changedParentPaths.add(getParentPath(lowercasePath));
    }
  });

  // An edited copy can have any size, so it is looked up in its directory.
  if (changedParentPaths.size > 0) {
    await forEachFile(
      await filterDirectories(
        index,
        ({ path }) => changedParentPaths.has(path.toLowerCase()),
        signal,
      ),
      (file) => addMatch(file, changedRowsByPath.get(file.path.toLowerCase())),
      signal,
    );
  }
  return { paths, chosenPaths };
}

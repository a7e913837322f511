import { type KeptCopyRow, readKeptCopyRows } from './keptCopyTable';
import type { StorageEntry } from '../../ports/fileSystem';
import { appendToGroup } from '../../utils/grouping';
import { memoize } from '../../utils/memoize';
import { getParentPath } from '../../utils/paths';
import { createTimeSlicer } from '../../utils/timeSlicer';
import type { Database } from '../database/database';
import { forEachFile } from '../storage/indexQueries';
import type { IndexedDirectory, StorageIndex } from '../storage/storageIndex';

/** The files that no suggestion may offer. Each path is spelled as in the index. */
export interface KeptCopies {
  paths: ReadonlySet<string>;
  /** The subset of `paths` that the user chose. */
  chosenPaths: ReadonlySet<string>;
}

/** What a rename or a move leaves unchanged. */
function getAttributesKey({ sizeBytes, modifiedMs }: KeptCopyRow | StorageEntry): string {
  return `${sizeBytes}:${modifiedMs}`;
}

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
  const rows = await readKeptCopyRows(database);
  const slicer = createTimeSlicer(signal);
  const storedSizes = new Set<number>();
  const storedParentPaths = new Set<string>();
  await slicer.forEach(rows, (row) => {
    storedSizes.add(row.sizeBytes);
    storedParentPaths.add(getParentPath(row.path).toLowerCase());
  });

  const filesByLowercasePath = new Map<string, StorageEntry>();
  const filesByAttributes = new Map<string, StorageEntry[]>();
  const isStoredParent = memoize(({ path }: IndexedDirectory) =>
    storedParentPaths.has(path.toLowerCase()),
  );
  function addIfCandidate(file: StorageEntry, directory: IndexedDirectory): void {
    if (isStoredParent(directory) || storedSizes.has(file.sizeBytes)) {
      filesByLowercasePath.set(file.path.toLowerCase(), file);
      appendToGroup(filesByAttributes, getAttributesKey(file), file);
    }
  }
  await forEachFile([...index.directoriesByPath.values()], addIfCandidate, signal);

  function locateRow(row: KeptCopyRow): StorageEntry[] {
    const fileAtPath = filesByLowercasePath.get(row.path.toLowerCase());
    if (fileAtPath && getAttributesKey(fileAtPath) === getAttributesKey(row)) {
      return [fileAtPath];
    }
    return (filesByAttributes.get(getAttributesKey(row)) ?? []).concat(fileAtPath ?? []);
  }

  const paths = new Set<string>();
  const chosenPaths = new Set<string>();
  await slicer.forEach(rows, (row) => {
    for (const { path } of locateRow(row)) {
      paths.add(path);
      if (row.isChosen) {
        chosenPaths.add(path);
      }
    }
  });
  return { paths, chosenPaths };
}

import type { StorageEntry } from '../../ports/fileSystem';
import type { DeletionResult } from '../operations/deleteEntries';
import { isTrashFailure } from '../operations/deletionChecks';
import { mergeDeletionResults } from '../operations/deletionResults';

export function hasTrashFailure({ failures }: DeletionResult): boolean {
  return failures.some(({ reason }) => isTrashFailure(reason));
}

/** Returns the entries that the trash did not take, with the directories that they kept in place. */
export function findUntrashedEntries(
  entries: readonly StorageEntry[],
  { failures }: DeletionResult,
): StorageEntry[] {
  const paths = new Set(
    failures
      .filter(({ reason }) => isTrashFailure(reason) || reason === 'notEmpty')
      .map((failure) => failure.path),
  );
  return entries.filter((entry) => paths.has(entry.path));
}

/** Combines `result` with that of a second attempt at `retriedEntries`, which had failed in it. */
export function mergeRetryResult(
  result: DeletionResult,
  retriedEntries: readonly StorageEntry[],
  retryResult: DeletionResult,
): DeletionResult {
  const retriedPaths = new Set(retriedEntries.map((entry) => entry.path));
  const otherFailures = result.failures.filter(({ path }) => !retriedPaths.has(path));
  return mergeDeletionResults({ ...result, failures: otherFailures }, retryResult);
}

import type { DeletionResult } from './deleteEntries';

export function createEmptyResult(): DeletionResult {
  return { deletedPaths: [], trashedItems: [], failures: [], freedBytes: 0, cancelledCount: 0 };
}

export function mergeDeletionResults(
  first: DeletionResult,
  second: DeletionResult,
): DeletionResult {
  return {
    deletedPaths: first.deletedPaths.concat(second.deletedPaths),
    trashedItems: first.trashedItems.concat(second.trashedItems),
    failures: first.failures.concat(second.failures),
    freedBytes: first.freedBytes + second.freedBytes,
    cancelledCount: first.cancelledCount + second.cancelledCount,
  };
}

export function countPermanentDeletions({ deletedPaths, trashedItems }: DeletionResult): number {
  return deletedPaths.length - trashedItems.length;
}

import { applyStorageChanges } from './applyStorageChanges';
import type { AppThunk } from './createAppStore';
import { saveKeptCopies } from '../domain/keptCopies/keptCopyTable';
import { findStaleCopies } from '../domain/suggestions/staleCopies';
import type { SuggestedFile } from '../domain/suggestions/suggestion';

/**
 * Passes the role of each kept copy that is missing or changed to the next copy of its group, and
 * corrects the index. Resolves to the paths among `files` that are no longer copies.
 */
export function replaceStaleCopies(
  files: readonly SuggestedFile[],
  signal?: AbortSignal,
): AppThunk<Promise<string[]>> {
  return async (dispatch, _getState, { services, database }) => {
    const staleCopies = await findStaleCopies(services.fileSystem, files, signal);
    const { missingPaths, changedFiles, successors } = staleCopies;
    const stalePaths = [...missingPaths, ...changedFiles.map((file) => file.path)];
    if (stalePaths.length > 0) {
      // In the corrected index a successor is no duplicate, so it needs its record first.
      await saveKeptCopies(database, successors);
      await dispatch(
        applyStorageChanges([
          ...missingPaths.map((path) => ({ type: 'vanished' as const, path })),
          ...changedFiles.map((entry) => ({ type: 'added' as const, entry })),
        ]),
      );
    }
    return stalePaths;
  };
}

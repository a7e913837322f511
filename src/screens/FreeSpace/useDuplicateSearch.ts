import { useCallback, useState } from 'react';

import { useDatabase } from '../../context/DatabaseContext';
import { useServices } from '../../context/ServicesContext';
import { type Duplicates, findDuplicates } from '../../domain/duplicates/findDuplicates';
import type { SelectedJunk } from '../../domain/junk/selectedJunk';
import type { StorageIndex } from '../../domain/storage/storageIndex';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useAppSelector } from '../../store/hooks';

export interface DuplicateSearch {
  status: 'waiting' | 'running' | 'cancelled' | 'failed' | 'finished';
  fraction: number;
  duplicates: Duplicates | null;
  cancelSearch: () => void;
  /** Continues from the stored hashes after a cancel or a failure. */
  restartSearch: () => void;
}

/** Starts once `junk` is known. After a cancel, the groups that were already proven remain. */
export function useDuplicateSearch(
  index: StorageIndex | null,
  junk: SelectedJunk | null,
): DuplicateSearch {
  const { fileSystem } = useServices();
  const database = useDatabase();
  const excludedPaths = useAppSelector((state) => state.settings.excludedPaths);
  const [stopController, setStopController] = useState(() => new AbortController());
  const [isCancelled, setIsCancelled] = useState(false);
  const [fraction, setFraction] = useState(0);

  const loadDuplicates = useCallback(
    async (signal: AbortSignal) =>
      index &&
      junk &&
      findDuplicates({ fileSystem, database }, index, {
        junkPaths: junk.paths,
        excludedPaths,
        signal,
        stopSignal: stopController.signal,
        onProgress: setFraction,
      }),
    [database, excludedPaths, fileSystem, index, junk, stopController],
  );
  const result = useAsyncResult('findDuplicates', loadDuplicates);

  function getStatus(): DuplicateSearch['status'] {
    if (!junk) {
      return 'waiting';
    }
    if (isCancelled) {
      return 'cancelled';
    }
    if (result.status === 'loading') {
      return 'running';
    }
    return result.status === 'failed' || result.value?.hasReadFailure ? 'failed' : 'finished';
  }

  function cancelSearch(): void {
    stopController.abort();
    setIsCancelled(true);
  }

  function restartSearch(): void {
    setStopController(new AbortController());
    setIsCancelled(false);
    setFraction(0);
  }

  const duplicates = result.status === 'loaded' ? result.value : null;
  return { status: getStatus(), fraction, duplicates, cancelSearch, restartSearch };
}

import { useCallback, useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import { type Duplicates, findDuplicates } from '../../domain/duplicates/findDuplicates';
import type { SelectedJunk } from '../../domain/junk/selectedJunk';
import type { StorageIndex } from '../../domain/storage/storageIndex';
import { useAppSelector } from '../../store/hooks';
import { useAsyncResult } from '../../utils/useAsyncResult';

/** Outlives the screen, so that a second visit reads no file again. */
const hashCache = new Map<string, string>();

export interface DuplicateSearch {
  status: 'waiting' | 'running' | 'cancelled' | 'finished';
  fraction: number;
  duplicates: Duplicates | null;
  setIsCancelled: (isCancelled: boolean) => void;
}

/** Starts once `junk` is known. After a cancel, the groups that were already proven remain. */
export function useDuplicateSearch(
  index: StorageIndex | null,
  junk: SelectedJunk | null,
): DuplicateSearch {
  const { fileSystem } = useServices();
  const excludedPaths = useAppSelector((state) => state.settings.excludedPaths);
  const [isCancelled, setIsCancelled] = useState(false);
  const [fraction, setFraction] = useState(0);

  const loadDuplicates = useCallback(
    async (signal: AbortSignal) =>
      index &&
      junk &&
      findDuplicates(fileSystem, index, {
        junkPaths: junk.paths,
        excludedPaths,
        hashCache,
        isCacheOnly: isCancelled,
        signal,
        onProgress: setFraction,
      }),
    [excludedPaths, fileSystem, index, isCancelled, junk],
  );
  const result = useAsyncResult('findDuplicates', loadDuplicates);

  function getStatus(): DuplicateSearch['status'] {
    if (!junk) {
      return 'waiting';
    }
    if (isCancelled) {
      return 'cancelled';
    }
    return result.status === 'loading' ? 'running' : 'finished';
  }

  const duplicates = result.status === 'loaded' ? result.value : null;
  return { status: getStatus(), fraction, duplicates, setIsCancelled };
}

import { useCallback, useState } from 'react';

import { useDatabase } from '../../../context/DatabaseContext';
import { useServices } from '../../../context/ServicesContext';
import {
  findSimilarPhotos,
  type SimilarPhotos,
} from '../../../domain/similarPhotos/findSimilarPhotos';
import type { StorageIndex } from '../../../domain/storage/storageIndex';
import { type LoadContext, useAsyncResult } from '../../../hooks/useAsyncResult';
import { useAppSelector } from '../../../store/hooks';
import type { ChooseCopy } from '../useKeptCopies';

export type SimilarPhotoSearch = ReturnType<typeof useSimilarPhotoSearch>;

/** Reading every photo takes minutes, so the search waits for `startSearch`. */
export function useSimilarPhotoSearch(index: StorageIndex | null) {
  const { photoPixels } = useServices();
  const database = useDatabase();
  const excludedPaths = useAppSelector((state) => state.settings.excludedPaths);
  const [stopController, setStopController] = useState<AbortController | null>(null);
  const [isCancelled, setIsCancelled] = useState(false);
  const [chosenPaths, setChosenPaths] = useState<string[]>([]);

  const loadPhotos = useCallback(
    async (
      signal: AbortSignal,
      { previousValue, setPartialValue }: LoadContext<SimilarPhotos | undefined>,
    ) => {
      if (!index || !stopController) {
        return previousValue;
      }
      return findSimilarPhotos({ photoPixels, database }, index, {
        excludedPaths,
        signal,
        stopSignal: stopController.signal,
        // The earlier groups stay on screen until this search has caught up with them.
        onProgress(partialResult) {
          if (partialResult.examinedCount >= (previousValue?.examinedCount ?? 0)) {
            setPartialValue(partialResult);
          }
        },
      });
    },
    [database, excludedPaths, index, photoPixels, stopController],
  );
  const { status: loadStatus, value: result } = useAsyncResult('findSimilarPhotos', loadPhotos);

  function getStatus() {
    if (!stopController) {
      return 'waiting';
    }
    if (loadStatus === 'failed') {
      return 'failed';
    }
    if (loadStatus === 'loaded' && result && result.examinedCount === result.photoCount) {
      return 'finished';
    }
    return isCancelled ? 'cancelled' : 'running';
  }
  const status = getStatus();

  /** Continues from the stored fingerprints after a cancel or a failure. */
  function startSearch(): void {
    if (status !== 'running' && status !== 'finished') {
      setStopController(new AbortController());
      setIsCancelled(false);
    }
  }

  function cancelSearch(): void {
    if (status === 'running') {
      stopController?.abort();
      setIsCancelled(true);
    }
  }

  const choosePhoto: ChooseCopy = (file, previousPhoto) => {
    setChosenPaths((paths) => [...paths.filter((path) => path !== previousPhoto.path), file.path]);
  };

  return { status, result, chosenPaths, startSearch, cancelSearch, choosePhoto } as const;
}

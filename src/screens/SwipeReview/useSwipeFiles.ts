import { useCallback } from 'react';

import { findIndexedMedia, findListedMedia } from './swipeFiles';
import { useDatabase } from '../../context/DatabaseContext';
import { useServices } from '../../context/ServicesContext';
import { getFinishedIndex } from '../../domain/storage/storageIndexStore';
import { loadDecisions, type StoredDecisions } from '../../domain/swipeReview/decisionTable';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useIndexStore, useStorageIndex } from '../../hooks/useStorageIndex';
import type { StorageEntry } from '../../ports/fileSystem';
import type { SwipeSource } from '../../routes';
import { useAppSelector } from '../../store/hooks';
import { createErrorHandler } from '../../utils/errors';
import { createTimeSlicer, type TimeSlicer } from '../../utils/timeSlicer';

export type ArrangeFiles<Value> = (
  files: StorageEntry[],
  decisions: StoredDecisions,
  slicer: TimeSlicer,
) => Promise<Value>;

/** Loads the photos and videos of `source` with their decisions. `arrangeFiles` must be memoized. */
export function useSwipeFiles<Value>(
  source: SwipeSource,
  arrangeFiles: ArrangeFiles<Value>,
  { isPaused }: { isPaused: boolean },
) {
  const { fileSystem } = useServices();
  const database = useDatabase();
  const indexStore = useIndexStore();
  const indexState = useStorageIndex();
  const excludedPaths = useAppSelector((state) => state.settings.excludedPaths);
  const needsIndex = source.kind !== 'directory';
  const index = needsIndex ? getFinishedIndex(indexState) : null;

  const loadFiles = useCallback(
    async (signal: AbortSignal) => {
      let files: StorageEntry[];
      if (source.kind === 'directory') {
        const listing = await fileSystem.listDirectory(source.directoryPath);
        files = await findListedMedia(source.directoryPath, listing, signal);
      } else if (index) {
        files = await findIndexedMedia(source, index, excludedPaths, signal);
      } else {
        return undefined;
      }
      const decisions = await loadDecisions(database).catch(
        createErrorHandler('loadSwipeDecisions', new Map()),
      );
      return arrangeFiles(files, decisions, createTimeSlicer(signal));
    },
    [source, arrangeFiles, fileSystem, database, index, excludedPaths],
  );
  const { status, value, reload } = useAsyncResult('loadSwipeFiles', loadFiles, {
    isPaused,
  });

  const hasWalkFailed = needsIndex && indexState.status === 'failed';
  return {
    value,
    hasFailed: status === 'failed' || hasWalkFailed,
    retryLoading: hasWalkFailed ? indexStore.startScan : reload,
  };
}

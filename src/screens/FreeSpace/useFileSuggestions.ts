import { useCallback } from 'react';

import { useDuplicateSearch } from './useDuplicateSearch';
import { useServices } from '../../context/ServicesContext';
import { findCheckedJunk } from '../../domain/junk/checkedJunk';
import type { StorageIndex } from '../../domain/storage/storageIndex';
import { findFileSuggestions } from '../../domain/suggestions/findFileSuggestions';
import { useAppSelector } from '../../store/hooks';
import { MB } from '../../utils/units';
import { useAsyncResult } from '../../utils/useAsyncResult';

/** Outlives the screen, so that a second visit probes no video again. */
const savingsCache = new Map<string, number>();

/** Computes the file suggestions from `index`, and again once the duplicates are known. */
export function useFileSuggestions(index: StorageIndex | null) {
  const { installedApps, mediaCodec } = useServices();
  const { excludedPaths, largeFileMb } = useAppSelector((state) => state.settings);

  const loadJunk = useCallback(
    async (signal: AbortSignal) =>
      index && findCheckedJunk(index, installedApps, { excludedPaths, signal }),
    [excludedPaths, index, installedApps],
  );
  const junkResult = useAsyncResult(loadJunk);
  const junk = junkResult.status === 'loaded' ? junkResult.value : null;

  const duplicateSearch = useDuplicateSearch(index, junk);
  const duplicateGroups = duplicateSearch.groups;

  const loadSuggestions = useCallback(
    async (signal: AbortSignal) =>
      index &&
      junk &&
      findFileSuggestions(index, {
        junk,
        duplicateGroups,
        excludedPaths,
        largeFileBytes: largeFileMb * MB,
        mediaCodec,
        savingsCache,
        signal,
      }),
    [duplicateGroups, excludedPaths, index, junk, largeFileMb, mediaCodec],
  );
  const { status, value: fileSuggestions } = useAsyncResult(loadSuggestions);
  const isSearching = status === 'loading' || duplicateSearch.status === 'running';
  return { fileSuggestions, isSearching, duplicateSearch };
}

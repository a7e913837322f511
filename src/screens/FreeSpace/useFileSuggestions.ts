import { useCallback } from 'react';

import { useDuplicateSearch } from './useDuplicateSearch';
import { useKeptCopies } from './useKeptCopies';
import { useStaleCopyCheck } from './useStaleCopyCheck';
import { useServices } from '../../context/ServicesContext';
import { findSelectedJunk } from '../../domain/junk/selectedJunk';
import type { StorageIndex } from '../../domain/storage/storageIndex';
import { findFileSuggestions } from '../../domain/suggestions/findFileSuggestions';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useAppSelector } from '../../store/hooks';
import { MB } from '../../utils/units';

/** Outlives the screen, so that a second visit probes no video again. */
const savingsCache = new Map<string, number>();

/** Computes the file suggestions from `index`, and again once the duplicates are known. */
export function useFileSuggestions(index: StorageIndex | null) {
  const { installedApps, mediaCodec } = useServices();
  const { excludedPaths, largeFileMb } = useAppSelector((state) => state.settings);

  const loadJunk = useCallback(
    async (signal: AbortSignal) =>
      index && findSelectedJunk(index, installedApps, { excludedPaths, signal }),
    [excludedPaths, index, installedApps],
  );
  const junkResult = useAsyncResult('findJunk', loadJunk);
  const junk = junkResult.status === 'loaded' ? junkResult.value : null;

  const keptCopyState = useKeptCopies(index);
  const isLoadingKeptCopies = keptCopyState.status === 'loading';
  const keptCopies = keptCopyState.value ?? null;
  const duplicateSearch = useDuplicateSearch(
    index,
    keptCopyState.status === 'failed' ? null : junk,
  );
  const { duplicates } = duplicateSearch;

  const loadSuggestions = useCallback(
    async (signal: AbortSignal) => {
      if (!index || !junk || isLoadingKeptCopies) {
        return null;
      }
      return findFileSuggestions(index, {
        junk,
        duplicates,
        keptCopies,
        excludedPaths,
        largeFileBytes: largeFileMb * MB,
        mediaCodec,
        savingsCache,
        signal,
      });
    },
    [
      duplicates,
      excludedPaths,
      index,
      isLoadingKeptCopies,
      junk,
      keptCopies,
      largeFileMb,
      mediaCodec,
    ],
  );
  const { status, value: fileSuggestions } = useAsyncResult('findSuggestions', loadSuggestions);
  useStaleCopyCheck(fileSuggestions?.find(({ kind }) => kind === 'duplicates'));

  const isSearching = status === 'loading' || duplicateSearch.status === 'running';
  const hasFailed = junkResult.status === 'failed' || status === 'failed';
  return { fileSuggestions, isSearching, hasFailed, duplicateSearch, keptCopyState };
}

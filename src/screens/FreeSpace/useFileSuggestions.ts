import { useCallback, useMemo, useState } from 'react';

import { useSimilarPhotoSearch } from './sets/useSimilarPhotoSearch';
import { useDuplicateSearch } from './useDuplicateSearch';
import { useKeptCopies } from './useKeptCopies';
import { useStaleCopyCheck } from './useStaleCopyCheck';
import { useServices } from '../../context/ServicesContext';
import { useVolumes } from '../../context/VolumeContext';
import { findSelectedJunk } from '../../domain/junk/selectedJunk';
import { findDefaultCard } from '../../domain/operations/moveToCard';
import { getBaseIndex, type StorageIndex } from '../../domain/storage/storageIndex';
import { createSuggestions, findCandidates } from '../../domain/suggestions/findFileSuggestions';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useAppSelector } from '../../store/hooks';
import { MB } from '../../utils/units';

/** Outlives the screen, so that a second visit probes no video again. */
const savingsCache = new Map<string, number>();

/**
 * Computes the file suggestions from `index`, and again once the duplicates are known. The searches
 * depend on the base index, so a removal repeats only `createSuggestions`.
 */
export function useFileSuggestions(index: StorageIndex | null) {
  const { installedApps, mediaCodec } = useServices();
  const { excludedPaths, largeFileMb } = useAppSelector((state) => state.settings);
  const hasCard = findDefaultCard(useVolumes()) !== undefined;
  const baseIndex = index && getBaseIndex(index);

  const loadJunk = useCallback(
    async (signal: AbortSignal) =>
      baseIndex && findSelectedJunk(baseIndex, installedApps, { excludedPaths, signal }),
    [baseIndex, excludedPaths, installedApps],
  );
  const junkResult = useAsyncResult('findJunk', loadJunk);
  const junk = junkResult.status === 'loaded' ? junkResult.value : null;

  const keptCopyState = useKeptCopies(index);
  const keptCopies = keptCopyState.value ?? null;
  const duplicateSearch = useDuplicateSearch(
    baseIndex,
    keptCopyState.status === 'failed' ? null : junk,
  );
  const { duplicates } = duplicateSearch;
  const similarSearch = useSimilarPhotoSearch(baseIndex);
  const { chosenPaths, result: similarResult } = similarSearch;
  const [photoGroups, setPhotoGroups] = useState(similarResult?.groups);
  const similarPhotos = useMemo(
    () => photoGroups && { groups: photoGroups, chosenPaths, excludedPaths },
    [chosenPaths, excludedPaths, photoGroups],
  );

  const loadCandidates = useCallback(
    async (signal: AbortSignal) =>
      baseIndex &&
      junk &&
      findCandidates(baseIndex, {
        junk,
        duplicates,
        excludedPaths,
        largeFileBytes: largeFileMb * MB,
        hasCard,
        mediaCodec,
        savingsCache,
        signal,
      }),
    [baseIndex, duplicates, excludedPaths, hasCard, junk, largeFileMb, mediaCodec],
  );
  const candidatesResult = useAsyncResult('findCandidates', loadCandidates);
  const candidates = junk && candidatesResult.value;

  const loadSuggestions = useCallback(
    async (signal: AbortSignal) =>
      index &&
      candidates &&
      createSuggestions(index, { ...candidates, similarPhotos }, keptCopies, signal),
    [candidates, index, keptCopies, similarPhotos],
  );
  const { status, value: fileSuggestions } = useAsyncResult('findSuggestions', loadSuggestions, {
    isPaused: !candidates || keptCopyState.status === 'loading',
  });
  // New groups wait for a running `loadSuggestions`, which they could otherwise restart forever.
  if (status !== 'loading' && photoGroups !== similarResult?.groups) {
    setPhotoGroups(similarResult?.groups);
  }
  useStaleCopyCheck(fileSuggestions?.find(({ kind }) => kind === 'duplicates'));

  const statuses = [junkResult.status, candidatesResult.status, status];
  const isSearching = statuses.includes('loading') || duplicateSearch.status === 'running';
  const hasFailed = statuses.includes('failed');
  // Otherwise `fileSuggestions` are the previous ones, which may be shown but not acted on.
  const isCurrent = status === 'loaded';
  return {
    fileSuggestions,
    isCurrent,
    isSearching,
    hasFailed,
    duplicateSearch,
    similarSearch,
    keptCopyState,
  };
}

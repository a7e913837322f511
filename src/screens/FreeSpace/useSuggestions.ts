import { useMemo } from 'react';

import { useFileSuggestions } from './useFileSuggestions';
import { useUnusedApps } from './useUnusedApps';
import { useVolume } from '../../context/VolumeContext';
import { createPart } from '../../domain/plan/plan';
import { getFinishedIndex } from '../../domain/storage/storageIndexStore';
import { rankSuggestions } from '../../domain/suggestions/suggestion';
import { useStorageIndex } from '../../hooks/useStorageIndex';
import { useTrash } from '../../hooks/useTrash';

export type SuggestionState = ReturnType<typeof useSuggestions>;

/** Every suggestion, safest first. `suggestions` is null until the first of them are known. */
export function useSuggestions() {
  const indexState = useStorageIndex();
  const index = getFinishedIndex(indexState);
  const { fileSuggestions, ...searchState } = useFileSuggestions(index);
  const { status: appsStatus, suggestion: unusedApps } = useUnusedApps(
    index,
    searchState.keptCopyState.value?.packageNames,
  );
  const trashItems = useTrash(useVolume()).value?.items;
  const ownTrash = useMemo(() => createPart('ownTrash', { files: trashItems }), [trashItems]);

  const suggestions = useMemo(
    () => (fileSuggestions ? rankSuggestions([...fileSuggestions, unusedApps, ownTrash]) : null),
    [fileSuggestions, ownTrash, unusedApps],
  );
  return { ...searchState, suggestions, indexState, appsStatus };
}

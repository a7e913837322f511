import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';

import { type BrowserView, isFilesOnlyView, isFilteredView, isSearchView } from './browserView';
import { type EntryList, listDirectoryEntries, listFilteredEntries } from './entryList';
import { useDirectoryListing } from './useDirectoryListing';
import type { StorageIndex } from '../../../domain/storage/storageIndex';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useForegroundEffect } from '../../../hooks/useForegroundEffect';

/** A longer list takes a noticeable time to sort. */
const MAX_INSTANT_SORT_COUNT = 5000;

/** True if `list` can stay on screen, in place of a loading state, until that of `view` is ready. */
export function canRepresentView(list: EntryList, view: BrowserView): boolean {
  return (
    list.view.directoryPath === view.directoryPath &&
    list.view.category === view.category &&
    list.view.growth === view.growth &&
    isSearchView(list.view) === isSearchView(view) &&
    (list.view === view || list.entries.length <= MAX_INSTANT_SORT_COUNT)
  );
}

/** `latestList` belongs to an earlier view for as long as the list of `view` is loading. */
export function useEntryList(view: BrowserView, index: StorageIndex | null) {
  const navigation = useNavigation();
  const { listing, hasFailed, reloadListing } = useDirectoryListing(view.directoryPath);

  // Another app or another tool can have changed the directory.
  useForegroundEffect(() => {
    if (listing) {
      reloadListing();
    }
  });
  useEffect(
    () => (listing ? navigation.addListener('focus', reloadListing) : undefined),
    [navigation, listing, reloadListing],
  );

  // A source that the view does not use is null, so that its changes do not rebuild the list.
  const sourceListing = isFilesOnlyView(view) ? null : listing;
  const sourceIndex = isFilteredView(view) || view.order.key === 'size' ? index : null;
  const { value } = useAsyncResult(
    'listEntries',
    useCallback(
      async (signal: AbortSignal) =>
        isFilteredView(view)
          ? sourceIndex && listFilteredEntries(view, sourceListing, sourceIndex, signal)
          : sourceListing && listDirectoryEntries(view, sourceListing, sourceIndex, signal),
      [view, sourceListing, sourceIndex],
    ),
  );

  return { latestList: value ?? null, hasListingFailed: hasFailed, reloadListing };
}

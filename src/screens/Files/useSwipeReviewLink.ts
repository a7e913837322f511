import { useNavigation } from '@react-navigation/native';

import { type BrowserView, isFilteredView, isSearchView } from './listing/browserView';
import type { EntryList } from './listing/entryList';
import { useVolume } from '../../context/VolumeContext';
import type { SwipeSource } from '../../routes';

function getSwipeSource(view: BrowserView): SwipeSource | null {
  const { category, directoryPath } = view;
  if (!isFilteredView(view)) {
    return { kind: 'directory', directoryPath };
  }
  return category && !isSearchView(view) ? { kind: 'category', category } : null;
}

/** Returns a function that opens the swipe review of `list` or of one of its months, if it has one. */
export function useSwipeReviewLink(list: EntryList | null) {
  const navigation = useNavigation();
  const { rootPath } = useVolume();
  const source = list && list.mediaFiles.length > 0 ? getSwipeSource(list.view) : null;
  if (!source) {
    return undefined;
  }
  return (monthStartMs?: number) =>
    navigation.navigate('SwipeReview', { rootPath, source, monthStartMs });
}

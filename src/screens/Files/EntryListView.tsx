import type { FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import { BrowserRow } from './BrowserRow';
import { EmptyList } from './EmptyList';
import { isFilteredView, isSearchView } from './listing/browserView';
import type { EntryList } from './listing/entryList';
import { sumEntryBytes } from './listing/entrySizes';
import { Banner } from '../../components/Banner';
import { PillButton } from '../../components/PillButton';
import { IndexProgress } from '../../components/storage/IndexProgress';
import { MediaOnlyBanner } from '../../components/storage/MediaOnlyBanner';
import { VirtualList } from '../../components/VirtualList';
import { isSelected, type Selection } from '../../domain/storage/selection';
import { useStorageIndex } from '../../hooks/useStorageIndex';
import type { StorageEntry } from '../../ports/fileSystem';
import { formatBytes, formatCount, formatInteger } from '../../utils/formatNumber';

interface Props {
  list: EntryList;
  /** Null outside multi-select. */
  selection: Selection | null;
  /** Returns the path of the row that the list starts at. */
  getInitialTopPath: () => string | undefined;
  onTopPathChange: (path: string) => void;
  onOpen: (entry: StorageEntry) => void;
  onToggle: (entry: StorageEntry) => void;
  onShowHidden: () => void;
}

export function EntryListView({
  list,
  selection,
  getInitialTopPath,
  onTopPathChange,
  onOpen,
  onToggle,
  onShowHidden,
}: Props) {
  const { view, entries, matchCount, hiddenEntries } = list;
  const indexState = useStorageIndex();
  const index = 'index' in indexState ? indexState.index : null;
  const isScanning = indexState.status === 'scanning';
  const listRef = useRef<FlashListRef<StorageEntry>>(null);
  const [initialTopIndex] = useState(() => {
    const topPath = getInitialTopPath();
    return topPath ? entries.findIndex((entry) => entry.path === topPath) : 0;
  });

  /** Reports the row whose top edge is nearest to the top of the viewport. */
  function reportTopPath({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const flashList = listRef.current;
    const rowIndex = flashList?.getFirstVisibleIndex() ?? 0;
    const rowLayout = flashList?.getLayout(rowIndex);
    if (!flashList || !rowLayout) {
      return;
    }
    const rowCenterY = flashList.getFirstItemOffset() + rowLayout.y + rowLayout.height / 2;
    const topEntry = entries[nativeEvent.contentOffset.y > rowCenterY ? rowIndex + 1 : rowIndex];
    if (topEntry) {
      onTopPathChange(topEntry.path);
    }
  }

  const header = (
    <>
      <MediaOnlyBanner />
      {/* A directory is complete without the index, and its rows must not move when a walk ends. */}
      {(isFilteredView(view) || !isScanning) && <IndexProgress indexState={indexState} />}
      {matchCount > entries.length && (
        <Banner
          message={`Showing the first ${formatInteger(entries.length)}. Type more of the name to narrow the search.`}
        />
      )}
    </>
  );
  // A search has no total size, because it lists a directory together with its content.
  const hiddenBytes = isSearchView(view) ? 0 : sumEntryBytes(hiddenEntries, index);
  const footer = hiddenEntries.length > 0 && !selection && (
    <PillButton
      label={`Show ${formatCount(hiddenEntries.length, 'hidden item')}`}
      detail={hiddenBytes > 0 ? formatBytes(hiddenBytes) : undefined}
      variant="text"
      onPress={onShowHidden}
    />
  );

  return (
    <VirtualList
      ref={listRef}
      data={entries}
      renderItem={({ item }) => (
        <BrowserRow
          entry={item}
          view={view}
          index={item.type === 'directory' ? index : null}
          isSelected={selection ? isSelected(selection, item) : undefined}
          onOpen={onOpen}
          onToggle={onToggle}
        />
      )}
      keyExtractor={(entry) => entry.path}
      getItemType={(entry) => entry.type}
      initialScrollIndex={initialTopIndex > 0 ? initialTopIndex : undefined}
      onScroll={reportTopPath}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyList list={list} isScanning={isScanning} />}
      ListFooterComponent={footer || null}
    />
  );
}

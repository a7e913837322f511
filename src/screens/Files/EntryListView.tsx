import { plural, t } from '@lingui/core/macro';

import { BrowserRow } from './BrowserRow';
import { EmptyList } from './EmptyList';
import { isFilteredView, isSearchView } from './listing/browserView';
import type { EntryList } from './listing/entryList';
import { sumEntryBytes } from './listing/entrySizes';
import { Banner } from '../../components/Banner';
import { PillButton } from '../../components/PillButton';
import { IndexProgress } from '../../components/storage/IndexProgress';
import { FileList } from '../../components/storage/list/FileList';
import { MediaOnlyBanner } from '../../components/storage/MediaOnlyBanner';
import { getSelectionState, isSelected, type Selection } from '../../domain/storage/selection';
import { useStorageIndex } from '../../hooks/useStorageIndex';
import type { StorageEntry } from '../../ports/fileSystem';
import { formatBytes, formatInteger } from '../../utils/formatNumber';

interface Props {
  list: EntryList;
  selection: Selection;
  getInitialTopKey: () => string | undefined;
  onTopKeyChange: (key: string) => void;
  onOpen: (entry: StorageEntry) => void;
  onToggle: (entry: StorageEntry) => void;
  onToggleMonth: (groupKey: string) => void;
  onSwipeReview?: (monthStartMs: number) => void;
  onShowHidden: () => void;
}

export function EntryListView({
  list,
  selection,
  getInitialTopKey,
  onTopKeyChange,
  onOpen,
  onToggle,
  onToggleMonth,
  onSwipeReview,
  onShowHidden,
}: Props) {
  const { view, entries, grid, matchCount, hiddenEntries } = list;
  const indexState = useStorageIndex();
  const index = 'index' in indexState ? indexState.index : null;
  const isScanning = indexState.status === 'scanning';
  const isSelecting = getSelectionState(selection) !== false;
  const shownCount = formatInteger(entries.length);
  const hiddenCount = hiddenEntries.length;

  const header = (
    <>
      <MediaOnlyBanner />
      {/* A directory is complete without the index, and its rows must not move when a walk ends. */}
      {(isFilteredView(view) || !isScanning) && <IndexProgress indexState={indexState} />}
      {matchCount > entries.length && (
        <Banner
          message={t`Showing the first ${shownCount}. Type more of the name to narrow the search.`}
        />
      )}
    </>
  );
  // A search has no total size, because it lists a directory together with its content.
  const hiddenBytes = isSearchView(view) ? 0 : sumEntryBytes(hiddenEntries, index);
  const footer = hiddenCount > 0 && !isSelecting && (
    <PillButton
      label={plural(hiddenCount, { one: 'Show # hidden item', other: 'Show # hidden items' })}
      detail={hiddenBytes > 0 ? formatBytes(hiddenBytes) : undefined}
      variant="text"
      onPress={onShowHidden}
    />
  );

  return (
    <FileList
      entries={grid ? grid.directories : entries}
      renderEntry={(entry) => (
        <BrowserRow
          entry={entry}
          view={view}
          index={entry.type === 'directory' ? index : null}
          isSelected={isSelecting ? isSelected(selection, entry) : undefined}
          onOpen={onOpen}
          onToggle={onToggle}
        />
      )}
      grid={
        grid
          ? {
              months: grid.months,
              selection,
              onOpen,
              onToggle,
              onToggleMonth,
              onSwipeReview: isSelecting ? undefined : onSwipeReview,
            }
          : undefined
      }
      getInitialTopKey={getInitialTopKey}
      onTopKeyChange={onTopKeyChange}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyList list={list} isScanning={isScanning} />}
      ListFooterComponent={footer || null}
    />
  );
}

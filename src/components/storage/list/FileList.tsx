import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { memo, type ReactElement, useMemo, useRef, useState } from 'react';
import { type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from 'react-native';

import { FileTile } from './FileTile';
import { createListRows, findRowIndex, type ListRow } from './listRows';
import { MonthHeader } from './MonthHeader';
import type { MonthGroup } from '../../../domain/storage/months';
import { getSelectionState, isSelected, type Selection } from '../../../domain/storage/selection';
import { useIsFontLarge } from '../../../hooks/useIsFontLarge';
import { VirtualList } from '../../VirtualList';
import type { DisplayEntry } from '../displayEntry';

const TILE_MARGIN_DP = 2;

const MemoizedTile = memo(FileTile) as typeof FileTile;

export interface FileGrid<File extends DisplayEntry> {
  months: readonly MonthGroup<File>[];
  /** From `createMonthSelection(months, …)`. */
  selection: Selection<File>;
  onOpen: (file: File) => void;
  onToggle: (file: File) => void;
  onToggleMonth: (groupKey: string) => void;
  /** Adds a button to each month. */
  onSwipeReview?: (monthStartMs: number) => void;
}

interface Props<Entry extends DisplayEntry> extends Pick<
  FlashListProps<Entry>,
  'ListHeaderComponent' | 'ListEmptyComponent' | 'ListFooterComponent'
> {
  /** Each is one row, above the grid. */
  entries?: readonly Entry[];
  renderEntry?: (entry: Entry) => ReactElement;
  grid?: FileGrid<Entry>;
  /** Returns where the list starts: an entry's path, or a value given to `onTopKeyChange`. */
  getInitialTopKey?: () => string | undefined;
  onTopKeyChange?: (key: string) => void;
}

/** The one virtualized list of files: rows, a grid by month, or rows above a grid. */
export function FileList<Entry extends DisplayEntry>({
  entries,
  renderEntry,
  grid,
  getInitialTopKey,
  onTopKeyChange,
  ...listProps
}: Props<Entry>) {
  const listRef = useRef<FlashListRef<ListRow<Entry>>>(null);
  const columnCount = useIsFontLarge() ? 2 : 3;
  const months = grid?.months;
  const rows = useMemo(
    () => createListRows(entries ?? [], months ?? [], columnCount),
    [entries, months, columnCount],
  );
  const [initialTopIndex] = useState(() => {
    const topKey = getInitialTopKey?.();
    return topKey ? findRowIndex(rows, topKey) : 0;
  });

  /** Reports the row whose top edge is nearest to the top of the viewport. */
  function reportTopKey({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const flashList = listRef.current;
    const rowIndex = flashList?.getFirstVisibleIndex() ?? 0;
    const rowLayout = flashList?.getLayout(rowIndex);
    if (!flashList || !rowLayout) {
      return;
    }
    const rowCenterY = flashList.getFirstItemOffset() + rowLayout.y + rowLayout.height / 2;
    const topRow = rows[nativeEvent.contentOffset.y > rowCenterY ? rowIndex + 1 : rowIndex];
    if (topRow) {
      onTopKeyChange?.(topRow.key);
    }
  }

  function renderRow({ item: row }: { item: ListRow<Entry> }) {
    if (row.type === 'entry') {
      return renderEntry?.(row.entry) ?? null;
    }
    if (!grid) {
      return null;
    }
    if (row.type === 'monthHeader') {
      return (
        <MonthHeader
          month={row.month}
          selectionState={getSelectionState(grid.selection, row.month.key)}
          onToggle={grid.onToggleMonth}
          onSwipeReview={grid.onSwipeReview}
        />
      );
    }
    return (
      <View style={styles.tileRow}>
        {/* Keyed by column, so that a recycled row keeps its views. */}
        {row.files.map((file, columnIndex) => (
          <View key={columnIndex} style={[styles.tile, { width: `${100 / columnCount}%` }]}>
            <MemoizedTile
              file={file}
              isSelected={isSelected(grid.selection, file)}
              onOpen={grid.onOpen}
              onToggle={grid.onToggle}
            />
          </View>
        ))}
      </View>
    );
  }

  return (
    <VirtualList
      {...listProps}
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => (row.type === 'entry' ? row.entry.type : row.type)}
      initialScrollIndex={initialTopIndex > 0 ? initialTopIndex : undefined}
      onScroll={reportTopKey}
    />
  );
}

const styles = StyleSheet.create({
  tileRow: { flexDirection: 'row', marginHorizontal: -TILE_MARGIN_DP },
  tile: { padding: TILE_MARGIN_DP },
});

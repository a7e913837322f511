import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type Ref, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';

// FlashList would otherwise follow the first visible row when a list is sorted or filtered.
const FIXED_SCROLL_OFFSET = { disabled: true };

/** FlashList lays out every row that it is given, so a long list reaches it a page at a time. */
const PAGE_ROW_COUNT = 1000;

type Props<Item> = Omit<FlashListProps<Item>, 'onEndReached'> & { ref?: Ref<FlashListRef<Item>> };

/**
 * Returns a number that changes when the list empties or refills. FlashList estimates row heights
 * per item type, and measures the rows of a hidden screen as 0. If the list then empties, that
 * estimate stays, and no row is rendered again until the item types change.
 */
function useRowGeneration(isEmpty: boolean): number {
  const [previous, setPrevious] = useState({ isEmpty, generation: 0 });
  if (previous.isEmpty !== isEmpty) {
    setPrevious({ isEmpty, generation: previous.generation + 1 });
  }
  return previous.generation;
}

/** The virtualized body of a `Screen`, with the screen padding. Its rows are recycled. */
export function VirtualList<Item>({ data, getItemType, ...listProps }: Props<Item>) {
  const styles = useThemedStyles(createStyles);
  const [rowLimit, setRowLimit] = useState((listProps.initialScrollIndex ?? 0) + PAGE_ROW_COUNT);
  const rows = useMemo(() => data?.slice(0, rowLimit), [data, rowLimit]);
  const generation = useRowGeneration(!rows?.length);

  function addPage(): void {
    if (rows?.length === rowLimit) {
      setRowLimit(rowLimit + PAGE_ROW_COUNT);
    }
  }

  return (
    <FlashList
      data={rows}
      getItemType={(item, index) => `${generation}:${getItemType?.(item, index) ?? 'row'}`}
      onEndReached={addPage}
      onEndReachedThreshold={5}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      {...listProps}
    />
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.lg },
    header: { gap: spacing.sm, paddingBottom: spacing.xs },
    footer: { gap: spacing.sm, paddingTop: spacing.xs },
  });

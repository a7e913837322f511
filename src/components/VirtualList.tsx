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

/** The virtualized body of a `Screen`, with the screen padding. Its rows are recycled. */
export function VirtualList<Item>({ data, ...listProps }: Props<Item>) {
  const styles = useThemedStyles(createStyles);
  const [rowLimit, setRowLimit] = useState((listProps.initialScrollIndex ?? 0) + PAGE_ROW_COUNT);
  const rows = useMemo(() => data?.slice(0, rowLimit), [data, rowLimit]);

  function addPage(): void {
    if (rows?.length === rowLimit) {
      setRowLimit(rowLimit + PAGE_ROW_COUNT);
    }
  }

  return (
    <FlashList
      data={rows}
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

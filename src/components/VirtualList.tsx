import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { Ref } from 'react';
import { StyleSheet } from 'react-native';

import type { Theme } from '../theme/themes';
import { useThemedStyles } from '../theme/useThemedStyles';

// FlashList would otherwise follow the first visible row when a list is sorted or filtered.
const FIXED_SCROLL_OFFSET = { disabled: true };

type Props<Item> = FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> };

/** The virtualized body of a `Screen`, with the screen padding. Its rows are recycled. */
export function VirtualList<Item>(listProps: Props<Item>) {
  const styles = useThemedStyles(createStyles);
  return (
    <FlashList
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

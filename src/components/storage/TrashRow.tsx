import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import type { TrashContent } from '../../domain/trash/listTrash';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useTrash } from '../../hooks/useTrash';
import { useOpenTrash } from '../../hooks/useVolumeNavigation';
import { formatItemCount } from '../../i18n/formatText';
import type { Theme } from '../../theme/themes';
import { formatBytes } from '../../utils/formatNumber';
import { ListRow } from '../ListRow';

export const TRASH_APPEARANCE = { icon: 'trash-can-outline', accent: 'red' } as const;

function describeTrash(trash: TrashContent | undefined): string {
  if (!trash || trash.items.length === 0) {
    return t`Restore files from Trash`;
  }
  const { oldItemCount } = trash;
  const count = trash.items.length;
  return oldItemCount > 0
    ? plural(oldItemCount, {
        one: '# item is over 30 days old',
        other: '# items are over 30 days old',
      })
    : formatItemCount(count);
}

/** The link to Trash inside a `Card`. `trash` is undefined until it has been read. */
export function TrashRow({ trash }: { trash: TrashContent | undefined }) {
  const openTrash = useOpenTrash();
  return (
    <ListRow
      {...TRASH_APPEARANCE}
      title={t`Trash`}
      description={describeTrash(trash)}
      valueText={trash?.items.length ? formatBytes(trash.sizeBytes) : undefined}
      onPress={() => openTrash(trash?.items[0]?.path)}
    />
  );
}

/** The quiet link to Trash, with the figures of all volumes. */
export function TrashLink() {
  const styles = useThemedStyles(createStyles);
  const openTrash = useOpenTrash();
  const trash = useTrash().value;
  const size = formatBytes(trash?.sizeBytes ?? 0);
  return (
    <View style={styles.surface}>
      <ListRow
        icon={TRASH_APPEARANCE.icon}
        accent="gray"
        title={trash?.items.length ? t`Trash · ${size}` : t`Trash`}
        description={describeTrash(trash)}
        onPress={() => openTrash(trash?.items[0]?.path)}
      />
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    surface: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.lg,
      backgroundColor: colors.surface,
    },
  });

import { StyleSheet, View } from 'react-native';

import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';
import { getBaseName } from '../../utils/paths';
import { ListRow } from '../ListRow';
import { RowSurface } from '../RowSurface';

/** An entry on which an operation failed, with the cause. */
export function FailureRow({ path, message }: { path: string; message: string }) {
  const styles = useThemedStyles(createStyles);
  return (
    <RowSurface>
      <View accessible style={styles.content}>
        <ListRow
          icon="alert-outline"
          accent="orange"
          title={getBaseName(path)}
          description={message}
        />
      </View>
    </RowSurface>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { flex: 1, padding: spacing.sm },
  });

import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { SIZE_PARTS } from './sizeParts';
import { Swatch } from './Swatch';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/FieldRow';
import { LoadingState } from '../../components/LoadingState';
import type { AppSizes } from '../../domain/apps/appSizes';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';
import { formatBytes } from '../../utils/formatNumber';

/** `sizes` is undefined while pending, and null if unavailable. */
export function SizeBreakdown({ sizes }: { sizes: AppSizes | null | undefined }) {
  const styles = useThemedStyles(createStyles);
  const { accents } = useTheme();

  if (sizes === undefined) {
    return (
      <Card>
        <LoadingState label={t`Measuring size…`} />
      </Card>
    );
  }
  const totalSize = sizes && formatBytes(sizes.totalBytes);
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {totalSize ? t`Takes up ${totalSize}` : t`Size unavailable`}
      </AppText>
      {sizes && (
        <View style={styles.bar}>
          {SIZE_PARTS.map(({ field, accent }) => (
            <View
              key={field}
              style={{ flexGrow: sizes[field], backgroundColor: accents[accent] }}
            />
          ))}
        </View>
      )}
      {SIZE_PARTS.map(({ field, label, accent }) => (
        <View key={field} style={styles.legendRow}>
          <Swatch accent={accent} />
          <View style={styles.legendText}>
            <FieldRow label={t(label)} value={sizes && formatBytes(sizes[field])} />
          </View>
        </View>
      ))}
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    bar: { height: 12, flexDirection: 'row', borderRadius: 6, overflow: 'hidden' },
    legendRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    legendText: { flex: 1 },
  });

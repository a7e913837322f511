import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { Theme } from '../theme/themes';
import { UNAVAILABLE_TEXT } from '../utils/formatNumber';

interface Props {
  label: string;
  /** Null if the system does not supply it. */
  value: string | null;
}

/** A label and its value inside a `Card`. The value moves to its own line if both do not fit. */
export function FieldRow({ label, value }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <View
      accessible
      aria-label={value === null ? t`${label}: unavailable` : `${label}: ${value}`}
      style={styles.row}
    >
      <AppText variant="detail" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="label" align="right" style={styles.value}>
        {value ?? UNAVAILABLE_TEXT}
      </AppText>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
    value: { flexGrow: 1, maxWidth: '100%' },
  });

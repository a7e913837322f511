import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TestStatusLabel } from '../../components/TestStatus';
import type { TestResult } from '../../domain/phoneTests/testSession';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';

interface Props {
  title: string;
  result: TestResult | undefined;
}

export function ResultRow({ title, result }: Props) {
  const styles = useThemedStyles(createStyles);
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">{title}</AppText>
        {result ? (
          <TestStatusLabel status={result.status} />
        ) : (
          <AppText variant="detail" color="secondaryText">
            Not run
          </AppText>
        )}
      </View>
      {result?.measured ? (
        <AppText variant="detail" color="secondaryText">
          {result.measured}
        </AppText>
      ) : null}
      {result?.note ? (
        <AppText variant="detail" style={styles.note}>
          Note: {result.note}
        </AppText>
      ) : null}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    row: { gap: spacing.xxs, paddingVertical: spacing.xxs },
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignItems: 'center',
      justifyContent: 'space-between',
      columnGap: spacing.sm,
    },
    note: {
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
      borderRadius: radii.sm,
      backgroundColor: colors.raisedSurface,
    },
  });

import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TestStatusLabel } from '../../components/TestStatus';
import type { TestResult } from '../../domain/phoneTests/testSession';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { describeReading } from '../../i18n/describeReading';
import type { Theme } from '../../theme/themes';

interface Props {
  title: string;
  result: TestResult | undefined;
}

function describeNote({ note, isPermissionDenied }: TestResult): string | null {
  if (isPermissionDenied) {
    return note ? t`Note: permission denied; ${note}` : t`Note: permission denied`;
  }
  return note ? t`Note: ${note}` : null;
}

export function ResultRow({ title, result }: Props) {
  const styles = useThemedStyles(createStyles);
  const reading = result?.measured && describeReading(result.measured);
  const noteText = result && describeNote(result);
  return (
    <View accessible role="listitem" style={styles.row}>
      <View style={styles.heading}>
        <AppText variant="bodyStrong">{title}</AppText>
        {result ? (
          <TestStatusLabel status={result.status} />
        ) : (
          <AppText variant="detail" color="secondaryText">
            {t`Not run`}
          </AppText>
        )}
      </View>
      {reading && (
        <View>
          <AppText variant="detail">{reading.summary}</AppText>
          {reading.detail ? (
            <AppText variant="caption" color="secondaryText">
              {reading.detail}
            </AppText>
          ) : null}
        </View>
      )}
      {noteText ? (
        <AppText variant="detail" style={styles.note}>
          {noteText}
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

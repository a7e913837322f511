import { t } from '@lingui/core/macro';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhoneFactsCard } from './PhoneFactsCard';
import { ResultRow } from './ResultRow';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { TestStatusCounts } from '../../components/TestStatus';
import { TEST_IDS } from '../../domain/phoneTests/testCatalog';
import { findResult, type TestSession } from '../../domain/phoneTests/testSession';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { describeSessionProgress, TEST_TITLES } from '../../i18n/phoneTestText';
import type { Theme } from '../../theme/themes';
import { formatDate, formatDateTime } from '../../utils/formatDate';

interface Props {
  ref: Ref<View>;
  session: TestSession;
}

/** A session that was resumed on a later day shows both dates. */
function formatSessionDates({ startedAt, results }: TestSession): string {
  const firstDate = formatDate(startedAt);
  const lastDate = formatDate(results.at(-1)?.at ?? startedAt);
  return firstDate === lastDate ? formatDateTime(startedAt) : t`${firstDate} to ${lastDate}`;
}

/** The report as it is shown and as it is shared, so the user sees all that leaves the phone. */
export function ReportDocument({ ref, session }: Props) {
  const styles = useThemedStyles(createStyles);

  return (
    <View ref={ref} collapsable={false} testID="report-document" style={styles.document}>
      <View>
        <AppText variant="heading">{formatSessionDates(session)}</AppText>
        <AppText variant="detail" color="secondaryText">
          {describeSessionProgress(session)}
        </AppText>
      </View>
      <PhoneFactsCard facts={session.phoneFacts} />
      <TestStatusCounts session={session} />
      <Card>
        {TEST_IDS.map((testId) => (
          <ResultRow
            key={testId}
            title={t(TEST_TITLES[testId])}
            result={findResult(session, testId)}
          />
        ))}
      </Card>
      <AppText variant="caption" color="secondaryText" align="center">
        {t`Measured with Sparebyte. Proximity and Accelerometer pass on their readings; every other pass or fail is the answer of the person who ran the test.`}
      </AppText>
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    document: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.background },
  });

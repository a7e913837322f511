import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResultRow } from './ResultRow';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TestStatusCounts } from '../../components/TestStatus';
import { TEST_IDS, TEST_TITLES } from '../../domain/phoneTests/testCatalog';
import {
  describeProgress,
  findResult,
  type TestSession,
} from '../../domain/phoneTests/testSession';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { DeviceDetails } from '../../ports/deviceInfo';
import type { Theme } from '../../theme/themes';
import { formatDate, formatDateTime } from '../../utils/formatDate';
import { UNAVAILABLE_TEXT } from '../../utils/formatNumber';

interface Props {
  ref: Ref<View>;
  session: TestSession;
  /** None of these fields identifies an individual phone. */
  device: Pick<DeviceDetails, 'manufacturer' | 'model' | 'androidVersion'> | undefined;
}

/** A session that was resumed on a later day shows both dates. */
function formatSessionDates({ startedAt, results }: TestSession): string {
  const firstDate = formatDate(startedAt);
  const lastDate = formatDate(results.at(-1)?.at ?? startedAt);
  return firstDate === lastDate ? formatDateTime(startedAt) : `${firstDate} to ${lastDate}`;
}

/** The report as it is shown and as it is shared, so the user sees all that leaves the phone. */
export function ReportDocument({ ref, session, device }: Props) {
  const styles = useThemedStyles(createStyles);
  const modelName = [device?.manufacturer, device?.model].filter(Boolean).join(' ');

  return (
    <View ref={ref} collapsable={false} testID="report-document" style={styles.document}>
      <Card>
        <ListRow
          icon="cellphone"
          title={modelName || UNAVAILABLE_TEXT}
          description={`Android ${device?.androidVersion ?? UNAVAILABLE_TEXT}`}
        />
        <ListRow
          icon="calendar-blank-outline"
          accent="teal"
          title={formatSessionDates(session)}
          description={describeProgress(session)}
        />
      </Card>
      <TestStatusCounts session={session} />
      <Card>
        {TEST_IDS.map((testId) => (
          <ResultRow
            key={testId}
            title={TEST_TITLES[testId]}
            result={findResult(session, testId)}
          />
        ))}
      </Card>
      <AppText variant="caption" color="secondaryText" align="center">
        Measured with Sparebyte. Proximity and Accelerometer pass on their readings; every other
        pass or fail is the answer of the person who ran the test.
      </AppText>
    </View>
  );
}

const createStyles = ({ colors, spacing }: Theme) =>
  StyleSheet.create({
    document: { gap: spacing.md, padding: spacing.lg, backgroundColor: colors.background },
  });

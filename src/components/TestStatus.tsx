import type { MessageDescriptor } from '@lingui/core';
import { msg, plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { StatCards } from './StatCards';
import { countResults, type TestSession, type TestStatus } from '../domain/phoneTests/testSession';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { ColorName, Theme } from '../theme/themes';

interface StatusAppearance {
  label: MessageDescriptor;
  icon: IconName;
  color: ColorName;
}

export const STATUS_APPEARANCE: Record<TestStatus, StatusAppearance> = {
  pass: { label: msg`Passed`, icon: 'check-circle', color: 'success' },
  fail: { label: msg`Failed`, icon: 'close-circle', color: 'danger' },
  skipped: { label: msg`Skipped`, icon: 'skip-next-circle', color: 'warning' },
  unsupported: { label: msg`Not supported`, icon: 'minus-circle', color: 'secondaryText' },
};

export const TEST_STATUSES = Object.keys(STATUS_APPEARANCE) as TestStatus[];

/** Captions below a count, which some languages put in the plural. */
const COUNT_LABELS: Record<TestStatus, MessageDescriptor> = {
  pass: msg({ message: 'Passed', context: 'number of tests' }),
  fail: msg({ message: 'Failed', context: 'number of tests' }),
  skipped: msg({ message: 'Skipped', context: 'number of tests' }),
  // "Not supported" would wrap the row at 360 dp.
  unsupported: msg`N/A`,
};

function describeResultCount(status: TestStatus, count: number): string {
  switch (status) {
    case 'pass':
      return plural(count, { one: '# passed', other: '# passed' });
    case 'fail':
      return plural(count, { one: '# failed', other: '# failed' });
    case 'skipped':
      return plural(count, { one: '# skipped', other: '# skipped' });
    case 'unsupported':
      return plural(count, { one: '# not supported', other: '# not supported' });
  }
}

/** "Passed", or with `count`, "3 passed". */
export function TestStatusLabel({ status, count }: { status: TestStatus; count?: number }) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const { label, icon } = STATUS_APPEARANCE[status];
  const color = count === 0 ? 'secondaryText' : STATUS_APPEARANCE[status].color;
  return (
    <View style={styles.label}>
      <Icon name={icon} color={colors[color]} size={18} />
      <AppText variant={count === 0 ? 'detail' : 'label'} color={color}>
        {count === undefined ? t(label) : describeResultCount(status, count)}
      </AppText>
    </View>
  );
}

export function TestStatusCounts({ session }: { session: TestSession }) {
  const statistics = TEST_STATUSES.map((status) => {
    const count = countResults(session, status);
    const color = count > 0 ? STATUS_APPEARANCE[status].color : undefined;
    return { label: t(COUNT_LABELS[status]), value: String(count), color };
  });
  return <StatCards statistics={statistics} />;
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  });

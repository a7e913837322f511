import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { StatCards } from './StatCards';
import { countResults, type TestSession, type TestStatus } from '../domain/phoneTests/testSession';
import { useThemedStyles } from '../hooks/useThemedStyles';
import type { ColorName, Theme } from '../theme/themes';

interface StatusAppearance {
  label: string;
  icon: IconName;
  color: ColorName;
}

export const STATUS_APPEARANCE: Record<TestStatus, StatusAppearance> = {
  pass: { label: 'Passed', icon: 'check-circle', color: 'success' },
  fail: { label: 'Failed', icon: 'close-circle', color: 'danger' },
  skipped: { label: 'Skipped', icon: 'skip-next-circle', color: 'warning' },
  unsupported: { label: 'Not supported', icon: 'minus-circle', color: 'secondaryText' },
};

export const TEST_STATUSES = Object.keys(STATUS_APPEARANCE) as TestStatus[];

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
        {count === undefined ? label : `${count} ${label.toLowerCase()}`}
      </AppText>
    </View>
  );
}

export function TestStatusCounts({ session }: { session: TestSession }) {
  const statistics = TEST_STATUSES.map((status) => {
    const { label, color } = STATUS_APPEARANCE[status];
    const count = countResults(session, status);
    // The full label of the fourth card would wrap the row at 360 dp.
    const shortLabel = status === 'unsupported' ? 'N/A' : label;
    return { label: shortLabel, value: String(count), color: count > 0 ? color : undefined };
  });
  return <StatCards statistics={statistics} />;
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
  });

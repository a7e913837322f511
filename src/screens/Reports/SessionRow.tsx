import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowSurface } from '../../components/RowSurface';
import { TEST_STATUSES, TestStatusLabel } from '../../components/TestStatus';
import { Touchable } from '../../components/Touchable';
import { countResults, type TestSession } from '../../domain/phoneTests/testSession';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { describeSessionProgress } from '../../i18n/phoneTestText';
import type { Theme } from '../../theme/themes';
import { formatDateTime } from '../../utils/formatDate';

interface Props {
  session: TestSession;
  onPress: () => void;
}

export function SessionRow({ session, onPress }: Props) {
  const styles = useThemedStyles(createStyles);
  const isFontLarge = useIsFontLarge();
  const { colors } = useTheme();
  const hasFailure = countResults(session, 'fail') > 0;
  return (
    <RowSurface>
      <Touchable onPress={onPress} style={styles.content}>
        <ListRow
          icon={hasFailure ? 'clipboard-alert-outline' : 'clipboard-text-outline'}
          accent={hasFailure ? 'red' : 'blue'}
          title={formatDateTime(session.startedAt)}
          description={describeSessionProgress(session)}
          trailing={
            !isFontLarge && <Icon name="chevron-right" color={colors.secondaryText} size={20} />
          }
        />
        <View style={!isFontLarge && styles.countGrid}>
          {TEST_STATUSES.map((status) => (
            <View key={status} style={styles.count}>
              <TestStatusLabel status={status} count={countResults(session, status)} />
            </View>
          ))}
        </View>
      </Touchable>
    </RowSurface>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    content: { flex: 1, gap: spacing.sm, padding: spacing.md },
    countGrid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
    count: { minWidth: '42%' },
  });

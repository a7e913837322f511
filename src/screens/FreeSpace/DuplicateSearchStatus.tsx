import { msg, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import type { DuplicateSearch } from './useDuplicateSearch';
import { AppText } from '../../components/AppText';
import { PillButton } from '../../components/PillButton';
import { ProgressBar } from '../../components/ProgressBar';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';

const STATUS_TEXTS = {
  running: { message: msg`Looking for duplicates…`, actionLabel: msg`Cancel` },
  cancelled: {
    message: msg`Stopped looking for duplicates. Files that may have a copy are left out.`,
    actionLabel: msg`Resume`,
  },
  failed: {
    message: msg`Couldn't finish looking for duplicates. Files that may have a copy are left out.`,
    actionLabel: msg`Retry`,
  },
};

/** Sits below the list, so the suggestions do not move when it disappears. */
export function DuplicateSearchStatus({ search }: { search: DuplicateSearch }) {
  const styles = useThemedStyles(createStyles);
  if (search.status === 'waiting' || search.status === 'finished') {
    return null;
  }
  const { message, actionLabel } = STATUS_TEXTS[search.status];
  const isRunning = search.status === 'running';
  return (
    <View style={styles.bar}>
      <View style={styles.progress}>
        <AppText variant="detail" color="secondaryText">
          {t(message)}
        </AppText>
        {isRunning && <ProgressBar label={t`Looking for duplicates`} fraction={search.fraction} />}
      </View>
      <PillButton
        label={t(actionLabel)}
        variant="text"
        onPress={isRunning ? search.cancelSearch : search.restartSearch}
      />
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingVertical: spacing.xs,
    },
    progress: { flex: 1, gap: spacing.xxs },
  });

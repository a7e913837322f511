import { plural, t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { PartialResultsBanner } from './PartialResultsBanner';
import type { StorageIndexState } from '../../domain/storage/storageIndexStore';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';
import { ProgressBar } from '../ProgressBar';

/** Shows that the index is filling, is being replaced or ended up partial, and nothing once it is complete. */
export function IndexProgress({ indexState }: { indexState: StorageIndexState }) {
  const styles = useThemedStyles(createStyles);
  if (indexState.status === 'ready') {
    return <PartialResultsBanner outcome={indexState.outcome} />;
  }
  if (!('progress' in indexState)) {
    return null;
  }
  const fileCount = indexState.index.root.totalFileCount;
  return (
    <View style={styles.progress}>
      <ProgressBar label={t`Scanning`} fraction={indexState.progress.fraction} />
      <AppText variant="caption" color="secondaryText" align="center">
        {indexState.status === 'updating'
          ? t`Updating… These figures are from the last scan.`
          : plural(fileCount, {
              one: 'Scanning… # file so far',
              other: 'Scanning… # files so far',
            })}
      </AppText>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    progress: { gap: spacing.xs },
  });

import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { SwipeLoadingScreen } from './SwipeLoadingScreen';
import { listMonthProgress, type MonthProgress } from './swipeSession';
import { useSwipeFiles } from './useSwipeFiles';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { RowSurface } from '../../components/RowSurface';
import { Screen } from '../../components/Screen';
import { EntryThumbnail } from '../../components/storage/EntryThumbnail';
import { StorageAccessGate } from '../../components/storage/StorageAccessGate';
import { VolumeSwitch } from '../../components/storage/VolumeSwitch';
import { Touchable } from '../../components/Touchable';
import { VirtualList } from '../../components/VirtualList';
import { useVolume } from '../../context/VolumeContext';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { SwipeSource } from '../../routes';
import type { Theme } from '../../theme/themes';
import { formatMonth } from '../../utils/formatDate';
import { formatBytes, formatInteger } from '../../utils/formatNumber';

const CAMERA_SOURCE: SwipeSource = { kind: 'camera' };

/** The months of the camera's photos and videos, each with the progress of its review. */
export function SwipeMonthsScreen() {
  return (
    <StorageAccessGate
      title={t`Swipe review`}
      requiredAccess="media"
      explanation={t`Sparebyte needs all-files access to show your photos and videos.`}
    >
      <SwipeMonths />
    </StorageAccessGate>
  );
}

function SwipeMonths() {
  const { value, hasFailed, retryLoading } = useSwipeFiles(CAMERA_SOURCE, listMonthProgress, {
    isPaused: !useIsScreenVisible(),
  });
  if (!value) {
    return (
      <SwipeLoadingScreen title={t`Swipe review`} hasFailed={hasFailed} onRetry={retryLoading} />
    );
  }
  return (
    <Screen title={t`Swipe review`} subtitle={t`Keep or discard, a month at a time`}>
      <VolumeSwitch />
      <VirtualList
        data={value}
        keyExtractor={(month) => month.key}
        renderItem={({ item }) => <MonthRow month={item} />}
        ListEmptyComponent={
          <EmptyState
            icon="camera-outline"
            title={t`No camera photos`}
            description={t`To review another folder, open it in Files and choose Swipe review in the menu.`}
          />
        }
      />
    </Screen>
  );
}

function MonthRow({ month }: { month: MonthProgress }) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { rootPath } = useVolume();
  const { files, decidedCount, discardedCount, startMs } = month;
  const count = files.length;
  const size = formatBytes(month.sizeBytes);
  const isFinished = decidedCount === count && discardedCount === 0;
  const reviewed = formatInteger(decidedCount);
  const total = formatInteger(count);

  return (
    <RowSurface>
      <Touchable
        onPress={() =>
          navigation.navigate('SwipeReview', {
            rootPath,
            source: CAMERA_SOURCE,
            monthStartMs: startMs,
          })
        }
        style={styles.row}
      >
        <EntryThumbnail entry={files[0]} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{formatMonth(startMs)}</AppText>
          <AppText variant="detail" color="secondaryText">
            {plural(count, { one: `# file · ${size}`, other: `# files · ${size}` })}
          </AppText>
          {decidedCount > 0 && (
            <AppText variant="label" color={isFinished ? 'success' : 'primary'}>
              {t`${reviewed} of ${total} reviewed`}
            </AppText>
          )}
          {discardedCount > 0 && (
            <AppText variant="label" color="warning">
              {plural(discardedCount, {
                one: '# waiting to be deleted',
                other: '# waiting to be deleted',
              })}
            </AppText>
          )}
        </View>
        <Icon
          name={isFinished ? 'check-circle' : 'chevron-right'}
          color={isFinished ? colors.success : colors.secondaryText}
        />
      </Touchable>
    </RowSurface>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
    text: { flex: 1, paddingHorizontal: spacing.sm },
  });

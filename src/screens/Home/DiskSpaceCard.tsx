import { t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Touchable } from '../../components/Touchable';
import { useDiskSpace, useVolume, useVolumes, VolumeProvider } from '../../context/VolumeContext';
import { getUsedBytes, getUsedFraction } from '../../domain/storage/storageSnapshot';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { getVolumeName } from '../../i18n/getVolumeName';
import type { DiskSpace } from '../../ports/fileSystem';
import type { Theme } from '../../theme/themes';
import { formatBytes, formatPercent, UNAVAILABLE_TEXT } from '../../utils/formatNumber';

export const LOW_STORAGE_FRACTION = 0.9;

function describeUsage(diskSpace: DiskSpace): string {
  const usedSize = formatBytes(getUsedBytes(diskSpace));
  const totalSize = formatBytes(diskSpace.totalBytes);
  return t`${usedSize} of ${totalSize} used`;
}

function VolumeBar() {
  const styles = useThemedStyles(createStyles);
  const isFontLarge = useIsFontLarge();
  const volume = useVolume();
  const diskSpace = useDiskSpace();
  const isInternal = volume.kind === 'internal';
  const usedFraction = diskSpace ? getUsedFraction(diskSpace) : 0;
  return (
    <>
      <View style={styles.figures}>
        <View style={isFontLarge ? styles.fullWidth : styles.text}>
          <AppText variant={isInternal && !isFontLarge ? 'heading' : 'bodyStrong'}>
            {getVolumeName(volume)}
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {diskSpace ? describeUsage(diskSpace) : UNAVAILABLE_TEXT}
          </AppText>
        </View>
        {diskSpace && (
          <AppText variant={isInternal ? 'display' : 'title'}>
            {formatPercent(usedFraction)}
          </AppText>
        )}
      </View>
      <ProgressBar
        label={t`Storage used`}
        fraction={usedFraction}
        height={isInternal ? 14 : 10}
        isWarning={usedFraction > LOW_STORAGE_FRACTION}
      />
    </>
  );
}

/** One bar for each mounted volume. That of a card or drive opens it in Storage. */
export function DiskSpaceCard() {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const removableVolumes = useVolumes().slice(1);
  return (
    <Card>
      <VolumeBar />
      {removableVolumes.map((volume) => (
        <VolumeProvider key={volume.rootPath} value={volume}>
          <Touchable
            onPress={() => navigation.navigate('Storage', { rootPath: volume.rootPath })}
            style={styles.removableVolume}
          >
            <VolumeBar />
          </Touchable>
        </VolumeProvider>
      ))}
    </Card>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
    text: { flex: 1 },
    fullWidth: { width: '100%' },
    removableVolume: { gap: spacing.xs, paddingTop: spacing.xs },
  });

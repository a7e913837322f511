import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { getUsedBytes, getUsedFraction } from '../../domain/storage/storageSnapshot';
import type { DiskSpace } from '../../ports/fileSystem';
import { formatBytes, formatPercent, UNAVAILABLE_TEXT } from '../../utils/formatNumber';

export function DiskSpaceCard({ diskSpace }: { diskSpace: DiskSpace | null }) {
  const usedFraction = diskSpace ? getUsedFraction(diskSpace) : 0;
  return (
    <Card>
      <View style={styles.figures}>
        <View style={styles.text}>
          <AppText variant="heading">Internal storage</AppText>
          <AppText variant="detail" color="secondaryText">
            {diskSpace
              ? `${formatBytes(getUsedBytes(diskSpace))} of ${formatBytes(diskSpace.totalBytes)} used`
              : UNAVAILABLE_TEXT}
          </AppText>
        </View>
        {diskSpace && <AppText variant="display">{formatPercent(usedFraction)}</AppText>}
      </View>
      <ProgressBar label="Storage used" fraction={usedFraction} height={14} />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  text: { flexShrink: 1 },
});

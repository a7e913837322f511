import { plural, t } from '@lingui/core/macro';
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../components/Banner';
import { ListRow } from '../../components/ListRow';
import { useServices } from '../../context/ServicesContext';
import { separateAppMedia } from '../../domain/apps/appMedia';
import { attachSizes, measureApps } from '../../domain/apps/appSizes';
import { listUserApps } from '../../domain/apps/userApps';
import { type StorageIndex, sumSizes } from '../../domain/storage/storageIndex';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { useIsScreenVisible } from '../../hooks/useIsScreenVisible';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';
import { formatBytes, UNAVAILABLE_TEXT } from '../../utils/formatNumber';

interface Props {
  index: StorageIndex;
  systemBytes: number;
}

/** Splits System/apps into the user's apps and the rest. */
export function SystemBreakdown({ index, systemBytes }: Props) {
  const styles = useThemedStyles(createStyles);
  const navigation = useNavigation();
  const { installedApps } = useServices();
  const loadApps = useCallback(
    async (signal: AbortSignal) => {
      if (!(await installedApps.hasUsageAccess())) {
        return null;
      }
      const userApps = await listUserApps(installedApps, signal);
      return attachSizes(userApps, await measureApps(installedApps, userApps, { signal }));
    },
    [installedApps],
  );
  const {
    status,
    value: apps,
    reload,
  } = useAsyncResult('measureApps', loadApps, {
    isPaused: !useIsScreenVisible(),
  });

  function openApps(): void {
    navigation.navigate('Apps');
  }

  if (status === 'failed') {
    return (
      <Banner
        message={t`Couldn't measure your apps.`}
        action={{ label: t`Try again`, onPress: reload }}
      />
    );
  }
  if (apps === null) {
    return (
      <Banner
        message={t`Allow usage access in Apps to see how much of this your apps take.`}
        action={{ label: t`Open Apps`, onPress: openApps }}
      />
    );
  }

  const appBytes = apps && Math.min(systemBytes, sumSizes(separateAppMedia(apps, index)));
  return (
    <View style={styles.rows}>
      <ListRow
        title={t`Your apps`}
        description={apps ? describeApps(apps.length) : t`Measuring…`}
        valueText={appBytes === undefined ? UNAVAILABLE_TEXT : formatBytes(appBytes)}
        onPress={openApps}
      />
      <ListRow
        title={t`Android and the rest`}
        description={t`The system, built-in apps and other profiles`}
        valueText={appBytes === undefined ? UNAVAILABLE_TEXT : formatBytes(systemBytes - appBytes)}
      />
    </View>
  );
}

function describeApps(count: number): string {
  return plural(count, { one: '# app and its data', other: '# apps and their data' });
}

const createStyles = ({ colors, radii, spacing }: Theme) =>
  StyleSheet.create({
    rows: {
      gap: spacing.xs,
      padding: spacing.sm,
      borderRadius: radii.md,
      backgroundColor: colors.background,
    },
  });

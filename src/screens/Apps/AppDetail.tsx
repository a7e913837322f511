import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';

import { SizeBreakdown } from './SizeBreakdown';
import { UsageAccessBanner } from './UsageAccessBanner';
import { useAppActions } from './useAppActions';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FieldRow } from '../../components/FieldRow';
import { ListRow } from '../../components/ListRow';
import { PillButton } from '../../components/PillButton';
import { Screen } from '../../components/Screen';
import { ScrollContent } from '../../components/ScrollContent';
import type { AppSizes } from '../../domain/apps/appSizes';
import type { UserApp } from '../../domain/apps/userApps';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { Theme } from '../../theme/themes';
import { formatDate } from '../../utils/formatDate';
import { formatBytes } from '../../utils/formatNumber';

interface Props {
  app: UserApp;
  /** Undefined while pending, and null if unavailable. */
  sizes: AppSizes | null | undefined;
  hasUsageAccess: boolean;
  onReload: () => void;
}

export function AppDetail({ app, sizes, hasUsageAccess, onReload }: Props) {
  const styles = useThemedStyles(createStyles);
  const { openApp, openAppInfo, sharePackageName, uninstallApp } = useAppActions(app);

  return (
    <Screen
      title={t`App details`}
      footer={
        <PillButton
          label={t`Uninstall`}
          detail={sizes ? formatBytes(sizes.totalBytes) : undefined}
          variant="danger"
          onPress={uninstallApp}
        />
      }
    >
      <ScrollContent>
        <Card>
          <View style={styles.heading}>
            <AppIcon packageName={app.packageName} label={app.label} />
            <AppText role="heading" variant="heading" style={styles.label}>
              {app.label}
            </AppText>
            {app.hasLauncherEntry && (
              <PillButton label={t`Open`} variant="text" onPress={openApp} />
            )}
          </View>
          <FieldRow label={t`Package`} value={app.packageName} />
          <FieldRow label={t`Version`} value={app.versionName} />
          <FieldRow
            label={t({ message: 'Installed', context: 'install date' })}
            value={formatDate(app.installedAtMs)}
          />
          <FieldRow
            label={t`Last used`}
            value={app.lastUsedAtMs === null ? null : formatDate(app.lastUsedAtMs)}
          />
        </Card>
        {hasUsageAccess ? (
          <SizeBreakdown sizes={sizes} />
        ) : (
          <UsageAccessBanner onReturn={onReload} />
        )}
        <AppText variant="detail" color="secondaryText" align="center">
          {t`Uninstalling also deletes the data and any photos that the app keeps in its own folders.`}
        </AppText>
        <Card>
          <ListRow
            icon="cog-outline"
            title={t`App info`}
            description={t`Clear its cache or data`}
            onPress={openAppInfo}
          />
          <ListRow
            icon="share-variant-outline"
            accent="purple"
            title={t`Share package name`}
            onPress={sharePackageName}
          />
        </Card>
      </ScrollContent>
    </Screen>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    heading: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'flex-end',
      alignItems: 'center',
      gap: spacing.sm,
    },
    label: { flex: 1, minWidth: 130 },
  });

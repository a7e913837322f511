import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { AppIdentity } from '../../store/mutedAppsSlice';
import type { Theme } from '../../theme/themes';

/** An app's icon, name and one detail line. It takes the free width of a horizontal parent. */
export function AppSummary({ app, detail }: { app: AppIdentity; detail: string }) {
  const styles = useThemedStyles(createStyles);
  const isFontLarge = useIsFontLarge();
  return (
    <View accessible style={[styles.summary, isFontLarge && styles.wideSummary]}>
      <AppIcon packageName={app.packageName} label={app.appLabel} />
      <View style={styles.text}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {app.appLabel}
        </AppText>
        <AppText variant="caption" color="secondaryText">
          {detail}
        </AppText>
      </View>
    </View>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    summary: {
      flex: 1,
      minWidth: '45%',
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
    },
    wideSummary: { minWidth: '75%' },
    text: { flex: 1 },
  });

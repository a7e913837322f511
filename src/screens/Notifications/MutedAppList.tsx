import { StyleSheet } from 'react-native';

import { AppSummary } from './AppSummary';
import { EmptyState } from '../../components/EmptyState';
import { PersistenceFaultBanner } from '../../components/PersistenceFaultBanner';
import { PillButton } from '../../components/PillButton';
import { RowSurface } from '../../components/RowSurface';
import { VirtualList } from '../../components/VirtualList';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { useAppDispatch } from '../../store/hooks';
import { type MutedApp, unmuteApp } from '../../store/mutedAppsSlice';
import type { Theme } from '../../theme/themes';
import { formatDate } from '../../utils/formatDate';

export function MutedAppList({ mutedApps }: { mutedApps: MutedApp[] }) {
  const styles = useThemedStyles(createStyles);
  const dispatch = useAppDispatch();
  return (
    <VirtualList
      data={mutedApps}
      keyExtractor={(app) => app.packageName}
      renderItem={({ item: app }) => (
        <RowSurface style={styles.row}>
          <AppSummary app={app} detail={`Since ${formatDate(app.mutedAt)}`} />
          <PillButton
            label="Unmute"
            variant="text"
            onPress={() => dispatch(unmuteApp(app.packageName))}
          />
        </RowSurface>
      )}
      ListHeaderComponent={<PersistenceFaultBanner collectionName="mutedApps" />}
      ListEmptyComponent={
        <EmptyState
          icon="bell-off-outline"
          title="No muted apps"
          description="Tap the crossed-out bell beside an app to send its notifications straight to History."
        />
      }
    />
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: { flexWrap: 'wrap', justifyContent: 'flex-end', padding: spacing.sm },
  });

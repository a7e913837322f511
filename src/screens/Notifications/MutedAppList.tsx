import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppSummary } from './AppSummary';
import { MuteButton } from './MuteButton';
import { MuteDialog } from './MuteDialog';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { PersistenceFaultBanner } from '../../components/PersistenceFaultBanner';
import { PillButton } from '../../components/PillButton';
import { RowSurface } from '../../components/RowSurface';
import { VirtualList } from '../../components/VirtualList';
import { useIsFontLarge } from '../../hooks/useIsFontLarge';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import { formatList } from '../../i18n/formatText';
import { useAppDispatch } from '../../store/hooks';
import { type MutedApp, unmuteApp } from '../../store/mutedAppsSlice';
import type { Theme } from '../../theme/themes';
import { formatDate } from '../../utils/formatDate';

function describeRule({ mode, keywords }: MutedApp): string {
  const keywordList = formatList(keywords);
  switch (mode) {
    case 'always':
      return t`Always muted`;
    case 'except':
      return t`Except when it contains: ${keywordList}`;
    case 'only':
      return t`Only when it contains: ${keywordList}`;
  }
}

export function MutedAppList({ mutedApps }: { mutedApps: MutedApp[] }) {
  const styles = useThemedStyles(createStyles);
  const isFontLarge = useIsFontLarge();
  const dispatch = useAppDispatch();
  const [appToEdit, setAppToEdit] = useState<MutedApp | null>(null);

  function renderRow({ item: app }: { item: MutedApp }) {
    const date = formatDate(app.mutedAt);
    return (
      <RowSurface style={styles.row}>
        <View style={styles.line}>
          <AppSummary app={app} detail={t`Since ${date}`} />
          <MuteButton appLabel={app.appLabel} isMuted onPress={() => setAppToEdit(app)} />
        </View>
        <View style={!isFontLarge && styles.line}>
          <AppText variant="detail" style={styles.rule}>
            {describeRule(app)}
          </AppText>
          <PillButton
            label={t`Unmute`}
            variant="text"
            onPress={() => dispatch(unmuteApp(app.packageName))}
          />
        </View>
      </RowSurface>
    );
  }

  return (
    <>
      <VirtualList
        data={mutedApps}
        keyExtractor={(app) => app.packageName}
        renderItem={renderRow}
        ListHeaderComponent={<PersistenceFaultBanner collectionName="mutedApps" />}
        ListEmptyComponent={
          <EmptyState
            icon="bell-off-outline"
            title={t`No muted apps`}
            description={t`Tap the crossed-out bell beside an app to send its notifications straight to History.`}
          />
        }
      />
      {appToEdit && <MuteDialog app={appToEdit} onClose={() => setAppToEdit(null)} />}
    </>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flexDirection: 'column',
      alignItems: 'stretch',
      padding: spacing.sm,
      paddingBottom: spacing.xxs,
    },
    line: { flexDirection: 'row', alignItems: 'center' },
    rule: { flexGrow: 1, flexShrink: 1, paddingVertical: spacing.xs },
  });

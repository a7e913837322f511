import { t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ReviewFooter, type ReviewProps } from './ReviewFooter';
import { AppIcon } from '../../../components/AppIcon';
import { AppText } from '../../../components/AppText';
import { CheckboxMark } from '../../../components/CheckboxMark';
import { RowSurface } from '../../../components/RowSurface';
import { Screen } from '../../../components/Screen';
import { Touchable } from '../../../components/Touchable';
import { VirtualList } from '../../../components/VirtualList';
import type { AppWithMedia } from '../../../domain/apps/appMedia';
import { sumSizes } from '../../../domain/storage/storageIndex';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';
import { formatDate } from '../../../utils/formatDate';
import { formatBytes, UNAVAILABLE_TEXT } from '../../../utils/formatNumber';
import { describeItemCount, getTopicAppearance } from '../topicAppearance';

export function AppsReviewScreen({ suggestion, plannedItems, onChoose }: ReviewProps) {
  const { apps = [], sizeBytes } = suggestion;
  const [selectedApps, setSelectedApps] = useState(plannedItems.apps ?? []);
  const isAllSelected = selectedApps.length === apps.length;

  function renderApp({ item: app }: { item: AppWithMedia }) {
    const otherApps = selectedApps.filter(({ packageName }) => packageName !== app.packageName);
    const isSelected = otherApps.length < selectedApps.length;
    return (
      <AppRow
        app={app}
        isSelected={isSelected}
        onToggle={() => setSelectedApps(isSelected ? otherApps : [...otherApps, app])}
      />
    );
  }

  return (
    <Screen
      title={getTopicAppearance(suggestion).title}
      subtitle={`${formatBytes(sizeBytes)} · ${describeItemCount(suggestion)}`}
      footer={
        <ReviewFooter
          suggestion={suggestion}
          selectedTotals={{ count: selectedApps.length, sizeBytes: sumSizes(selectedApps) }}
          listSelectedItems={() => ({ apps: selectedApps })}
          selectAll={{ isAllSelected, onPress: () => setSelectedApps(isAllSelected ? [] : apps) }}
          onChoose={onChoose}
        />
      }
    >
      <VirtualList data={apps} keyExtractor={(app) => app.packageName} renderItem={renderApp} />
    </Screen>
  );
}

interface AppRowProps {
  app: AppWithMedia;
  isSelected: boolean;
  onToggle: () => void;
}

function AppRow({ app, isSelected, onToggle }: AppRowProps) {
  const styles = useThemedStyles(createStyles);
  const { packageName, label, sizes, sizeBytes, mediaBytes, lastUsedAtMs, installedAtMs } = app;
  const date = formatDate(lastUsedAtMs ?? installedAtMs);
  const mediaSize = formatBytes(mediaBytes);
  return (
    <RowSurface isSelected={isSelected}>
      <Touchable role="checkbox" aria-checked={isSelected} onPress={onToggle} style={styles.row}>
        <AppIcon packageName={packageName} label={label} />
        <View style={styles.text}>
          <AppText variant="bodyStrong">{label}</AppText>
          <AppText variant="label" color="warning">
            {sizes ? formatBytes(sizeBytes) : UNAVAILABLE_TEXT}
          </AppText>
          <AppText variant="caption" color="secondaryText">{t`Last used on ${date}`}</AppText>
          {mediaBytes > 0 && (
            <AppText variant="caption" color="warning">
              {t`Uninstalling also deletes ${mediaSize} of its photos and other files.`}
            </AppText>
          )}
        </View>
        <CheckboxMark selectionState={isSelected} />
      </Touchable>
    </RowSurface>
  );
}

const createStyles = ({ spacing }: Theme) =>
  StyleSheet.create({
    row: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      padding: spacing.sm,
    },
    text: { flex: 1 },
  });

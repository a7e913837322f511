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
import {
  createSelection,
  getSelectedEntries,
  getSelectionState,
  getSelectionTotals,
  isSelected,
  toggleAllEntries,
  toggleEntry,
} from '../../../domain/storage/selection';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';
import { formatDate } from '../../../utils/formatDate';
import { formatBytes, UNAVAILABLE_TEXT } from '../../../utils/formatNumber';
import { describeItemCount, getTopicAppearance } from '../topicAppearance';

export function AppsReviewScreen({ suggestion, plannedItems, onChoose }: ReviewProps) {
  const { apps = [], sizeBytes } = suggestion;
  const [selection, setSelection] = useState(() => {
    const plannedNames = new Set(plannedItems.apps?.map((app) => app.packageName));
    return createSelection(apps, (app) => plannedNames.has(app.packageName));
  });

  function renderApp({ item: app }: { item: AppWithMedia }) {
    return (
      <AppRow
        app={app}
        isSelected={isSelected(selection, app)}
        onToggle={() => setSelection(toggleEntry(selection, app))}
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
          selectedTotals={getSelectionTotals(selection)}
          listSelectedItems={() => ({ apps: getSelectedEntries(selection) })}
          selectAll={{
            isAllSelected: getSelectionState(selection) === true,
            onPress: () => setSelection(toggleAllEntries(selection)),
          }}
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

import { plural, t } from '@lingui/core/macro';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { SwipeCard } from './SwipeCard';
import { getDiscardedFiles } from './swipeSession';
import type { SwipeController } from './useSwipeSession';
import { ClampedText } from '../../components/ClampedText';
import { Icon, type IconName } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { type ButtonAction, PillButton } from '../../components/PillButton';
import { ProgressBar } from '../../components/ProgressBar';
import { Screen } from '../../components/Screen';
import { FileViewer } from '../../components/storage/viewer/FileViewer';
import { Touchable } from '../../components/Touchable';
import { sumSizes } from '../../domain/storage/storageIndex';
import { useThemedStyles } from '../../hooks/useThemedStyles';
import type { StorageEntry } from '../../ports/fileSystem';
import { type ColorName, type Theme } from '../../theme/themes';
import { getFileCategory } from '../../utils/fileCategories';
import { formatDateTime } from '../../utils/formatDate';
import { formatBytes, formatInteger } from '../../utils/formatNumber';
import { getBaseName } from '../../utils/paths';

interface Props {
  title: string;
  /** Its session must have an undecided file. */
  controller: SwipeController;
  onFinish: () => void;
}

function describeDiscardedFiles(files: StorageEntry[]): string {
  const count = files.length;
  const size = formatBytes(sumSizes(files));
  return count === 0
    ? t`Swipe right to keep, left to discard.`
    : plural(count, { one: `# to discard · ${size}`, other: `# to discard · ${size}` });
}

export function SwipeDeck({ title, controller, onFinish }: Props) {
  const styles = useThemedStyles(createStyles);
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { session, hasSaveFailed, decideFile, undoDecision } = controller;
  const fileIndex = session.decisions.length;
  const file = session.files[fileIndex];
  const discardedFiles = getDiscardedFiles(session);
  const name = getBaseName(file.path);
  const position = formatInteger(fileIndex + 1);
  const total = formatInteger(session.files.length);

  return (
    <Screen
      title={title}
      subtitle={t`${position} of ${total}`}
      headerActions={
        discardedFiles.length > 0 && (
          <PillButton label={t`Finish`} variant="text" isClamped onPress={onFinish} />
        )
      }
      footer={
        <View style={styles.row}>
          <DeckButton
            icon="trash-can-outline"
            label={t`Discard`}
            color="danger"
            onPress={() => decideFile('discard')}
          />
          <DeckButton
            icon="undo"
            label={t`Undo`}
            color="secondaryText"
            disabled={fileIndex === 0}
            onPress={undoDecision}
          />
          <DeckButton
            icon="check"
            label={t`Keep`}
            color="success"
            onPress={() => decideFile('keep')}
          />
        </View>
      }
    >
      <View style={styles.content}>
        <ProgressBar label={t`Reviewed`} fraction={fileIndex / session.files.length} height={4} />
        <ClampedText variant="label" color="secondaryText" align="center">
          {describeDiscardedFiles(discardedFiles)}
        </ClampedText>
        {hasSaveFailed && (
          <ClampedText role="alert" variant="caption" color="danger" align="center">
            {t`Couldn't save your progress. Finish before you leave this screen.`}
          </ClampedText>
        )}
        <View style={styles.fill}>
          {session.files
            .slice(fileIndex, fileIndex + 2)
            .reverse()
            .map((cardFile) => (
              <SwipeCard
                key={cardFile.path}
                file={cardFile}
                isActive={cardFile === file}
                onDecide={decideFile}
              />
            ))}
        </View>
        <View style={styles.row}>
          <View aria-live="polite" collapsable={false} style={styles.fill}>
            <ClampedText variant="label" numberOfLines={1} ellipsizeMode="middle">
              {name}
            </ClampedText>
            <ClampedText variant="detail" color="secondaryText" numberOfLines={1}>
              {formatBytes(file.sizeBytes)} · {formatDateTime(file.modifiedMs)}
            </ClampedText>
          </View>
          <IconButton
            icon={getFileCategory(name) === 'videos' ? 'play' : 'magnify-plus-outline'}
            label={t`Preview ${name}`}
            onPress={() => setIsViewerOpen(true)}
          />
        </View>
      </View>
      {isViewerOpen && (
        <FileViewer files={[file]} initialFile={file} onClose={() => setIsViewerOpen(false)} />
      )}
    </Screen>
  );
}

interface DeckButtonProps extends ButtonAction {
  icon: IconName;
  color: ColorName;
  disabled?: boolean;
}

function DeckButton({ icon, label, color, disabled, onPress }: DeckButtonProps) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      isRepeatable
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon name={icon} color={colors[color]} size={28} />
      <ClampedText variant="label" color={color} align="center">
        {label}
      </ClampedText>
    </Touchable>
  );
}

const createStyles = ({ colors, radii, spacing, cardShadow }: Theme) =>
  StyleSheet.create({
    content: { flex: 1, gap: spacing.xs, paddingHorizontal: spacing.lg, overflow: 'hidden' },
    fill: { flex: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    button: {
      flexGrow: 1,
      minWidth: '27%',
      alignItems: 'center',
      paddingHorizontal: spacing.xxs,
      paddingVertical: spacing.xs,
      borderRadius: radii.lg,
      backgroundColor: colors.surface,
      boxShadow: cardShadow,
    },
  });

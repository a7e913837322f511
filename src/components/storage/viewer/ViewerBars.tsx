import { t } from '@lingui/core/macro';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { useDirectoryFormatter } from '../../../hooks/useDirectoryFormatter';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';
import { formatDateTime } from '../../../utils/formatDate';
import { formatBytes, formatInteger } from '../../../utils/formatNumber';
import { getParentPath } from '../../../utils/paths';
import { ClampedText } from '../../ClampedText';
import { Icon, type IconName } from '../../Icon';
import { IconButton } from '../../IconButton';
import type { ButtonAction } from '../../PillButton';
import { Touchable } from '../../Touchable';
import { type DisplayEntry, getDisplayName } from '../displayEntry';

export interface ViewerAction extends ButtonAction {
  icon: IconName;
}

interface PositionProps {
  file: DisplayEntry;
  index: number;
  fileCount: number;
}

interface HeaderProps extends PositionProps {
  /** Undefined hides the checkbox. */
  isSelected: boolean | undefined;
  onToggle: () => void;
  onClose: () => void;
}

export function ViewerHeader({
  file,
  index,
  fileCount,
  isSelected,
  onToggle,
  onClose,
}: HeaderProps) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  const position = formatInteger(index + 1);
  const total = formatInteger(fileCount);
  return (
    <View style={styles.bar}>
      <IconButton icon="close" label={t`Close`} onPress={onClose} />
      <View style={styles.text}>
        <ClampedText role="heading" variant="label" numberOfLines={1} ellipsizeMode="middle">
          {getDisplayName(file)}
        </ClampedText>
        <ClampedText variant="detail" color="secondaryText">
          {t`${position} of ${total}`}
        </ClampedText>
      </View>
      {isSelected !== undefined && (
        <Touchable
          role="checkbox"
          aria-label={t`Select this file`}
          aria-checked={isSelected}
          onPress={onToggle}
          style={styles.control}
        >
          <Icon
            name={isSelected ? 'check-circle' : 'circle-outline'}
            color={isSelected ? colors.primary : colors.text}
            size={30}
          />
        </Touchable>
      )}
    </View>
  );
}

interface DetailsProps extends PositionProps {
  note: string | undefined;
  onIndexChange: (index: number) => void;
}

/** The size, date and directory, between the buttons that replace a swipe. */
export function ViewerDetails({ file, index, fileCount, note, onIndexChange }: DetailsProps) {
  const styles = useThemedStyles(createStyles);
  const formatDirectory = useDirectoryFormatter();
  return (
    <View style={styles.bar}>
      <IconButton
        icon="chevron-left"
        label={t`Previous file`}
        variant="plain"
        isRepeatable
        disabled={index === 0}
        onPress={() => onIndexChange(index - 1)}
      />
      <View style={styles.text}>
        <ClampedText variant="label" align="center">
          {formatBytes(file.sizeBytes)} · {formatDateTime(file.displayTimeMs ?? file.modifiedMs)}
        </ClampedText>
        <ClampedText
          variant="caption"
          color="secondaryText"
          align="center"
          numberOfLines={1}
          ellipsizeMode="head"
        >
          {formatDirectory(getParentPath(file.displayPath ?? file.path))}
        </ClampedText>
        {note ? (
          <ClampedText variant="caption" color="secondaryText" align="center" numberOfLines={3}>
            {note}
          </ClampedText>
        ) : null}
      </View>
      <IconButton
        icon="chevron-right"
        label={t`Next file`}
        variant="plain"
        isRepeatable
        disabled={index === fileCount - 1}
        onPress={() => onIndexChange(index + 1)}
      />
    </View>
  );
}

export function ViewerActions({ actions }: { actions: ViewerAction[] }) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  return (
    <View style={styles.actions}>
      {actions.map(({ icon, label, onPress }) => (
        <Touchable key={label} onPress={() => onPress()} style={styles.action}>
          <Icon name={icon} color={colors.primary} />
          <ClampedText variant="caption" color="primary" align="center">
            {label}
          </ClampedText>
        </Touchable>
      ))}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing, minTouchSize }: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.xs,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.xs,
    },
    text: { flex: 1 },
    control: {
      width: minTouchSize,
      height: minTouchSize,
      alignItems: 'center',
      justifyContent: 'center',
    },
    actions: {
      flexDirection: 'row',
      marginHorizontal: spacing.sm,
      marginBottom: spacing.sm,
      borderRadius: radii.xl,
      backgroundColor: colors.surface,
    },
    // Equal widths would break a long word. With `maxWidth`, only a label of several words wraps.
    action: {
      flexGrow: 1,
      maxWidth: '35%',
      alignItems: 'center',
      gap: 2,
      paddingHorizontal: spacing.xxs,
      paddingVertical: spacing.xs,
    },
  });

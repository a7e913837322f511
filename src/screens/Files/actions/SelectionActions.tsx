import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';

import { describeUnavailability, type EntryAction } from './actionRules';
import { ClampedText } from '../../../components/ClampedText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import type { Selection } from '../../../domain/storage/selection';
import { useThemedStyles } from '../../../hooks/useThemedStyles';
import type { Theme } from '../../../theme/themes';

const BUTTONS: { action: EntryAction; label: string; icon: IconName }[] = [
  { action: 'share', label: 'Share', icon: 'share-variant-outline' },
  { action: 'move', label: 'Move', icon: 'folder-move-outline' },
  { action: 'rename', label: 'Rename', icon: 'pencil-outline' },
  { action: 'compress', label: 'Compress', icon: 'arrow-collapse' },
  { action: 'delete', label: 'Delete', icon: 'trash-can-outline' },
];

interface Props {
  selection: Selection;
  onAction: (action: EntryAction) => void;
}

/** An unavailable action is dimmed but still takes a press, which tells the user the cause. */
export function SelectionActions({ selection, onAction }: Props) {
  const styles = useThemedStyles(createStyles);
  const { colors } = useTheme();
  return (
    <View style={styles.bar}>
      {BUTTONS.map(({ action, label, icon }) => {
        const unavailableMessage = describeUnavailability(action, selection);
        const color = action === 'delete' ? 'danger' : 'primary';
        return (
          <Touchable
            key={action}
            aria-label={`${label} selected`}
            accessibilityHint={unavailableMessage ?? undefined}
            onPress={() => onAction(action)}
            style={[styles.button, unavailableMessage !== null && styles.unavailable]}
          >
            <Icon name={icon} color={colors[color]} />
            <ClampedText variant="caption" color={color}>
              {label}
            </ClampedText>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = ({
  colors,
  radii,
  spacing,
  cardShadow,
  disabledOpacity,
  minTouchSize,
}: Theme) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      paddingHorizontal: spacing.xs,
      borderRadius: radii.xl,
      backgroundColor: colors.surface,
      boxShadow: cardShadow,
    },
    button: {
      flexGrow: 1,
      minWidth: minTouchSize,
      alignItems: 'center',
      gap: 2,
      paddingVertical: spacing.xs,
    },
    unavailable: { opacity: disabledOpacity },
  });
